import { clamp } from '@/core/math/scalar';

import { getElevationDeg, mergeSides } from '../skeleton/signals';
import { MIN_VISIBLE_SCORE } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { createRepetitionDetector, toProgress } from './repetitionCounter';

const LYING_TRUNK_DEG = 6;
/** The elbows reach bent knees at about this angle; a crunch stays under 30°. */
const RAISED_TRUNK_DEG = 43;
/** A tilted phone or an oblique view slopes the floor in the image. */
const MAX_FLOOR_SLOPE_DEG = 15;
/** In body heights below the hips; lower knees belong to a body that stands, kneels or lies prone. */
const MAX_KNEE_DEPTH = 0.06;

export function createSitUpDetector(): Detector {
  return createRepetitionDetector({
    countsAt: 'apex',
    shortfallReason: 'goHigher',
    getProgress(skeleton) {
      const { shoulder, knee, ankle } = mergeSides(skeleton);
      if (knee.score < MIN_VISIBLE_SCORE || knee.y > MAX_KNEE_DEPTH) return null;
      const floorSlopeDeg = clamp(getElevationDeg(ankle), -MAX_FLOOR_SLOPE_DEG, MAX_FLOOR_SLOPE_DEG);
      // A trunk that has passed the vertical is still raised, however far it folds over the legs.
      const trunkDeg =
        shoulder.x * ankle.x > 0 && shoulder.y < 0 && ankle.y > shoulder.y ? 90 : getElevationDeg(shoulder);
      return toProgress(trunkDeg + floorSlopeDeg, LYING_TRUNK_DEG, RAISED_TRUNK_DEG);
    },
  });
}
