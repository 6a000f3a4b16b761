import type { ActivityRules } from '@/core/activities/types';
import { advanceSession } from '@/core/session/advanceSession';
import { applyInput } from '@/core/session/applyInput';
import { createSession } from '@/core/session/createSession';
import { convertTicksToMs } from '@/core/session/timing';
import type { Session, SessionInput, SessionSettings } from '@/core/session/types';

/** A session at the moment when it leaves Setup. */
export interface ReplayStart {
  settings: SessionSettings;
  rulesVersion: number;
  tickCount: number;
  /** Negative for a live match that was joined late. */
  countdownMs: number;
  cameraAspectRatio: number | null;
}

/** The input was applied after tick `tickCount` and before the next. */
type LogEntry = [tickCount: number, input: SessionInput];

export interface Replay {
  readonly session: Session;
  /** Moves forward to the state directly after that tick. */
  advanceToTick(tickCount: number): void;
}

export function createReplayStart(session: Session): ReplayStart {
  const { settings, definition, tickCount, cameraAspectRatio } = session;
  const countdownMs = session.phase === 'countdown' ? session.countdownRemainingMs : -session.elapsedMs;
  return { settings, rulesVersion: definition.rulesVersion, tickCount, countdownMs, cameraAspectRatio };
}

/** Returns one line of the log. Coordinates are not rounded, since that could turn a hit into a miss. */
export function formatLogEntry(session: Session, input: SessionInput): string {
  return `${JSON.stringify([session.tickCount, input] satisfies LogEntry)}\n`;
}

/** Parses on demand, because a log holds megabytes of poses. An unterminated last line is ignored. */
function* parseLog(logText: string): Generator<LogEntry, undefined> {
  let startIndex = 0;
  for (let endIndex = logText.indexOf('\n'); endIndex >= 0; endIndex = logText.indexOf('\n', startIndex)) {
    yield JSON.parse(logText.slice(startIndex, endIndex)) as LogEntry;
    startIndex = endIndex + 1;
  }
}

export function createReplay(start: ReplayStart, logText: string, rules: ActivityRules): Replay {
  const session = createSession(start.settings, rules);
  session.tickCount = start.tickCount;
  session.clockMs = convertTicksToMs(start.tickCount);
  session.cameraAspectRatio = start.cameraAspectRatio;
  applyInput(session, { type: 'start', countdownMs: start.countdownMs });
  const entries = parseLog(logText);
  let entry = entries.next().value;

  return {
    session,
    advanceToTick(tickCount) {
      while (session.tickCount < tickCount) {
        for (; entry && entry[0] <= session.tickCount; entry = entries.next().value)
          applyInput(session, entry[1]);
        advanceSession(session);
      }
    },
  };
}
