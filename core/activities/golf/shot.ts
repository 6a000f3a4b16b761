import { getDistance, toDegrees, toRadians, type Point } from '@/core/math/geometry';
import { getFraction, interpolate } from '@/core/math/scalar';
import { aimBall, type Ball } from '@/core/physics/ballFlight';

import { createGroundBall, STILL_AIR, SURFACES } from './ballMotion';
import { getTerrain, type Hole, type Terrain } from './holes';

export interface Shot {
  origin: Point;
  club: 'driver' | 'wood' | 'iron' | 'wedge' | 'putter';
  /** The carry, or a putt's roll, at the least and at full power. */
  minRangeM: number;
  maxRangeM: number;
  pinDistanceM: number;
  /** The direction of the pin, clockwise from down the hole. */
  bearingDeg: number;
  /** The player's aim, clockwise from the pin. */
  aimDeg: number;
  /** The power in [0, 1] that reaches the pin in still air. */
  idealPower: number;
}

const CLUBS = [
  { club: 'wedge', carryM: 16 },
  { club: 'wedge', carryM: 26 },
  { club: 'wedge', carryM: 40 },
  { club: 'wedge', carryM: 58 },
  { club: 'wedge', carryM: 80 },
  { club: 'iron', carryM: 105 },
  { club: 'iron', carryM: 135 },
  { club: 'wood', carryM: 170 },
  { club: 'driver', carryM: 205 },
] as const;
const LIE_CARRY_SHARES: Partial<Record<Terrain, number>> = { rough: 0.8, bunker: 0.55 };
const MIN_CARRY_SHARE = 0.45;
/** The chosen club reaches the pin with this share of its carry or less. */
const MAX_PLANNED_CARRY_SHARE = 0.95;
const RUN_M = 1.8;
const RUN_PER_CARRY = 0.015;
/** The ideal putt would stop this far behind the cup. */
const PUTT_OVERRUN_M = 0.7;

/** Chooses the club for a ball at `origin`, and aims it at the pin. */
export function planShot(hole: Hole, origin: Point): Shot {
  const lie = getTerrain(hole, origin);
  const pinDistanceM = getDistance(origin, hole.pin);
  const bearingDeg = toDegrees(Math.atan2(hole.pin.x - origin.x, hole.pin.y - origin.y));
  const createShot = (
    club: Shot['club'],
    idealRangeM: number,
    minRangeM: number,
    maxRangeM: number,
  ): Shot => ({
    origin,
    club,
    minRangeM,
    maxRangeM,
    pinDistanceM,
    bearingDeg,
    aimDeg: 0,
    idealPower: getFraction(idealRangeM, minRangeM, maxRangeM),
  });
  if (lie === 'green') {
    const rollM = pinDistanceM + PUTT_OVERRUN_M;
    return createShot('putter', rollM, 0.7 * rollM, 1.5 * rollM);
  }
  const idealCarryM = pinDistanceM * (1 - RUN_PER_CARRY) - RUN_M;
  const lieShare = LIE_CARRY_SHARES[lie] ?? 1;
  const { club, carryM } =
    CLUBS.find((entry) => entry.carryM * lieShare * MAX_PLANNED_CARRY_SHARE >= idealCarryM) ??
    CLUBS[CLUBS.length - 1];
  return createShot(club, idealCarryM, MIN_CARRY_SHARE * carryM * lieShare, carryM * lieShare);
}

/** Returns `vector` as seen along the shot's bearing: x is to the right and y is towards the pin. */
export function rotateToBearing({ x, y }: Point, { bearingDeg }: Shot): Point {
  const [sine, cosine] = [Math.sin(toRadians(bearingDeg)), Math.cos(toRadians(bearingDeg))];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns where `power` lands the ball in still air, or stops a putt on a level green. */
export function getShotTarget(
  { origin, bearingDeg, aimDeg, minRangeM, maxRangeM }: Shot,
  power: number,
): Point {
  const direction = toRadians(bearingDeg + aimDeg);
  const rangeM = interpolate(minRangeM, maxRangeM, power);
  return { x: origin.x + rangeM * Math.sin(direction), y: origin.y + rangeM * Math.cos(direction) };
}

export function getFlightDurationSec(carryM: number): number {
  return 0.6 + 0.23 * Math.sqrt(carryM);
}

export function strikeBall(shot: Shot, power: number): Ball {
  const { origin } = shot;
  const target = getShotTarget(shot, power);
  const rangeM = getDistance(origin, target);
  if (shot.club !== 'putter')
    return aimBall([origin.x, 0, origin.y], [target.x, 0, target.y], STILL_AIR, getFlightDurationSec(rangeM));
  const scale = Math.sqrt(2 * SURFACES.green.frictionMPerSec2 * rangeM) / rangeM;
  return createGroundBall(origin, { x: (target.x - origin.x) * scale, y: (target.y - origin.y) * scale });
}
