import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/core/api/errors';
import type { RecordType } from '@/core/sync/recordTypes';
import { createSampleMeal, createSampleSession } from '@/dev/database/sampleRecords';
import type { TestUser } from '@/dev/testing/createInProcessServer';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { createTestServer } from '@/dev/testing/createTestServer';
import { createTestTask, createTestTeam } from '@/dev/testing/teamSteps';
import { SESSION_EFFECTS } from '@/functions/sync/sessionEffects';
import { getRecordCollection } from '@/functions/sync/syncDocuments';
import { getUserReference } from '@/functions/userDocuments';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';
import { readProfile, saveProfile } from '@/lib/db/profileStore';
import { readRecords } from '@/lib/db/recordQueries';
import { writeRows } from '@/lib/db/recordRows';
import { deleteRecord, saveRecord } from '@/lib/db/recordStore';
import { readSessions } from '@/lib/db/sessionQueries';
import { saveSession } from '@/lib/db/sessionStore';
import { readXp } from '@/lib/db/totalQueries';

import { syncAccount, type SyncOptions } from './syncAccount';
import type { SyncTransport } from './syncTransport';

const OFFLINE_ERROR = new ApiError('needs-connection', 'Offline');
const FIRST_SESSION_XP = 11;

const server = createTestServer();
let user: TestUser;
let phone: SyncOptions;
let tablet: SyncOptions;

const readLocalRecords = <Type extends RecordType>(device: SyncOptions, type: Type) =>
  device.database.read((executor) => readRecords(executor, type));
const readRemote = async <Type extends RecordType>(type: Type) =>
  (await getRecordCollection(server.context.firestore, user.userId, type).get()).docs.map((document) =>
    document.data(),
  );
const readServerXp = async () =>
  (await getUserReference(server.context.firestore, user.userId).get()).get('xp');
const syncWithUpload = (uploadChanges: SyncTransport['uploadChanges']) =>
  syncAccount({ ...phone, transport: { ...phone.transport, uploadChanges } });

async function syncInOrder(...devices: SyncOptions[]) {
  for (const device of devices) await syncAccount(device);
}

/** Skips the validation of `saveRecord`. */
function queueMeals(meals: ReturnType<typeof createSampleMeal>[]) {
  const pendingRow = { type: 'meal', revision: 1, syncState: 'pending', rejectionCode: null } as const;
  return phone.database.write('edit', (executor) =>
    writeRows(
      executor,
      meals.map((data) => ({ ...pendingRow, id: data.id, data })),
    ),
  );
}

beforeEach(async () => {
  user = await server.createUser();
  [phone, tablet] = [await createTestDevice(server, user), await createTestDevice(server, user)];
});
afterEach(() => void vi.restoreAllMocks());

test('a session uploaded twice at once, and again after a lost response, counts once', async () => {
  const teamId = await createTestTeam(user);
  await createTestTask(user, teamId);
  await saveSession(
    createSampleSession({ count: 50, startedAt: new Date(server.clock.nowMs).toISOString() }),
    phone.database,
  );

  const lostUpload = syncWithUpload(async (...parameters) => {
    await Promise.all([1, 2].map(() => phone.transport.uploadChanges(...parameters)));
    throw OFFLINE_ERROR;
  });
  await expect(lostUpload).rejects.toBe(OFFLINE_ERROR);
  await syncInOrder(phone, tablet);

  expect(await readRemote('session')).toHaveLength(1);
  expect(await readServerXp()).toBe(FIRST_SESSION_XP);
  expect((await user.call('getTeam', { teamId })).tasks).toMatchObject([{ progress: 50 }]);
  for (const device of [phone, tablet]) {
    expect(await readLocalRecords(device, 'session')).toMatchObject([{ count: 50, syncState: 'synced' }]);
    expect(await device.database.read(readXp)).toBe(FIRST_SESSION_XP);
  }

  await deleteRecord('session', (await readRemote('session'))[0].id, tablet.database);
  await syncAccount(tablet);
  expect((await user.call('getTeam', { teamId })).tasks).toMatchObject([{ progress: 0 }]);
});

test('a session stays visible through five failed uploads, then syncs', async () => {
  const readRecentSessions = () => phone.database.read((executor) => readSessions(executor, { limit: 5 }));
  await saveSession(createSampleSession(), phone.database);
  for (let index = 0; index < 5; index++) {
    await expect(syncWithUpload(() => Promise.reject(OFFLINE_ERROR))).rejects.toBe(OFFLINE_ERROR);
    expect(await readRecentSessions()).toMatchObject([{ count: 50, syncState: 'pending' }]);
  }
  await syncAccount(phone);
  expect(await readRecentSessions()).toMatchObject([{ count: 50, syncState: 'synced' }]);
  expect(await readRemote('session')).toHaveLength(1);
});

test('a new device downloads a history of several batches, with the profile', async () => {
  await queueMeals(Array.from({ length: 260 }, () => createSampleMeal()));
  await syncInOrder(phone, tablet);
  expect(await phone.database.read(countUnsyncedChanges)).toBe(0);
  expect(await readLocalRecords(tablet, 'meal')).toHaveLength(260);
  expect(await tablet.database.read(readProfile)).toMatchObject({ nickname: user.nickname });
});

test('a rejected record stays on the device and blocks no other', async () => {
  await queueMeals([createSampleMeal({ kcal: 5001, date: '2026-03-01' }), createSampleMeal()]);
  await syncAccount(phone);
  expect(await readLocalRecords(phone, 'meal')).toMatchObject([
    { syncState: 'rejected', rejectionCode: 'invalid-input' },
    { syncState: 'synced' },
  ]);
  expect(await readRemote('meal')).toMatchObject([{ kcal: 500 }]);
});

test('a record that crashes the server blocks no other, and is retried', async () => {
  for (const count of [12, 13, 14]) await saveSession(createSampleSession({ count }), phone.database);
  SESSION_EFFECTS.push(async (_context, { addedSessions }) => {
    if (addedSessions.some(({ count }) => count === 13)) throw new Error('Injected fault');
  });
  await expect(syncAccount(phone).finally(() => SESSION_EFFECTS.pop())).rejects.toMatchObject({
    code: 'internal',
  });
  expect(await readRemote('session')).toHaveLength(2);
  await syncAccount(phone);
  expect(await readRemote('session')).toHaveLength(3);
  expect(await readServerXp()).toBe(await phone.database.read(readXp));
});

test('an edit made during an upload survives it, and a late copy of that upload', async () => {
  const meal = createSampleMeal();
  await saveRecord('meal', meal, phone.database);
  const uploadChanges = vi.fn<SyncTransport['uploadChanges']>(async (...parameters) => {
    await saveRecord('meal', { ...meal, kcal: 600 }, phone.database);
    return phone.transport.uploadChanges(...parameters);
  });
  await syncWithUpload(uploadChanges);
  expect(await readLocalRecords(phone, 'meal')).toMatchObject([{ kcal: 600, syncState: 'pending' }]);
  await syncAccount(phone);
  await phone.transport.uploadChanges(...uploadChanges.mock.calls[0]);
  expect(await readRemote('meal')).toMatchObject([{ kcal: 600 }]);
});

test('a phone restored from an older backup keeps its edits', async () => {
  const meal = createSampleMeal();
  const restoredPhone = { ...tablet, deviceId: phone.deviceId };
  for (const kcal of [100, 200, 300]) await saveRecord('meal', { ...meal, kcal }, phone.database);
  await syncInOrder(phone, restoredPhone);

  const clockSpy = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + millisecondsInHour);
  await saveRecord('meal', { ...meal, kcal: 400 }, restoredPhone.database);
  clockSpy.mockRestore();
  await syncAccount(restoredPhone);
  expect(await readRemote('meal')).toMatchObject([{ kcal: 400 }]);
});

test('a deletion wins over a later edit, and takes back the minutes', async () => {
  const session = createSampleSession();
  await saveSession(session, phone.database);
  await syncInOrder(phone, tablet);
  await deleteRecord('session', session.id, phone.database);
  await saveRecord('session', { ...session, videoId: 'video' }, tablet.database);
  await syncInOrder(phone, tablet, phone);
  expect([
    await readRemote('session'),
    await readLocalRecords(phone, 'session'),
    await readLocalRecords(tablet, 'session'),
  ]).toEqual([[], [], []]);
  expect(await readServerXp()).toBe(FIRST_SESSION_XP - 1);
});

test('a stored session takes a video, but no other result', async () => {
  const session = createSampleSession();
  await saveSession(session, phone.database);
  await saveSession(createSampleSession({ id: session.id, count: 200, videoId: 'video' }), tablet.database);
  await syncInOrder(phone, tablet, phone);
  for (const device of [phone, tablet])
    expect(await readLocalRecords(device, 'session')).toMatchObject([{ count: 50, videoId: 'video' }]);
});

test('stars merge by maximum, and other records by order of arrival', async () => {
  const meal = createSampleMeal();
  for (const [device, value] of [
    [phone, 3],
    [tablet, 1],
  ] as const) {
    await saveRecord('partyProgress', { id: '1-1', stars: value }, device.database);
    await saveRecord('meal', { ...meal, kcal: value }, device.database);
  }
  await syncInOrder(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await readLocalRecords(device, 'partyProgress')).toMatchObject([{ stars: 3 }]);
    expect(await readLocalRecords(device, 'meal')).toMatchObject([{ kcal: 1 }]);
  }
});

test('profile edits of different fields on two devices both survive', async () => {
  await syncInOrder(phone, tablet);
  await saveProfile({ isHidden: true }, phone.database);
  await saveProfile({ dailyGoalMin: 45 }, tablet.database);
  await syncInOrder(phone, tablet, phone);
  for (const { database } of [phone, tablet])
    expect(await database.read(readProfile)).toMatchObject({ isHidden: true, dailyGoalMin: 45 });
});

test('a download keeps the profile edit whose upload failed, and takes the other fields', async () => {
  await syncInOrder(phone, tablet);
  await saveProfile({ dailyGoalMin: 45 }, tablet.database);
  await syncAccount(tablet);
  await saveProfile({ isHidden: true }, phone.database);
  const transport = { ...phone.transport, uploadProfile: () => Promise.reject(new Error('Injected fault')) };
  await expect(syncAccount({ ...phone, transport })).rejects.toThrow('Injected fault');
  expect(await phone.database.read(readProfile)).toMatchObject({ isHidden: true, dailyGoalMin: 45 });
  expect(await phone.database.read(countUnsyncedChanges)).toBe(1);
});

test('the server corrects startedAt by the clock offset, and decides the ranking itself', async () => {
  const device = await createTestDevice(server, user, millisecondsInDay);
  const startMs = server.clock.nowMs - millisecondsInHour;
  await saveSession(
    createSampleSession({ count: 400, startedAt: new Date(startMs + millisecondsInDay).toISOString() }),
    device.database,
  );
  await syncAccount(device);
  expect(await readRemote('session')).toMatchObject([
    { startedAt: new Date(startMs).toISOString(), unrankedReason: 'tooFast' },
  ]);
});

test.each([
  [79, 'lowConfidence'],
  [80, null],
])(
  'with %i of 100 frames confident, a session is saved with unrankedReason %s',
  async (confidentFrameCount, unrankedReason) => {
    await saveSession(createSampleSession({ frameCount: 100, confidentFrameCount }), phone.database);
    await syncAccount(phone);
    expect(await readRemote('session')).toMatchObject([{ count: 50, unrankedReason }]);
  },
);

test('the server refuses its own record types, and the records of another account', async () => {
  const changes = ['achievement', 'medal', 'eventProgress'].map((type) => ({
    type,
    id: 'a',
    revision: 1,
    data: { id: 'a' },
  }));
  expect(await phone.transport.uploadChanges(phone.deviceId, changes)).toEqual(
    changes.map(() => ({ status: 'rejected', rejectionCode: 'forbidden' })),
  );

  const { transport } = await createTestDevice(server, {
    ...(await server.createUser()),
    userId: user.userId,
  });
  await expect(transport.uploadChanges(phone.deviceId, changes)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(transport.downloadChanges(0)).rejects.toMatchObject({ code: 'forbidden' });
});
