import type { Detector, RepetitionEvent } from '../types';
import { createBounceCounter } from './bounceCounter';
import { appendSample, type MotionSample } from './motionHistory';
import type { JumpCounter } from './rhythm';
import { createStepCounter } from './stepCounter';

interface Jump {
  timestampMs: number;
  counter: JumpCounter;
}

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

  function selectLeader(timestampMs: number): JumpCounter {
    if (stepCounter.getPeriodMs(timestampMs) === undefined) return bounceCounter;
    const isBouncing = bounceCounter.getPeriodMs(timestampMs) !== undefined;
    return isBouncing && !stepCounter.hasDistinctSteps() ? bounceCounter : stepCounter;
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

      const leader = selectLeader(timestampMs);
      const jumps = pendingJumps.filter((jump) => jump.counter === leader && isUncounted(jump));
      lastJump = jumps.at(-1) ?? lastJump;
      pendingJumps = pendingJumps.filter(
        (jump) => isUncounted(jump) && jump.timestampMs >= history[0].timestampMs,
      );
      return jumps.map((jump): RepetitionEvent => ({ type: 'repetition', timestampMs: jump.timestampMs }));
    },
  };
}
