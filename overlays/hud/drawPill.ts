import { COLORS } from '@/constants/theme';
import type { Point } from '@/core/math/geometry';

import type { Painter, TextStyle } from '../painter/types';

export const PILL_STYLE = { fill: COLORS.scrim, stroke: 'rgba(255,255,255,0.2)', strokeWidth: 1.5 } as const;

/** Draws `text` on a dark pill that is centred on `center`. */
export function drawPill(painter: Painter, text: string, center: Point, style: TextStyle): void {
  const height = style.size * 1.65;
  const maxTextWidth = (style.maxWidth ?? Infinity) - height * 0.8;
  const width = Math.min(painter.measureText(text, style.size), maxTextWidth) + height * 0.8;
  painter.drawRect(
    { x: center.x - width / 2, y: center.y - height / 2, width, height },
    PILL_STYLE,
    height / 2,
  );
  painter.drawText(text, center, { ...style, maxWidth: maxTextWidth });
}
