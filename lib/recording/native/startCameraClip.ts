import { File } from 'expo-file-system';

import { getFilePath } from '@/lib/videos/nativePaths';
import { waitForDuration } from '@/lib/waitForDuration';

import { videoOutputRef } from '../cameraRefs';
import { UNREADABLE_TAIL_MS } from './createFrameReader';
import type { ClipRecorder } from './types';

export async function startCameraClip(file: File, onError: (error: unknown) => void): Promise<ClipRecorder> {
  const output = videoOutputRef.current;
  if (!output) throw new Error('No camera is mounted');
  const filePath = getFilePath(file);
  const recorder = await output.createRecorder({ filePath });
  let reportEnd!: (error: Error | null) => void;
  const ending = new Promise<Error | null>((resolve) => (reportEnd = resolve));
  await recorder.startRecording(
    () => reportEnd(null),
    (error) => {
      reportEnd(error);
      onError(error);
    },
  );

  return {
    startTimeMs: performance.now(),
    async stop() {
      if (UNREADABLE_TAIL_MS > 0) await Promise.race([ending, waitForDuration(UNREADABLE_TAIL_MS)]);
      // Android closes the file by itself when the camera stops, and then rejects this call.
      if (recorder.isRecording) await recorder.stopRecording().catch(console.warn);
      const error = await ending;
      if (error) throw error;
      // The persistent recorder of iOS ignores `filePath` and writes a temporary file.
      if (recorder.filePath !== filePath) await new File(`file://${encodeURI(recorder.filePath)}`).move(file);
    },
  };
}
