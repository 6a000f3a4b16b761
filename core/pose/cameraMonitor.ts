import { computeMedian } from '@/core/math/scalar';

import { JOINTS, KEYPOINT, SIDES } from './keypoints';
import { MIN_KEYPOINT_SCORE } from './plausibility';
import type { Pose, PoseFrame, Side } from './types';

const WINDOW_DURATION_MS = 2000;

export interface CameraReading {
  /** The latest frame. */
  frame: PoseFrame;
  poseRateHz: number;
  /** The median time from a frame's capture to the arrival of its poses. */
  latencyMs: number;
}

export interface CameraMonitor {
  addFrame(frame: PoseFrame, arrivalMs: number): void;
  /** Returns null unless at least two frames arrived recently. */
  getReading(nowMs: number): CameraReading | null;
}

/** Returns the player's own sides whose wrist is above the nose. */
export function getRaisedSides(pose: Pose): Side[] {
  return SIDES.filter((side) => {
    const wrist = pose[JOINTS[side].wrist];
    return wrist.score >= MIN_KEYPOINT_SCORE && wrist.y < pose[KEYPOINT.nose].y;
  });
}

export function createCameraMonitor(): CameraMonitor {
  let samples: { frame: PoseFrame; arrivalMs: number }[] = [];
  const getRecentSamples = (nowMs: number): typeof samples =>
    samples.filter(({ arrivalMs }) => nowMs - arrivalMs < WINDOW_DURATION_MS);

  return {
    addFrame(frame, arrivalMs) {
      samples = [...getRecentSamples(arrivalMs), { frame, arrivalMs }];
    },
    getReading(nowMs) {
      const recentSamples = getRecentSamples(nowMs);
      const intervalCount = recentSamples.length - 1;
      if (intervalCount < 1) return null;
      const { frame } = recentSamples[intervalCount];
      return {
        frame,
        poseRateHz: (1000 * intervalCount) / (frame.timestampMs - recentSamples[0].frame.timestampMs),
        latencyMs: computeMedian(recentSamples.map((sample) => sample.arrivalMs - sample.frame.timestampMs)),
      };
    },
  };
}
