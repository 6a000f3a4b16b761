import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeSum } from '@/core/math/scalar';
import { MEASURE_AGGREGATE_ID } from '@/core/progress/aggregateSession';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { createTestServer } from '@/dev/testing/createTestServer';
import { readAggregate } from '@/lib/db/aggregateStore';
import { readAchievements } from '@/lib/db/progressQueries';
import { readRecords } from '@/lib/db/recordQueries';
import { deleteRecord } from '@/lib/db/recordStore';
import { saveSession } from '@/lib/db/sessionStore';
import { readXp } from '@/lib/db/totalQueries';
import { syncAccount } from '@/lib/sync/syncAccount';

import { getUserReference } from '../userDocuments';

const server = createTestServer();
const getReference = (user) => getUserReference(server.context.firestore, user.userId);
const readServerXp = async (user) => (await getReference(user).get()).get('xp');
const listSessions = (device) => device.database.read((executor) => readRecords(executor, 'session'));

const sessionArbitrary = fc.record({
  activity: fc.constantFrom('rope', 'rope', 'fruit-slice', 'maze-chase', 'party', 'golf', 'outdoor-run'),
  localDate: fc.constantFrom('2027-02-11', '2027-02-12', '2027-02-13', '2027-02-14'),
  variant: fc.constantFrom('1-1', '1-2'),
  durationSec: fc.integer({ min: 100, max: 700 }),
  dailyGoalMin: fc.constantFrom(5, 10),
  count: fc.nat(600),
  statistics: fc.record({ level: fc.nat(4), stars: fc.nat(3), wins: fc.nat(1), distanceM: fc.nat(5000) }),
});
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom('play', 'play', 'play', 'play', 'delete', 'sync', 'syncWithRepeatedUpload'),
  session: sessionArbitrary,
});

const ACTIONS = {
  play: (device, session) =>
    saveSession(createSampleSession({ ...session, mode: 'free', target: 0, score: 0 }), device.database),
  async delete(device, { count }) {
    const sessions = await listSessions(device);
    if (sessions.length > 0)
      await deleteRecord('session', sessions[count % sessions.length].id, device.database);
  },
  sync: (device) => syncAccount(device),
  syncWithRepeatedUpload(device) {
    const uploadChanges = async (...parameters) => {
      await device.transport.uploadChanges(...parameters);
      return device.transport.uploadChanges(...parameters);
    };
    return syncAccount({ ...device, transport: { ...device.transport, uploadChanges } });
  },
};

async function runScenario(steps, coveredIds) {
  const user = await server.createUser();
  const devices = [await createTestDevice(server, user), await createTestDevice(server, user, 7_200_000)];
  for (const [index, { deviceIndex, action, session }] of steps.entries()) {
    const startedAt = new Date(Date.UTC(2026, 0, 1, index)).toISOString();
    await ACTIONS[action](devices[deviceIndex], { ...session, startedAt });
  }
  devices.push(await createTestDevice(server, user));
  for (const device of [...devices, devices[0]]) await syncAccount(device);

  const grantedIds = (await getReference(user).collection('achievements').get()).docs.map(({ id }) => id);
  const serverMeasures = await getReference(user).collection('aggregates').doc(MEASURE_AGGREGATE_ID).get();
  const durationSec = computeSum((await listSessions(devices[0])).map((session) => session.durationSec));
  const expectedXp = Math.floor(durationSec / 60) + 10 * grantedIds.length;
  grantedIds.forEach((id) => coveredIds.add(id));
  expect(await readServerXp(user)).toBe(expectedXp);
  for (const { database } of devices) {
    const { achievements } = await database.read(readAchievements);
    expect(new Set(achievements.filter(({ isUnlocked }) => isUnlocked).map(({ id }) => id))).toEqual(
      new Set(grantedIds),
    );
    expect(await database.read(readXp)).toBe(expectedXp);
    expect(await database.read((executor) => readAggregate(executor, MEASURE_AGGREGATE_ID))).toEqual(
      serverMeasures.get('counters'),
    );
  }
}

test('two devices, a new one and the server agree on XP and achievements after any history', async () => {
  const coveredIds = new Set();
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }), (steps) =>
    runScenario(steps, coveredIds),
  );
  await fc.assert(property, { seed: 9, numRuns: 10, unbiased: true, endOnFailure: true });
  // One achievement of each kind of measure: sum, maximum, distinct values and streak.
  expect([...coveredIds]).toEqual(
    expect.arrayContaining(['firstHour', 'mazeLevel', 'fiveActivities', 'threeDayStreak']),
  );
}, 240_000);

test('an achievement that two offline devices unlock gives its XP once, and outlives its sessions', async () => {
  const user = await server.createUser();
  const devices = [await createTestDevice(server, user), await createTestDevice(server, user)];
  for (const { database } of devices)
    expect((await saveSession(createSampleSession(), database)).xpGained).toBe(11);
  await Promise.all(devices.map(syncAccount));
  expect(await readServerXp(user)).toBe(12);

  const [device] = devices;
  await syncAccount(device);
  for (const { id } of await listSessions(device)) await deleteRecord('session', id, device.database);
  await syncAccount(device);
  expect(await readServerXp(user)).toBe(10);
  expect(await saveSession(createSampleSession(), device.database)).toMatchObject({
    totalXp: 11,
    newAchievements: [],
  });
  await syncAccount(device);
  expect(await readServerXp(user)).toBe(11);
});

test('a session that is deleted before its upload leaves no achievement on either side', async () => {
  const user = await server.createUser();
  const device = await createTestDevice(server, user);
  const session = createSampleSession();
  await saveSession(session, device.database);
  await deleteRecord('session', session.id, device.database);
  await syncAccount(device);
  expect([await device.database.read(readXp), (await readServerXp(user)) ?? 0]).toEqual([0, 0]);
});
