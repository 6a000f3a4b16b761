import type { Placement } from '@/core/animation/projectPosture';
import type { Vector3 } from '@/core/animation/vector3';
import type { Point } from '@/core/math/geometry';

/** A camera that looks along +z. Raising `vanishingPoint` looks down while verticals stay vertical. */
export interface PerspectiveCamera {
  /** In metres. */
  position: Vector3;
  /** Stage units per metre at a distance of one metre. */
  focalLength: number;
  /** In stage units. */
  vanishingPoint: Point;
}

export interface ProjectedPoint extends Point {
  /** Stage units per metre at the point's distance. */
  scale: number;
}

const MIN_DEPTH_M = 0.2;

export function projectPoint(camera: PerspectiveCamera, [x, y, z]: Vector3): ProjectedPoint {
  const { position, focalLength, vanishingPoint } = camera;
  const scale = focalLength / Math.max(MIN_DEPTH_M, z - position[2]);
  return {
    x: vanishingPoint.x + (x - position[0]) * scale,
    y: vanishingPoint.y - (y - position[1]) * scale,
    scale,
  };
}

/** Returns the placement of a figure that is `heightM` tall and stands at `position`. */
export function projectPlacement(camera: PerspectiveCamera, position: Vector3, heightM: number): Placement {
  const { x, y, scale } = projectPoint(camera, position);
  return { x, floorY: y, bodyHeight: heightM * scale };
}

/** Returns the corners of the axis-aligned rectangle with the opposite corners `from` and `to`. */
export function projectRectangle(camera: PerspectiveCamera, from: Vector3, to: Vector3): ProjectedPoint[] {
  const corners: Vector3[] =
    from[0] === to[0]
      ? [from, [from[0], from[1], to[2]], to, [from[0], to[1], from[2]]]
      : [from, [to[0], from[1], from[2]], to, [from[0], to[1], to[2]]];
  return corners.map((corner) => projectPoint(camera, corner));
}
