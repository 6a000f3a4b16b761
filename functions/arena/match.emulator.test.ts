import { describe, expect, it } from 'vitest';

import { ARENA_RULES_VERSION } from '@/core/arena/room';
import { createLobby, joinRoom, reportStatus, startMatch } from '@/dev/testing/arenaSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { findUserTraces } from '@/dev/testing/findUserTraces';
import { grantMembership } from '@/dev/testing/grantMembership';
import { purgeAccounts } from '@/dev/testing/purgeAccounts';

import { getArenaRoom } from './getArenaRoom';
import { SNAPSHOT_MAX_AGE_MS } from './readCachedSnapshot';
import { getRooms, getStatuses } from './roomDocuments';

const server = createTestServer();
const { firestore } = server.context;

const reportTotal = (user, code, elapsedSec, total) =>
  reportStatus(user, code, { elapsedMs: elapsedSec * 1000, total, isFinal: elapsedSec === 60 });
const readRoom = async (user, code) => (await user.call('getArenaRoom', { code })).room;
const getRanking = (room) =>
  room.participants.map(({ rank, player, total }) => [rank, player?.userId, total]);
const joinRematch = (user, code) =>
  user.call('joinArenaRematch', { code, rulesVersion: ARENA_RULES_VERSION });

async function startTwoPlayerMatch(options) {
  const { code, host, guests } = await startMatch(server, 1, options);
  return { code, host, guest: guests[0] };
}

describe('live counts', () => {
  it("answers each report with the ranking, and writes only the reporter's document", async () => {
    const { code, host, guest } = await startTwoPlayerMatch();
    const { updateTime } = await getRooms(firestore).doc(code).get();
    server.clock.nowMs += 10_000;
    await reportTotal(host, code, 10, 18);
    const { room, refusal } = await reportTotal(guest, code, 10, 25);
    expect(refusal).toBeNull();
    expect(getRanking(room)).toEqual([
      [1, guest.userId, 25],
      [2, host.userId, 18],
    ]);
    expect(Object.keys(room.participants[1].player).sort()).toEqual([
      'avatar',
      'level',
      'nickname',
      'userId',
    ]);
    expect((await getRooms(firestore).doc(code).get()).updateTime).toEqual(updateTime);
  });

  it('shows a count that another instance stored within 500 ms', async () => {
    const { code, host, guest } = await startTwoPlayerMatch();
    await reportStatus(host, code);
    await getStatuses(firestore, code).doc(guest.userId).update({ 'progress.total': 2 });
    expect((await reportStatus(host, code)).room.participants[0].total).toBe(0);
    server.clock.nowMs += SNAPSHOT_MAX_AGE_MS;
    expect((await reportStatus(host, code)).room.participants[0].total).toBe(2);
  });

  it('keeps the last count when a report is out of order or impossible', async () => {
    const { code, host } = await startTwoPlayerMatch();
    server.clock.nowMs += 11_000;
    await reportTotal(host, code, 10, 20);
    expect((await reportTotal(host, code, 9, 18)).refusal).toBe('outOfOrder');
    expect((await reportTotal(host, code, 11, 500)).refusal).toBe('impossible');
    await expect(reportTotal(host, code, 11, -1)).rejects.toMatchObject({ code: 'invalid-input' });
    expect(getRanking(await readRoom(host, code))[0]).toEqual([1, host.userId, 20]);
  });

  it('keeps the count of a disconnected player, who can return and add to it', async () => {
    const { code, host, guest } = await startTwoPlayerMatch();
    server.clock.nowMs += 10_000;
    await reportTotal(guest, code, 10, 20);
    await guest.call('leaveArenaRoom', { code });
    server.clock.nowMs += 20_000;
    expect((await reportStatus(host, code)).room.participants[0]).toMatchObject({
      total: 20,
      isConnected: false,
    });
    expect((await guest.call('listArenaRooms', {})).ownRooms).toMatchObject([{ code, state: 'running' }]);
    await joinRoom(guest, code);
    const { room } = await reportTotal(guest, code, 30, 22);
    expect(room).toMatchObject({ matchTimeMs: 30_000, participants: [{ total: 22, isConnected: true }, {}] });
  });
});

describe('final ranks', () => {
  it('takes final counts for 5 s, finishes without the host and gives ties one rank', async () => {
    const { code, host, guests } = await startMatch(server, 3);
    const [first, second, third] = guests;
    server.clock.nowMs += 30_000;
    await Promise.all([reportTotal(host, code, 30, 40), reportTotal(third, code, 30, 70)]);
    server.clock.nowMs += 35_000;
    await reportTotal(first, code, 60, 120);
    expect(await reportTotal(second, code, 60, 120)).toMatchObject({
      refusal: null,
      room: { state: 'running' },
    });
    server.clock.nowMs += 1;
    expect((await reportTotal(third, code, 60, 150)).refusal).toBe('late');

    for (const user of [first, second, third, host]) {
      const room = await readRoom(user, code);
      expect(room.state).toBe('finished');
      expect(getRanking(room)).toEqual([
        [1, first.userId, 120],
        [1, second.userId, 120],
        [3, third.userId, 70],
        [4, host.userId, 40],
      ]);
    }
  });

  it('finishes at the timer once every count is final', async () => {
    const { code, host, guest } = await startTwoPlayerMatch();
    server.clock.nowMs += 60_000;
    await Promise.all([reportTotal(host, code, 60, 90), reportTotal(guest, code, 60, 80)]);
    expect((await readRoom(host, code)).state).toBe('finished');
  });

  it(
    'counts a report that races with the finish exactly when it accepts it',
    { timeout: 120_000 },
    async () => {
      const { code, host, guest } = await startTwoPlayerMatch();
      server.clock.nowMs += 65_000;
      await reportStatus(host, code);
      const report = reportTotal(guest, code, 60, 100);
      const laterContext = { ...server.context, userId: host.userId, getNowMs: () => server.clock.nowMs + 1 };
      const [{ refusal }, { room }] = await Promise.all([report, getArenaRoom(laterContext, { code })]);
      expect(room.participants[0].total).toBe(refusal ? 0 : 100);
      expect(getRanking(await readRoom(guest, code))).toEqual(getRanking(room));
    },
  );

  it('lists past results for players only, also of a match that everyone abandoned', async () => {
    const { code, host, guest } = await startTwoPlayerMatch();
    const startAtMs = server.clock.nowMs;
    server.clock.nowMs += 10_000;
    await reportTotal(guest, code, 10, 15);
    expect((await host.call('getArenaHistory', {})).matches).toEqual([]);
    server.clock.nowMs += 86_400_000;
    expect((await guest.call('getArenaHistory', {})).matches).toEqual([
      { code, activity: 'rope', durationSec: 60, startAtMs, playerCount: 2, total: 15, rank: 1 },
    ]);
    expect((await host.call('getArenaHistory', {})).matches).toMatchObject([{ total: 0, rank: 2 }]);
    const outsider = await server.createUser();
    expect((await outsider.call('getArenaHistory', {})).matches).toEqual([]);
    expect(await readRoom(outsider, code)).toBeNull();
  });
});

describe('rematch', () => {
  it('is opened by a member after the finish, and is free to join', async () => {
    const { code, host, guest } = await startTwoPlayerMatch({
      activity: 'fruit-slice',
      visibility: 'public',
    });
    await expect(joinRematch(host, code)).rejects.toMatchObject({ code: 'forbidden' });
    server.clock.nowMs += 70_000;
    await expect(joinRematch(guest, code)).rejects.toMatchObject({ code: 'membership-required' });
    const rematch = await joinRematch(host, code);
    const finishedRoom = await readRoom(guest, code);
    expect(finishedRoom.hasRematch).toBe(true);
    expect(await joinRematch(guest, code)).toEqual(rematch);

    const room = await readRoom(guest, rematch.code);
    expect(room).toMatchObject({ state: 'waiting', activity: 'fruit-slice', visibility: 'private' });
    expect(room.seed).not.toBe(finishedRoom.seed);
    expect(getRanking(room)).toEqual([
      [1, host.userId, 0],
      [1, guest.userId, 0],
    ]);
  });

  it('is one room when two members open it at once', { timeout: 120_000 }, async () => {
    const { code, host, guest } = await startTwoPlayerMatch();
    await grantMembership(firestore, guest.userId);
    server.clock.nowMs += 70_000;
    const [hostRematch, guestRematch] = await Promise.all([
      joinRematch(host, code),
      joinRematch(guest, code),
    ]);
    expect(guestRematch).toEqual(hostRematch);
    expect((await readRoom(host, hostRematch.code)).participants).toHaveLength(2);
  });
});

it("removes a deleted account from lobbies and results, and keeps the others' ranks", async () => {
  const { code, host, guest } = await startTwoPlayerMatch();
  server.clock.nowMs += 60_000;
  await Promise.all([reportTotal(host, code, 60, 90), reportTotal(guest, code, 60, 80)]);
  await readRoom(host, code);
  const rematch = await joinRematch(host, code);
  await joinRematch(guest, code);
  await joinRoom(host, (await createLobby(server, 0)).code);

  await purgeAccounts(server.context, [host]);
  expect(await findUserTraces(firestore, [host])).toEqual([]);
  expect(getRanking(await readRoom(guest, code))).toEqual([
    [1, undefined, 90],
    [2, guest.userId, 80],
  ]);
  expect((await readRoom(guest, rematch.code)).hostId).toBe(guest.userId);
});
