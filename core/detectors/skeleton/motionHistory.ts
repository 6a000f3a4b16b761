import type { Point } from '@/core/math/geometry';
import { interpolate } from '@/core/math/scalar';

import type { Skeleton } from './skeleton';

export type PointSelector = (skeleton: Skeleton) => Point;

/** In body heights per second. */
export interface Motion {
  velocity: Point;
  speed: number;
  /** The middle of the interval over which the motion is measured. */
  timestampMs: number;
}

/** The most recent skeletons of one player. */
export interface MotionHistory {
  addSkeleton(skeleton: Skeleton): void;
  /** Returns the motion of a point at the newest skeleton, or `frameOffset` skeletons before it. */
  getMotion(selectPoint: PointSelector, frameOffset?: number): Motion;
  getPeakMotion(selectPoint: PointSelector, windowMs: number): Motion;
  /**
   * Returns the largest value that two consecutive skeletons reach, which excludes a one-frame outlier.
   * Between skeletons more than `holdMs` apart, it takes the interpolated value that lasts for `holdMs`.
   */
  getMaximum(getValue: (skeleton: Skeleton) => number, windowMs: number, holdMs?: number): number;
}

const HISTORY_DURATION_MS = 1200;
/** Differences over a shorter interval would amplify keypoint noise at high pose rates. */
const MIN_VELOCITY_INTERVAL_MS = 45;

export function createMotionHistory(): MotionHistory {
  /** Newest first. */
  const skeletons: Skeleton[] = [];

  const isInWindow = (index: number, windowMs: number): boolean =>
    index < skeletons.length && skeletons[0].timestampMs - skeletons[index].timestampMs <= windowMs;

  function getMotion(selectPoint: PointSelector, frameOffset = 0): Motion {
    for (let index = frameOffset + 1; index < skeletons.length; index++) {
      const intervalMs = skeletons[frameOffset].timestampMs - skeletons[index].timestampMs;
      if (intervalMs < MIN_VELOCITY_INTERVAL_MS) continue;
      const from = selectPoint(skeletons[index]);
      const to = selectPoint(skeletons[frameOffset]);
      const velocity = { x: ((to.x - from.x) * 1000) / intervalMs, y: ((to.y - from.y) * 1000) / intervalMs };
      const timestampMs = skeletons[index].timestampMs + intervalMs / 2;
      return { velocity, speed: Math.hypot(velocity.x, velocity.y), timestampMs };
    }
    return { velocity: { x: 0, y: 0 }, speed: 0, timestampMs: skeletons[skeletons.length - 1].timestampMs };
  }

  return {
    getMotion,
    addSkeleton(skeleton) {
      skeletons.unshift(skeleton);
      while (!isInWindow(skeletons.length - 1, HISTORY_DURATION_MS)) skeletons.pop();
    },
    getPeakMotion(selectPoint, windowMs) {
      let peakMotion = getMotion(selectPoint);
      for (let index = 1; isInWindow(index, windowMs); index++) {
        const motion = getMotion(selectPoint, index);
        if (motion.speed > peakMotion.speed) peakMotion = motion;
      }
      return peakMotion;
    },
    getMaximum(getValue, windowMs, holdMs = Infinity) {
      let newerValue = getValue(skeletons[0]);
      let maximum = -Infinity;
      for (let index = 1; index < skeletons.length && isInWindow(index - 1, windowMs); index++) {
        const value = getValue(skeletons[index]);
        const fraction = Math.max(0, 1 - holdMs / skeletons[index - 1].elapsedMs);
        const heldValue = interpolate(Math.min(value, newerValue), Math.max(value, newerValue), fraction);
        maximum = Math.max(maximum, heldValue);
        newerValue = value;
      }
      return maximum;
    },
  };
}
