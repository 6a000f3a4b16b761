import { getMidpoint, type Point } from '@/core/math/geometry';
import { KEYPOINT } from '@/core/pose/keypoints';
import { getHipCenter, getShoulderCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

import { createStanceTracker, hasVisibleFeet, type Stance } from '../stanceTracker';
import type { Detector, RepetitionEvent } from '../types';

/** Positions in the units of the pose. */
export interface BodySample {
  timestampMs: number;
  shoulderCenter: Point;
  hipCenter: Point;
  ankleCenter: Point;
  lowerAnkleY: number;
}

/** The last moments of a body's movement. */
export interface BodyWindow {
  /** Oldest first; the last is `latest`. */
  samples: readonly BodySample[];
  latest: BodySample;
  stance: Stance;
  /** Of the trunk, in body heights per second. */
  velocity: Point;
  hasFeet: boolean;
}

/** Returns the intensity of the input that fires in the latest frame, if one does. */
export type InputRule = (window: BodyWindow) => Pick<RepetitionEvent, 'intensity' | 'velocity'> | undefined;

const WINDOW_DURATION_MS = 700;
/** Velocity spans at least this time, so that its noise does not grow with the pose rate. */
const MIN_VELOCITY_SPAN_MS = 50;

function createSample(pose: Pose, timestampMs: number): BodySample {
  const leftAnkle = pose[KEYPOINT.leftAnkle];
  const rightAnkle = pose[KEYPOINT.rightAnkle];
  return {
    timestampMs,
    shoulderCenter: getShoulderCenter(pose),
    hipCenter: getHipCenter(pose),
    ankleCenter: getMidpoint(leftAnkle, rightAnkle),
    lowerAnkleY: Math.max(leftAnkle.y, rightAnkle.y),
  };
}

function getTrunkVelocity(from: BodySample, to: BodySample, bodyHeight: number): Point {
  const start = getMidpoint(from.shoulderCenter, from.hipCenter);
  const end = getMidpoint(to.shoulderCenter, to.hipCenter);
  const scale = 1000 / (to.timestampMs - from.timestampMs) / bodyHeight;
  return { x: (end.x - start.x) * scale, y: (end.y - start.y) * scale };
}

export function createInputDetector(applyRule: InputRule): Detector {
  const stanceTracker = createStanceTracker();
  const samples: BodySample[] = [];

  return {
    processPose(pose, timestampMs) {
      const stance = stanceTracker.processPose(pose, timestampMs, false);
      const latest = createSample(pose, timestampMs);
      samples.push(latest);
      while (timestampMs - samples[0].timestampMs > WINDOW_DURATION_MS) samples.shift();
      const start = samples.findLast((sample) => timestampMs - sample.timestampMs >= MIN_VELOCITY_SPAN_MS);
      if (!start) return [];

      const velocity = getTrunkVelocity(start, latest, stance.bodyHeight);
      const input = applyRule({ samples, latest, stance, velocity, hasFeet: hasVisibleFeet(pose) });
      return input ? [{ type: 'repetition', timestampMs, velocity, ...input }] : [];
    },
  };
}
