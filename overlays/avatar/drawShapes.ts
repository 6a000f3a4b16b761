import type { VectorArt } from '@/types/vectorArt';

import type { Transform } from '../painter/types';
import type { RigPainter } from './types';

export function drawShapes(painter: RigPainter, art: VectorArt, transform: Transform): void {
  painter.withTransform(transform, () => art.forEach((shape) => painter.drawPath(shape.path, shape)));
}
