import type { Animation } from '@/core/animation/animation';
import { createPosture, interpolatePosture, type Posture } from '@/core/animation/posture';
import { clamp } from '@/core/math/scalar';
import type { SessionRecord } from '@/core/schemas/session';

export function hasWonEvent(record: SessionRecord): boolean {
  return record.statistics.wins === 1;
}

/** Returns the lean that corrects an aim. `errorSec` is the signed time that a full lean would need. */
export function createAimingPosture(errorSec: number): Posture {
  return createPosture({ rollDeg: Math.sign(errorSec) * clamp(8 + 18 * Math.abs(errorSec), 0, 20) });
}

/** Scales the movement's distance from its first keyframe. */
export function scaleAnimation(animation: Animation, amplitude: number): Animation {
  const keyframes = animation.keyframes.map(({ timeMs, posture }) => ({
    timeMs,
    posture: interpolatePosture(animation.keyframes[0].posture, posture, amplitude),
  }));
  return { ...animation, keyframes };
}
