import { MAX_SIDE_VIEW_SHOULDER_WIDTH } from '@/core/detectors/skeleton/signals';
import type { Detector, RepetitionEvent } from '@/core/detectors/types';
import { getDistance } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { JOINTS } from '@/core/pose/keypoints';
import type { TrackedPlayer } from '@/core/session/types';

const STEERING_DEAD_ZONE_DEG = 7;
const FULL_STEERING_DEG = 18;

export function detectRepetition(
  detector: Detector,
  { pose }: TrackedPlayer,
  captureTimeMs: number,
): RepetitionEvent | undefined {
  return detector.processPose(pose, captureTimeMs).find((event) => event.type === 'repetition');
}

/**
 * Returns the rate in [-1, 1] at which a lean moves an aim, which therefore stays put while the player stands
 * upright to play. A forward bend seen from the side resembles a lean, so a side view does not steer.
 */
export function getLeanSteering({ pose, body }: TrackedPlayer): number {
  const shoulderWidth =
    getDistance(pose[JOINTS.left.shoulder], pose[JOINTS.right.shoulder]) / body.bodyHeight;
  if (shoulderWidth <= MAX_SIDE_VIEW_SHOULDER_WIDTH) return 0;
  return (
    Math.sign(body.leanDeg) * getFraction(Math.abs(body.leanDeg), STEERING_DEAD_ZONE_DEG, FULL_STEERING_DEG)
  );
}
