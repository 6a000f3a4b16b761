import { BOUNCE_RULES, isRebound } from './bounceRules';
import { createExtremumFinder } from './extremumFinder';
import { MAX_PHASE_MS, measureBounce, type Bounce } from './measureBounce';
import type { MotionSample } from './motionHistory';
import { createRhythm, type JumpCounter } from './rhythm';

/** In body heights. */
const MIN_HYSTERESIS = 0.006;
/** Within a rhythm, a jump counts before it lands, once the trunk has fallen by this fraction of its rise. */
const MIN_FALL_RATIO = 0.3;
/** When two jumps are this many periods apart, a low bounce between them is a jump and not a rebound. */
const MIN_DOUBLE_INTERVAL = 1.6;

/** Counts jumps from the rise and fall of the trunk. */
export function createBounceCounter(): JumpCounter {
  const findExtremum = createExtremumFinder('trunkLevel', MIN_HYSTERESIS);
  const rhythm = createRhythm(BOUNCE_RULES);
  let troughMs = -Infinity;
  /** The apex of the bounce that is still falling. */
  let apex: MotionSample | undefined;
  let previousBounce: Bounce | undefined;
  /** A low bounce after a high one. The next bounce shows whether it was a rebound or a lower jump. */
  let deferredBounce: Bounce | undefined;

  function findCompletedBounce(history: readonly MotionSample[]): Bounce | undefined {
    const { timestampMs } = history[history.length - 1];
    const extremum = findExtremum(history);
    if (extremum?.isMaximum) apex = extremum.sample;
    const bounce = apex && history.includes(apex) ? measureBounce(history, troughMs, apex) : undefined;
    const isAtTrough = extremum?.isMaximum === false;
    if (isAtTrough) troughMs = extremum.sample.timestampMs;
    if (!bounce) return undefined;

    const isComplete =
      isAtTrough ||
      bounce.isConclusive ||
      timestampMs - bounce.timestampMs >= MAX_PHASE_MS ||
      (bounce.fall >= MIN_FALL_RATIO * bounce.rise &&
        rhythm.isNextJump(bounce) &&
        !isRebound(bounce, previousBounce));
    if (!isComplete) return undefined;
    apex = undefined;
    return bounce;
  }

  function isLowerJump(previous: Bounce, bounce: Bounce, next: Bounce): boolean {
    const spanMs = next.timestampMs - previous.timestampMs;
    if (!BOUNCE_RULES.isJump(next, spanMs / 2)) return false;
    const periodMs = rhythm.getPeriodMs(bounce.timestampMs) ?? Infinity;
    return !isRebound(bounce, next) || spanMs >= MIN_DOUBLE_INTERVAL * periodMs;
  }

  /** Returns the bounces that `bounce` shows not to be rebounds. */
  function removeRebounds(bounce: Bounce): Bounce[] {
    const bounces: Bounce[] = [];
    if (previousBounce && deferredBounce && isLowerJump(previousBounce, deferredBounce, bounce)) {
      bounces.push(deferredBounce);
    }
    deferredBounce = isRebound(bounce, bounces[0] ?? previousBounce) ? bounce : undefined;
    if (!deferredBounce) bounces.push(bounce);
    previousBounce = bounces.at(-1) ?? previousBounce;
    return bounces;
  }

  return {
    getPeriodMs: rhythm.getPeriodMs,
    processSample(history) {
      const bounce = findCompletedBounce(history);
      return bounce ? removeRebounds(bounce).flatMap((entry) => rhythm.addBeat(entry, history)) : [];
    },
  };
}
