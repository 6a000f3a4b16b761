import type { SportsShowId } from '@/core/activities/ids';
import type { ShowState } from '@/core/activities/sportsShow/types';
import type { ActivityRules } from '@/core/activities/types';
import type { SessionRecord } from '@/core/schemas/session';
import { createSettings } from '@/core/session/createSettings';

import { simulateSession } from './simulateSession';
import type { Bot } from './types';

/** Plays a Sports Show event to its end, or for `maxDurationSec`. */
export function simulateEvent<Game>(
  eventId: SportsShowId,
  rules: ActivityRules<ShowState<Game>>,
  bot: Bot<ShowState<Game>>,
  maxDurationSec?: number,
): { game: Game; record: SessionRecord } {
  const settings = createSettings(eventId);
  const { session, record } = simulateSession({ settings, rules, createBot: () => bot, maxDurationSec });
  return { game: session.state.game, record };
}
