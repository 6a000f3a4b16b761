import {
  createReadingInputs,
  HISTORY_INTERVAL_MS,
  type OutdoorRunState,
} from '@/core/activities/outdoorRun/rules';
import { MAX_SESSION_DURATION_SEC } from '@/core/schemas/session';
import { isSessionActive } from '@/core/session/selectors';
import { COUNTDOWN_DURATION_MS } from '@/core/session/timing';
import type { SessionController } from '@/lib/session/sessionController';

import type { StepSource, StepSubscription } from './stepSource';

/** Just short of the limit at which the session would finish and save itself. */
const MAX_RUN_DURATION_MS = MAX_SESSION_DURATION_SEC * 1000 - 100;

export interface RunControls {
  startRun(): void;
  pauseRun(): Promise<void>;
  resumeRun(): Promise<void>;
}

/** Feeds a pedometer's steps to an outdoor run from `startRun` until the session finishes. */
export function createRunControls(
  controller: Pick<
    SessionController<OutdoorRunState>,
    'session' | 'runner' | 'dispatchInput' | 'saveContinuation'
  >,
  stepSource: StepSource,
): RunControls {
  const { session, runner } = controller;
  let subscription: StepSubscription | null = null;
  let sensorCount = 0;
  /** The wall-clock time at which the run would have begun without its pauses. */
  let originMs = 0;
  /** On the wall clock. */
  let latestReadingMs = 0;
  /** True from a countdown until the next pause or the finish. */
  let isActive = false;

  function getDeadlineMs(): number {
    return originMs + MAX_RUN_DURATION_MS;
  }

  /** Steps that arrive during a pause or countdown only move the baseline: the session ignores the commands. */
  function applyReading(count: number, timeMs: number): void {
    const stepCount = session.players[0].count + Math.max(0, count - sensorCount);
    sensorCount = Math.max(sensorCount, count);
    latestReadingMs = Math.max(latestReadingMs, timeMs);
    for (const input of createReadingInputs(timeMs - originMs, stepCount)) controller.dispatchInput(input);
  }

  function hasUnreadHistory(untilMs: number): boolean {
    return isActive && stepSource.countsInBackground && untilMs - latestReadingMs > HISTORY_INTERVAL_MS;
  }

  async function takeReading(timeMs: number): Promise<void> {
    if (subscription) applyReading(await subscription.readStepCount(timeMs), timeMs);
  }

  /** Applies the undelivered steps up to `untilMs` to the current phase. */
  async function flushSteps(untilMs: number): Promise<void> {
    try {
      while (hasUnreadHistory(untilMs)) await takeReading(latestReadingMs + HISTORY_INTERVAL_MS);
      await takeReading(untilMs);
    } catch (error) {
      console.warn('readStepCount failed; the run keeps the steps delivered so far', error);
    }
  }

  async function handleDelivery(count: number): Promise<void> {
    const timeMs = Date.now();
    if (timeMs >= getDeadlineMs()) return;
    if (hasUnreadHistory(timeMs)) await flushSteps(timeMs);
    applyReading(count, timeMs);
  }

  function setActive(value: boolean): void {
    isActive = value;
    if (isActive) {
      latestReadingMs = Date.now() + COUNTDOWN_DURATION_MS;
      originMs = latestReadingMs - session.elapsedMs;
    }
    if (!stepSource.countsInBackground) return;
    const { settings, state } = session;
    controller.saveContinuation(isActive ? { settings, state, originMs } : undefined);
  }

  /** Stops the session's clock until the steps of a locked screen have been read. */
  async function finishAtDeadline(): Promise<void> {
    runner.shiftClock(-Infinity);
    await flushSteps(getDeadlineMs());
    controller.dispatchInput({ type: 'finish' });
  }

  runner.addObserver({
    onTick() {
      if (session.elapsedMs >= MAX_RUN_DURATION_MS) void finishAtDeadline();
    },
    onInput() {
      if (isActive !== isSessionActive(session)) setActive(!isActive);
      if (session.phase !== 'finished') return;
      subscription?.remove();
      subscription = null;
    },
  });

  return {
    startRun() {
      if (session.phase !== 'setup') return;
      controller.dispatchInput({ type: 'start', countdownMs: COUNTDOWN_DURATION_MS });
      subscription = stepSource.subscribeToSteps((count) => void handleDelivery(count));
    },
    async pauseRun() {
      await flushSteps(Math.min(Date.now(), getDeadlineMs()));
      controller.dispatchInput({ type: 'pause', reason: 'user' });
    },
    async resumeRun() {
      await flushSteps(Date.now());
      controller.dispatchInput({ type: 'resume' });
    },
  };
}
