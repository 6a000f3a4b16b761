import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { deleteSessions, uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { getOutcome } from '@/dev/testing/getOutcome';
import { grantMembership } from '@/dev/testing/grantMembership';
import { publishTestContent } from '@/dev/testing/publishTestContent';

import { getRecordCollection } from '../sync/syncDocuments';

const server = createTestServer({ timeZone: 'Asia/Shanghai' });
const { firestore } = server.context;
const TEXT = { en: 'June Jumps', 'zh-CN': '六月跳绳' };
const EVENT = {
  id: 'june',
  name: TEXT,
  description: TEXT,
  activity: 'rope',
  startDate: '2026-06-01',
  endDate: '2026-06-30',
  premium: false,
  tiers: { bronze: 100, silver: 200, gold: 300 },
};
server.clock.nowMs = Date.parse('2026-06-03T00:00Z');

const publishEvent = (overrides = {}) => publishTestContent(server, 'events', [{ ...EVENT, ...overrides }]);
const refreshProgress = (user) => user.call('refreshEventProgress', { eventId: EVENT.id });

async function readStanding({ userId }) {
  const readRecord = (type) => getRecordCollection(firestore, userId, type).doc(EVENT.id).get();
  return [
    (await readRecord('eventProgress')).get('count') ?? 0,
    (await readRecord('medal')).get('tier') ?? null,
  ];
}

test('a device downloads each revision once, with the dates in the operator time zone', async () => {
  await publishEvent();
  const user = await server.createUser();
  const { snapshot } = await user.call('downloadContent', { knownRevision: null });
  const input = { knownRevision: snapshot!.revision };

  expect(snapshot).toMatchObject({
    catalog: { events: [EVENT] },
    eventTimeRanges: {
      june: { startMs: Date.parse('2026-05-31T16:00Z'), endMs: Date.parse('2026-06-30T16:00Z') },
    },
  });
  expect(await user.call('downloadContent', input)).toEqual({ snapshot: null });
  await publishEvent({ premium: true });
  expect(await user.call('downloadContent', input)).toMatchObject({
    snapshot: { catalog: { events: [{ premium: true }] } },
  });
});

test('each session counts once, and the highest medal survives deletions', async () => {
  await publishEvent();
  const user = await server.createUser();
  const [first] = await uploadSessions(
    server,
    user,
    { count: 99, pauseCount: 1 },
    { count: 900 },
    { activity: 'fruit-slice' },
    { startedAt: '2026-05-31T15:59:00.000Z' },
  );
  await uploadSessions(server, user, first);
  expect(await readStanding(user)).toEqual([99, null]);

  await uploadSessions(server, user, { count: 1 });
  expect(await readStanding(user)).toEqual([100, 'bronze']);
  const sessions = await uploadSessions(server, user, { count: 200 });
  expect(await readStanding(user)).toEqual([300, 'gold']);

  await deleteSessions(server, user, ...sessions);
  expect(await readStanding(user)).toEqual([100, 'gold']);
});

test('a late publication and a change of dates recount stored sessions', async () => {
  await publishTestContent(server, 'events', []);
  const user = await server.createUser();
  await uploadSessions(server, user, { count: 120, startedAt: '2026-06-01T00:00:00.000Z' }, { count: 90 });
  expect(await getOutcome(refreshProgress(user))).toBe('not-found');

  await publishEvent();
  expect([await refreshProgress(user), await refreshProgress(user)]).toEqual([
    { hasChanges: true },
    { hasChanges: false },
  ]);
  expect(await readStanding(user)).toEqual([210, 'silver']);

  await publishEvent({ startDate: '2026-06-02' });
  await uploadSessions(server, user, { count: 5 });
  expect(await readStanding(user)).toEqual([95, 'silver']);
});

test('a premium medal needs a membership, and earlier sessions count after the purchase', async () => {
  await publishEvent({ premium: true });
  const user = await server.createUser();
  await uploadSessions(server, user, { count: 150 });
  expect(await getOutcome(refreshProgress(user))).toBe('membership-required');
  expect(await readStanding(user)).toEqual([150, null]);

  await grantMembership(firestore, user.userId, server.clock.nowMs + millisecondsInDay);
  await refreshProgress(user);

  expect(await readStanding(user)).toEqual([150, 'bronze']);
});

test('after an expiry, only what was played as a member wins a medal', async () => {
  await publishEvent({ premium: true });
  const user = await server.createUser();
  await grantMembership(firestore, user.userId, server.clock.nowMs - millisecondsInHour);

  await uploadSessions(server, user, { count: 100, startedAt: '2026-06-02T00:00:00.000Z' }, { count: 200 });

  expect(await readStanding(user)).toEqual([300, 'bronze']);
});

test('an ended event takes sessions from within its dates that sync within seven days', async () => {
  await publishEvent({ startDate: '2026-05-01', endDate: '2026-05-31' });
  const user = await server.createUser();

  await uploadSessions(
    server,
    user,
    { count: 100, startedAt: '2026-05-31T15:59:00.000Z' },
    { count: 20, startedAt: '2026-05-31T16:00:00.000Z' },
    { count: 3, startedAt: '2026-05-26T00:00:00.000Z' },
  );

  expect(await readStanding(user)).toEqual([100, 'bronze']);
});
