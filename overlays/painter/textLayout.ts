import type { Point } from '@/core/math/geometry';

import type { TextStyle, Transform } from './types';

/** Text is shaped at this size and scaled, so that an animated size creates no new font. */
export const BASE_FONT_SIZE = 100;
export const TEXT_OUTLINE = { stroke: 'rgba(5,5,7,0.85)', strokeWidth: 10 } as const;
const CAP_HEIGHT_RATIO = 0.73;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 } as const;

/** Inter has no Chinese glyphs, so such text takes another font. */
export function hasChineseText(text: string): boolean {
  return /[\u2e80-\uffef]/.test(text);
}

/** Returns the transform under which text of `BASE_FONT_SIZE` and width `baseWidth` starts at the origin. */
export function getTextTransform(baseWidth: number, position: Point, style: TextStyle): Transform {
  const scale = Math.min(style.size / BASE_FONT_SIZE, (style.maxWidth ?? Infinity) / baseWidth);
  return {
    x: position.x - baseWidth * scale * ALIGNMENT_FRACTIONS[style.align ?? 'center'],
    y: position.y + (BASE_FONT_SIZE * scale * CAP_HEIGHT_RATIO) / 2,
    scale,
  };
}
