import { getDistance } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { SIDES } from '@/core/pose/keypoints';
import type { Side } from '@/core/pose/types';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import { getLimbPosition } from '../skeleton/signals';
import { MIN_VISIBLE_SCORE, type Skeleton } from '../skeleton/skeleton';
import type { Detector } from '../types';
import { createMotionHistory, type MotionHistory, type PointSelector } from '../skeleton/motionHistory';

export interface LimbContext {
  skeleton: Skeleton;
  side: Side;
  history: MotionHistory;
  /** Selects the rule's joint on `side`, relative to the shoulder centre. */
  selectLimb: PointSelector;
}

/** A gesture in which one limb extends and then retracts. Speeds are in body heights per second. */
export interface LimbGestureRule {
  joint: 'wrist' | 'ankle';
  /** The longest duration of the extension; the event reports the peak velocity within it. */
  extensionMs: number;
  /** The shortest interval between two gestures of either side. */
  cooldownMs: number;
  minSpeed: number;
  fullSpeed: number;
  isAtDecisiveMoment(context: LimbContext): boolean;
  isRetracted(context: LimbContext): boolean;
}

/** A wrist within this many body heights of its shoulder belongs to a bent arm. */
const MAX_BENT_ARM_REACH = 0.23;
const MAX_AWAITED_POSE_INTERVAL_MS = 45;
/** The `holdMs` of a backswing's furthest point, which at a low pose rate only one pose shows. */
export const BACKSWING_HOLD_MS = 40;

/** At a low pose rate a quick gesture is over by the next pose, so a rule cannot wait for its peak. */
export function canAwaitNextPose({ skeleton }: LimbContext): boolean {
  return skeleton.elapsedMs <= MAX_AWAITED_POSE_INTERVAL_MS;
}

export function wasArmBent({ history, side }: LimbContext, windowMs: number): boolean {
  const getFlexion = (skeleton: Skeleton): number =>
    MAX_BENT_ARM_REACH - getDistance(skeleton[side].shoulder, skeleton[side].wrist);
  return history.getMaximum(getFlexion, windowMs) >= 0;
}

/** Returns how far a point has risen above its lowest position in the last `windowMs`. */
export function getRise(
  { history, skeleton }: LimbContext,
  selectPoint: PointSelector,
  windowMs: number,
): number {
  return history.getMaximum((sample) => selectPoint(sample).y, windowMs) - selectPoint(skeleton).y;
}

export function createLimbGestureDetector(rule: LimbGestureRule): Detector {
  return createSkeletonDetector(() => {
    const history = createMotionHistory();
    const isExtended = { left: false, right: false };
    let cooldownEndMs = -Infinity;

    return (skeleton) => {
      history.addSkeleton(skeleton);
      const { timestampMs } = skeleton;
      return SIDES.flatMap((side) => {
        if (skeleton[side][rule.joint].score < MIN_VISIBLE_SCORE) return [];
        const selectLimb: PointSelector = (sample) => getLimbPosition(sample, side, rule.joint);
        const context = { skeleton, side, history, selectLimb };
        if (isExtended[side]) {
          isExtended[side] = !rule.isRetracted(context);
          return [];
        }
        if (!rule.isAtDecisiveMoment(context)) return [];
        const { velocity, speed } = history.getPeakMotion(selectLimb, rule.extensionMs);
        if (speed < rule.minSpeed) return [];
        isExtended[side] = true;
        if (timestampMs < cooldownEndMs) return [];
        cooldownEndMs = timestampMs + rule.cooldownMs;
        const intensity = getFraction(speed, rule.minSpeed, rule.fullSpeed);
        return { type: 'repetition', timestampMs, side, position: selectLimb(skeleton), velocity, intensity };
      });
    };
  });
}
