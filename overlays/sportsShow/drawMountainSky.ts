import { CLOUD_PATH } from '@/assets/art/sportsShow/nature';
import { COLORS } from '@/constants/theme';
import type { Rect } from '@/core/math/geometry';
import { hashToFraction } from '@/core/math/random';

import { createVerticalGradient } from '../painter/createVerticalGradient';
import type { Painter } from '../painter/types';

const CLOUD_COUNT = 6;

export interface Skyline {
  skyColors: readonly string[];
  /** From back to front. `valleyShare` is the height of the valleys as a share of the peaks'. */
  ridges: readonly { color: string; height: number; peakCount: number; valleyShare: number }[];
}

/** Fills `tile` with a sky and ridges that repeat horizontally. */
export function drawMountainSky(painter: Painter, tile: Rect, { skyColors, ridges }: Skyline): void {
  const bottomY = tile.y + tile.height;
  painter.drawRect(tile, { fill: createVerticalGradient(tile.y, bottomY, skyColors) });
  for (let index = 0; index < CLOUD_COUNT; index++) {
    const transform = {
      x: (tile.width * (index + 0.5)) / CLOUD_COUNT,
      y: bottomY - 85 - 70 * hashToFraction(index),
      scale: 1 + hashToFraction(index + 9),
      scaleY: 0.75,
    };
    painter.withTransform(transform, () =>
      painter.drawPath(CLOUD_PATH, { fill: COLORS.text, opacity: 0.55 }),
    );
  }
  for (const { color, height, peakCount, valleyShare } of ridges) {
    const pointCount = 2 * peakCount;
    const outline = Array.from({ length: pointCount + 1 }, (_, index) => ({
      x: (tile.width * index) / pointCount,
      y:
        bottomY -
        height * (index % 2 ? 1 : valleyShare) * (0.6 + 0.4 * hashToFraction(height + (index % pointCount))),
    }));
    painter.drawPolygon([...outline, { x: tile.width, y: bottomY }, { x: 0, y: bottomY }], color);
    for (let index = 1; index < pointCount; index += 2) {
      const [valley, peak] = [outline[index - 1], outline[index]];
      painter.drawPolygon([valley, peak, { x: peak.x - (peak.x - valley.x) / 4, y: bottomY }], {
        fill: COLORS.text,
        opacity: 0.13,
      });
    }
  }
}
