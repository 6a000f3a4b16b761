import { COLORS } from '@/constants/theme';
import { mirrorPosture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Side } from '@/core/pose/types';
import { CONTROL_POSTURE, getControlProgress, type ControlGesture } from '@/core/session/controlGesture';

import type { Painter } from '../painter/types';
import { drawFigure } from './drawFigure';

export const CHOICE_RING_RADIUS = 104;
export const CHOICE_OFFSET_X = 132;
const FIGURE_HEIGHT = 130;
const CHOICES = {
  left: { offsetX: -CHOICE_OFFSET_X, color: COLORS.accent, posture: mirrorPosture(CONTROL_POSTURE) },
  right: { offsetX: CHOICE_OFFSET_X, color: COLORS.success, posture: CONTROL_POSTURE },
} as const;

/** Draws the held pose for `direction` inside its progress ring, on that side of the origin. */
export function drawControlChoice(
  painter: Painter,
  gesture: ControlGesture,
  direction: Side,
  label: string,
  labelSize = 48,
): void {
  const { offsetX, color, posture } = CHOICES[direction];
  const center = { x: offsetX, y: 0 };
  const progress = getControlProgress(gesture, direction);
  painter.drawCircle(center, CHOICE_RING_RADIUS, {
    fill: COLORS.scrim,
    stroke: 'rgba(255,255,255,0.25)',
    strokeWidth: 14,
  });
  if (progress > 0)
    painter.drawArc(center, CHOICE_RING_RADIUS, 0, 360 * progress, { stroke: color, strokeWidth: 14 });
  const pose = projectPosture(posture, { x: offsetX * 0.92, floorY: 78, bodyHeight: FIGURE_HEIGHT });
  drawFigure(painter, pose, FIGURE_HEIGHT, color);
  const labelCenter = { x: offsetX, y: CHOICE_RING_RADIUS + 20 + labelSize / 2 };
  painter.drawText(label, labelCenter, { size: labelSize, maxWidth: 240, hasOutline: true });
}
