import { computeSum } from '@/core/math/scalar';
import { VIDEO_FRAME_INTERVAL_MS, VIDEO_FRAMES_PER_SEC } from '@/core/recording/limits';
import { createReplayStart, formatLogEntry } from '@/core/recording/replayLog';
import { TICKS_PER_SEC } from '@/core/session/timing';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { getClipFileName } from '@/lib/videos/fileNames';

import type { Recording, RecordingRequest } from '../types';
import { startSoundTrack } from './startSoundTrack';
import type { ClipFrame, ClipRecorder, Manifest, RecordingDevice } from './types';

const TICKS_PER_FRAME = TICKS_PER_SEC / VIDEO_FRAMES_PER_SEC;
const LOG_BATCH_LINE_COUNT = 30;
/** An estimate of how old the camera image is when the screen shows it. */
export const PREVIEW_DELAY_MS = 50;

interface OpenClip {
  fileName: string;
  recorder: Promise<ClipRecorder>;
  /** Their `timeMs` is on the monotonic clock. */
  frames: ClipFrame[];
  lastTickCount: number;
}

/**
 * Records what `exportRecording` merges later. Each pause closes a camera file, because neither system keeps a
 * recorder alive in the background or across a camera error.
 */
export function startRawRecording(
  { scene: { session, appearance }, getTickTimeMs, onError }: RecordingRequest,
  device: RecordingDevice,
): Recording {
  const manifest: Manifest = { start: createReplayStart(session), appearance, clips: [], hasSound: false };
  const soundTrack = startSoundTrack(device.openMicrophone);
  const enqueueTask = createTaskQueue();
  const logLines: string[] = [];
  let openClip: OpenClip | null = null;
  let clipCount = 0;
  let frameCount = 0;

  const flushLog = (): void => device.appendToLog(logLines.splice(0).join(''));

  function startClip(): OpenClip {
    const fileName = getClipFileName(clipCount++);
    const recorder = enqueueTask(() => device.startClip(fileName, onError));
    recorder.catch(onError);
    return { fileName, recorder, frames: [], lastTickCount: session.tickCount };
  }

  async function storeClip({ fileName, recorder, frames, lastTickCount }: OpenClip): Promise<void> {
    const { startTimeMs, stop } = await recorder;
    await stop();
    if (frames.length === 0) return;
    // The last frame shows the final score even when the clip ends between two frames.
    frames[frames.length - 1].tickCount = lastTickCount;
    for (const frame of frames) frame.timeMs = Math.max(0, Math.round(frame.timeMs - startTimeMs));
    flushLog();
    manifest.clips.push({ fileName, frames });
    device.writeManifest(manifest);
  }

  function closeClip(): void {
    const clip = openClip;
    openClip = null;
    if (!clip) return;
    soundTrack.pause(frameCount * VIDEO_FRAME_INTERVAL_MS);
    enqueueTask(() => storeClip(clip)).catch(onError);
  }

  return {
    onInput(input) {
      if (logLines.push(formatLogEntry(session, input)) >= LOG_BATCH_LINE_COUNT) flushLog();
    },
    onTick() {
      const { phase, tickCount, activeTickCount } = session;
      if (!openClip || (phase !== 'running' && phase !== 'finished')) return;
      openClip.lastTickCount = tickCount;
      if (activeTickCount % TICKS_PER_FRAME !== 1) return;
      frameCount += 1;
      openClip.frames.push({ tickCount, timeMs: getTickTimeMs() - PREVIEW_DELAY_MS });
    },
    enterPhase(phase) {
      if (phase === 'paused') return closeClip();
      // The camera starts with the countdown, so that its start-up delay costs no frame.
      openClip ??= startClip();
      if (phase === 'running') soundTrack.resume();
    },
    stop() {
      closeClip();
      return enqueueTask(async () => {
        const wavBytes = await soundTrack.stop();
        if (manifest.clips.length === 0) return null;
        if (wavBytes) device.writeSound(wavBytes);
        device.writeManifest({ ...manifest, hasSound: wavBytes !== null });
        const storedFrameCount = computeSum(manifest.clips.map(({ frames }) => frames.length));
        return { state: 'recording', durationMs: storedFrameCount * VIDEO_FRAME_INTERVAL_MS };
      });
    },
  };
}
