import type { Size } from '@/core/math/geometry';
import { createCanvasPainter } from '@/overlays/painter/canvasPainter';
import type { Painter } from '@/overlays/painter/types';

export async function renderPng(size: Size, draw: (painter: Painter) => void): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  draw(createCanvasPainter(canvas.getContext('2d')!, 1));
  return canvas.toDataURL('image/png');
}
