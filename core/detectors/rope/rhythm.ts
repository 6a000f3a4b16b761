import { computeDifferences, computeSum } from '@/core/math/scalar';

import { getPoseIntervalMs, getSamplesSince, type MotionSample } from './motionHistory';

/** One cycle of a movement that may be a jump. */
export interface Beat {
  timestampMs: number;
  /** Whether the beat counts even outside a rhythm. */
  isConclusive: boolean;
}

export interface RhythmRules<TBeat extends Beat> {
  minPeriodMs: number;
  maxPeriodMs: number;
  /** The number of beats in one cycle of the signal: 1 for its maxima, 2 for its maxima and minima. */
  beatsPerCycle: number;
  /** A rhythm continues across a gap of this length even when no pose is missing. */
  maxDropoutMs: number;
  /** Returns whether `beat` is a jump, given that it repeats every `periodMs`. */
  isJump(beat: TBeat, periodMs: number): boolean;
  /** Returns whether `beats`, which are evenly spaced jumps, are enough to start counting. */
  isSufficient(beats: readonly TBeat[]): boolean;
}

export interface Rhythm<TBeat extends Beat> {
  /** Returns the times of the jumps that `beat` confirms: its own, and earlier ones not yet returned. */
  addBeat(beat: TBeat, history: readonly MotionSample[]): number[];
  /** Returns the period of the rhythm that is under way at `timestampMs`, if there is one. */
  getPeriodMs(timestampMs: number): number | undefined;
  /** Returns whether `beat` is a jump about one period after the rhythm's latest. */
  isNextJump(beat: TBeat): boolean;
}

export interface JumpCounter extends Pick<Rhythm<Beat>, 'getPeriodMs'> {
  /** Takes the history after each new sample, and returns the times of the jumps that this sample confirms. */
  processSample(history: readonly MotionSample[]): number[];
}

const MAX_BEAT_COUNT = 16;
/** The period is the mean over at most this many jumps. */
const MAX_RUN_LENGTH = 8;
/** At a rhythm's start, the longest interval is at most this multiple of the shortest, plus one frame. */
const MAX_INTERVAL_RATIO = 1.5;
/** In periods. An earlier beat is a tracking glitch, and a later one follows an unseen jump or a stop. */
const MIN_INTERVAL = 0.55;
const MAX_INTERVAL = 1.6;
const MAX_PHASE_ERROR = 0.3;
/** In periods. A jump this long before a rhythm's start is its slower beginning, or precedes an unseen jump. */
const MAX_LEAD_IN_INTERVAL = 2.3;
/** A rhythm ends once its period exceeds the longest that can start one by this factor. */
const MAX_SLOWDOWN = 1.15;
const TIMEOUT_PERIOD_COUNT = 3;
/** With fewer samples, a cycle can pass without leaving an extremum. */
const MIN_SAMPLES_PER_CYCLE = 3;
/** A rhythm is assumed to continue across a gap with at most this much unobserved and observed time. */
const MAX_UNOBSERVED_MS = 1300;
const MAX_OBSERVED_PERIOD_COUNT = 2.5;
/** This many jumps must be seen between two gaps, so that a wrong period cannot sustain itself. */
const MIN_OBSERVED_JUMP_COUNT = 3;
/** A pose that is this much later than usual ends a stall, and the time of a beat within that is a guess. */
const MIN_STALL_MS = 140;

function getMeanIntervalMs(timesMs: readonly number[]): number {
  return (timesMs[timesMs.length - 1] - timesMs[0]) / (timesMs.length - 1);
}

/** Returns the times of the longest run of evenly spaced jumps that ends with the last of `beats`. */
function findRun<TBeat extends Beat>(
  beats: readonly TBeat[],
  rules: RhythmRules<TBeat>,
  history: readonly MotionSample[],
): number[] | undefined {
  const poseIntervalMs = getPoseIntervalMs(history);
  for (let run = beats.slice(-MAX_RUN_LENGTH); run.length > 1; run = run.slice(1)) {
    const timesMs = run.map(({ timestampMs }) => timestampMs);
    const intervalsMs = computeDifferences(timesMs);
    const periodMs = getMeanIntervalMs(timesMs);
    const isRun =
      periodMs >= rules.minPeriodMs &&
      periodMs <= rules.maxPeriodMs &&
      Math.max(...intervalsMs) <= MAX_INTERVAL_RATIO * Math.min(...intervalsMs) + poseIntervalMs &&
      run.every((beat) => rules.isJump(beat, periodMs)) &&
      rules.isSufficient(run);
    if (isRun) return timesMs;
  }
  return undefined;
}

export function createRhythm<TBeat extends Beat>(rules: RhythmRules<TBeat>): Rhythm<TBeat> {
  let beats: TBeat[] = [];
  /** The latest jumps of the latest rhythm. */
  let jumpTimesMs: number[] = [];
  let periodMs = rules.maxPeriodMs;
  let observedJumpCount = 0;
  let lastConfirmedMs = -Infinity;

  const getElapsedMs = (timestampMs: number): number => timestampMs - (jumpTimesMs.at(-1) ?? -Infinity);

  function isNextJump(beat: TBeat): boolean {
    const interval = getElapsedMs(beat.timestampMs) / periodMs;
    return interval >= MIN_INTERVAL && interval <= MAX_INTERVAL && rules.isJump(beat, periodMs);
  }

  /** Returns the jumps between the latest and `endMs` when missing poses, rather than a stop, explain the gap. */
  function interpolateGap(endMs: number, history: readonly MotionSample[]): number[] {
    const gapMs = getElapsedMs(endMs);
    if (gapMs <= MAX_INTERVAL * periodMs) return [];
    const unobservedMs = computeSum(
      getSamplesSince(history, endMs - gapMs)
        .filter(({ timestampMs, intervalMs }) => timestampMs - intervalMs <= endMs)
        .map(({ intervalMs }) => intervalMs)
        .filter((intervalMs) => intervalMs * MIN_SAMPLES_PER_CYCLE > periodMs * rules.beatsPerCycle),
    );
    const isUnobserved =
      unobservedMs > 0 &&
      unobservedMs <= MAX_UNOBSERVED_MS &&
      gapMs - unobservedMs <= MAX_OBSERVED_PERIOD_COUNT * periodMs;
    if (!isUnobserved && gapMs > rules.maxDropoutMs) return [];
    const length = Math.round(gapMs / periodMs) - 1;
    return Array.from({ length }, (_, index) => endMs - (gapMs * (length - index)) / (length + 1));
  }

  /** Returns the unseen jumps before `beat`, and `beat`. */
  function bridgeGap(beat: TBeat, history: readonly MotionSample[]): number[] | undefined {
    if (observedJumpCount < MIN_OBSERVED_JUMP_COUNT || !rules.isJump(beat, periodMs)) return undefined;
    const timesMs = interpolateGap(beat.timestampMs, history);
    return timesMs.length > 0 ? [...timesMs, beat.timestampMs] : undefined;
  }

  /** Returns the preceding beat and `beat` when the former was too weak to count, yet on time. */
  function bridgeWeakBeat(beat: TBeat): number[] | undefined {
    const timesMs = beats.slice(-2).map(({ timestampMs }) => timestampMs);
    const isOnTime = timesMs.every(
      (timeMs, index) => Math.abs(getElapsedMs(timeMs) / periodMs - index - 1) <= MAX_PHASE_ERROR,
    );
    return isOnTime && rules.isJump(beat, periodMs) ? timesMs : undefined;
  }

  /** Returns the jumps that lead up to the run at `startMs`, but were too uneven to belong to it. */
  function findLeadIn(startMs: number): number[] {
    const timesMs: number[] = [];
    for (const beat of [...beats].reverse()) {
      const interval = ((timesMs[0] ?? startMs) - beat.timestampMs) / periodMs;
      if (interval >= MIN_INTERVAL && interval <= MAX_LEAD_IN_INTERVAL && rules.isJump(beat, periodMs)) {
        timesMs.unshift(beat.timestampMs);
      }
    }
    return timesMs;
  }

  /** Takes a beat within a stall for the rhythm's next one; the following beat shows how many more were hidden. */
  function correctBeatTime(beat: TBeat, history: readonly MotionSample[]): TBeat {
    const delayMs = getElapsedMs(beat.timestampMs) - periodMs;
    const [{ intervalMs }] = getSamplesSince(history, beat.timestampMs);
    const isWithinStall = intervalMs - getPoseIntervalMs(history) >= MIN_STALL_MS;
    return isWithinStall && Math.abs(delayMs) <= intervalMs
      ? { ...beat, timestampMs: beat.timestampMs - delayMs }
      : beat;
  }

  function setJumpTimes(timesMs: number[]): number[] {
    jumpTimesMs = timesMs.slice(-MAX_RUN_LENGTH);
    periodMs = getMeanIntervalMs(jumpTimesMs);
    if (periodMs > MAX_SLOWDOWN * rules.maxPeriodMs) jumpTimesMs = [];
    return timesMs;
  }

  function extendRhythm(beat: TBeat, history: readonly MotionSample[]): number[] | undefined {
    if (isNextJump(beat)) {
      observedJumpCount += 1;
      return setJumpTimes([...jumpTimesMs, beat.timestampMs]);
    }
    const gapTimesMs = (observedJumpCount > 0 ? bridgeWeakBeat(beat) : undefined) ?? bridgeGap(beat, history);
    if (gapTimesMs) {
      observedJumpCount = 0;
      return setJumpTimes([...jumpTimesMs, ...gapTimesMs]);
    }
    const runTimesMs = findRun(beats, rules, history);
    if (!runTimesMs) return undefined;
    observedJumpCount = runTimesMs.length;
    const isSameTempo = Math.abs(getMeanIntervalMs(runTimesMs) / periodMs - 1) <= MAX_PHASE_ERROR;
    const unseenTimesMs = isSameTempo ? interpolateGap(runTimesMs[0], history) : [];
    setJumpTimes(runTimesMs);
    return [...(unseenTimesMs.length > 0 ? unseenTimesMs : findLeadIn(runTimesMs[0])), ...runTimesMs];
  }

  return {
    isNextJump,
    getPeriodMs: (timestampMs) =>
      getElapsedMs(timestampMs) <= TIMEOUT_PERIOD_COUNT * periodMs ? periodMs : undefined,

    addBeat(measuredBeat, history) {
      const beat = correctBeatTime(measuredBeat, history);
      beats = [...beats, beat].slice(-MAX_BEAT_COUNT);
      const timesMs = extendRhythm(beat, history);
      const confirmedTimesMs = (timesMs ?? (beat.isConclusive ? [beat.timestampMs] : [])).filter(
        (timeMs) => timeMs > lastConfirmedMs + (timeMs < beat.timestampMs ? periodMs / 2 : 0),
      );
      lastConfirmedMs = confirmedTimesMs.at(-1) ?? lastConfirmedMs;
      return confirmedTimesMs;
    },
  };
}
