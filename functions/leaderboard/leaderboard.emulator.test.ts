import { describe, expect, test } from 'vitest';

import { getBoard } from '@/core/competition/getBoard';
import { LEADERBOARD_PERIODS } from '@/core/competition/leaderboard';
import { deleteSessions, createFriendship, uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { getOutcome } from '@/dev/testing/getOutcome';
import { seedBoardEntries } from '@/dev/testing/seedBoardEntries';

import { getUserReference } from '../userDocuments';
import { getBoardReference } from './boardEntries';
import { readRank } from './histogram';

const readBoard = (user, view = {}) =>
  user.call('getLeaderboard', { activity: 'rope', period: 'allTime', scope: 'everyone', ...view });
const readRows = async (user, view = {}) =>
  (await readBoard(user, view)).rows.map(({ rank, value }) => `${rank}: ${value}`);
const readOwnValues = (user) =>
  Promise.all(
    LEADERBOARD_PERIODS.map(async (period) => (await readBoard(user, { period })).ownRow?.value ?? null),
  );
const getAllTimeBoard = (server, activity) =>
  getBoardReference(server.context.firestore, getBoard(activity, 'allTime', 0, 'UTC').id);

async function createPlayer(server, count, profile = {}) {
  const user = await server.createUser(profile);
  await uploadSessions(server, user, { count });
  return user;
}

describe("one user's entries", () => {
  const server = createTestServer({ timeZone: 'Asia/Shanghai' });

  test('only a ranked session in the standard mode enters', async () => {
    const user = await server.createUser();
    const result = { count: 25, score: 25, maxCombo: 25, missCount: 0 };
    await uploadSessions(
      server,
      user,
      { count: 0 },
      { count: 361 },
      { pauseCount: 1 },
      { isCompleted: false },
      { target: 30, durationSec: 30 },
      { mode: 'free', target: 0 },
      { frameCount: 100, confidentFrameCount: 79 },
      { players: 2, playerMode: 'cooperative', playerResults: [result, result] },
    );
    expect(await readOwnValues(user)).toEqual([null, null, null]);

    await uploadSessions(server, user, { count: 9, frameCount: 100, confidentFrameCount: 80 });
    expect(await readOwnValues(user)).toEqual([9, 9, 9]);
    expect(await getOutcome(readBoard(user, { activity: 'outdoor-run' }))).toBe('invalid-input');
  });

  test("days and ISO weeks end at the operator's midnight", async () => {
    // A Saturday.
    server.clock.nowMs = Date.parse('2026-06-06T15:59Z');
    const user = await createPlayer(server, 80);
    expect(await readBoard(user, { period: 'daily' })).toMatchObject({
      endMs: Date.parse('2026-06-06T16:00Z'),
    });

    server.clock.nowMs = Date.parse('2026-06-06T16:00Z');
    expect(await readOwnValues(user)).toEqual([null, 80, 80]);
    server.clock.nowMs = Date.parse('2026-06-07T16:00Z');
    expect(await readOwnValues(user)).toEqual([null, null, 80]);
  });

  test('each period keeps its best session, and falls back to the next after a deletion', async () => {
    server.clock.nowMs = Date.parse('2026-06-10T08:00Z');
    const user = await server.createUser();
    const [best, yesterday, lastMonth] = await uploadSessions(
      server,
      user,
      { count: 60 },
      { count: 70, startedAt: '2026-06-09T08:00:00.000Z' },
      { count: 90, startedAt: '2026-05-01T08:00:00.000Z' },
    );
    const [worst] = await uploadSessions(server, user, { count: 40 }, { count: 200, pauseCount: 1 });
    expect(await readOwnValues(user)).toEqual([60, 70, 90]);

    await deleteSessions(server, user, best, lastMonth);
    expect(await readOwnValues(user)).toEqual([40, 70, 70]);
    await deleteSessions(server, user, yesterday, worst);
    expect(await readOwnValues(user)).toEqual([null, null, null]);
  });
});

describe('ranks', () => {
  const server = createTestServer();

  test('concurrent uploads share ranks, and a deleted account leaves at once', async () => {
    const [leader, viewer] = await Promise.all([90, 50, 70, 70].map((count) => createPlayer(server, count)));
    const board = getAllTimeBoard(server, 'rope');
    expect(await readRows(viewer)).toEqual(['1: 90', '2: 70', '2: 70', '4: 50']);
    expect(await readRank(board, 50)).toBe(4);
    expect((await readBoard(viewer)).rows[0].player).toEqual({
      userId: leader.userId,
      nickname: leader.nickname,
      level: 1,
      avatar: expect.any(Object),
    });

    await leader.call('deleteAccount', {});

    for (const period of LEADERBOARD_PERIODS)
      expect(await readRows(viewer, { period })).toEqual(['1: 70', '1: 70', '3: 50']);
    expect(await readRank(board, 50)).toBe(3);
  });

  test('the own rank below the top 50 is exact at the boundaries of histogram buckets', async () => {
    const values = [...Array(55).fill(5000), 2048, 2047, 1025, 1024, 1024, 1023, 1];
    await seedBoardEntries(getAllTimeBoard(server, 'fruit-slice'), values);
    const user = await server.createUser();

    for (const score of [1, 1023, 1024, 1025, 2048, 5000]) {
      await uploadSessions(server, user, { activity: 'fruit-slice', score });
      const { rows, ownRow } = await readBoard(user, { activity: 'fruit-slice' });
      expect(rows).toHaveLength(50);
      expect(ownRow).toMatchObject({
        value: score,
        rank: 1 + values.filter((value) => value > score).length,
      });
    }
  });
});

describe('friends', () => {
  const server = createTestServer();

  test('a hidden user appears only to friends, and a blocked one keeps their rank', async () => {
    const viewer = await createPlayer(server, 50);
    const stranger = await createPlayer(server, 90);
    const hiddenFriend = await createPlayer(server, 70, { isHidden: true });
    await createFriendship(viewer, hiddenFriend);

    expect(await readRows(viewer)).toEqual(['1: 90', '2: 50']);
    expect(await readRows(viewer, { scope: 'friends' })).toEqual(['1: 70', '2: 50']);
    expect(await readBoard(hiddenFriend)).toMatchObject({ ownRow: { rank: 2, value: 70 } });

    await viewer.call('updateFriend', { userId: stranger.userId, action: 'block' });
    expect(await readRows(viewer)).toEqual(['2: 50']);
  });
});

describe.each([true, false])('hiding, with a call of syncBoardVisibility: %s', (isSynced) => {
  const server = createTestServer();

  test('existing entries leave the board, and return', async () => {
    const [viewer, user] = [await createPlayer(server, 50), await createPlayer(server, 90)];
    async function setHidden(isHidden) {
      await getUserReference(server.context.firestore, user.userId).update({ isHidden });
      if (isSynced) await user.call('syncBoardVisibility', {});
    }

    await setHidden(true);
    expect(await readRows(viewer)).toEqual(['1: 50']);
    expect(await readRank(getAllTimeBoard(server, 'rope'), 50)).toBe(1);

    await setHidden(false);
    expect(await readRows(isSynced ? viewer : user)).toEqual(['1: 90', '2: 50']);
  });
});
