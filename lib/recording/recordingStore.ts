import { createStore } from 'zustand';

export type EarlyStopReason = 'duration' | 'longPause' | 'storage' | 'error';

export interface RecordingStatus {
  step: 'recording' | 'storing' | 'stopped';
  /** Why the video does not cover the whole session. */
  earlyStopReason: EarlyStopReason | null;
}

/** By session id, for the sessions recorded since the app started. */
export const recordingStore = createStore<Partial<Record<string, RecordingStatus>>>(() => ({}));

/** Resolves once no recording of the session is writing files. */
export function waitForRecording(sessionId: string): Promise<void> {
  return new Promise((resolve) => {
    function checkStatus(): void {
      if ((recordingStore.getState()[sessionId]?.step ?? 'stopped') !== 'stopped') return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = recordingStore.subscribe(checkStatus);
    checkStatus();
  });
}
