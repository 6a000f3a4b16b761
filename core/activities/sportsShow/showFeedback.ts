import type { Point } from '@/core/math/geometry';
import { addBonus } from '@/core/session/feedback';
import type { SoundName } from '@/core/session/sounds';
import type { ActivityContext, Message } from '@/core/session/types';

const CALLOUT_POSITION: Point = { x: 480, y: 230 };

/** Returns feedback options that show the text at `key` in the middle of the scene. */
export function createCallout(
  key: string,
  sound: SoundName,
  values?: Message['values'],
): { position: Point; label: Message; sound: SoundName } {
  return { position: CALLOUT_POSITION, label: { key, values }, sound };
}

/** Returns the translation key that asks for a lean; a negative `direction` is left. */
export function getLeanKey(direction: number): string {
  return direction < 0 ? 'sportsShow.leanLeft' : 'sportsShow.leanRight';
}

/** Counts a movement at once. Its outcome is not known yet, so the combo does not change. */
export function countAction(context: ActivityContext, sound: SoundName, points = 10): void {
  context.players[0].count += 1;
  addBonus(context, 0, { points, sound });
}
