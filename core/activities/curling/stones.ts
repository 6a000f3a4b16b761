import { getDistance, type Point } from '@/core/math/geometry';
import { TICK_SEC } from '@/core/session/timing';

/** In metres on the ice: x is to the right of the centre line, and y runs from the delivery to the house. */
export interface Stone {
  athleteIndex: number;
  position: Point;
  velocity: Point;
  /** The rate at which the path bends towards the right. */
  curlRadPerSec: number;
}

export const BUTTON: Point = { x: 0, y: 16 };
export const SHEET_HALF_WIDTH_M = 2.6;
export const STONE_RADIUS_M = 0.23;
/** From the outside in. A stone earns one point for each ring that it touches or lies within. */
export const RING_RADII_M = [2, 1.35, 0.7, 0.22];
export const BACK_LINE_M = BUTTON.y + RING_RADII_M[0];
export const HOG_LINE_M = 10.5;

const FRICTION_M_PER_SEC2 = 0.55;
/** The share of friction and of curl that full sweeping removes. */
const SWEEPING_EFFECT = 0.3;
const RESTITUTION = 0.9;

/** Returns a stone that stops after `travelM` without sweeping, and starts towards `aimXM` beside the button. */
export function createStone(
  athleteIndex: number,
  aimXM: number,
  travelM: number,
  curlRadPerSec: number,
): Stone {
  const scale = Math.sqrt(2 * FRICTION_M_PER_SEC2 * travelM) / Math.hypot(aimXM, BUTTON.y);
  return {
    athleteIndex,
    position: { x: 0, y: 0 },
    velocity: { x: aimXM * scale, y: BUTTON.y * scale },
    curlRadPerSec,
  };
}

export function isMoving({ velocity }: Stone): boolean {
  return velocity.x !== 0 || velocity.y !== 0;
}

export function isInPlay({ position }: Stone): boolean {
  return (
    Math.abs(position.x) <= SHEET_HALF_WIDTH_M - STONE_RADIUS_M && position.y <= BACK_LINE_M + STONE_RADIUS_M
  );
}

export function getRingPoints(position: Point): number {
  const distanceM = getDistance(position, BUTTON) - STONE_RADIUS_M;
  return RING_RADII_M.filter((radiusM) => distanceM <= radiusM).length;
}

/** Returns the position after `fraction` of the remaining time, without sweeping or collisions, for a small curl. */
export function predictPosition({ position, velocity, curlRadPerSec }: Stone, fraction = 1): Point {
  const remainingSec = Math.hypot(velocity.x, velocity.y) / FRICTION_M_PER_SEC2;
  const forwardSec = remainingSec * (fraction - fraction ** 2 / 2);
  const sidewaysSec = curlRadPerSec * remainingSec ** 2 * (fraction ** 2 / 2 - fraction ** 3 / 3);
  return {
    x: position.x + velocity.x * forwardSec + velocity.y * sidewaysSec,
    y: position.y + velocity.y * forwardSec - velocity.x * sidewaysSec,
  };
}

/** Advances `stone` by one tick. `sweeping` is in [0, 1]. */
export function slideStone(stone: Stone, sweeping: number): void {
  if (!isMoving(stone)) return;
  const { position, velocity } = stone;
  const gripSec = (1 - SWEEPING_EFFECT * sweeping) * TICK_SEC;
  const retention = Math.max(0, 1 - (FRICTION_M_PER_SEC2 * gripSec) / Math.hypot(velocity.x, velocity.y));
  const turn = stone.curlRadPerSec * gripSec;
  stone.velocity = {
    x: (velocity.x + velocity.y * turn) * retention,
    y: (velocity.y - velocity.x * turn) * retention,
  };
  stone.position = {
    x: position.x + stone.velocity.x * TICK_SEC,
    y: position.y + stone.velocity.y * TICK_SEC,
  };
}

function collidePair(first: Stone, second: Stone): boolean {
  const distanceM = getDistance(first.position, second.position);
  if (distanceM >= 2 * STONE_RADIUS_M || distanceM === 0) return false;
  const normalX = (second.position.x - first.position.x) / distanceM;
  const normalY = (second.position.y - first.position.y) / distanceM;
  const closingSpeed =
    (first.velocity.x - second.velocity.x) * normalX + (first.velocity.y - second.velocity.y) * normalY;
  if (closingSpeed <= 0) return false;
  const impulse = (closingSpeed * (1 + RESTITUTION)) / 2;
  first.velocity = { x: first.velocity.x - impulse * normalX, y: first.velocity.y - impulse * normalY };
  second.velocity = { x: second.velocity.x + impulse * normalX, y: second.velocity.y + impulse * normalY };
  return true;
}

/** Exchanges momentum between touching stones, and returns whether any collided. */
export function collideStones(stones: readonly Stone[]): boolean {
  let hasCollided = false;
  for (const stone of stones.filter(isMoving)) {
    for (const other of stones) hasCollided = collidePair(stone, other) || hasCollided;
  }
  return hasCollided;
}
