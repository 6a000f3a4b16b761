import { STEP_COUNT_COMMAND } from '@/core/activities/outdoorRun/rules';
import { MAX_SESSION_DURATION_SEC } from '@/core/schemas/session';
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
  controller: Pick<SessionController, 'session' | 'runner' | 'dispatchInput'>,
  stepSource: StepSource,
): RunControls {
  const { session, runner } = controller;
  let subscription: StepSubscription | null = null;
  let sensorCount = 0;
  /** The wall-clock time at which the run reaches its maximum duration, unless it is paused first. */
  let deadlineMs = Infinity;

  /** Steps that arrive during a pause or countdown only move the baseline: the session ignores the command. */
  function applySensorCount(count: number): void {
    const value = session.players[0].count + Math.max(0, count - sensorCount);
    sensorCount = Math.max(sensorCount, count);
    controller.dispatchInput({ type: 'command', name: STEP_COUNT_COMMAND, value });
  }

  /** Assigns the undelivered steps to the phase that is about to end. */
  async function flushSteps(untilMs: number): Promise<void> {
    try {
      if (subscription) applySensorCount(await subscription.readStepCount(untilMs));
    } catch (error) {
      console.warn('readStepCount failed; the run keeps the steps delivered so far', error);
    }
  }

  function updateDeadline(): void {
    deadlineMs = Date.now() + COUNTDOWN_DURATION_MS + MAX_RUN_DURATION_MS - session.elapsedMs;
  }

  /** Stops the session's clock until the steps of a locked screen have been read. */
  async function finishAtDeadline(): Promise<void> {
    runner.shiftClock(-Infinity);
    await flushSteps(deadlineMs);
    controller.dispatchInput({ type: 'finish' });
  }

  runner.addObserver({
    onTick() {
      if (session.elapsedMs >= MAX_RUN_DURATION_MS) void finishAtDeadline();
    },
    onInput() {
      if (session.phase !== 'finished') return;
      subscription?.remove();
      subscription = null;
    },
  });

  return {
    startRun() {
      if (session.phase !== 'setup') return;
      controller.dispatchInput({ type: 'start', countdownMs: COUNTDOWN_DURATION_MS });
      updateDeadline();
      subscription = stepSource.subscribeToSteps((count) => {
        if (Date.now() < deadlineMs) applySensorCount(count);
      });
    },
    async pauseRun() {
      await flushSteps(Math.min(Date.now(), deadlineMs));
      controller.dispatchInput({ type: 'pause', reason: 'user' });
    },
    async resumeRun() {
      await flushSteps(Date.now());
      controller.dispatchInput({ type: 'resume' });
      updateDeadline();
    },
  };
}
