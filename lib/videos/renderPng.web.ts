import { createCanvasPainter } from '@/overlays/painter/canvasPainter';

export async function renderPng(size, draw) {
  const canvas = Object.assign(document.createElement('canvas'), size);
  draw(createCanvasPainter(canvas.getContext('2d'), 1));
  return canvas.toDataURL('image/png');
}
