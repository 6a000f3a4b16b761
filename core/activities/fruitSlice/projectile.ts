import type { BodyState } from '@/core/detectors/types';
import type { Point, Rect } from '@/core/math/geometry';
import { clamp, interpolate } from '@/core/math/scalar';

import type { Launch, Projectile, ProjectileKind } from './types';

/** Each launch is signalled for this long. */
export const LAUNCH_SIGNAL_MS = 350;
export const GIANT_CUT_COUNT = 6;

/**
 * In body heights. An outstretched hand reaches 0.44 from the body's centre, so the outer lanes need a step
 * wherever the area is wide enough for them.
 */
const MAX_LANE_DISTANCE = 0.6;
const SHOULDER_HEIGHT = 0.82;
const BASE_RADIUS = 0.072;
const OVERHEAD_ARC_HEIGHT = 0.1;
/** In stage units: smaller fruit is not recognisable from three metres. */
const MIN_BASE_RADIUS = 27;
const LARGE_RADIUS_FACTOR = 1.25;
const RADIUS_FACTORS: Partial<Record<ProjectileKind, number>> = {
  giantMelon: 2.2,
  watermelon: LARGE_RADIUS_FACTOR,
  pineapple: LARGE_RADIUS_FACTOR,
  dragonFruit: 1.1,
  strawberry: 0.9,
};

/** Scales `launch` to the player's size and position. The whole flight stays inside `area`'s sides and top. */
export function createProjectile(launch: Launch, body: BodyState, area: Rect): Projectile {
  const { kind, timeMs, durationMs, isOverhead } = launch;
  const { bodyHeight } = body;
  const baseRadius = Math.max(MIN_BASE_RADIUS, BASE_RADIUS * Math.min(bodyHeight, area.height));
  const radius = baseRadius * (RADIUS_FACTORS[kind] ?? 1);
  // Overhead fruit of every size follows one arc.
  const margin = isOverhead ? baseRadius * LARGE_RADIUS_FACTOR : radius;
  const [minX, maxX] = [area.x + margin, area.x + area.width - margin];
  const centerX = clamp(body.origin.x, minX, maxX);
  const getLaneX = (lane: number): number => {
    const availableDistance = lane < 0 ? centerX - minX : maxX - centerX;
    return centerX + lane * Math.min(MAX_LANE_DISTANCE * bodyHeight, availableDistance);
  };
  // The standing level follows a player who drifts towards the camera, which `origin.y` does not.
  const floorY = body.shoulderCenter.y + (body.verticalOffset + SHOULDER_HEIGHT) * bodyHeight;
  const apexY = clamp(
    floorY - launch.apexHeight * bodyHeight,
    area.y + margin,
    area.y + area.height - 2 * margin,
  );
  return {
    kind,
    launchTimeMs: timeMs,
    startX: getLaneX(launch.startLane),
    endX: getLaneX(launch.endLane),
    baseY: isOverhead ? apexY + OVERHEAD_ARC_HEIGHT * bodyHeight : floorY,
    apexY,
    isOverhead,
    radius,
    durationMs,
    ageMs: -LAUNCH_SIGNAL_MS,
    remainingCutCount: kind === 'giantMelon' ? GIANT_CUT_COUNT : 1,
    lastCutMs: -Infinity,
  };
}

export function getProjectilePosition(projectile: Projectile, ageMs = projectile.ageMs): Point {
  const progress = clamp(ageMs / projectile.durationMs, 0, 1);
  return {
    x: interpolate(projectile.startX, projectile.endX, progress),
    y: interpolate(projectile.baseY, projectile.apexY, 4 * progress * (1 - progress)),
  };
}

export function isFruit(kind: ProjectileKind): boolean {
  return kind !== 'bomb' && kind !== 'freeze' && kind !== 'frenzy';
}
