import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { deleteSessions, uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { createTestTeam } from '@/dev/testing/teamSteps';

const server = createTestServer();
const setTime = (time) => (server.clock.nowMs = Date.parse(time));

async function createMember() {
  const user = await server.createUser();
  const teamId = await createTestTeam(user);
  const checkIn = (timeZone, id = teamId) =>
    user.call('checkInToTeam', { teamId: id, timeZone }).then(
      ({ date }) => date,
      ({ code }) => code,
    );
  async function playAndCheckIn(time, timeZone) {
    setTime(time);
    await uploadSessions(server, user, {});
    return checkIn(timeZone);
  }
  return { user, teamId, checkIn, playAndCheckIn };
}

test('a 25-hour day at the end of summer time has one check-in', async () => {
  const { playAndCheckIn } = await createMember();

  expect(await playAndCheckIn('2026-10-24T22:10Z', 'Europe/Berlin')).toBe('2026-10-25');
  expect(await playAndCheckIn('2026-10-25T22:50Z', 'Europe/Berlin')).toBe('already-checked-in');
  expect(await playAndCheckIn('2026-10-25T23:05Z', 'Europe/Berlin')).toBe('2026-10-26');
});

test('a check-in needs a live session that started on the local day', async () => {
  const { user, checkIn } = await createMember();
  setTime('2026-06-01T16:30Z');

  await uploadSessions(server, user, { startedAt: '2026-06-01T15:59:00.000Z', localDate: '2026-06-02' });
  await deleteSessions(server, user, ...(await uploadSessions(server, user, {})));
  expect(await checkIn('Asia/Shanghai')).toBe('session-required');

  await uploadSessions(server, user, { startedAt: '2026-06-01T16:00:00.000Z', pauseCount: 1 });
  expect(await checkIn('Asia/Shanghai')).toBe('2026-06-02');
});

test('one session serves each team once, also under concurrent requests', async () => {
  const { user, checkIn } = await createMember();
  const otherTeamId = await createTestTeam(user);
  setTime('2026-06-01T12:00Z');
  await uploadSessions(server, user, {});

  const outcomes = await Promise.all([checkIn('UTC'), checkIn('UTC'), checkIn('UTC', otherTeamId)]);

  expect(outcomes.sort()).toEqual(['2026-06-01', '2026-06-01', 'already-checked-in']);
});

test('naming another time zone allows no second check-in', async () => {
  const { playAndCheckIn, checkIn } = await createMember();

  expect(await playAndCheckIn('2026-06-01T10:30Z', 'UTC')).toBe('2026-06-01');
  expect(await playAndCheckIn('2026-06-01T10:35Z', 'Pacific/Kiritimati')).toBe('already-checked-in');
  expect(await checkIn('Pacific/Pago_Pago')).toBe('already-checked-in');
  expect(await playAndCheckIn('2026-06-02T00:30Z', 'America/New_York')).toBe('already-checked-in');
  for (const timeZone of ['Mars/Olympus', '+99:00', 'constructor'])
    expect(await checkIn(timeZone)).toBe('invalid-input');
});

test('one session cannot serve two dates', async () => {
  const { playAndCheckIn, checkIn } = await createMember();
  expect(await playAndCheckIn('2026-06-01T23:50Z', 'UTC')).toBe('2026-06-01');

  setTime('2026-06-02T00:10Z');

  expect(await checkIn('Asia/Tokyo')).toBe('session-required');
});

test("teammates see a check-in until its member's midnight, with the streak", async () => {
  const { user, teamId, playAndCheckIn } = await createMember();
  const teammate = await server.createUser();
  await teammate.call('joinTeam', { teamId });
  const readStreaks = async () =>
    (await teammate.call('getTeam', { teamId })).members.map((member) => member.streakDays);

  await playAndCheckIn('2026-06-01T14:00Z', 'Asia/Tokyo');
  await playAndCheckIn('2026-06-02T14:00Z', 'Asia/Tokyo');
  expect(await readStreaks()).toEqual([2, 0]);
  expect(await user.call('listMyTeams', {})).toMatchObject({ teams: [{ hasCheckedIn: true }] });

  server.clock.nowMs += millisecondsInHour;
  expect(await readStreaks()).toEqual([0, 0]);
  expect(await user.call('listMyTeams', {})).toMatchObject({ teams: [{ hasCheckedIn: false }] });

  await playAndCheckIn('2026-06-04T14:00Z', 'Asia/Tokyo');
  expect(await readStreaks()).toEqual([1, 0]);
});

test('leaving and rejoining allows no second check-in', async () => {
  const { user, teamId, playAndCheckIn } = await createMember();
  await (await server.createUser()).call('joinTeam', { teamId });
  await playAndCheckIn('2026-06-01T10:00Z', 'UTC');

  await user.call('leaveTeam', { teamId });
  await user.call('joinTeam', { teamId });

  expect(await playAndCheckIn('2026-06-01T11:00Z', 'UTC')).toBe('already-checked-in');
});
