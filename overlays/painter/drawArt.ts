import type { VectorArt } from '@/types/vectorArt';

import type { Painter, Transform } from './types';

export const ART_SIZE = 100;

export function drawShapes(
  painter: Pick<Painter, 'drawPath' | 'withTransform'>,
  art: VectorArt,
  transform: Transform,
): void {
  painter.withTransform(transform, () => {
    for (const shape of art) painter.drawPath(shape.path, shape);
  });
}

/** Draws `art` centred on `transform`'s position, `size` stage units wide. */
export function drawArt(
  painter: Painter,
  art: VectorArt,
  size: number,
  transform: Omit<Transform, 'scale'>,
): void {
  drawShapes(painter, art, { ...transform, scale: size / ART_SIZE });
}
