import { type Animation, sampleAnimation } from '@/core/animation/animation';
import type { Posture } from '@/core/animation/posture';
import { type Placement, projectPosture } from '@/core/animation/projectPosture';
import { getMidpoint, type Rect } from '@/core/math/geometry';
import { JOINTS } from '@/core/pose/keypoints';

/** In body heights, from the point on the floor under the standing figure. */
interface Extent {
  left: number;
  right: number;
  height: number;
}

export interface FittedPlacement extends Placement {
  /** The ends of the floor that the movement covers. */
  floorLeft: number;
  floorRight: number;
}

// Lengths are in body heights.
const HEAD_RADIUS = 0.2;
const LIMB_MARGIN = 0.07;
const FLOOR_DEPTH = 0.06;
/** Keeps a compact posture, such as a kneeling one, from filling the whole rectangle. */
const MIN_EXTENT = 1.05;
const UNIT_PLACEMENT: Placement = { x: 0, floorY: 0, bodyHeight: 1 };

const loopExtents = new WeakMap<Animation, Extent>();

function measureExtent(postures: readonly Posture[]): Extent {
  const discs = postures.flatMap((posture) => {
    const pose = projectPosture(posture, UNIT_PLACEMENT);
    const head = getMidpoint(pose[JOINTS.left.ear], pose[JOINTS.right.ear]);
    return [{ ...head, radius: HEAD_RADIUS }, ...pose.map(({ x, y }) => ({ x, y, radius: LIMB_MARGIN }))];
  });
  return {
    left: Math.min(...discs.map(({ x, radius }) => x - radius)),
    right: Math.max(...discs.map(({ x, radius }) => x + radius)),
    height: Math.max(...discs.map(({ y, radius }) => radius - y)),
  };
}

function fitExtent({ left, right, height }: Extent, rect: Rect): FittedPlacement {
  const bodyHeight = Math.min(
    rect.width / Math.max(MIN_EXTENT, right - left),
    rect.height / (height + FLOOR_DEPTH),
  );
  const x = rect.x + (rect.width - (left + right) * bodyHeight) / 2;
  return {
    x,
    floorY: rect.y + (rect.height + (height - FLOOR_DEPTH) * bodyHeight) / 2,
    bodyHeight,
    floorLeft: x + (left + LIMB_MARGIN / 2) * bodyHeight,
    floorRight: x + (right - LIMB_MARGIN / 2) * bodyHeight,
  };
}

/** Returns the largest centred placement at which the avatar stays inside `rect` for the whole loop. */
export function fitAnimation(animation: Animation, rect: Rect): FittedPlacement {
  const extent =
    loopExtents.get(animation) ?? measureExtent(animation.keyframes.map(({ posture }) => posture));
  loopExtents.set(animation, extent);
  return fitExtent(extent, rect);
}

export function fitAnimationFrame(animation: Animation, timeMs: number, rect: Rect): FittedPlacement {
  return fitExtent(measureExtent([sampleAnimation(animation, timeMs)]), rect);
}
