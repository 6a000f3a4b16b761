import type { Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { smoothValue } from '@/core/math/smoothing';
import { SIDES } from '@/core/pose/keypoints';
import type { Side } from '@/core/pose/types';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import { getLimbPosition, getOppositeSide } from '../skeleton/signals';
import { MIN_VISIBLE_SCORE } from '../skeleton/skeleton';
import type { Detector, RacketStroke } from '../types';
import { BACKSWING_HOLD_MS, type LimbContext } from './createLimbGestureDetector';
import { createMotionHistory, type Motion, type PointSelector } from '../skeleton/motionHistory';

interface Swing extends Motion {
  side: Side;
  stroke: RacketStroke;
  position: Point;
}

// Lengths are in body heights from the shoulder centre, and speeds in body heights per second.
const MIN_SPEED = 1.05;
/** No backswing is this fast, so a faster movement inwards or upwards counts wherever it starts. */
const UNAMBIGUOUS_SPEED = 2.3;
const FULL_SPEED = 4.5;
/** The hand is at its peak speed, which stands for the contact, once it gains less than this factor. */
const PEAK_SPEED_GAIN = 1.1;
/** The gain is measured over at least this time, so that noise at high pose rates is not taken for a peak. */
const MIN_GAIN_INTERVAL_MS = 25;
const PEAK_SPEED_WINDOW_MS = 120;
/** The longest time from the backswing to the peak speed. */
const SWING_MS = 320;
const MIN_SIDEWAYS_TRAVEL = 0.16;
const MIN_DOWNWARD_TRAVEL = 0.1;
const MIN_UNDERARM_TRAVEL = 0.3;
const MAX_UNDERARM_OFFSET = 0.25;
// A swing starts from a backswing. A hanging hand is 0.15 to the side, so the backswing itself does not.
const MIN_FOREHAND_BACKSWING = 0.2;
const MIN_BACKHAND_BACKSWING = -0.02;
const MIN_OVERHEAD_BACKSWING = 0.15;
const MIN_FAST_OVERHEAD_BACKSWING = 0.05;
const SHOULDER_OFFSET = 0.1;
const MAX_WIND_UP_DEPTH = 0.1;
const FACING_TIME_MS = 1000;

const MIN_SWING_INTERVAL_MS = 200;
const MIN_REPEAT_INTERVAL_MS = 470;
const FOLLOW_THROUGH_MS = 600;
const RECOVERY_MS = 1500;
/** A movement this much faster than the preceding one shows that the preceding one was its backswing. */
const BACKSWING_SPEED_RATIO = 1.3;
const MAX_RECOVERY_SPEED_RATIO = 0.85;

/** `outwardSign` is the direction along x from the body's centre line towards the arm's own side. */
function classifyStroke(
  { skeleton, history, selectLimb }: LimbContext,
  { velocity, timestampMs }: Motion,
  outwardSign: number,
): RacketStroke | null {
  const position = selectLimb(skeleton);
  const windowMs = skeleton.timestampMs - timestampMs + SWING_MS;
  const getBackswing = (axis: keyof Point, sign: number): number =>
    history.getMaximum((sample) => sign * selectLimb(sample)[axis], windowMs, BACKSWING_HOLD_MS);
  if (velocity.y > Math.abs(velocity.x) / 2) {
    const height = getBackswing('y', -1);
    if (height >= (velocity.y >= UNAMBIGUOUS_SPEED ? MIN_FAST_OVERHEAD_BACKSWING : MIN_OVERHEAD_BACKSWING))
      return height + position.y >= MIN_DOWNWARD_TRAVEL ? 'overhead' : null;
  }
  const direction = Math.sign(velocity.x);
  const isRisingFast = -velocity.y >= UNAMBIGUOUS_SPEED && outwardSign * velocity.x < MIN_SPEED;
  if (isRisingFast && getBackswing('y', 1) - position.y >= MIN_UNDERARM_TRAVEL) {
    return Math.abs(position.x) <= MAX_UNDERARM_OFFSET ? 'forehand' : null;
  }
  const backswing = getBackswing('x', -direction);
  if (backswing + direction * position.x < MIN_SIDEWAYS_TRAVEL) return null;
  if (direction === outwardSign) {
    const isOverheadWindUp = -position.y >= MIN_OVERHEAD_BACKSWING && -velocity.y < Math.abs(velocity.x);
    return backswing >= MIN_BACKHAND_BACKSWING && !isOverheadWindUp ? 'backhand' : null;
  }
  // An arm that is raised or dropped sideways also moves inwards, but stays outside its shoulder.
  const hasPassedShoulder = outwardSign * position.x <= SHOULDER_OFFSET;
  const isDeliberate = backswing >= MIN_FOREHAND_BACKSWING || Math.abs(velocity.x) >= UNAMBIGUOUS_SPEED;
  return isDeliberate && hasPassedShoulder ? 'forehand' : null;
}

/**
 * A hand has met the ball once it sweeps inwards across the body's centre line, or downwards across the
 * shoulders' level, even if it is still gaining speed.
 */
function isAtContact({ skeleton, history, selectLimb }: LimbContext, outwardSign: number): boolean {
  const { velocity, speed } = history.getMotion(selectLimb);
  const isSweepingInwards = -outwardSign * velocity.x >= Math.max(MIN_SPEED, 2 * Math.abs(velocity.y));
  if (isSweepingInwards && outwardSign * selectLimb(skeleton).x <= 0) return true;
  if (velocity.y >= UNAMBIGUOUS_SPEED && selectLimb(skeleton).y >= 0) return true;
  const frameOffset = Math.ceil(MIN_GAIN_INTERVAL_MS / skeleton.elapsedMs);
  return speed <= history.getMotion(selectLimb, frameOffset).speed * PEAK_SPEED_GAIN;
}

/** Before an overhead stroke the free arm points at the ball, and falls aside while the other hand winds up. */
function isPointingArm({ skeleton, side, history, selectLimb }: LimbContext, velocity: Point): boolean {
  const selectOtherHand: PointSelector = (sample) => getLimbPosition(sample, getOppositeSide(side), 'wrist');
  return (
    velocity.y > Math.abs(velocity.x) &&
    Math.abs(selectLimb(skeleton).x) > SHOULDER_OFFSET &&
    selectOtherHand(skeleton).y <= MAX_WIND_UP_DEPTH &&
    history.getMotion(selectOtherHand).velocity.y < 0
  );
}

function findSwing(context: LimbContext, outwardSign: number): Swing | null {
  const { skeleton, side, history, selectLimb } = context;
  if (skeleton[side].wrist.score < MIN_VISIBLE_SCORE) return null;
  const motion = history.getPeakMotion(selectLimb, Math.max(PEAK_SPEED_WINDOW_MS, skeleton.elapsedMs));
  if (motion.speed < MIN_SPEED || !isAtContact(context, outwardSign)) return null;
  if (isPointingArm(context, motion.velocity)) return null;
  const stroke = classifyStroke(context, motion, outwardSign);
  return stroke && { ...motion, side, stroke, position: selectLimb(skeleton) };
}

/** Tells a new swing from the follow-through of `previous`, the return to rest and the balancing arm. */
function isNewSwing(swing: Swing, previous: Swing): boolean {
  const intervalMs = swing.timestampMs - previous.timestampMs;
  const isSameStroke = swing.side === previous.side && swing.stroke === previous.stroke;
  if (intervalMs < MIN_SWING_INTERVAL_MS) return false;
  if (isSameStroke) return intervalMs > MIN_REPEAT_INTERVAL_MS;
  if (intervalMs < FOLLOW_THROUGH_MS) return swing.speed >= previous.speed * BACKSWING_SPEED_RATIO;
  return intervalMs >= RECOVERY_MS || swing.speed >= previous.speed * MAX_RECOVERY_SPEED_RATIO;
}

/** Reports a forehand, backhand or overhead swing of either hand, with the time of its peak speed. */
export function createRacketSwingDetector(): Detector {
  return createSkeletonDetector(() => {
    const history = createMotionHistory();
    let previousSwing: Swing | null = null;
    /** Smoothed, because the shoulders turn side-on during a swing. */
    let rightShoulderOffset = 0;

    return (skeleton) => {
      history.addSkeleton(skeleton);
      const offset = getLimbPosition(skeleton, 'right', 'shoulder').x;
      rightShoulderOffset = smoothValue(rightShoulderOffset, offset, skeleton.elapsedMs, FACING_TIME_MS);
      const rightSign = rightShoulderOffset < 0 ? -1 : 1;

      const [swing] = SIDES.flatMap((side) => {
        const selectLimb: PointSelector = (sample) => getLimbPosition(sample, side, 'wrist');
        return (
          findSwing({ skeleton, side, history, selectLimb }, side === 'right' ? rightSign : -rightSign) ?? []
        );
      }).sort((first, second) => second.speed - first.speed);
      if (!swing) return [];
      if (previousSwing && !isNewSwing(swing, previousSwing)) {
        // A swing can fire before its peak speed, by which its follow-through must be judged.
        if (swing.side === previousSwing.side)
          previousSwing.speed = Math.max(previousSwing.speed, swing.speed);
        return [];
      }

      previousSwing = swing;
      const { speed, ...details } = swing;
      return [{ type: 'repetition', ...details, intensity: getFraction(speed, MIN_SPEED, FULL_SPEED) }];
    };
  });
}
