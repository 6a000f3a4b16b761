import { COLORS } from '@/constants/theme';
import type { Point } from '@/core/math/geometry';

import type { Painter, TextStyle } from '../painter/types';

export const PILL_STYLE = { fill: COLORS.scrim, stroke: 'rgba(255,255,255,0.2)', strokeWidth: 1.5 } as const;
/** In text sizes. */
const HEIGHT = 1.65;
export const PILL_LINE_HEIGHT = 1.2;
export const PILL_PADDING = 0.4 * HEIGHT;

/** Draws `text`, which may have several lines, on a dark pill that is centred on `center`. */
export function drawPill(painter: Painter, text: string, center: Point, style: TextStyle): void {
  const { size } = style;
  const lines = text.split('\n');
  const maxTextWidth = (style.maxWidth ?? Infinity) - 2 * PILL_PADDING * size;
  const textWidth = Math.max(...lines.map((line) => painter.measureText(line, size)));
  const width = Math.min(textWidth, maxTextWidth) + 2 * PILL_PADDING * size;
  const height = size * (HEIGHT + PILL_LINE_HEIGHT * (lines.length - 1));
  painter.drawRect(
    { x: center.x - width / 2, y: center.y - height / 2, width, height },
    PILL_STYLE,
    (size * HEIGHT) / 2,
  );
  lines.forEach((line, index) => {
    const y = center.y + size * PILL_LINE_HEIGHT * (index - (lines.length - 1) / 2);
    painter.drawText(line, { x: center.x, y }, { ...style, maxWidth: maxTextWidth });
  });
}
