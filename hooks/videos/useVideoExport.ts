import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useViewRecorder } from 'react-native-view-recorder';

import type { Size } from '@/core/math/geometry';
import { roundToDecimals } from '@/core/math/scalar';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { exportRecording, type ExportView } from '@/lib/recording/native/exportRecording';
import { waitForDuration } from '@/lib/waitForDuration';

/** Outlasts the screen's transition and rotation, which Android's capture would include. */
const SETTLING_DURATION_MS = 800;
const EMPTY_PICTURE = createPicture(() => undefined);
/** A cancelled export deletes its output, so the next one waits for it. */
const enqueueExport = createTaskQueue();

interface VideoExportState {
  status: 'running' | 'interrupted' | 'failed';
  progress: number;
  stage: Size | null;
  picture: SharedValue<SkPicture>;
  recorderSessionId: string;
  restartExport(): void;
}

/** Phones only. Exports from mounting until it is done, unmounted or the app goes to the background. */
export function useVideoExport(videoId: string, onDone: () => void): VideoExportState {
  const recorder = useViewRecorder();
  const picture = useSharedValue(EMPTY_PICTURE);
  const [status, setStatus] = useState<VideoExportState['status']>('running');
  const [progress, setProgress] = useState(0);
  const [stage, setStage] = useState<Size | null>(null);

  const runExport = useEffectEvent((signal: AbortSignal) => {
    const view: ExportView = {
      recorder,
      showStage(size) {
        setStage(size);
        return waitForDuration(SETTLING_DURATION_MS);
      },
      async showPicture(nextPicture) {
        picture.set(nextPicture);
        // The UI thread draws it in this display frame, and the recorder waits for one more.
        await new Promise(requestAnimationFrame);
      },
      onProgress: (fraction) => setProgress(roundToDecimals(fraction, 2)),
    };
    enqueueExport(() => exportRecording(videoId, view, signal)).then(
      () => signal.aborted || onDone(),
      (error: unknown) => {
        if (signal.aborted) return;
        console.warn(`Exporting video ${videoId} failed`, error);
        setStatus('failed');
      },
    );
  });

  useEffect(() => {
    if (status !== 'running') return;
    const controller = new AbortController();
    runExport(controller.signal);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') return;
      controller.abort();
      setStatus('interrupted');
    });
    return () => {
      controller.abort();
      subscription.remove();
    };
  }, [status]);

  function restartExport(): void {
    setProgress(0);
    setStatus('running');
  }

  return { status, progress, stage, picture, recorderSessionId: recorder.sessionId, restartExport };
}
