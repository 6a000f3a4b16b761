import { MAX_SESSION_DURATION_SEC, type SessionRecord } from '@/core/schemas/session';
import { applyInput } from '@/core/session/applyInput';
import { createRecord } from '@/core/session/createRecord';
import { createSession } from '@/core/session/createSession';
import type { Session, SessionSettings } from '@/core/session/types';

import { createReadingInputs, HISTORY_INTERVAL_MS, OUTDOOR_RUN_RULES, type OutdoorRunState } from './rules';

/** About half the cadence of a slow walk, and more than moving about a room gives. */
const MIN_MOVING_CADENCE_PER_MIN = 40;
/** A stop at a crossing or for a drink is shorter. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

/** What a checkpoint needs besides its record for the run to continue from the step history. */
export interface RunContinuation {
  settings: SessionSettings;
  state: OutdoorRunState;
  /** The epoch time at which the run would have begun without its pauses. */
  originMs: number;
}

export interface InterruptedRun extends RunContinuation {
  record: SessionRecord;
  /** The epoch time of the app's next start, after which another session may have begun. */
  restartMs: number;
}

/**
 * Returns the run's record continued to the last minute of movement before `IDLE_TIMEOUT_MS` without any, and at
 * most to `restartMs` or the maximum duration. `readStepHistory` returns the steps between two epoch times.
 */
export async function extendRun(
  { record, settings, state, originMs, restartMs }: InterruptedRun,
  readStepHistory: (fromMs: number, untilMs: number) => Promise<number>,
): Promise<SessionRecord> {
  const { latest } = state.odometer;
  const maxElapsedMs = Math.min(restartMs - originMs, MAX_SESSION_DURATION_SEC * 1000);
  const samples = [];
  let elapsedMs = record.durationSec * 1000;
  let previous = latest;
  while (previous.timeMs < Math.min(maxElapsedMs, elapsedMs + IDLE_TIMEOUT_MS)) {
    const timeMs = Math.min(maxElapsedMs, Math.round(previous.timeMs) + HISTORY_INTERVAL_MS);
    const stepCount = latest.stepCount + (await readStepHistory(originMs + latest.timeMs, originMs + timeMs));
    const cadencePerMin = (60_000 * (stepCount - previous.stepCount)) / (timeMs - previous.timeMs);
    if (cadencePerMin >= MIN_MOVING_CADENCE_PER_MIN) elapsedMs = Math.max(elapsedMs, timeMs);
    previous = { timeMs, stepCount };
    samples.push(previous);
  }

  // The rules have no per-tick state, so the session is placed at its end instead of advanced through hours of ticks.
  const session: Session<OutdoorRunState> = {
    ...createSession(settings, OUTDOOR_RUN_RULES),
    state,
    phase: 'running',
    elapsedMs,
    pauseCount: record.pauseCount,
    scoreTimeline: new Array<number>(Math.ceil(elapsedMs / 1000)).fill(0),
  };
  session.players[0].count = latest.stepCount;
  for (const { timeMs, stepCount } of samples.filter((sample) => sample.timeMs <= elapsedMs)) {
    for (const input of createReadingInputs(timeMs, stepCount)) applyInput(session, input);
  }
  return createRecord(session, record);
}
