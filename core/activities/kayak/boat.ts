import { toRadians } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import type { Side } from '@/core/pose/types';
import { TICK_SEC } from '@/core/session/timing';

import { RIVER_HALF_WIDTH_M } from './river';

export interface Boat {
  offsetM: number;
  /** Through the water. */
  speedMPerSec: number;
  /** From downstream, towards the right. */
  headingDeg: number;
  /** The part of the latest strokes' turn that the hull has not made yet. */
  pendingTurnDeg: number;
}

export const BOAT_HALF_WIDTH_M = 0.3;
const CURRENT_M_PER_SEC = 1.6;
const STROKE_PUSH_M_PER_SEC = 0.85;
const STROKE_TURN_DEG = 13;
const DRAG_PER_SEC = 0.55;
const TURN_TIME_SEC = 0.18;
/** The current straightens the hull with this time constant. */
const ALIGNMENT_TIME_SEC = 1.1;
const MAX_OFFSET_M = RIVER_HALF_WIDTH_M - 0.8;

/** A stroke pushes the boat forwards and away from `side`. `strength` is in [0, 1]. */
export function pushBoat(boat: Boat, side: Side, strength: number): void {
  boat.speedMPerSec += STROKE_PUSH_M_PER_SEC * strength;
  boat.pendingTurnDeg += side === 'left' ? STROKE_TURN_DEG : -STROKE_TURN_DEG;
}

/** Advances the boat by one tick and returns its speed down the river. */
export function advanceBoat(boat: Boat): number {
  const turnDeg = (boat.pendingTurnDeg * TICK_SEC) / TURN_TIME_SEC;
  boat.pendingTurnDeg -= turnDeg;
  boat.headingDeg += turnDeg - (boat.headingDeg * TICK_SEC) / ALIGNMENT_TIME_SEC;
  boat.speedMPerSec *= 1 - DRAG_PER_SEC * TICK_SEC;
  const heading = toRadians(boat.headingDeg);
  const sidewaysM = (boat.speedMPerSec + CURRENT_M_PER_SEC) * Math.sin(heading) * TICK_SEC;
  boat.offsetM = clamp(boat.offsetM + sidewaysM, -MAX_OFFSET_M, MAX_OFFSET_M);
  return CURRENT_M_PER_SEC + boat.speedMPerSec * Math.cos(heading);
}

/** Returns the offset at which the boat straightens out at its present speed. */
export function predictOffsetM({ offsetM, speedMPerSec, headingDeg, pendingTurnDeg }: Boat): number {
  const driftM =
    (speedMPerSec + CURRENT_M_PER_SEC) * toRadians(headingDeg + pendingTurnDeg) * ALIGNMENT_TIME_SEC;
  return clamp(offsetM + driftM, -MAX_OFFSET_M, MAX_OFFSET_M);
}
