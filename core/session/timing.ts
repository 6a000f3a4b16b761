export const TICKS_PER_SEC = 60;
export const TICK_SEC = 1 / TICKS_PER_SEC;
export const TICK_MS = 1000 / TICKS_PER_SEC;

export const FRAMING_DURATION_MS = 2000;
export const COUNTDOWN_DURATION_MS = 3000;
export const BODY_LOSS_TIMEOUT_MS = 5000;
/** A pose this old is dropped, so that a stalled camera neither starts nor controls a session. */
export const POSE_TIMEOUT_MS = 1000;
export const EFFECT_DURATION_MS = 900;

export function convertTicksToMs(tickCount: number): number {
  return (tickCount * 1000) / TICKS_PER_SEC;
}
