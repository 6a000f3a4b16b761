import { computeMedian } from '@/core/math/scalar';

import { GRAVITY } from '../gravity';
import { FULL_JUMP_HEIGHT, type Bounce } from './measureBounce';
import type { RhythmRules } from './rhythm';

/** Lengths are in body heights. */
const MIN_MEDIAN_RISE = 0.014;
const MIN_FOOT_MOVEMENT = 0.015;
const MIN_FOOT_TO_TRUNK_RATIO = 0.2;
const MIN_SIGNAL_TO_NOISE_RATIO = 2;
/** A body in flight accelerates at 1 g, and a walking one stays under this. */
const MIN_ACCELERATION = 0.85 * GRAVITY;
/** Steps that are too quick for a walk need less. */
const MIN_WALKING_PERIOD_MS = 370;
const MIN_QUICK_ACCELERATION = 0.55 * GRAVITY;
/** Walking never lifts both feet side by side, so less acceleration is enough when they rise together. */
const MIN_TWO_FOOT_ACCELERATION = 0.25 * GRAVITY;
const MIN_STRIDING_ACCELERATION = 0.6 * GRAVITY;
const MIN_APEX_ACCELERATION = 0.4 * GRAVITY;
/** A quicker rise is a tracking glitch. */
const MIN_HALF_RISE_MS = 45;
const MIN_RUN_LENGTH = 4;
const MIN_HIGH_RUN_LENGTH = 3;
/** A bounce under this fraction of its neighbours' height is a rebound. */
const MAX_REBOUND_RATIO = 0.5;
const MAX_REBOUND_DELAY_MS = 1000;

function isTwoFooted({ footLift, hasLevelFeet }: Bounce): boolean {
  return hasLevelFeet && footLift >= MIN_FOOT_MOVEMENT;
}

/** Returns whether the trunk slowed into its apex as a body in flight does, however long it rested before. */
function isBallistic({ rise, halfRiseMs }: Bounce): boolean {
  return halfRiseMs >= MIN_HALF_RISE_MS && rise / (halfRiseMs / 1000) ** 2 >= MIN_APEX_ACCELERATION;
}

function isJump(bounce: Bounce, periodMs: number): boolean {
  if (bounce.isConclusive) return true;
  const { rise, footRange, noise } = bounce;
  const hasMoved =
    rise >= MIN_SIGNAL_TO_NOISE_RATIO * noise &&
    footRange - noise >= Math.max(MIN_FOOT_MOVEMENT, MIN_FOOT_TO_TRUNK_RATIO * rise);
  if (!bounce.isInPlace || !hasMoved) return false;

  // The peak acceleration of a sinusoid with this rise and period.
  const acceleration = (rise / 2) * ((2 * Math.PI) / (periodMs / 1000)) ** 2;
  // Straddle and side-to-side jumps move the feet as far as a stride does, but both at once.
  if (bounce.isStriding) return isTwoFooted(bounce) && acceleration >= MIN_STRIDING_ACCELERATION;
  if (isTwoFooted(bounce)) return acceleration >= MIN_TWO_FOOT_ACCELERATION || isBallistic(bounce);
  return acceleration >= (periodMs < MIN_WALKING_PERIOD_MS ? MIN_QUICK_ACCELERATION : MIN_ACCELERATION);
}

function isSufficient(bounces: readonly Bounce[]): boolean {
  const isHigh = bounces.every((bounce) => bounce.rise >= FULL_JUMP_HEIGHT && isTwoFooted(bounce));
  return (
    bounces.length >= (isHigh ? MIN_HIGH_RUN_LENGTH : MIN_RUN_LENGTH) &&
    computeMedian(bounces.map(({ rise, noise }) => rise - noise)) >= MIN_MEDIAN_RISE
  );
}

/** Bent knees move the trunk in a rebound too, so the feet have half the weight in the comparison. */
export function isRebound(bounce: Bounce, neighbor: Bounce | undefined): boolean {
  if (!neighbor || bounce.isConclusive) return false;
  if (Math.abs(bounce.timestampMs - neighbor.timestampMs) > MAX_REBOUND_DELAY_MS) return false;
  const trunkRatio = bounce.rise / neighbor.rise;
  const footRatio = Math.min(bounce.footRange / neighbor.footRange, trunkRatio);
  return (trunkRatio + footRatio) / 2 < MAX_REBOUND_RATIO;
}

export const BOUNCE_RULES: RhythmRules<Bounce> = {
  minPeriodMs: 160,
  maxPeriodMs: 1300,
  beatsPerCycle: 1,
  // A bounce of twice the period is a double-under, which counts once.
  maxDropoutMs: 0,
  isJump,
  isSufficient,
};
