import { COLORS } from '@/constants/theme';
import { clamp } from '@/core/math/scalar';

import { PILL_STYLE } from '../hud/drawPill';
import type { Scene } from '../types';

const SIZE = { width: 54, height: 270 };
const PADDING = 10;

/** Shows `value` against a band of `tolerance` around `target`; all three are shares of the gauge's height. */
export function drawPowerGauge(
  { painter, safeArea }: Scene,
  value: number,
  target: number,
  tolerance: number,
): void {
  const frame = { x: safeArea.x + safeArea.width - SIZE.width - 20, y: safeArea.y + 100, ...SIZE };
  const getY = (fraction: number): number =>
    frame.y + PADDING + (frame.height - 2 * PADDING) * (1 - clamp(fraction, 0, 1));
  const drawBand = (from: number, to: number, inset: number, color: string): void =>
    painter.drawRect(
      { x: frame.x + inset, y: getY(to), width: frame.width - 2 * inset, height: getY(from) - getY(to) },
      color,
      6,
    );
  const color = Math.abs(value - target) <= tolerance ? COLORS.text : COLORS.warning;
  const needle = { x: frame.x - 9, y: getY(value) - 6, width: frame.width + 18, height: 12 };
  painter.drawRect(frame, PILL_STYLE, 16);
  drawBand(target - tolerance, target + tolerance, 3, COLORS.success);
  drawBand(0, value, 18, color);
  painter.drawRect(needle, { fill: color, stroke: COLORS.background, strokeWidth: 2 }, 6);
}
