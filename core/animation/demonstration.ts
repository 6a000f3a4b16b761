import type { Animation } from './animation';

/** How a figure shows one exercise. */
export interface Demonstration {
  animation: Animation;
  /** The time in `animation` of the most recognisable posture, which thumbnails show. */
  stillTimeMs: number;
  equipment?: 'rope' | 'mat' | 'wall' | 'handCircles';
  /** Draws the face from the front even while the shoulders turn. */
  isFrontView?: boolean;
}
