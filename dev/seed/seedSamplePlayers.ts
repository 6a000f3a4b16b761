import { millisecondsInDay } from 'date-fns/constants';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { createSeededAvatar } from '@/core/avatar/createSeededAvatar';
import { getBoard } from '@/core/competition/getBoard';
import { hashToFraction } from '@/core/math/random';
import type { SessionRecord } from '@/core/schemas/session';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { TEST_LOGINS } from '@/dev/testLogins';
import type { ServerContext } from '@/functions/context';
import { updateRelations } from '@/functions/friends/updateRelations';
import { getBoardReference, readUserEntries } from '@/functions/leaderboard/boardEntries';
import { openChallenge } from '@/functions/pk/openChallenge';
import { sendChallenge } from '@/functions/pk/sendChallenge';
import { getUserReference } from '@/functions/userDocuments';

import { SAMPLE_PLAYERS } from './samplePlayers';
import { storeSampleSessions } from './storeSampleSessions';

const FRIEND_COUNT = 3;

function createResults(seed: number): Partial<SessionRecord>[] {
  const count = 70 + Math.floor(130 * hashToFraction(seed));
  return (['rope', 'fruit-slice'] as const).map((activity) => {
    const { rulesVersion, rankingField } = ACTIVITY_DEFINITIONS[activity];
    return { activity, rulesVersion, seed, count, score: rankingField === 'score' ? 10 * count : count };
  });
}

/** Once a day, gives each sample player new results, and each test login friends and a challenge. */
export async function seedSamplePlayers(context: ServerContext): Promise<void> {
  const { firestore, auth, getNowMs, timeZone } = context;
  const dailyBoard = getBoardReference(firestore, getBoard('rope', 'daily', getNowMs(), timeZone).id);
  const entries = await readUserEntries(
    dailyBoard,
    SAMPLE_PLAYERS.map((player) => player.userId),
  );
  const logins = await Promise.all(TEST_LOGINS.map(({ email }) => auth.getUserByEmail(email)));
  const dayIndex = Math.floor(getNowMs() / millisecondsInDay);

  for (const [index, { userId, nickname }] of SAMPLE_PLAYERS.entries()) {
    if (entries.some((entry) => entry.userId === userId)) continue;
    const playerContext = { ...context, userId };
    const profile = createTestProfile({ nickname, avatar: createSeededAvatar(index + 1) });
    await getUserReference(firestore, userId).set(profile, { merge: true });
    const [ropeSession] = await storeSampleSessions(
      playerContext,
      createResults(dayIndex * SAMPLE_PLAYERS.length + index),
    );

    for (const { uid: friendId } of index < FRIEND_COUNT ? logins : []) {
      const relation = await updateRelations(playerContext, friendId, (pair) =>
        pair.includes('blocked') ? pair : ['friends', 'friends'],
      );
      if (index > 0 || relation !== 'friends') continue;
      const { code } = await openChallenge(playerContext, { sessionId: ropeSession.id });
      await sendChallenge(playerContext, { code, friendId });
    }
  }
}
