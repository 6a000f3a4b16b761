import { getDistanceToSegment, type Point } from '@/core/math/geometry';
import {
  advanceBall,
  bounceBall,
  GRAVITY_ACCELERATION,
  type Ball,
  type FlightModel,
} from '@/core/physics/ballFlight';
import { TICK_SEC } from '@/core/session/timing';

import { getTerrain, type Hole } from './holes';

export interface BallStep {
  ball: Ball;
  status: 'moving' | 'bounced' | 'stopped' | 'holed' | 'water';
}

export const CUP_RADIUS_M = 0.22;
export const STILL_AIR: FlightModel = { dragPerSec: 0.45, acceleration: GRAVITY_ACCELERATION };
export const SURFACES = {
  green: { restitution: 0.25, horizontalRetention: 0.3, frictionMPerSec2: 1.1 },
  fairway: { restitution: 0.32, horizontalRetention: 0.4, frictionMPerSec2: 2.5 },
  rough: { restitution: 0.2, horizontalRetention: 0.25, frictionMPerSec2: 6 },
  bunker: { restitution: 0.05, horizontalRetention: 0.08, frictionMPerSec2: 12 },
};

/** A faster ball runs over the cup. */
const MAX_HOLING_SPEED_M_PER_SEC = 2;
const MIN_BOUNCE_SPEED_M_PER_SEC = 1;

export function getGroundPosition({ position }: Ball): Point {
  return { x: position[0], y: position[2] };
}

export function createGroundBall(position: Point, velocity: Point = { x: 0, y: 0 }): Ball {
  return { position: [position.x, 0, position.y], velocity: [velocity.x, 0, velocity.y] };
}

function rollBall(ball: Ball, hole: Hole): BallStep {
  const from = getGroundPosition(ball);
  const terrain = getTerrain(hole, from);
  if (terrain === 'water') return { ball, status: 'water' };
  const speedMPerSec = Math.hypot(ball.velocity[0], ball.velocity[2]);
  const retention = 1 - (SURFACES[terrain].frictionMPerSec2 * TICK_SEC) / speedMPerSec;
  if (retention <= 0) return { ball: createGroundBall(from), status: 'stopped' };

  const slopeSec = terrain === 'green' ? TICK_SEC : 0;
  const velocity = {
    x: ball.velocity[0] * retention + hole.slope.x * slopeSec,
    y: ball.velocity[2] * retention + hole.slope.y * slopeSec,
  };
  const to = { x: from.x + velocity.x * TICK_SEC, y: from.y + velocity.y * TICK_SEC };
  const isHoled =
    speedMPerSec <= MAX_HOLING_SPEED_M_PER_SEC && getDistanceToSegment(hole.pin, from, to) <= CUP_RADIUS_M;
  return isHoled
    ? { ball: createGroundBall(hole.pin), status: 'holed' }
    : { ball: createGroundBall(to, velocity), status: 'moving' };
}

function flyBall(previous: Ball, hole: Hole): BallStep {
  // Drag acts on the velocity relative to the air, so wind adds a constant acceleration.
  const { dragPerSec } = STILL_AIR;
  const model: FlightModel = {
    dragPerSec,
    acceleration: [hole.wind.x * dragPerSec, GRAVITY_ACCELERATION[1], hole.wind.y * dragPerSec],
  };
  const ball = advanceBall(previous, model, TICK_SEC);
  if (ball.position[1] > 0) return { ball, status: 'moving' };

  const position = getGroundPosition(ball);
  const terrain = getTerrain(hole, position);
  if (terrain === 'water') return { ball: createGroundBall(position), status: 'water' };
  const rebound = bounceBall(ball, { contactHeightM: 0, ...SURFACES[terrain] }) ?? ball;
  const [x, upwardSpeed, y] = rebound.velocity;
  return {
    ball: upwardSpeed < MIN_BOUNCE_SPEED_M_PER_SEC ? createGroundBall(position, { x, y }) : rebound,
    status: 'bounced',
  };
}

/** Advances a flying or rolling ball by one tick. */
export function moveBall(ball: Ball, hole: Hole): BallStep {
  return ball.position[1] === 0 && ball.velocity[1] === 0 ? rollBall(ball, hole) : flyBall(ball, hole);
}
