import {
  addScaled,
  computeDotProduct,
  getLength,
  normalizeVector,
  type Vector3,
} from '@/core/animation/vector3';
import { clamp, interpolate } from '@/core/math/scalar';
import {
  advanceBall,
  aimBall,
  bounceBall,
  GRAVITY_ACCELERATION,
  type Ball,
  type FlightModel,
} from '@/core/physics/ballFlight';

import type { Shot } from './shots';

// The ball flies in the plane z = 0, from negative x towards the hoop's centre at x = 0.
export const RIM_HEIGHT_M = 3.05;
export const RIM_RADIUS_M = 0.36;
export const BALL_RADIUS_M = 0.17;
export const BACKBOARD = { xM: 0.55, bottomM: 2.8, topM: 4.1 };
export const BALL_FLIGHT: FlightModel = { dragPerSec: 0.03, acceleration: GRAVITY_ACCELERATION };
const RELEASE_HEIGHT_M = 2.5;
/** Heights of the apex above the rim. */
const FLAT_ARC_M = 0.6;
const HIGH_ARC_M = 1.9;
/** How far from the hoop's centre the ball comes down when the crouch is at the edge of its tolerance. */
const TOLERATED_ERROR_M = 0.11;
const MAX_OVERSHOOT_M = 1.8;
const RIM_RESTITUTION = 0.5;
const BACKBOARD_RESTITUTION = 0.8;
const FLOOR = { contactHeightM: BALL_RADIUS_M, restitution: 0.65, horizontalRetention: 0.8 };
const NET_EXIT_SPEED_M_PER_SEC = 1.2;

type Contact = 'rim' | 'backboard' | 'net' | 'floor';

/** `crouch` in body heights sets the range. `arc` in [0, 1] sets the height; a steep ball has more room in the rim. */
export function launchBall(shot: Shot, crouch: number, arc: number): { ball: Ball; durationSec: number } {
  const error = (crouch - shot.idealCrouch) / shot.crouchTolerance;
  const targetXM = clamp(error * Math.abs(error) * TOLERATED_ERROR_M, 1 - shot.distanceM, MAX_OVERSHOOT_M);
  const apexM = RIM_HEIGHT_M + interpolate(FLAT_ARC_M, HIGH_ARC_M, arc);
  const getFallSec = (heightM: number): number =>
    Math.sqrt((2 * (heightM - apexM)) / GRAVITY_ACCELERATION[1]);
  const durationSec = getFallSec(RELEASE_HEIGHT_M) + getFallSec(RIM_HEIGHT_M);
  return {
    ball: aimBall(
      [-shot.distanceM, RELEASE_HEIGHT_M, 0],
      [targetXM, RIM_HEIGHT_M, 0],
      BALL_FLIGHT,
      durationSec,
    ),
    durationSec,
  };
}

function bounceOffRim({ position, velocity }: Ball): Ball | null {
  const edge: Vector3 = [position[0] < 0 ? -RIM_RADIUS_M : RIM_RADIUS_M, RIM_HEIGHT_M, 0];
  const offset = addScaled(position, edge, -1);
  const normal = normalizeVector(offset);
  const normalSpeed = computeDotProduct(velocity, normal);
  if (getLength(offset) > BALL_RADIUS_M || normalSpeed >= 0) return null;
  return {
    position: addScaled(edge, normal, BALL_RADIUS_M),
    velocity: addScaled(velocity, normal, -(1 + RIM_RESTITUTION) * normalSpeed),
  };
}

/** `durationSec` must be short enough for the ball to move less than its radius. */
export function moveBall(previous: Ball, durationSec: number): { ball: Ball; contact: Contact | null } {
  const ball = advanceBall(previous, BALL_FLIGHT, durationSec);
  const [xM, heightM] = ball.position;
  const rimRebound = bounceOffRim(ball);
  if (rimRebound) return { ball: rimRebound, contact: 'rim' };
  const boardXM = BACKBOARD.xM - BALL_RADIUS_M;
  if (
    previous.position[0] <= boardXM &&
    xM > boardXM &&
    heightM > BACKBOARD.bottomM &&
    heightM < BACKBOARD.topM
  ) {
    const velocity: Vector3 = [-ball.velocity[0] * BACKBOARD_RESTITUTION, ball.velocity[1], 0];
    return { ball: { position: [boardXM, heightM, 0], velocity }, contact: 'backboard' };
  }
  if (previous.position[1] > RIM_HEIGHT_M && heightM <= RIM_HEIGHT_M && Math.abs(xM) < RIM_RADIUS_M) {
    return { ball: { ...ball, velocity: [-2 * xM, -NET_EXIT_SPEED_M_PER_SEC, 0] }, contact: 'net' };
  }
  const floorRebound = bounceBall(ball, FLOOR);
  return { ball: floorRebound ?? ball, contact: floorRebound && 'floor' };
}
