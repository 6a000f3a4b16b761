import { File } from 'expo-file-system';

import { getFilePath } from '@/lib/videos/nativePaths';
import { waitForDuration } from '@/lib/waitForDuration';

import { videoOutputRef } from '../cameraRefs';
import { UNREADABLE_TAIL_MS } from './createFrameReader';
import type { ClipRecorder } from './types';

/** On Android, `startRecording` never settles if the camera delivers no frame. */
const START_TIMEOUT_MS = 5000;

export async function startCameraClip(file: File, onError: (error: unknown) => void): Promise<ClipRecorder> {
  const output = videoOutputRef.current;
  if (!output) throw new Error('No camera is mounted');
  const filePath = getFilePath(file);
  const recorder = await output.createRecorder({ filePath });
  let isStopping = false;
  let reportEnd!: (error: Error | null) => void;
  const ending = new Promise<Error | null>((resolve) => (reportEnd = resolve));
  // Android completes the file by itself when the camera stops, and the rest of the video would be a still image.
  void ending.then((error) => {
    if (error || !isStopping) onError(error ?? new Error('The camera stopped during a clip'));
  });

  await new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => {
      recorder.cancelRecording().catch(console.warn);
      reject(new Error(`The recorder did not start within ${START_TIMEOUT_MS} ms`));
    }, START_TIMEOUT_MS);
    recorder
      .startRecording(() => reportEnd(null), reportEnd)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

  return {
    startTimeMs: performance.now(),
    async stop() {
      isStopping = true;
      if (UNREADABLE_TAIL_MS > 0) await Promise.race([ending, waitForDuration(UNREADABLE_TAIL_MS)]);
      // iOS reports a writer that failed in the background only after this call. Android rejects it once ended.
      await recorder.stopRecording().catch(console.warn);
      const error = await ending;
      if (error) throw error;
      // The persistent recorder of iOS ignores `filePath` and writes a temporary file.
      if (recorder.filePath !== filePath) await new File(`file://${encodeURI(recorder.filePath)}`).move(file);
    },
  };
}
