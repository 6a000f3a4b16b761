import { millisecondsInMinute } from 'date-fns/constants';

export const MATCH_COUNTDOWN_MS = 15_000;
export const REPORT_INTERVAL_MS = 1000;
/** For a player who has nothing more to report. */
export const STANDINGS_POLL_INTERVAL_MS = 3000;
const FINAL_COUNT_WINDOW_MS = 5000;
/** A player who has not reported for this long is shown as offline. */
export const PRESENCE_TIMEOUT_MS = 8000;
/** A lobby expires this long after its host was last seen, and at the latest after `MAX_LOBBY_DURATION_MS`. */
export const LOBBY_IDLE_TIMEOUT_MS = 5 * millisecondsInMinute;
export const MAX_LOBBY_DURATION_MS = 30 * millisecondsInMinute;
/** From the start of a match. */
export const REMATCH_WINDOW_MS = 10 * millisecondsInMinute;

/** Whether the timer and the window for final counts have both ended. */
export function isCountingClosed(durationSec: number, matchTimeMs: number): boolean {
  return matchTimeMs > durationSec * 1000 + FINAL_COUNT_WINDOW_MS;
}
