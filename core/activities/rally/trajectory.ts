import { interpolateVector, type Vector3 } from '@/core/animation/vector3';
import { clamp, getFraction } from '@/core/math/scalar';
import {
  advanceBall,
  aimBall,
  type Ball,
  bounceBall,
  type FlightModel,
  type Surface,
} from '@/core/physics/ballFlight';

export interface Court {
  flightModel: FlightModel;
  halfWidthM: number;
  halfLengthM: number;
  /** Above the floor. */
  netHeightM: number;
  inBounds: Surface;
  outOfBounds: Surface;
}

export type Fault = 'net' | 'out';

/** Free flight from a hit or from an impact. */
interface Arc {
  startMs: number;
  ball: Ball;
  impact: Fault | 'in' | null;
}

/** A whole flight as it runs when nobody returns it. Times are measured from the hit. */
export interface Trajectory {
  arcs: Arc[];
  durationMs: number;
  fault: { type: Fault; timeMs: number } | null;
  contact: { timeMs: number; position: Vector3 } | null;
}

const STEP_MS = 20;
const MAX_DURATION_MS = 3200;
const MIN_REBOUND_SPEED_M_PER_SEC = 0.3;
const NET_REBOUND_SPEED_M_PER_SEC = 0.35;
const NET_CLEARANCE_RATIO = 1.08;
const DURATION_INCREMENT_SEC = 0.04;

function findImpact(previous: Ball, ball: Ball, court: Court): Omit<Arc, 'startMs'> | null {
  const [x, , z] = ball.position;
  if (previous.position[2] < 0 && z >= 0) {
    const [netX, netY] = interpolateVector(
      previous.position,
      ball.position,
      getFraction(0, previous.position[2], z),
    );
    if (netY < court.netHeightM) {
      return {
        impact: 'net',
        ball: { position: [netX, netY, 0], velocity: [0, 0, -NET_REBOUND_SPEED_M_PER_SEC] },
      };
    }
  }
  const isAboveCourt =
    Math.abs(x) <= court.halfWidthM &&
    Math.abs(z) <= court.halfLengthM &&
    previous.position[1] >= court.inBounds.contactHeightM;
  const rebound = bounceBall(ball, isAboveCourt ? court.inBounds : court.outOfBounds);
  return rebound && { impact: isAboveCourt ? 'in' : 'out', ball: rebound };
}

export function traceTrajectory(
  hitBall: Ball,
  court: Court,
  isContactPoint: (ball: Ball, hasLanded: boolean) => boolean,
): Trajectory {
  const trajectory: Trajectory = {
    arcs: [{ startMs: 0, ball: hitBall, impact: null }],
    durationMs: 0,
    fault: null,
    contact: null,
  };
  let ball = hitBall;
  let hasLanded = false;
  for (let timeMs = STEP_MS; timeMs <= MAX_DURATION_MS; timeMs += STEP_MS) {
    const nextBall = advanceBall(ball, court.flightModel, STEP_MS / 1000);
    const arc = findImpact(ball, nextBall, court);
    ball = arc?.ball ?? nextBall;
    trajectory.durationMs = timeMs;
    const isBeyondNet = ball.position[2] > 0;
    if (isBeyondNet && isContactPoint(ball, hasLanded))
      trajectory.contact ??= { timeMs, position: ball.position };
    if (!arc?.impact) continue;

    trajectory.arcs.push({ ...arc, startMs: timeMs });
    if (arc.impact === 'in') hasLanded ||= isBeyondNet;
    else if (!hasLanded) trajectory.fault ??= { type: arc.impact, timeMs };
    if (arc.impact !== 'net' && ball.velocity[1] < MIN_REBOUND_SPEED_M_PER_SEC) break;
  }
  if (trajectory.fault) trajectory.contact = null;
  return trajectory;
}

export function sampleTrajectory({ arcs, durationMs }: Trajectory, court: Court, timeMs: number): Vector3 {
  const flightTimeMs = clamp(timeMs, 0, durationMs);
  const arc = arcs.findLast(({ startMs }) => startMs <= flightTimeMs) ?? arcs[0];
  return advanceBall(arc.ball, court.flightModel, (flightTimeMs - arc.startMs) / 1000).position;
}

function getHeightAtNetM(ball: Ball, model: FlightModel): number {
  const netTimeSec =
    -Math.log(1 + (model.dragPerSec * ball.position[2]) / ball.velocity[2]) / model.dragPerSec;
  return advanceBall(ball, model, netTimeSec).position[1];
}

/** Returns the flattest flight to `target` that takes at least `minDurationSec` and clears a net before it. */
export function aimOverNet(origin: Vector3, target: Vector3, minDurationSec: number, court: Court): Ball {
  for (let durationSec = minDurationSec; ; durationSec += DURATION_INCREMENT_SEC) {
    const ball = aimBall(origin, target, court.flightModel, durationSec);
    const isBlocked =
      target[2] > 0 && getHeightAtNetM(ball, court.flightModel) < court.netHeightM * NET_CLEARANCE_RATIO;
    if (!isBlocked) return ball;
  }
}
