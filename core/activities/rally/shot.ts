import type { Vector3 } from '@/core/animation/vector3';
import { clamp } from '@/core/math/scalar';

import { aimOverNet, sampleTrajectory, traceTrajectory, type Trajectory } from './trajectory';
import type { RallySport, RallyState, Shot, ShotPlan } from './types';

/** The ball passes a player in slow motion, so it is still in reach when the camera reports a late swing. */
const SLOW_MOTION_RATE = 0.15;
/** At 10 poses per second: two poses to see the peak speed, then the camera's latency and the inference. */
const MAX_SWING_LATENCY_MS = 400;
const FAULT_CALL_DELAY_MS = 250;

/** Converts a position between the two athletes' frames. */
export function convertToOppositeFrame([x, y, z]: Vector3): Vector3 {
  return [-x, y, -z];
}

export function tracePlan(sport: RallySport, origin: Vector3, plan: ShotPlan): Trajectory {
  const hitBall = aimOverNet(origin, plan.target, plan.durationSec, sport.court);
  return traceTrajectory(hitBall, sport.court, (ball, hasLanded) =>
    sport.isContactPoint(ball, hasLanded, plan.kind),
  );
}

/** Converts `elapsedMs` to the time on the shot's trajectory. */
export function getFlightTimeMs(
  { startMs, contact, hasHumanReceiver, swingWindowMs }: Shot,
  elapsedMs: number,
): number {
  const slowDurationMs =
    contact && hasHumanReceiver
      ? clamp(elapsedMs - contact.timeMs, 0, swingWindowMs + MAX_SWING_LATENCY_MS)
      : 0;
  return elapsedMs - startMs - slowDurationMs * (1 - SLOW_MOTION_RATE);
}

/** Returns the ball's position in the frame of `athleteIndex`. */
export function getBallPosition(
  sport: RallySport,
  shot: Shot,
  athleteIndex: number,
  elapsedMs: number,
): Vector3 {
  const position = sampleTrajectory(shot.trajectory, sport.court, getFlightTimeMs(shot, elapsedMs));
  return athleteIndex === shot.hitterIndex ? position : convertToOppositeFrame(position);
}

/** Returns the `elapsedMs` at which a shot that has not been returned ends the rally. */
export function getDecisionTimeMs({ startMs, contact, trajectory, swingWindowMs }: Shot): number {
  if (contact) return contact.timeMs + swingWindowMs + MAX_SWING_LATENCY_MS;
  return startMs + (trajectory.fault?.timeMs ?? trajectory.durationMs) + FAULT_CALL_DELAY_MS;
}

/** Returns the ideal contact of the shot that `athleteIndex` has to return, if there is one. */
export function getIncomingContact({ phase, shot }: RallyState, athleteIndex: number): Shot['contact'] {
  return phase === 'rally' && shot && shot.hitterIndex !== athleteIndex ? shot.contact : null;
}
