import { getDistance } from '@/core/math/geometry';

import { getOppositeSide, getShoulderWidth } from '../skeleton/signals';
import type { Detector } from '../types';
import { getKneeRaiseProgress } from './highKnees';
import { createTwoSidedDetector } from './repetitionCounter';

/** In body heights between joint centres, which are about 0.07 apart when the limbs touch. */
const MAX_ELBOW_DISTANCE = 0.17;
/** In side view the elbow of any running arm overlaps the knee. */
const MIN_SHOULDER_WIDTH = 0.13;

/** Counts each raised knee that meets the opposite elbow. */
export function createKneeToElbowDetector(): Detector {
  return createTwoSidedDetector((side) => ({
    countsAt: 'apex',
    shortfallReason: 'kneesHigher',
    getProgress: (skeleton) => getKneeRaiseProgress(skeleton, side),
    findFault(skeleton, start) {
      if (getShoulderWidth(start) < MIN_SHOULDER_WIDTH) return 'faceCamera';
      const distance = getDistance(skeleton[side].knee, skeleton[getOppositeSide(side)].elbow);
      return distance > MAX_ELBOW_DISTANCE ? 'elbowToKnee' : null;
    },
  }));
}
