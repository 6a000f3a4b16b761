import type { Rect, Size } from '@/core/math/geometry';

import type { Transform } from './types';

export function getLayerKey(key: string, { x, y, width, height }: Rect, layerScale: number): string {
  return [key, x, y, width, height, layerScale].join();
}

/** Returns the transform that maps `rect` onto a bitmap of `pixelSize`. */
export function getLayerTransform(rect: Rect, pixelSize: Size): Transform {
  const [scaleX, scaleY] = [pixelSize.width / rect.width, pixelSize.height / rect.height];
  return { x: -rect.x * scaleX, y: -rect.y * scaleY, scaleX, scaleY };
}
