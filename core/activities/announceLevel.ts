import { announceHint, playSound } from '@/core/session/feedback';

const LEVEL_HINT_DURATION_MS = 1100;

export function announceLevel(context, level) {
  playSound(context, 'levelUp');
  announceHint(context, { key: 'funSports.level', values: { level } }, LEVEL_HINT_DURATION_MS);
}
