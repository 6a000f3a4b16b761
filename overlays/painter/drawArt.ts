import type { VectorArt } from '@/types/vectorArt';

import type { Painter, Transform } from './types';

const ART_SIZE = 100;

/** Draws `art` centred on `transform`'s position, `size` stage units wide. */
export function drawArt(
  painter: Painter,
  art: VectorArt,
  size: number,
  transform: Omit<Transform, 'scale'>,
): void {
  painter.withTransform({ ...transform, scale: size / ART_SIZE }, () => {
    for (const shape of art) painter.drawPath(shape.path, shape);
  });
}
