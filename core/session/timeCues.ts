import { playSound, speakMessage } from './feedback';
import type { ActivityContext } from './types';

const SPOKEN_REMAINING_SEC = [60, 30, 10];
export const FINAL_COUNTDOWN_SEC = 3;

/** Gives the cue of one whole second of the countdown before a start. */
export function announceCountdownSecond(context: ActivityContext, remainingSec: number): void {
  if (remainingSec <= 0) return;
  playSound(context, 'countdown');
  speakMessage(context, { key: 'activity.spokenNumber', values: { number: remainingSec } });
}

/** Gives the cue, if any, of one whole second of a running timer. */
export function announceRemainingTime(context: ActivityContext, remainingSec: number): void {
  if (SPOKEN_REMAINING_SEC.includes(remainingSec)) {
    speakMessage(context, { key: 'activity.secondsLeft', values: { seconds: remainingSec } });
  } else if (remainingSec > 0 && remainingSec <= FINAL_COUNTDOWN_SEC) {
    playSound(context, 'countdown');
  }
}
