import type { BodyState, LimbState } from '@/core/detectors/types';
import { getDistance, getDistanceToSegment } from '@/core/math/geometry';
import type { Side } from '@/core/pose/types';

import { getProjectilePosition } from './projectile';
import type { Projectile } from './types';

/** In body heights per second. */
const MIN_CUT_SPEED = 0.9;
/** In body heights: a hand or foot extends this far beyond its tracked wrist or ankle. */
const BLADE_RADIUS = 0.045;
/** In body heights: a lower bomb is harmless, so that a step never sets one off. */
const MIN_ARMED_BOMB_HEIGHT = 0.2;
const BOMB_RADIUS_FACTOR = 0.85;
const MAX_SWAP_RESIDUAL_RATIO = 0.25;

/** The pose model sometimes exchanges left and right for a frame, which looks like two very fast strokes. */
function hasSwappedSides({ left, right }: Record<Side, LimbState>): boolean {
  const travel =
    getDistance(left.previousPosition, left.position) + getDistance(right.previousPosition, right.position);
  const residual =
    getDistance(left.previousPosition, right.position) + getDistance(right.previousPosition, left.position);
  return residual < MAX_SWAP_RESIDUAL_RATIO * travel;
}

/** Returns the hands and feet in the order of `Field.trails`, with null for each that is too slow to cut. */
export function getBlades({ hands, feet }: BodyState): (LimbState | null)[] {
  return [hands, feet].flatMap((pair) =>
    [pair.left, pair.right].map((limb) =>
      limb.speed >= MIN_CUT_SPEED && !hasSwappedSides(pair) ? limb : null,
    ),
  );
}

/**
 * Tests the blade's path between two poses against the projectile's position at capture, `latencyMs` of flight
 * ago, and its position on screen now. Fruit is hit when either test passes, and a bomb only when both do.
 */
export function isProjectileHit(
  projectile: Projectile,
  blade: LimbState,
  bodyHeight: number,
  latencyMs: number,
): boolean {
  const { kind, ageMs, radius, baseY } = projectile;
  if (ageMs <= latencyMs) return false;
  const positions = [getProjectilePosition(projectile, ageMs - latencyMs), getProjectilePosition(projectile)];
  const distances = positions.map((position) =>
    getDistanceToSegment(position, blade.previousPosition, blade.position),
  );
  if (kind !== 'bomb') return Math.min(...distances) <= radius + BLADE_RADIUS * bodyHeight;
  const isArmed = baseY - positions[0].y >= MIN_ARMED_BOMB_HEIGHT * bodyHeight;
  return isArmed && Math.max(...distances) <= radius * BOMB_RADIUS_FACTOR;
}
