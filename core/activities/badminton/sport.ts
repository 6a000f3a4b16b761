import { clamp, interpolate } from '@/core/math/scalar';
import type { Surface } from '@/core/physics/ballFlight';

import { hasLowEndurance, pickAim } from '../rally/opponent';
import type { Court, Fault } from '../rally/trajectory';
import type { RallyContext, RallySport, ReturnAttempt, ShotKind, ShotPlan } from '../rally/types';

const FLOOR: Surface = { contactHeightM: 0.05, restitution: 0.05, horizontalRetention: 0.2 };

/** Gravity is reduced so that a clear stays in view and leaves time for a step. */
const COURT: Court = {
  flightModel: { dragPerSec: 1.45, acceleration: [0, -7.2, 0] },
  halfWidthM: 3.05,
  halfLengthM: 6.7,
  netHeightM: 1.55,
  inBounds: FLOOR,
  outOfBounds: FLOOR,
};

const SHOTS = {
  serve: { depthM: 4.4, durationSec: 2.25, pressure: 0 },
  clear: { depthM: 5.2, durationSec: 2.15, pressure: 0.45 },
  drop: { depthM: 2.2, durationSec: 1.7, pressure: 0.7 },
  smash: { depthM: 5, durationSec: 0.6, pressure: 1.2 },
} as const;

const MAX_AIM_M = 2.3;
const HIGH_CONTACT_HEIGHT_M = 2.6;
const LOW_CONTACT_HEIGHT_M = 1.15;
const RETURNABLE_SMASH_DURATION_SEC = 1.3;
const MAX_DROP_INTENSITY = 0.2;
const MIN_SMASH_INTENSITY = 0.3;
const MAX_SMASH_TIMING = 0.6;
const MISHIT_TIMING = 0.85;
const FULL_AIM_LEAN_DEG = 15;

export function isHighShot(kind: ShotKind): boolean {
  return kind === 'serve' || kind === 'clear';
}

function planShot(kind: keyof typeof SHOTS, aim: number): ShotPlan {
  const { depthM, durationSec, pressure } = SHOTS[kind];
  return { kind, target: [aim * MAX_AIM_M, FLOOR.contactHeightM, depthM], durationSec, pressure };
}

function planFault(fault: Fault, aim: number): ShotPlan {
  return fault === 'net'
    ? { kind: 'mishit', target: [aim, COURT.netHeightM - 0.3, 0], durationSec: 0.6, pressure: 0 }
    : {
        kind: 'mishit',
        target: [(aim < 0 ? -1 : 1) * (COURT.halfWidthM + 0.7), 0, 4],
        durationSec: 1.6,
        pressure: 0,
      };
}

function planReturn(
  { stroke, intensity, timing, direction, leanDeg }: ReturnAttempt,
  { incomingKind }: RallyContext,
): ShotPlan {
  // An early swing sends the shuttle across the court and a late one down the line.
  const aim = clamp(direction * (0.5 - timing) + leanDeg / FULL_AIM_LEAN_DEG, -1, 1);
  if (Math.abs(timing) > MISHIT_TIMING) return planFault(timing > 0 ? 'net' : 'out', aim);
  const isSmash =
    stroke === 'overhead' &&
    isHighShot(incomingKind) &&
    intensity >= MIN_SMASH_INTENSITY &&
    Math.abs(timing) <= MAX_SMASH_TIMING;
  const plan = planShot(isSmash ? 'smash' : intensity <= MAX_DROP_INTENSITY ? 'drop' : 'clear', aim);
  return { ...plan, pressure: plan.pressure * interpolate(1, 0.5, timing ** 2) };
}

export const BADMINTON: RallySport = {
  court: COURT,
  format: { pointsToWin: 7, maxPoints: 11 },
  hitSound: 'racket',
  homeDepthM: 4,
  serveOffset: [-0.45, 1.15, 0.4],
  stepGainM: 6.5,
  reachM: 1.2,
  minReturnableDurationSec: RETURNABLE_SMASH_DURATION_SEC,
  strokeOffsetM: 0.5,
  getServerIndex: (_points, pointWinnerIndex) => pointWinnerIndex,
  isContactPoint: ({ position, velocity }, _hasLanded, kind) =>
    velocity[1] < 0 && position[1] <= (isHighShot(kind) ? HIGH_CONTACT_HEIGHT_M : LOW_CONTACT_HEIGHT_M),
  planServe: (_origin, aim) => planShot('serve', aim * 0.75),
  planReturn,
  planFault,

  planOpponentReturn(opponent, { incomingKind, shotCount }, random) {
    const { spread, smashProbability, durationFactor } = opponent.level;
    const aim = pickAim(random) * spread;
    const isSmash = random.getNumber() < smashProbability && incomingKind === 'clear';
    const softKind = random.pickItem(['clear', 'drop'] as const);
    const plan = planShot(hasLowEndurance(opponent) ? 'clear' : isSmash ? 'smash' : softKind, aim);
    const rallyFactor = Math.max(0.9, 1 - 0.01 * shotCount);
    return {
      ...plan,
      durationSec: Math.max(plan.durationSec * rallyFactor, RETURNABLE_SMASH_DURATION_SEC) * durationFactor,
    };
  },
};
