import { expect, test } from 'vitest';

import { createSampleSession } from '@/dev/database/sampleRecords';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { createTestServer } from '@/dev/testing/createTestServer';
import { readRecords } from '@/lib/db/recordQueries';
import { recoverSession, saveSessionCheckpoint } from '@/lib/db/sessionStore';
import { syncAccount } from '@/lib/sync/syncAccount';

import { saveFitnessTest } from './saveFitnessTest';

const server = createTestServer();
const listRecords = (device, type) => device.database.read((executor) => readRecords(executor, type));

async function createSyncedDevice(user) {
  const device = await createTestDevice(server, user);
  await syncAccount(device);
  return device;
}

test('an interrupted test is graded at the next start, and reaches another device with its session', async () => {
  const user = await server.createUser({ gender: 'male', birthYear: 2018 });
  const device = await createSyncedDevice(user);
  const session = createSampleSession({
    activity: 'fitness-test',
    score: 0,
    statistics: { rope: 116, 'sit-and-reach': -0.5 },
  });
  await saveSessionCheckpoint(session, device.database);
  await recoverSession(device.database);
  await syncAccount(device);

  const secondDevice = await createSyncedDevice(user);
  expect(await listRecords(secondDevice, 'session')).toMatchObject([{ id: session.id }]);
  expect(await listRecords(secondDevice, 'fitnessTest')).toMatchObject([
    {
      id: session.id,
      overallGrade: 'B',
      items: [
        { value: 116, grade: 'A' },
        { value: -0.5, grade: 'C' },
      ],
    },
  ]);
});

test('a session that measured nothing stores no test', async () => {
  const device = await createSyncedDevice(await server.createUser());
  await saveFitnessTest(createSampleSession({ activity: 'fitness-test' }), device.database);
  expect(await listRecords(device, 'fitnessTest')).toEqual([]);
});
