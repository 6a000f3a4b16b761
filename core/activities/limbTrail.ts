import type { LimbState } from '@/core/detectors/types';
import type { Point } from '@/core/math/geometry';

export const TRAIL_DURATION_MS = 260;

/** The path of a limb's latest fast stroke, oldest point first. */
export type LimbTrail = (Point & { timeMs: number })[];

/** Adds the limb's latest movement to `trail`. Call it only for poses in which the limb moves fast. */
export function extendLimbTrail(trail: LimbTrail, limb: LimbState, timeMs: number): void {
  const { position, previousPosition } = limb;
  const lastPoint = trail.at(-1);
  const isContinuous = lastPoint?.x === previousPosition.x && lastPoint.y === previousPosition.y;
  if (!isContinuous) trail.splice(0, trail.length, { ...previousPosition, timeMs });
  trail.push({ ...position, timeMs });
  while (timeMs - trail[0].timeMs > TRAIL_DURATION_MS) trail.shift();
}
