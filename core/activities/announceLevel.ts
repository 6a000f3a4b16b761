import { announceHint, playSound } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

const LEVEL_HINT_DURATION_MS = 1100;

export function announceLevel(context: ActivityContext, level: number): void {
  playSound(context, 'levelUp');
  announceHint(context, { key: 'funSports.level', values: { level } }, LEVEL_HINT_DURATION_MS);
}
