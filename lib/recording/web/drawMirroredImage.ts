import type { Rect } from '@/core/math/geometry';

export function drawMirroredImage(
  context: CanvasRenderingContext2D,
  image: CanvasImageSource,
  rect: Rect,
): void {
  context.save();
  context.globalAlpha = 1;
  context.scale(-1, 1);
  context.drawImage(image, -rect.x - rect.width, rect.y, rect.width, rect.height);
  context.restore();
}
