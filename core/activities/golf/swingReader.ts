import { createGolfPuttDetector } from '@/core/detectors/gestures/golfPutt';
import { createGolfSwingDetector } from '@/core/detectors/gestures/golfSwing';
import { getMidpoint } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import type { TrackedPlayer } from '@/core/session/types';

import { detectRepetition, getLeanSteering } from '../sportsShow/inputs';
import { createSlidingMaximum } from '../sportsShow/slidingMaximum';

interface SwingReading {
  /** The furthest recent backswing, in [0, 1]. */
  backswing: number;
  steering: number;
  stroke: { kind: 'swing' | 'putt'; power: number } | null;
}

export type SwingReader = (player: TrackedPlayer, captureTimeMs: number, isPutting: boolean) => SwingReading;

// Positions of the grip from the shoulder centre, in body heights.
const ADDRESS_DEPTH = 0.25;
const FULL_BACKSWING_DEPTH = -0.1;
const MIN_PUTT_OFFSET = 0.015;
const FULL_PUTT_OFFSET = 0.2;

const BACKSWING_WINDOW_MS = 1200;
/** The trunk tilts during a swing, which must not move the aim. */
const MAX_STEERING_LIFT = 0.2;
const FULL_SWING_INTENSITY = 0.85;

export function createSwingReader(): SwingReader {
  const swingDetector = createGolfSwingDetector();
  const puttDetector = createGolfPuttDetector();
  const trackBackswing = createSlidingMaximum(BACKSWING_WINDOW_MS);

  return (player, captureTimeMs, isPutting) => {
    const { hands, shoulderCenter, bodyHeight } = player.body;
    const grip = getMidpoint(hands.left.position, hands.right.position);
    const lift = getFraction((grip.y - shoulderCenter.y) / bodyHeight, ADDRESS_DEPTH, FULL_BACKSWING_DEPTH);
    const offset = getFraction(
      Math.abs(grip.x - shoulderCenter.x) / bodyHeight,
      MIN_PUTT_OFFSET,
      FULL_PUTT_OFFSET,
    );
    const backswing = trackBackswing(isPutting ? offset : lift, captureTimeMs);
    const reading = { backswing, steering: lift <= MAX_STEERING_LIFT ? getLeanSteering(player) : 0 };

    const swing = detectRepetition(swingDetector, player, captureTimeMs);
    const putt = detectRepetition(puttDetector, player, captureTimeMs);
    if (!swing) return { ...reading, stroke: putt ? { kind: 'putt', power: putt.intensity ?? 0 } : null };
    const power = (backswing + getFraction(swing.intensity ?? 0, 0, FULL_SWING_INTENSITY)) / 2;
    return { ...reading, stroke: { kind: 'swing', power } };
  };
}
