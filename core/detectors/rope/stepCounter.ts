import { computeMedian } from '@/core/math/scalar';

import { createExtremumFinder, interpolateExtremumTime, type Extremum } from './extremumFinder';
import { getRange, getSamplesSince, isChangingDistance, type MotionSample } from './motionHistory';
import { createRhythm, type Beat, type JumpCounter, type RhythmRules } from './rhythm';

export interface StepCounter extends JumpCounter {
  /** Returns whether each foot has lately risen so far that the steps cannot be mistaken. */
  hasDistinctSteps(): boolean;
}

/** One exchange of the feet. Lengths are in body heights. */
interface Step extends Beat {
  /** The change of the difference between the ankles' levels, less the keypoint noise. */
  ankleSwing: number;
  /** The smaller of one ankle's rise and the other's fall. It is zero when only one leg moves. */
  exchange: number;
  trunkRange: number;
  isInPlace: boolean;
}

const MIN_HYSTERESIS = 0.03;
/** The standing foot's own hop adds a smaller wave to the signal, which must not count. */
const HYSTERESIS_FRACTION = 0.5;
const MIN_ANKLE_SWING = 0.025;
const MIN_MEDIAN_ANKLE_SWING = 0.06;
const MIN_MEDIAN_EXCHANGE = 0.01;
const MIN_DISTINCT_EXCHANGE = 0.05;
const NOISE_FACTOR = 2;
/** A trunk that moves more than this is the better signal. */
const MAX_MEDIAN_TRUNK_RANGE = 0.07;
const MAX_TRAVEL = 0.1;
const MAX_STRIDE = 0.3;
const MIN_RUN_LENGTH = 5;
const RECENT_STEP_COUNT = 9;

const STEP_RULES: RhythmRules<Step> = {
  minPeriodMs: 95,
  // Three steps a second is faster than anyone walks.
  maxPeriodMs: 330,
  beatsPerCycle: 2,
  // Nobody stops a rope and has it back at speed this soon.
  maxDropoutMs: 600,
  isJump: ({ isInPlace, ankleSwing }) => isInPlace && ankleSwing >= MIN_ANKLE_SWING,
  isSufficient: (steps) =>
    steps.length >= MIN_RUN_LENGTH &&
    computeMedian(steps.map((step) => step.ankleSwing)) >= MIN_MEDIAN_ANKLE_SWING &&
    computeMedian(steps.map((step) => step.exchange)) >= MIN_MEDIAN_EXCHANGE &&
    computeMedian(steps.map((step) => step.trunkRange)) <= MAX_MEDIAN_TRUNK_RANGE,
};

function measureStep(history: readonly MotionSample[], start: MotionSample, extremum: Extremum): Step {
  const end = extremum.sample;
  const { bodyHeight } = end;
  const scale = (extremum.isMaximum ? 1 : -1) / bodyHeight;
  const leftTravel = (end.leftAnkleLevel - start.leftAnkleLevel) * scale;
  const rightTravel = (start.rightAnkleLevel - end.rightAnkleLevel) * scale;
  const samples = getSamplesSince(history, end.timestampMs - STEP_RULES.maxPeriodMs);
  return {
    timestampMs: interpolateExtremumTime(history, end, 'ankleDifference'),
    isConclusive: false,
    ankleSwing: leftTravel + rightTravel - (NOISE_FACTOR * end.noise) / bodyHeight,
    exchange: Math.min(leftTravel, rightTravel),
    trunkRange: getRange(samples, 'trunkLevel') / bodyHeight,
    isInPlace:
      end.isUpright &&
      !isChangingDistance(end) &&
      getRange(samples, 'x') <= MAX_TRAVEL * bodyHeight &&
      getRange(samples, 'ankleSeparation') <= MAX_STRIDE * bodyHeight,
  };
}

/**
 * Counts fast alternate-foot steps from the difference between the ankles' levels. That signal has half the
 * trunk's frequency and several times its amplitude, so it survives speed skipping and low pose rates.
 */
export function createStepCounter(): StepCounter {
  const findExtremum = createExtremumFinder('ankleDifference', MIN_HYSTERESIS);
  const rhythm = createRhythm(STEP_RULES);
  let previousEnd: MotionSample | undefined;
  let previousDurationMs = Infinity;
  let recentExchanges: number[] = [];

  return {
    getPeriodMs: rhythm.getPeriodMs,
    hasDistinctSteps: () => computeMedian(recentExchanges) >= MIN_DISTINCT_EXCHANGE,
    processSample(history) {
      const { timestampMs, intervalMs } = history[history.length - 1];
      // With under two poses per step, real extrema are often sampled far from their peaks.
      const isUndersampled = 2 * intervalMs > (rhythm.getPeriodMs(timestampMs) ?? previousDurationMs);
      const extremum = findExtremum(history, isUndersampled ? undefined : HYSTERESIS_FRACTION);
      if (!extremum) return [];
      const start = previousEnd ?? history[0];
      previousEnd = extremum.sample;
      previousDurationMs = previousEnd.timestampMs - start.timestampMs;
      const step = measureStep(history, start, extremum);
      recentExchanges = [...recentExchanges, step.exchange].slice(-RECENT_STEP_COUNT);
      const extremumTimesMs = rhythm.addBeat(step, history);
      // The feet pass each other at the trunk's apex, which is the time that the bounce counter reports.
      const halfPeriodMs = (rhythm.getPeriodMs(step.timestampMs) ?? 0) / 2;
      return extremumTimesMs.map((timeMs) => timeMs - halfPeriodMs);
    },
  };
}
