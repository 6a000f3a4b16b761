import { easeInOut, getFraction } from '@/core/math/scalar';

import { createPosture, interpolatePosture, mirrorPosture, type Posture } from './posture';

interface Keyframe {
  timeMs: number;
  posture: Posture;
}

/** A looping movement. After the last keyframe it returns to the first, which is at time 0. */
export interface Animation {
  durationMs: number;
  keyframes: readonly Keyframe[];
  /** `ease` comes to rest at each keyframe; `linear` passes through it, which suits swings and circles. */
  easing: 'ease' | 'linear';
}

/** `keyframes` maps a time in milliseconds to the differences from `STANDING_POSTURE`. */
export function createAnimation(
  durationMs: number,
  keyframes: Record<number, Partial<Posture>>,
  easing: Animation['easing'] = 'ease',
): Animation {
  return {
    durationMs,
    easing,
    keyframes: Object.entries(keyframes)
      .map(([timeMs, overrides]) => ({ timeMs: Number(timeMs), posture: createPosture(overrides) }))
      .sort((first, second) => first.timeMs - second.timeMs),
  };
}

export function mirrorAnimation(animation: Animation): Animation {
  const keyframes = animation.keyframes.map(({ timeMs, posture }) => ({
    timeMs,
    posture: mirrorPosture(posture),
  }));
  return { ...animation, keyframes };
}

export function sampleAnimation({ durationMs, keyframes, easing }: Animation, timeMs: number): Posture {
  const loopTimeMs = ((timeMs % durationMs) + durationMs) % durationMs;
  const index = keyframes.findLastIndex((keyframe) => keyframe.timeMs <= loopTimeMs);
  const from = keyframes[index];
  const to = keyframes[index + 1] ?? { timeMs: durationMs, posture: keyframes[0].posture };
  const fraction = getFraction(loopTimeMs, from.timeMs, to.timeMs);
  return interpolatePosture(from.posture, to.posture, easing === 'ease' ? easeInOut(fraction) : fraction);
}
