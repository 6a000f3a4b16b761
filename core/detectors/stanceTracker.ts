import { getDirectionDeg } from '@/core/math/geometry';
import { computeMedian, interpolate } from '@/core/math/scalar';
import { getSmoothingWeight } from '@/core/math/smoothing';
import { KEYPOINT } from '@/core/pose/keypoints';
import {
  estimateBodyHeight,
  getHipCenter,
  getShoulderCenter,
  getTorsoLength,
  TORSO_TO_HEIGHT_RATIO,
} from '@/core/pose/measurements';
import { MIN_KEYPOINT_SCORE } from '@/core/pose/plausibility';
import type { Pose } from '@/core/pose/types';

/** How the player looks when standing upright at their current distance, in the units of the pose. */
export interface Stance {
  bodyHeight: number;
  torsoLength: number;
  shoulderY: number;
  hipY: number;
  /** Of the lower ankle. */
  ankleY: number;
}

export interface StanceTracker {
  processPose(pose: Pose, timestampMs: number, isCalibrating: boolean): Stance;
}

interface Sample extends Stance {
  timestampMs: number;
}

const MAX_UPRIGHT_TILT_DEG = 12;
/** The shoulders rest when they stay within this range, in body heights, for longer than any jump's apex. */
const REST_RANGE = 0.025;
const REST_DURATION_MS = 400;
/** A squat or a bow changes the ratio of leg height to torso length by more than this; distance does not. */
const MAX_SHAPE_CHANGE = 0.08;
/** In body heights. */
const MAX_FLOOR_SHIFT = 0.03;
const CALIBRATION_TIME_CONSTANT_MS = 200;
const MOVING_CALIBRATION_TIME_CONSTANT_MS = 1500;
const STANDING_TIME_CONSTANT_MS = 500;
/** Any other resting posture becomes the stance this slowly, so that a wrong stance cannot persist. */
const FALLBACK_TIME_CONSTANT_MS = 30_000;

export function hasVisibleFeet(pose: Pose): boolean {
  return Math.max(pose[KEYPOINT.leftAnkle].score, pose[KEYPOINT.rightAnkle].score) >= MIN_KEYPOINT_SCORE;
}

function createSample(pose: Pose, timestampMs: number): Sample {
  const torsoLength = getTorsoLength(pose);
  return {
    timestampMs,
    torsoLength,
    bodyHeight: hasVisibleFeet(pose) ? estimateBodyHeight(pose) : torsoLength / TORSO_TO_HEIGHT_RATIO,
    shoulderY: getShoulderCenter(pose).y,
    hipY: getHipCenter(pose).y,
    ankleY: Math.max(pose[KEYPOINT.leftAnkle].y, pose[KEYPOINT.rightAnkle].y),
  };
}

function createStance(getValue: (field: keyof Stance) => number): Stance {
  return {
    bodyHeight: getValue('bodyHeight'),
    torsoLength: getValue('torsoLength'),
    shoulderY: getValue('shoulderY'),
    hipY: getValue('hipY'),
    ankleY: getValue('ankleY'),
  };
}

function getLegRatio({ ankleY, hipY, torsoLength }: Stance): number {
  return (ankleY - hipY) / torsoLength;
}

/** Returns whether `sample` shows the posture of `stance` at any distance, or a taller one on the same spot. */
function isStanding(sample: Stance, stance: Stance, hasFeet: boolean): boolean {
  const isTaller = sample.shoulderY <= stance.shoulderY + REST_RANGE * stance.bodyHeight;
  if (!hasFeet) return isTaller;
  if (Math.abs(getLegRatio(sample) / getLegRatio(stance) - 1) <= MAX_SHAPE_CHANGE) return true;
  return isTaller && Math.abs(sample.ankleY - stance.ankleY) <= MAX_FLOOR_SHIFT * stance.bodyHeight;
}

/** Follows a player who drifts towards or away from the camera, but not one who squats, bows or jumps. */
export function createStanceTracker(): StanceTracker {
  const samples: Sample[] = [];
  let stance: Stance | undefined;

  return {
    processPose(pose, timestampMs, isCalibrating) {
      const sample = createSample(pose, timestampMs);
      const elapsedMs = timestampMs - (samples.at(-1) ?? sample).timestampMs;
      samples.push(sample);
      while (samples.length > 2 && timestampMs - samples[1].timestampMs >= REST_DURATION_MS) samples.shift();

      const previous = stance ?? sample;
      const isWindowFull = timestampMs - samples[0].timestampMs >= REST_DURATION_MS;
      if (!isWindowFull) {
        stance = createStance((field) => computeMedian(samples.map((entry) => entry[field])));
        return stance;
      }

      const levels = samples.map(({ shoulderY }) => shoulderY);
      const isResting =
        Math.max(...levels) - Math.min(...levels) <= REST_RANGE * previous.bodyHeight &&
        Math.abs(getDirectionDeg(getHipCenter(pose), getShoulderCenter(pose))) <= MAX_UPRIGHT_TILT_DEG;
      let timeConstantMs = Infinity;
      if (isCalibrating) {
        timeConstantMs = isResting ? CALIBRATION_TIME_CONSTANT_MS : MOVING_CALIBRATION_TIME_CONSTANT_MS;
      } else if (isResting) {
        const isUpright = isStanding(sample, previous, hasVisibleFeet(pose));
        timeConstantMs = isUpright ? STANDING_TIME_CONSTANT_MS : FALLBACK_TIME_CONSTANT_MS;
      }
      const weight = getSmoothingWeight(Math.min(elapsedMs, REST_DURATION_MS), timeConstantMs);
      stance = createStance((field) => interpolate(previous[field], sample[field], weight));
      return stance;
    },
  };
}
