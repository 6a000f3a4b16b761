import { BASE_FONT_SIZE, getTextTransform } from '@/overlays/painter/textLayout';
import type { Painter, TextStyle } from '@/overlays/painter/types';

/** Returns the size at which `drawText` draws `text`, after fitting it to `style.maxWidth`. */
export function getDrawnTextSize(painter: Painter, text: string, style: TextStyle): number {
  const baseWidth = painter.measureText(text, BASE_FONT_SIZE);
  return BASE_FONT_SIZE * getTextTransform(baseWidth, { x: 0, y: 0 }, style).scale!;
}
