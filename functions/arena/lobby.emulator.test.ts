import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { ARENA_RULES_VERSION } from '@/core/arena/room';
import { LOBBY_IDLE_TIMEOUT_MS, MAX_LOBBY_DURATION_MS } from '@/core/arena/timing';
import { createLobby, joinRoom, reportStatus, TEST_ROOM_OPTIONS } from '@/dev/testing/arenaSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { grantMembership } from '@/dev/testing/grantMembership';
import { createTestTeam } from '@/dev/testing/teamSteps';

import { getUserReference } from '../userDocuments';

const server = createTestServer();
const { firestore } = server.context;
const rulesVersion = ARENA_RULES_VERSION;

const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({ code });
const readRoom = async (user, code) => (await user.call('getArenaRoom', { code })).room;
const listOpenCodes = async (user) =>
  (await user.call('listArenaRooms', {})).openRooms.map(({ code }) => code);
const getPlayerIds = (room) => room.participants.map(({ player }) => player.userId);

// Expires the rooms of the previous test.
beforeEach(() => void (server.clock.nowMs += MAX_LOBBY_DURATION_MS));

describe('creating', () => {
  it('needs a membership that has not expired', async () => {
    const user = await server.createUser();
    await expectRefusal(user.call('createArenaRoom', TEST_ROOM_OPTIONS), 'membership-required');
    await grantMembership(firestore, user.userId, server.clock.nowMs + 1000);
    const { code } = await user.call('createArenaRoom', TEST_ROOM_OPTIONS);
    expect(await readRoom(user, code)).toMatchObject({
      state: 'waiting',
      hostId: user.userId,
      maxPlayers: 20,
    });
    server.clock.nowMs += 2000;
    await expectRefusal(user.call('createArenaRoom', TEST_ROOM_OPTIONS), 'membership-required');
  });

  it('returns the same room for a repeated requestId, until that room has expired', async () => {
    const options = { ...TEST_ROOM_OPTIONS, requestId: randomUUID() };
    const { host, code } = await createLobby(server, 0, options);
    expect(await host.call('createArenaRoom', options)).toEqual({ code });
    server.clock.nowMs += LOBBY_IDLE_TIMEOUT_MS;
    expect(await host.call('createArenaRoom', options)).not.toEqual({ code });
  });

  it('applies options that were edited before a repeated requestId', async () => {
    const options = { ...TEST_ROOM_OPTIONS, requestId: randomUUID() };
    const { host } = await createLobby(server, 0, { ...options, visibility: 'public' });
    const { code } = await host.call('createArenaRoom', options);
    expect(await readRoom(host, code)).toMatchObject({ visibility: 'private' });
    expect(await host.call('createArenaRoom', options)).toEqual({ code });
    expect(await listOpenCodes(await server.createUser())).toEqual([]);
  });

  it('refuses invalid options, and an eleventh room in ten minutes', async () => {
    const { host } = await createLobby(server, 0);
    const createRoom = (options) => host.call('createArenaRoom', { ...TEST_ROOM_OPTIONS, ...options });
    for (const options of [
      { maxPlayers: 1 },
      { maxPlayers: 21 },
      { durationSec: 5 },
      { activity: 'outdoor-run' },
      { visibility: 'team' },
      { visibility: 'public', teamId: 'team' },
    ]) {
      await expectRefusal(createRoom(options), 'invalid-input');
    }
    for (let roomCount = 1; roomCount < 10; roomCount++) await createRoom();
    await expectRefusal(createRoom(), 'rate-limited');
  });
});

describe('access', () => {
  it.each(['startArenaMatch', 'leaveArenaRoom', 'reportArenaStatus', 'joinArenaRematch'])(
    '%s refuses an outsider and a signed-out caller',
    async (name) => {
      const { code, host } = await createLobby(server, 1, { visibility: 'public' });
      const input = { code, rulesVersion, isFramed: true };
      await reportStatus(host, code);
      await expectRefusal((await server.createUser()).call(name, input), 'not-found');
      await expectRefusal(server.call(name, input), 'unauthenticated');
    },
  );

  it('shows an outsider the summary alone, without the name of a hidden host', async () => {
    const { code, host } = await createLobby(server);
    const outsider = await server.createUser();
    expect(await outsider.call('getArenaRoom', { code })).toEqual({
      summary: {
        ...TEST_ROOM_OPTIONS,
        teamId: undefined,
        code,
        state: 'waiting',
        playerCount: 2,
        hostNickname: host.nickname,
      },
      room: null,
    });
    await getUserReference(firestore, host.userId).update({ isHidden: true });
    expect((await outsider.call('getArenaRoom', { code })).summary.hostNickname).toBeNull();
  });

  it('lists public rooms that are not full, and own rooms of any kind', async () => {
    const openRoom = await createLobby(server, 0, { visibility: 'public' });
    const fullRoom = await createLobby(server, 1, { visibility: 'public', maxPlayers: 2 });
    const { code, guests } = await createLobby(server);
    expect(await guests[0].call('listArenaRooms', {})).toMatchObject({
      ownRooms: [{ code }],
      openRooms: [{ code: openRoom.code }],
    });
    await fullRoom.guests[0].call('leaveArenaRoom', { code: fullRoom.code });
    await joinRoom(fullRoom.guests[0], openRoom.code);
    await openRoom.host.call('startArenaMatch', { code: openRoom.code });
    expect(await listOpenCodes(guests[0])).toEqual([fullRoom.code]);
  });

  it('opens a team-only room to the members of that team alone', async () => {
    const [host, teammate, outsider] = await Promise.all([1, 2, 3].map(() => server.createUser()));
    const options = {
      ...TEST_ROOM_OPTIONS,
      visibility: 'team',
      teamId: await createTestTeam(teammate, host),
    };
    await createTestTeam(outsider);
    for (const { userId } of [host, outsider]) await grantMembership(firestore, userId);
    await expectRefusal(outsider.call('createArenaRoom', options), 'team-room');
    const { code } = await host.call('createArenaRoom', options);

    expect([await listOpenCodes(teammate), await listOpenCodes(outsider)]).toEqual([[code], []]);
    await expectRefusal(readRoom(outsider, code), 'team-room');
    await expectRefusal(joinRoom(outsider, code), 'team-room');
    await joinRoom(teammate, code);
    expect(getPlayerIds(await readRoom(host, code))).toEqual([host.userId, teammate.userId]);
  });

  it('hides a room from a user whom its host blocks, and from one who blocks its host', async () => {
    const { code, host } = await createLobby(server, 0, { visibility: 'public' });
    const [blocked, blocker] = await Promise.all([server.createUser(), server.createUser()]);
    await host.call('updateFriend', { userId: blocked.userId, action: 'block' });
    await blocker.call('updateFriend', { userId: host.userId, action: 'block' });

    expect([await listOpenCodes(blocked), await listOpenCodes(blocker)]).toEqual([[], []]);
    await expectRefusal(joinRoom(blocked, code), 'not-found');
  });

  it('limits guesses at codes, but never the way back into an own room', async () => {
    const [ownRoom, otherRoom] = await Promise.all([createLobby(server, 0), createLobby(server, 0)]);
    for (let digit = 0; digit < 10; digit++)
      await expectRefusal(joinRoom(ownRoom.host, `00000${digit}`), 'not-found');
    await expectRefusal(joinRoom(ownRoom.host, otherRoom.code), 'rate-limited');
    await expectRefusal(readRoom(ownRoom.host, otherRoom.code), 'rate-limited');
    expect(await joinRoom(ownRoom.host, ownRoom.code)).toEqual({ code: ownRoom.code });
  });
});

describe('joining and leaving', () => {
  it('admits exactly maxPlayers under concurrent joins', { timeout: 120_000 }, async () => {
    const { code, host } = await createLobby(server, 0, { maxPlayers: 3 });
    const users = await Promise.all(Array.from({ length: 5 }, () => server.createUser()));
    const outcomes = await Promise.allSettled(users.map((user) => joinRoom(user, code)));
    const admittedIds = users
      .filter((_, index) => outcomes[index].status === 'fulfilled')
      .map(({ userId }) => userId);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(3).fill('room-full'));
    expect(getPlayerIds(await readRoom(host, code)).sort()).toEqual([host.userId, ...admittedIds].sort());
  });

  it('adds a player once, and refuses a release with other rules', async () => {
    const { code, host, guests } = await createLobby(server);
    await joinRoom(guests[0], code);
    const user = await server.createUser();
    await expectRefusal(
      user.call('joinArenaRoom', { code, rulesVersion: rulesVersion + 1 }),
      'rules-mismatch',
    );
    expect(getPlayerIds(await readRoom(host, code))).toEqual([host.userId, guests[0].userId]);
  });

  it('makes the next player the host, and deletes an empty room', async () => {
    const { code, host, guests } = await createLobby(server);
    await host.call('leaveArenaRoom', { code });
    expect((await readRoom(guests[0], code)).hostId).toBe(guests[0].userId);
    await guests[0].call('leaveArenaRoom', { code });
    await expectRefusal(joinRoom(host, code), 'not-found');
  });
});

describe('waiting and starting', () => {
  it('shows who is in frame and who is offline', async () => {
    const { code, host, guests } = await createLobby(server, 2);
    server.clock.nowMs += 10_000;
    await guests[0].call('reportArenaStatus', { code, isFramed: false });
    expect((await reportStatus(host, code)).room.participants).toMatchObject([
      { isConnected: true, isFramed: true },
      { isConnected: true, isFramed: false },
      { isConnected: false },
    ]);
  });

  it('lets only the host start, with two players, and gives all one seed and countdown', async () => {
    const { code, host } = await createLobby(server, 0);
    await expectRefusal(host.call('startArenaMatch', { code }), 'too-few-players');
    const guest = await server.createUser();
    await joinRoom(guest, code);
    await expectRefusal(guest.call('startArenaMatch', { code }), 'forbidden');
    await host.call('startArenaMatch', { code });
    const { room } = await reportStatus(host, code);
    expect(room).toMatchObject({ state: 'running', matchTimeMs: -15_000 });
    server.clock.nowMs += 4000;
    await host.call('startArenaMatch', { code });
    expect((await reportStatus(guest, code)).room).toMatchObject({ seed: room.seed, matchTimeMs: -11_000 });
    await expectRefusal(joinRoom(await server.createUser(), code), 'match-started');
  });

  it('expires without its host', async () => {
    const { code, host, guests } = await createLobby(server, 1, { visibility: 'public' });
    const outsider = await server.createUser();
    server.clock.nowMs += LOBBY_IDLE_TIMEOUT_MS - 1;
    expect((await reportStatus(guests[0], code)).room.state).toBe('waiting');
    server.clock.nowMs += 1;
    expect((await reportStatus(host, code)).room.state).toBe('expired');
    expect(await listOpenCodes(outsider)).toEqual([]);
    await expectRefusal(joinRoom(outsider, code), 'room-expired');
    await expectRefusal(host.call('startArenaMatch', { code }), 'room-expired');
  });

  it('stays open for 30 minutes while its host waits', async () => {
    const { code, host } = await createLobby(server, 0);
    for (let ageMin = 3; ageMin <= 30; ageMin += 3) {
      server.clock.nowMs += 180_000;
      expect((await reportStatus(host, code)).room.state).toBe(ageMin < 30 ? 'waiting' : 'expired');
    }
  });
});
