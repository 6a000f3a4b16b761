import type { Detector, RepetitionEvent } from '../types';
import { createBounceCounter } from './bounceCounter';
import { appendSample, getPoseIntervalMs, type MotionSample } from './motionHistory';
import type { JumpCounter } from './rhythm';
import { createStepCounter } from './stepCounter';

interface Jump {
  timestampMs: number;
  counter: JumpCounter;
}

/** With longer intervals between poses, the bounce of fast steps aliases to a slower one. */
const MAX_UNALIASED_INTERVAL_MS = 75;

/**
 * Counts rope jumps from two signals: the trunk's bounce and the feet's alternation. The clearer one leads.
 * The other's jumps are held back, and count only for the time after the leader has lost the rhythm.
 */
export function createRopeDetector(): Detector {
  const history: MotionSample[] = [];
  const bounceCounter = createBounceCounter();
  const stepCounter = createStepCounter();
  const counters = [bounceCounter, stepCounter];
  let pendingJumps: Jump[] = [];
  let lastJump: Jump = { timestampMs: -Infinity, counter: bounceCounter };
  let stepPeriodMs = 0;

  function selectLeader({ timestampMs, isFrontView }: MotionSample): JumpCounter {
    if (stepCounter.getPeriodMs(timestampMs) === undefined) return bounceCounter;
    if (bounceCounter.getPeriodMs(timestampMs) === undefined) return stepCounter;
    // In side view the model exchanges the legs now and then, which looks like additional steps.
    const isTrunkClearer = !isFrontView && getPoseIntervalMs(history) <= MAX_UNALIASED_INTERVAL_MS;
    return stepCounter.hasDistinctSteps() && !isTrunkClearer ? stepCounter : bounceCounter;
  }

  /** Both counters report the same jump within half a period of each other. */
  function isUncounted({ timestampMs, counter }: Jump): boolean {
    return timestampMs > lastJump.timestampMs + (counter === lastJump.counter ? 0 : stepPeriodMs / 2);
  }

  return {
    processPose(pose, timestampMs) {
      if (timestampMs <= (history.at(-1)?.timestampMs ?? -Infinity)) return [];
      appendSample(history, pose, timestampMs);
      for (const counter of counters) {
        for (const timeMs of counter.processSample(history))
          pendingJumps.push({ timestampMs: timeMs, counter });
      }
      stepPeriodMs = stepCounter.getPeriodMs(timestampMs) ?? stepPeriodMs;

      const leader = selectLeader(history[history.length - 1]);
      const jumps = pendingJumps.filter((jump) => jump.counter === leader && isUncounted(jump));
      lastJump = jumps.at(-1) ?? lastJump;
      pendingJumps = pendingJumps.filter(
        (jump) => isUncounted(jump) && jump.timestampMs >= history[0].timestampMs,
      );
      return jumps.map((jump): RepetitionEvent => ({ type: 'repetition', timestampMs: jump.timestampMs }));
    },
  };
}
