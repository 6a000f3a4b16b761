import { getDirectionDeg } from '@/core/math/geometry';
import { computeMedian, interpolate } from '@/core/math/scalar';
import { smoothValue } from '@/core/math/smoothing';
import { KEYPOINT } from '@/core/pose/keypoints';
import { hasExchangedLegs, isFrontView } from '@/core/pose/legExchange';
import { estimateBodyHeight, getHipCenter, getShoulderCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

/** What rope counting needs from one pose, in the pose's units. A level is a height: it grows upwards. */
export interface MotionSample {
  timestampMs: number;
  /** Time since the preceding sample. */
  intervalMs: number;
  /** Averaged, as are `recentBodyHeight` and `noise`. */
  bodyHeight: number;
  recentBodyHeight: number;
  /** Per-frame change of the hips' tilt. The pelvis barely tilts in a jump, so this is keypoint noise. */
  noise: number;
  hipTilt: number;
  x: number;
  trunkLevel: number;
  hipLevel: number;
  leftAnkleLevel: number;
  rightAnkleLevel: number;
  lowerAnkleLevel: number;
  /** Left level minus right level. */
  ankleDifference: number;
  /** Left x minus right x. */
  ankleSeparation: number;
  ankleScore: number;
  isUpright: boolean;
  isFrontView: boolean;
}

export type Signal = Exclude<keyof MotionSample, 'isUpright' | 'isFrontView'>;

const HISTORY_DURATION_MS = 2500;
const HEIGHT_TIME_CONSTANT_MS = 750;
const RECENT_HEIGHT_TIME_CONSTANT_MS = 250;
/** The model locates shoulders more precisely than hips. */
const SHOULDER_WEIGHT = 0.67;
const MAX_UPRIGHT_TILT_DEG = 45;
/** The two height averages differ by this fraction at a slow walk towards a camera 3 m away. */
const MAX_SCALE_CHANGE = 0.1;

/** Appends the sample of `pose` to `history` and drops those older than `HISTORY_DURATION_MS`. */
export function appendSample(history: MotionSample[], pose: Pose, timestampMs: number): void {
  const previous = history.at(-1);
  const intervalMs = timestampMs - (previous?.timestampMs ?? timestampMs);
  const computeAverage = (signal: Signal, value: number, timeConstantMs: number): number =>
    smoothValue(previous?.[signal] ?? value, value, intervalMs, timeConstantMs);
  const shoulderCenter = getShoulderCenter(pose);
  const hipCenter = getHipCenter(pose);
  const ankles = [pose[KEYPOINT.leftAnkle], pose[KEYPOINT.rightAnkle]];
  const [leftAnkle, rightAnkle] = hasExchangedLegs(pose) ? ankles.reverse() : ankles;
  const bodyHeight = estimateBodyHeight(pose);
  const hipTilt = pose[KEYPOINT.leftHip].y - pose[KEYPOINT.rightHip].y;

  history.push({
    timestampMs,
    intervalMs,
    bodyHeight: computeAverage('bodyHeight', bodyHeight, HEIGHT_TIME_CONSTANT_MS),
    recentBodyHeight: computeAverage('recentBodyHeight', bodyHeight, RECENT_HEIGHT_TIME_CONSTANT_MS),
    noise: computeAverage(
      'noise',
      Math.abs(hipTilt - (previous?.hipTilt ?? hipTilt)),
      HEIGHT_TIME_CONSTANT_MS,
    ),
    hipTilt,
    x: hipCenter.x,
    trunkLevel: -interpolate(hipCenter.y, shoulderCenter.y, SHOULDER_WEIGHT),
    hipLevel: -hipCenter.y,
    leftAnkleLevel: -leftAnkle.y,
    rightAnkleLevel: -rightAnkle.y,
    lowerAnkleLevel: -Math.max(leftAnkle.y, rightAnkle.y),
    ankleDifference: rightAnkle.y - leftAnkle.y,
    ankleSeparation: leftAnkle.x - rightAnkle.x,
    ankleScore: Math.max(leftAnkle.score, rightAnkle.score),
    isUpright: Math.abs(getDirectionDeg(hipCenter, shoulderCenter)) <= MAX_UPRIGHT_TILT_DEG,
    isFrontView: isFrontView(pose),
  });
  while (timestampMs - history[0].timestampMs > HISTORY_DURATION_MS) history.shift();
}

export function getSamplesSince(history: readonly MotionSample[], startMs: number): MotionSample[] {
  let index = history.length;
  while (index > 0 && history[index - 1].timestampMs >= startMs) index--;
  return history.slice(index);
}

/** Returns the maximum minus the minimum of `signal`. */
export function getRange(samples: readonly MotionSample[], signal: Signal): number {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    const value = samples[index][signal];
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  return maximum - minimum;
}

/** Returns whether the player is moving towards or away from the camera. */
export function isChangingDistance({ bodyHeight, recentBodyHeight }: MotionSample): boolean {
  return Math.abs(recentBodyHeight / bodyHeight - 1) > MAX_SCALE_CHANGE;
}

/** Returns the median interval between poses. */
export function getPoseIntervalMs(history: readonly MotionSample[]): number {
  return computeMedian(history.map(({ intervalMs }) => intervalMs));
}
