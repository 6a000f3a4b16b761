import type { BodyState } from '@/core/detectors/types';
import { getOppositeSide } from '@/core/detectors/skeleton/signals';
import { SIDES } from '@/core/pose/keypoints';
import type { Side } from '@/core/pose/types';

import { createSlidingMaximum } from '../sportsShow/slidingMaximum';

/** Returns the side of the screen on which a stroke has just entered the water. */
export type PaddleDetector = (body: BodyState, timestampMs: number) => Side | null;

// In body heights; heights are above the shoulders.
const MIN_PULL = 0.13;
const MIN_RECOVERY = 0.08;
const MAX_BLADE_HEIGHT = -0.12;
const MIN_SHAFT_TILT = 0.05;
const MIN_SIDEWAYS_REACH = 0.08;

const PULL_WINDOW_MS = 800;
const COOLDOWN_MS = 240;

/**
 * A stroke is a hand that pulls down below the chest. It must be the lower hand on the shaft, or the other hand
 * must rest or be on the same side, so that dropping both arms is no stroke.
 */
export function createPaddleDetector(): PaddleDetector {
  const hands = SIDES.map((side) => ({
    side,
    trackPeak: createSlidingMaximum(PULL_WINDOW_MS),
    lowestHeight: 0,
    isRecovered: true,
  }));
  let strokeMs = -Infinity;

  return (body, timestampMs) => {
    const getHeight = (side: Side): number =>
      (body.shoulderCenter.y - body.hands[side].position.y) / body.bodyHeight;
    const getReach = (side: Side): number =>
      (body.hands[side].position.x - body.shoulderCenter.x) / body.bodyHeight;
    const pulls = hands.map(
      ({ side, trackPeak }) => trackPeak(getHeight(side), timestampMs) - getHeight(side),
    );
    const gripReach = (getReach('left') + getReach('right')) / 2;
    const isGripAside = Math.abs(gripReach) >= MIN_SIDEWAYS_REACH;
    let strokeSide: Side | null = null;

    for (const [index, hand] of hands.entries()) {
      const height = getHeight(hand.side);
      if (!hand.isRecovered) {
        hand.lowestHeight = Math.min(hand.lowestHeight, height);
        hand.isRecovered = height - hand.lowestHeight >= MIN_RECOVERY;
        if (hand.isRecovered) hand.trackPeak = createSlidingMaximum(PULL_WINDOW_MS);
        continue;
      }
      if (!body.hands[hand.side].isVisible || height > MAX_BLADE_HEIGHT || pulls[index] < MIN_PULL) continue;
      const isLowerHand = getHeight(getOppositeSide(hand.side)) - height >= MIN_SHAFT_TILT;
      if (!isLowerHand && !isGripAside && pulls[1 - index] >= MIN_RECOVERY) continue;
      hand.isRecovered = false;
      hand.lowestHeight = height;
      if (timestampMs - strokeMs < COOLDOWN_MS) continue;
      strokeMs = timestampMs;
      strokeSide = getReach(hand.side) < 0 ? 'left' : 'right';
    }
    return strokeSide;
  };
}
