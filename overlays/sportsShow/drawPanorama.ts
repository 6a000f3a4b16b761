import type { Rect } from '@/core/math/geometry';

import type { Scene } from '../types';

/** A whole number of the stands' boards and seats, so that they repeat without a seam. */
const PANORAMA_WIDTH = 1520;

/** Repeats a cached tile across the screen above `bottomY`, moved `scrollX` to the left. */
export function drawPanorama(
  { painter, bounds }: Scene,
  key: string,
  scrollX: number,
  bottomY: number,
  drawTile: (tile: Rect) => void,
): void {
  // Neighbouring tiles overlap, which hides their anti-aliased edges.
  const tile = { x: 0, y: bounds.y, width: PANORAMA_WIDTH + 2, height: bottomY - bounds.y };
  const firstX = Math.floor((bounds.x + scrollX) / PANORAMA_WIDTH) * PANORAMA_WIDTH - scrollX;
  for (let x = firstX; x < bounds.x + bounds.width; x += PANORAMA_WIDTH) {
    painter.withTransform({ x }, () => painter.drawLayer(key, tile, () => drawTile(tile)));
  }
}
