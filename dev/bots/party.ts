import { getTrackTimeMs } from '@/core/activities/party/timing';
import type { PartyState } from '@/core/activities/party/types';
import { sampleAnimation } from '@/core/animation/animation';

import type { SkilledPlayer } from '../simulation/types';

/** Dances along with the coach on screen. */
export const PARTY_PLAYER: SkilledPlayer<PartyState> = {
  createBot:
    () =>
    ({ session, actionTimeMs }) =>
      sampleAnimation(session.state.choreography, getTrackTimeMs(session, actionTimeMs)),
  hasWon: (record) => record.statistics.stars === 3,
};
