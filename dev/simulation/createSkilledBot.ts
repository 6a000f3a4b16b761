import type { ActivityId } from '@/core/activities/ids';

import { SKILLED_PLAYERS, type GameId } from '../bots/botRegistry';
import { TRAINING_BOTS } from '../bots/trainingBots';
import type { Bot } from './types';

/** `activityId` is any camera activity. */
export function createSkilledBot(activityId: ActivityId): Bot {
  return (TRAINING_BOTS[activityId] ?? SKILLED_PLAYERS[activityId as GameId].createBot)();
}
