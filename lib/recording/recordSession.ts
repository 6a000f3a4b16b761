import { findReachedLimit, MIN_FREE_BYTES } from '@/core/recording/limits';
import { announceHint } from '@/core/session/feedback';
import { getDatabase } from '@/lib/db/currentDatabase';
import type { SessionController } from '@/lib/session/sessionController';
import { VIDEO_FILES } from '@/lib/videos/videoFiles';
import { addLocalVideo } from '@/lib/videos/videoStore';
import type { VideoScene } from '@/overlays/video/drawVideoFrame';

import { recordingStore, type EarlyStopReason, type RecordingStatus } from './recordingStore';
import { storeRecording } from './storeRecording';
import type { RecordedPhase, Recording, StartRecording } from './types';

const STORAGE_CHECK_INTERVAL_MS = 5000;
const WARNING_DURATION_MS = 4000;

/**
 * Records the session from its countdown until it finishes or a limit is reached. No failure of the recording
 * reaches the session. Returns a function that ends the recording early.
 */
export function recordSession(
  controller: Pick<SessionController, 'id' | 'runner' | 'endingStore'>,
  startRecording: StartRecording,
  getScene: () => VideoScene,
): () => void {
  const { id, runner } = controller;
  const { session } = runner;
  const database = getDatabase();
  let recording: Recording | undefined;
  let recordedPhase: RecordedPhase | undefined;
  let startClockMs: number | undefined;
  let nextStorageCheckMs = 0;
  let earlyStopReason: EarlyStopReason | null = null;
  let isStopped = false;

  function publishStep(step: RecordingStatus['step']): void {
    recordingStore.setState({ [id]: { step, earlyStopReason } });
  }

  function handleError(error: unknown): null {
    console.warn(`Recording session ${id} failed`, error);
    void stopRecording('error');
    earlyStopReason ??= 'error';
    return null;
  }

  async function stopRecording(reason: EarlyStopReason | null): Promise<void> {
    if (isStopped) return;
    isStopped = true;
    removeObserver();
    if (startClockMs === undefined) return;
    earlyStopReason = reason;
    publishStep('storing');
    const result = recording?.stop().catch(handleError);
    if (reason && session.phase !== 'finished')
      announceHint(session, { key: `videos.hints.${reason}` }, WARNING_DURATION_MS);
    await storeRecording(database, controller, (await result) ?? null).catch(handleError);
    publishStep('stopped');
  }

  function openRecording(): Recording {
    const startedAt = new Date().toISOString();
    const activity = session.settings.activityId;
    addLocalVideo(database, { id, activity, startedAt, durationSec: 0, state: 'recording' }).catch(
      handleError,
    );
    publishStep('recording');
    const key = { userId: database.userId, videoId: id };
    return startRecording({
      key,
      scene: getScene(),
      getTickTimeMs: runner.getTickTimeMs,
      onError: handleError,
    });
  }

  async function checkStorage(): Promise<void> {
    nextStorageCheckMs = session.clockMs + STORAGE_CHECK_INTERVAL_MS;
    if ((await VIDEO_FILES.getFreeBytes()) < MIN_FREE_BYTES) await stopRecording('storage');
  }

  function followSession(notifyRecording?: () => void): void {
    const { phase } = session;
    if (phase === 'setup') return;
    try {
      notifyRecording?.();
      if (phase === 'finished') return void stopRecording(null);
      startClockMs ??= session.clockMs;
      recording ??= openRecording();
      if (phase !== recordedPhase) recording.enterPhase(phase);
      recordedPhase = phase;
      const reachedLimit = findReachedLimit(session, startClockMs);
      if (reachedLimit) void stopRecording(reachedLimit);
      else if (session.clockMs >= nextStorageCheckMs) checkStorage().catch(handleError);
    } catch (error) {
      handleError(error);
    }
  }

  const removeObserver = runner.addObserver({
    onInput: (input) => followSession(() => recording?.onInput?.(input)),
    onTick: () => followSession(() => recording?.onTick?.()),
  });
  followSession();
  return () => void stopRecording(null);
}
