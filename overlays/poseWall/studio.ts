import type { Size } from '@/core/math/geometry';
import type { PerspectiveCamera } from '@/core/physics/perspective';

/** Lengths are in body heights. The players stand at z = 0. */
export interface Studio {
  camera: PerspectiveCamera;
  wallHalfWidth: number;
}

export const WALL_HEIGHT = 1.4;
export const WALL_START_DEPTH = 4.5;

const SOLO_STUDIO: Studio = {
  camera: { position: [0, 2.15, -4], focalLength: 1220, vanishingPoint: { x: 270, y: 190 } },
  wallHalfWidth: 0.88,
};

const PAIR_STUDIO: Studio = {
  camera: { position: [0, 1.75, -4], focalLength: 1000, vanishingPoint: { x: 480, y: 66 } },
  wallHalfWidth: 1.25,
};

export function getStudio(stage: Size): Studio {
  return stage.width > stage.height ? PAIR_STUDIO : SOLO_STUDIO;
}
