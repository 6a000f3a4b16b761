import { TREE_ART } from '@/assets/art/funSports/track';
import { BENCH_ART, CLOUD_ART, FLOWERS_ART, MOUNTAIN_ART, SAILBOAT_ART } from '@/assets/art/running';
import { COLORS } from '@/constants/theme';
import type { Rect } from '@/core/math/geometry';
import { hashToFraction } from '@/core/math/random';

import { createVerticalGradient } from '../painter/createVerticalGradient';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import { HORIZON_Y, PATH_BOTTOM_Y, PATH_SCALE, PATH_TOP_Y, repeatAcross, SHORE_Y } from './course';

const SKY_COLORS = ['#1554b8', '#3f9be8', '#bfe8fb'];
const SUN = { center: { x: 450, y: 370 }, color: '#fff3b8' };

/** Each band reaches down to the next. */
const BANDS = [
  { y: HORIZON_Y, colors: ['#8fdcf2', '#2a96cf'] },
  { y: SHORE_Y - 8, colors: ['#f3e2b3', '#f3e2b3'] },
  { y: SHORE_Y, colors: ['#79cc66', '#3fa653'] },
  { y: PATH_TOP_Y - 7, colors: ['#f6ead2', '#f6ead2'] },
  { y: PATH_TOP_Y, colors: ['#dcb68a', '#c29666'] },
  { y: PATH_BOTTOM_Y, colors: ['#f6ead2', '#f6ead2'] },
  { y: PATH_BOTTOM_Y + 10, colors: ['#37994b', '#1a6b3a'] },
];

const BAND_GRADIENT_HEIGHT = 130;
const DASH = { y: (PATH_TOP_Y + PATH_BOTTOM_Y) / 2 - 6, length: 70 };
const SIZE_VARIATION = 0.35;
const TREE = { art: TREE_ART, size: 230 };

/** From far to near. */
const ROWS = [
  { arts: [{ art: CLOUD_ART, size: 190 }], baseY: 345, spacing: 340, parallax: 0.015 },
  { arts: [{ art: MOUNTAIN_ART, size: 400 }], baseY: HORIZON_Y + 1, spacing: 205, parallax: 0.035 },
  { arts: [{ art: SAILBOAT_ART, size: 84 }], baseY: HORIZON_Y + 56, spacing: 430, parallax: 0.14 },
  { arts: [TREE, TREE, { art: BENCH_ART, size: 140 }], baseY: PATH_TOP_Y - 26, spacing: 330, parallax: 0.6 },
  { arts: [{ art: FLOWERS_ART, size: 96 }], baseY: PATH_BOTTOM_Y + 72, spacing: 260, parallax: 1.25 },
];

function drawBackdrop(painter: Painter, bounds: Rect): void {
  painter.drawRect(bounds, { fill: createVerticalGradient(bounds.y, HORIZON_Y, SKY_COLORS) });
  painter.drawCircle(SUN.center, 74, { fill: SUN.color, opacity: 0.3 });
  painter.drawCircle(SUN.center, 48, SUN.color);
  for (const { y, colors } of BANDS)
    painter.drawRect({ ...bounds, y }, { fill: createVerticalGradient(y, y + BAND_GRADIENT_HEIGHT, colors) });
}

/** Draws a lakeside path as seen from `positionM` along it. */
export function drawScenery(painter: Painter, bounds: Rect, positionM: number): void {
  const scrollX = positionM * PATH_SCALE;
  painter.drawLayer('run-in-place-backdrop', bounds, () => drawBackdrop(painter, bounds));
  repeatAcross(bounds, scrollX, PATH_SCALE, (x) =>
    painter.drawLine({ x, y: DASH.y }, { x: x + DASH.length, y: DASH.y }, COLORS.text, 6, 0.55),
  );
  for (const { arts, baseY, spacing, parallax } of ROWS) {
    repeatAcross(bounds, scrollX * parallax, spacing, (x, index) => {
      const { art, size: maxSize } = arts[Math.abs(index) % arts.length];
      const size = maxSize * (1 - SIZE_VARIATION * hashToFraction(index + spacing));
      drawArt(painter, art, size, { x, y: baseY - size / 2 });
    });
  }
}
