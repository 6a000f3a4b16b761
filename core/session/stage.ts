import type { ActivityDefinition, Orientation } from '@/core/activities/types';
import type { Rect, Size } from '@/core/math/geometry';
import type { Pose } from '@/core/pose/types';
import type { PlayerMode } from '@/core/schemas/session';

/** Games run on a fixed 9:16 stage, so that every screen gives the same game. */
export const STAGE_SIZES: Record<Orientation, Size> = {
  portrait: { width: 540, height: 960 },
  landscape: { width: 960, height: 540 },
};

export function getPlayerCount(playerMode: PlayerMode): 1 | 2 {
  return playerMode === 'solo' ? 1 : 2;
}

export function getOrientation(definition: ActivityDefinition, playerMode: PlayerMode): Orientation {
  return playerMode === 'solo' ? definition.orientation : 'landscape';
}

/** The camera image is as tall as the stage and centred on it, so its whole height is always in view. */
export function getCameraImageRect(stage: Size, aspectRatio: number): Rect {
  const width = stage.height * aspectRatio;
  return { x: (stage.width - width) / 2, y: 0, width, height: stage.height };
}

/** A 4:3 image leaves 120 units at each side of a landscape stage uncovered. */
export function cropToCameraImage(area: Rect, stage: Size, aspectRatio: number): Rect {
  const image = getCameraImageRect(stage, aspectRatio);
  const x = Math.max(area.x, image.x);
  return { ...area, x, width: Math.min(area.x + area.width, image.x + image.width) - x };
}

/** Converts a pose from the unmirrored camera image to the mirrored stage. */
export function convertPoseToStage(pose: Pose, stage: Size, aspectRatio: number): Pose {
  const rightEdge = (stage.width + stage.height * aspectRatio) / 2;
  return pose.map(({ x, y, score }) => ({ x: rightEdge - x * stage.height, y: y * stage.height, score }));
}
