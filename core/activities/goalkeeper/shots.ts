import type { Vector3 } from '@/core/animation/vector3';
import type { Random } from '@/core/math/random';
import { clamp } from '@/core/math/scalar';
import { advanceBall, aimBall, type Ball, type FlightModel } from '@/core/physics/ballFlight';

import { BALL_RADIUS_M } from './goal';

export type ShotKind = (typeof SHOT_KINDS)[number]['kind'];

/** Times are on the `elapsedMs` clock. */
export interface Shot {
  index: number;
  kind: ShotKind;
  kickMs: number;
  arrivalMs: number;
  target: Vector3;
  kickedBall: Ball;
  flightModel: FlightModel;
}

interface TargetZone {
  offsetRangeM: [minimum: number, maximum: number];
  heightRangeM: [minimum: number, maximum: number];
}

export const RUN_UP_DURATION_MS = 750;
const FIRST_SHOT_DELAY_MS = 1200;
const SHOTS_PER_LEVEL = 5;
const FLIGHT_DURATION_SEC = { initial: 1.45, perLevel: -0.13, minimum: 0.85 };

/** Each level adds the next kind. Spin bends a shot sideways and holds a fast one up against gravity. */
const SHOT_KINDS = [
  { kind: 'placed', durationFactor: 1, curve: 0, gravity: 4 },
  { kind: 'curved', durationFactor: 1.05, curve: 11, gravity: 4 },
  { kind: 'power', durationFactor: 0.8, curve: 0, gravity: 2 },
  { kind: 'lob', durationFactor: 1.25, curve: 0, gravity: 9.8 },
] as const;

/** Low, middle and high targets. All are out of reach of a keeper who stands in the centre with hanging arms. */
const TARGET_ZONES: readonly TargetZone[] = [
  { offsetRangeM: [0.8, 1.35], heightRangeM: [0.2, 0.4] },
  { offsetRangeM: [1.05, 1.7], heightRangeM: [0.9, 1.5] },
  { offsetRangeM: [0.8, 1.6], heightRangeM: [1.7, 2.05] },
];

export function getLevel(shotIndex: number): number {
  return 1 + Math.floor(shotIndex / SHOTS_PER_LEVEL);
}

/** Returns the shot whose run-up can begin at `startMs`. */
export function createShot(index: number, startMs: number, random: Random): Shot {
  const level = getLevel(index);
  const { kind, durationFactor, curve, gravity } = random.pickItem(SHOT_KINDS.slice(0, level));
  const { offsetRangeM, heightRangeM } = random.pickItem(TARGET_ZONES);
  const target: Vector3 = [
    random.pickItem([-1, 1]) * random.getNumber(...offsetRangeM),
    random.getNumber(...heightRangeM),
    0,
  ];
  // The striker stands to one side, where the keeper does not hide the kick.
  const strikerSign = random.pickItem([-1, 1]);
  const origin: Vector3 = [strikerSign * random.getNumber(2, 3.6), BALL_RADIUS_M, random.getNumber(8, 10)];
  const { initial, perLevel, minimum } = FLIGHT_DURATION_SEC;
  const durationSec = Math.max(minimum, initial + perLevel * (level - 1)) * durationFactor;
  const flightModel: FlightModel = { dragPerSec: 0.5, acceleration: [-strikerSign * curve, -gravity, 0] };
  const kickMs = startMs + RUN_UP_DURATION_MS + (index === 0 ? FIRST_SHOT_DELAY_MS : 0);
  const kickedBall = aimBall(origin, target, flightModel, durationSec);
  return { index, kind, kickMs, arrivalMs: kickMs + durationSec * 1000, target, kickedBall, flightModel };
}

/** The ball rests until the kick and stops on the goal line. */
export function getShotBall({ kickedBall, flightModel, kickMs, arrivalMs }: Shot, elapsedMs: number): Ball {
  return advanceBall(kickedBall, flightModel, (clamp(elapsedMs, kickMs, arrivalMs) - kickMs) / 1000);
}
