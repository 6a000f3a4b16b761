import type { Posture } from '@/core/animation/posture';
import { projectPosture, type Placement } from '@/core/animation/projectPosture';
import type { Size } from '@/core/math/geometry';
import type { Random } from '@/core/math/random';
import type { Pose } from '@/core/pose/types';

/** The height of the room that the camera sees at the player's distance. */
const FIELD_OF_VIEW_CM = 275;
const FLOOR_Y = 0.92;
/** The largest keypoint error, in image heights. */
const KEYPOINT_NOISE = 0.003;

export function getCameraAspectRatio(stage: Size): number {
  return stage.width > stage.height ? 16 / 9 : 3 / 4;
}

/** Returns where a player stands, in stage units. */
export function getPlacement(
  stage: Size,
  playerIndex: number,
  playerCount: number,
  heightCm: number,
): Placement {
  return {
    x: (stage.width * (playerIndex + 0.5)) / playerCount,
    floorY: stage.height * FLOOR_Y,
    bodyHeight: (stage.height * heightCm) / FIELD_OF_VIEW_CM,
  };
}

/** Returns the noisy, unmirrored pose that a camera would report for a body at `placement` on the stage. */
export function capturePose(posture: Posture, placement: Placement, stage: Size, random: Random): Pose {
  const aspectRatio = getCameraAspectRatio(stage);
  const getNoise = (): number => (random.getNumber() - random.getNumber()) * KEYPOINT_NOISE;
  return projectPosture(posture, placement).map((keypoint) => {
    const x = aspectRatio / 2 - (keypoint.x - stage.width / 2) / stage.height + getNoise();
    const y = keypoint.y / stage.height + getNoise();
    const isInFrame = x >= 0 && x <= aspectRatio && y >= 0 && y <= 1;
    return { x, y, score: isInFrame ? 0.95 : 0.1 };
  });
}
