import type { Vector3 } from '@/core/animation/vector3';
import { clamp, interpolate } from '@/core/math/scalar';

import { hasLowEndurance, pickAim } from '../rally/opponent';
import type { Court, Fault } from '../rally/trajectory';
import type { GameFormat, RallyContext, RallySport, ReturnAttempt, ShotPlan } from '../rally/types';

export const TABLE_HEIGHT_M = 0.76;
const BOUNCE_HEIGHT_M = TABLE_HEIGHT_M + 0.04;

/** A third of real gravity gives real arcs at a pace that whole-arm swings and a camera can follow. */
const COURT: Court = {
  flightModel: { dragPerSec: 0.12, acceleration: [0, -3.3, 0] },
  halfWidthM: 0.7625,
  halfLengthM: 1.37,
  netHeightM: TABLE_HEIGHT_M + 0.1525,
  inBounds: { contactHeightM: BOUNCE_HEIGHT_M, restitution: 0.86, horizontalRetention: 0.9 },
  outOfBounds: { contactHeightM: 0.04, restitution: 0.55, horizontalRetention: 0.5 },
};

const FORMAT: GameFormat = { pointsToWin: 11, maxPoints: 15 };

const SHOTS = {
  forehand: { durationSec: 0.82, pressure: 0.75 },
  backhand: { durationSec: 0.86, pressure: 0.7 },
  lob: { durationSec: 1.15, pressure: 0.15 },
  smash: { durationSec: 0.42, pressure: 1.5 },
};

const MAX_AIM_M = 0.56;
const BOUNCE_DEPTH_M = 0.85;
const CONTACT_DEPTH_M = 1.55;
/** Each shot of a rally shortens the flight by this share, down to `MIN_RALLY_FACTOR`. */
const SPEED_UP_PER_SHOT = 0.03;
const MIN_RALLY_FACTOR = 0.68;
const RETURNABLE_SMASH_DURATION_SEC = 0.58;
const MIN_SMASH_INTENSITY = 0.35;
const MISHIT_TIMING = 0.85;
const WRONG_SIDE_MISHIT_TIMING = 0.5;
/** Either stroke suits a ball that is closer than this to the body's centre line. */
const CENTER_ZONE_M = 0.18;
const FULL_AIM_LEAN_DEG = 12;

function planShot(kind: keyof typeof SHOTS, aim: number, shotCount: number): ShotPlan {
  const { durationSec, pressure } = SHOTS[kind];
  return {
    kind,
    target: [aim * MAX_AIM_M, BOUNCE_HEIGHT_M, BOUNCE_DEPTH_M],
    durationSec: durationSec * Math.max(MIN_RALLY_FACTOR, 1 - SPEED_UP_PER_SHOT * shotCount),
    pressure,
  };
}

function planFault(fault: Fault, aim: number): ShotPlan {
  const target: Vector3 =
    fault === 'net'
      ? [aim * MAX_AIM_M, COURT.netHeightM - 0.05, 0]
      : [aim * MAX_AIM_M, BOUNCE_HEIGHT_M, COURT.halfLengthM + 0.4];
  return { kind: 'mishit', target, durationSec: fault === 'net' ? 0.5 : 1, pressure: 0 };
}

/** A serve bounces on the server's half first, at this share of the way to its second bounce. */
const FIRST_BOUNCE_SHARE = 0.38;

function planServe([originXM]: Vector3, aim: number): ShotPlan {
  const bounceXM = clamp(interpolate(originXM, aim * MAX_AIM_M * 0.8, FIRST_BOUNCE_SHARE), -0.7, 0.7);
  return { kind: 'serve', target: [bounceXM, BOUNCE_HEIGHT_M, -0.68], durationSec: 0.42, pressure: 0 };
}

function planReturn(attempt: ReturnAttempt, { incomingKind, shotCount }: RallyContext): ShotPlan {
  const { stroke, intensity, timing, direction, ballOffsetM, leanDeg } = attempt;
  // An early swing sends the ball across the table and a late one down the line.
  const aim = clamp(direction * (0.6 - timing) + leanDeg / FULL_AIM_LEAN_DEG, -1, 1);
  if (Math.abs(timing) > MISHIT_TIMING) return planFault(timing > 0 ? 'net' : 'out', aim);
  if (incomingKind === 'lob' && intensity >= MIN_SMASH_INTENSITY) return planShot('smash', aim, shotCount);

  // A proper stroke starts on the ball's side, so the hand moves away from that side.
  if (stroke === 'overhead' || direction * ballOffsetM > CENTER_ZONE_M) {
    return Math.abs(timing) > WRONG_SIDE_MISHIT_TIMING ? planFault('net', aim) : planShot('lob', aim / 2, 0);
  }
  const plan = planShot(stroke, aim, shotCount);
  const power = interpolate(0.85, 1.25, intensity);
  return {
    ...plan,
    durationSec: plan.durationSec / power,
    pressure: plan.pressure * power * (1 - timing ** 2 / 2),
  };
}

/** The serve changes after two points, and after every point from 10-all. */
function getServerIndex([first, second]: readonly number[]): number {
  const isDeuce = Math.min(first, second) >= FORMAT.pointsToWin - 1;
  return (isDeuce ? first + second : Math.floor((first + second) / 2)) % 2;
}

export const TABLE_TENNIS: RallySport = {
  court: COURT,
  format: FORMAT,
  hitSound: 'paddle',
  homeDepthM: 1.95,
  serveOffset: [-0.28, 1.14, 0.35],
  stepGainM: 1.3,
  reachM: 1,
  minReturnableDurationSec: RETURNABLE_SMASH_DURATION_SEC,
  strokeOffsetM: 0.48,
  getServerIndex,
  isContactPoint: ({ position }, hasLanded) => hasLanded && position[2] >= CONTACT_DEPTH_M,
  planServe,
  planReturn,
  planFault,
  planOpponentReturn(opponent, { incomingKind, shotCount }, random) {
    const { spread, smashProbability, durationFactor } = opponent.level;
    const aim = pickAim(random) * spread;
    const isSmash = random.getNumber() < 2 * smashProbability && incomingKind === 'lob';
    if (hasLowEndurance(opponent) && incomingKind !== 'serve') return planShot('lob', aim, 0);
    const plan = planShot(isSmash ? 'smash' : 'forehand', aim, shotCount);
    return {
      ...plan,
      durationSec: Math.max(plan.durationSec, RETURNABLE_SMASH_DURATION_SEC) * durationFactor,
    };
  },
};
