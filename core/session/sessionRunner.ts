import { createPlayerAssigner } from '@/core/pose/playerAssigner';
import type { PoseFrame } from '@/core/pose/types';

import { advanceSession } from './advanceSession';
import { applyInput } from './applyInput';
import { isPlayerLocked, isSessionActive } from './selectors';
import { getPlayerCount } from './stage';
import { TICK_MS } from './timing';
import type { Session, SessionInput } from './types';

/** Outside play, a longer gap (the app was suspended) is skipped instead of simulated. */
const MAX_IDLE_GAP_MS = 5000;
const MAX_TIMESTAMP_LEAD_MS = 1000;

export interface SessionObserver {
  onInput?(input: SessionInput): void;
  onTick?(): void;
}

/** Drives a session from an external clock: every `nowMs` and frame timestamp is on that clock. */
export interface SessionRunner<State = unknown> {
  readonly session: Session<State>;
  advanceTo(nowMs: number): void;
  processFrame(frame: PoseFrame, nowMs: number): void;
  dispatchInput(input: SessionInput): void;
  /** Moves the session's clock ahead of the external clock by `deltaMs`, to follow music. */
  shiftClock(deltaMs: number): void;
  /** Returns the time on the external clock at which the latest tick was due. */
  getTickTimeMs(): number;
  /** The observer is called after each input and each tick. Returns a function that removes it. */
  addObserver(observer: SessionObserver): () => void;
}

/** One NaN would stay in every smoothed value, and a future timestamp would outdate all later frames. */
function isUsableFrame({ timestampMs, aspectRatio }: PoseFrame, nowMs: number): boolean {
  return Number.isFinite(timestampMs + aspectRatio) && timestampMs <= nowMs + MAX_TIMESTAMP_LEAD_MS;
}

export function createSessionRunner<State>(session: Session<State>, startMs: number): SessionRunner<State> {
  const playerAssigner = createPlayerAssigner(getPlayerCount(session.settings.playerMode));
  const observers = new Set<SessionObserver>();
  let originMs = startMs;

  function advanceTo(nowMs: number): void {
    while (nowMs - originMs - session.clockMs >= TICK_MS / 2) {
      const gapMs = nowMs - originMs - session.clockMs;
      if (!isSessionActive(session) && gapMs > MAX_IDLE_GAP_MS) originMs += gapMs - MAX_IDLE_GAP_MS;
      advanceSession(session);
      observers.forEach((observer) => observer.onTick?.());
    }
  }

  function dispatchInput(input: SessionInput): void {
    applyInput(session, input);
    observers.forEach((observer) => observer.onInput?.(input));
  }

  return {
    session,
    advanceTo,
    dispatchInput,
    processFrame(frame, nowMs) {
      advanceTo(nowMs);
      if (!isUsableFrame(frame, nowMs)) return;
      dispatchInput({
        type: 'poses',
        captureClockMs: frame.timestampMs - originMs,
        aspectRatio: frame.aspectRatio,
        poses: playerAssigner.assignPlayers(frame, isPlayerLocked(session)),
      });
    },
    shiftClock(deltaMs) {
      originMs -= deltaMs;
    },
    getTickTimeMs: () => originMs + session.clockMs,
    addObserver(observer) {
      observers.add(observer);
      return () => void observers.delete(observer);
    },
  };
}
