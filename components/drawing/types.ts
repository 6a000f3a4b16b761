import type { Size } from '@/core/math/geometry';
import type { Painter } from '@/overlays/painter/types';

export interface PainterViewProps {
  /** In points, which are also the painter's units. */
  size: Size;
  /** Called at display rate on the JS thread, without a React render. */
  draw(painter: Painter): void;
}
