import { COLORS } from '@/constants/theme';
import { ROPE_ANIMATION } from '@/core/animation/movements/rope';
import { interpolatePoint } from '@/core/math/geometry';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import type { Painter } from '../painter/types';

const POINT_COUNT = 17;
/** From the wrists, in body heights. */
const SWING_RADIUS = 0.6;

/** Draws the rope of a figure that is at `timeMs` of `ROPE_ANIMATION`. */
export function drawRope(
  painter: Pick<Painter, 'drawPolygon'>,
  pose: Pose,
  bodyHeight: number,
  timeMs: number,
): void {
  const phase = (2 * Math.PI * timeMs) / ROPE_ANIMATION.durationMs;
  const sag = -Math.cos(phase) * SWING_RADIUS * bodyHeight;
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angleRad = (Math.PI * index) / (POINT_COUNT - 1);
    const { x, y } = interpolatePoint(
      pose[KEYPOINT.leftWrist],
      pose[KEYPOINT.rightWrist],
      (1 - Math.cos(angleRad)) / 2,
    );
    return { x, y: y + Math.sin(angleRad) * sag };
  });
  painter.drawPolygon(points, { stroke: COLORS.accent, strokeWidth: bodyHeight * 0.025 });
}
