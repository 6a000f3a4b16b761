import type { Animation } from './animation';

function shiftKeyframes(keyframes: Animation['keyframes'], offsetMs: number): Animation['keyframes'] {
  return keyframes.map(({ timeMs, posture }) => ({ timeMs: timeMs + offsetMs, posture }));
}

/** Returns a loop of the keyframes from `startIndex` up to, but without, `endIndex`. */
export function sliceAnimation(
  { keyframes, easing }: Animation,
  startIndex: number,
  endIndex: number,
): Animation {
  const startMs = keyframes[startIndex].timeMs;
  return {
    easing,
    durationMs: keyframes[endIndex].timeMs - startMs,
    keyframes: shiftKeyframes(keyframes.slice(startIndex, endIndex), -startMs),
  };
}

export function appendAnimation(first: Animation, second: Animation): Animation {
  return {
    easing: first.easing,
    durationMs: first.durationMs + second.durationMs,
    keyframes: [...first.keyframes, ...shiftKeyframes(second.keyframes, first.durationMs)],
  };
}
