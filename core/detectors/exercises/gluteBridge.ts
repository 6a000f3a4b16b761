import { getElevationDeg, getHipArch, getShinDrop, mergeSides } from '../skeleton/signals';
import type { Detector } from '../types';
import { createRepetitionDetector, toProgress } from './repetitionCounter';

// Lengths are in body heights.
const LYING_HIP_ARCH = 0.03;
const RAISED_HIP_ARCH = 0.085;
const MIN_SHIN_DROP = 0.08;
const MAX_KNEE_DEPTH = 0.06;
const MAX_TRUNK_ELEVATION_DEG = 20;

export function createGluteBridgeDetector(): Detector {
  return createRepetitionDetector({
    countsAt: 'apex',
    shortfallReason: 'hipsHigher',
    getProgress(skeleton) {
      const joints = mergeSides(skeleton);
      const isSupineWithBentKnees =
        skeleton.hasVisibleLeg &&
        joints.shoulder.x * joints.ankle.x < 0 &&
        getElevationDeg(joints.shoulder) <= MAX_TRUNK_ELEVATION_DEG &&
        joints.knee.y <= MAX_KNEE_DEPTH &&
        getShinDrop(joints) >= MIN_SHIN_DROP;
      return isSupineWithBentKnees ? toProgress(getHipArch(joints), LYING_HIP_ARCH, RAISED_HIP_ARCH) : null;
    },
  });
}
