import type { Vector3 } from '@/core/animation/vector3';
import type { RepetitionEvent } from '@/core/detectors/types';
import { getDistance, type Point } from '@/core/math/geometry';
import { getFraction, interpolate } from '@/core/math/scalar';
import { aimBall, GRAVITY_ACCELERATION, type Ball, type FlightModel } from '@/core/physics/ballFlight';

export const GOAL = { distanceM: 11, halfWidthM: 3.66, heightM: 2.44, depthM: 1.6 };
export const BALL_RADIUS_M = 0.16;
export const PENALTY_SPOT: Vector3 = [0, BALL_RADIUS_M, 0];
export const BALL_FLIGHT: FlightModel = { dragPerSec: 0.1, acceleration: GRAVITY_ACCELERATION };
const MIN_SPEED_M_PER_SEC = 12;
const MAX_SPEED_M_PER_SEC = 27;
/** The foot's direction is taken this long after contact, in its follow-through. */
const FOLLOW_THROUGH_SEC = 0.04;
/** Sideways travel of the foot, in body heights, beyond which the aim saturates just inside a post. */
const CORNER_TRAVEL = 0.2;
const CORNER_X_M = 2.6;
const OVERSHOOT_M_PER_BODY_HEIGHT = 1.7;
/** Depths of the foot below the shoulders, in body heights. */
const LOW_KICK_DEPTH = 0.75;
const HIGH_KICK_DEPTH = 0;
const MAX_TARGET_HEIGHT_M = 2.7;
const KEEPER_REACH_M = 0.9;

export interface Strike {
  ball: Ball;
  /** Where the ball crosses the goal line, in metres right of the centre and above the grass. */
  target: Point;
  speedMPerSec: number;
  durationSec: number;
}

export type StrikeOutcome = 'goal' | 'saved' | 'post' | 'wide' | 'high';

export function createStrike({
  position = { x: 0, y: LOW_KICK_DEPTH },
  velocity,
  intensity = 0,
}: Pick<RepetitionEvent, 'position' | 'velocity' | 'intensity'>): Strike {
  const travel = position.x + (velocity?.x ?? 0) * FOLLOW_THROUGH_SEC;
  const target = {
    x: CORNER_X_M * Math.tanh(travel / CORNER_TRAVEL) + OVERSHOOT_M_PER_BODY_HEIGHT * travel,
    y: interpolate(
      2 * BALL_RADIUS_M,
      MAX_TARGET_HEIGHT_M,
      getFraction(position.y, LOW_KICK_DEPTH, HIGH_KICK_DEPTH),
    ),
  };
  const speedMPerSec = interpolate(MIN_SPEED_M_PER_SEC, MAX_SPEED_M_PER_SEC, intensity);
  const durationSec = Math.hypot(GOAL.distanceM, target.x) / speedMPerSec;
  const ball = aimBall(PENALTY_SPOT, [target.x, target.y, GOAL.distanceM], BALL_FLIGHT, durationSec);
  return { ball, target, speedMPerSec, durationSec };
}

export function judgeStrike(target: Point, keeperPosition: Point): StrikeOutcome {
  const sideClearanceM = GOAL.halfWidthM - Math.abs(target.x);
  const topClearanceM = GOAL.heightM - target.y;
  if (sideClearanceM < -BALL_RADIUS_M) return 'wide';
  if (topClearanceM < -BALL_RADIUS_M) return 'high';
  if (Math.min(sideClearanceM, topClearanceM) < BALL_RADIUS_M / 2) return 'post';
  return getDistance(target, keeperPosition) <= KEEPER_REACH_M ? 'saved' : 'goal';
}
