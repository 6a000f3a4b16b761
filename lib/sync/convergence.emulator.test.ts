import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ApiError } from '@/core/api/errors';
import { createSampleMeal, createSampleSession } from '@/dev/database/sampleRecords';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { createTestServer } from '@/dev/testing/createTestServer';
import { getRecordCollection, getSyncStateReference } from '@/functions/sync/syncDocuments';
import { getUserReference } from '@/functions/userDocuments';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';
import { readRecords } from '@/lib/db/recordQueries';
import { deleteRecord, saveRecord } from '@/lib/db/recordStore';
import { recoverSession, saveSession, saveSessionCheckpoint } from '@/lib/db/sessionStore';
import { readLifetimeTotals, readXp } from '@/lib/db/totalQueries';

import { syncAccount, type SyncOptions } from './syncAccount';

const FAULTS = [
  'none',
  'dropRequest',
  'dropResponse',
  'dropDownload',
  'duplicate',
  'delay',
  'terminate',
] as const;
const INJECTED_ERROR = new ApiError('needs-connection', 'Injected fault');

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom('finishSession', 'recoverSession', 'deleteSession', 'winStars', 'editMeals'),
  value: fc.nat(3),
  fault: fc.constantFrom(...FAULTS),
});
const SCENARIOS = fc.sample(fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }), {
  seed: 7,
  numRuns: 5,
});

const server = createTestServer();
const getKcalById = (meals) => Object.fromEntries(meals.map(({ id, kcal }) => [id, kcal]));

/** A delayed upload joins `delayedUploads`. `terminate` ends the app before it stores the server's reply. */
async function syncWithFault(
  device: SyncOptions,
  fault: (typeof FAULTS)[number],
  delayedUploads: (() => Promise<unknown>)[],
) {
  await syncAccount({
    ...device,
    database:
      fault === 'terminate'
        ? { ...device.database, write: () => Promise.reject(INJECTED_ERROR) }
        : device.database,
    transport: {
      ...device.transport,
      async uploadChanges(...parameters) {
        const sendUpload = () => device.transport.uploadChanges(...parameters);
        if (fault === 'delay') delayedUploads.push(sendUpload);
        if (fault === 'dropResponse' || fault === 'duplicate') await sendUpload();
        if (['delay', 'dropRequest', 'dropResponse'].includes(fault)) throw INJECTED_ERROR;
        return sendUpload();
      },
      downloadChanges: (cursor) =>
        fault === 'dropDownload' ? Promise.reject(INJECTED_ERROR) : device.transport.downloadChanges(cursor),
    },
  }).catch((error) => expect(error).toBe(INJECTED_ERROR));
}

test.each(SCENARIOS.map((steps) => ({ steps })))(
  'two devices lose and duplicate nothing in scenario %#',
  async ({ steps }) => {
    const user = await server.createUser();
    const devices = [
      await createTestDevice(server, user, millisecondsInDay),
      await createTestDevice(server, user, -millisecondsInDay),
    ];
    const delayedUploads: (() => Promise<unknown>)[] = [];
    const sessionIds = new Set<string>();
    let maxStars = 0;

    // Each device edits a meal of its own, and both edit the shared one.
    const ownMeals = [createSampleMeal(), createSampleMeal()];
    const sharedMeal = createSampleMeal();
    const editMeals = async (deviceIndex: number, kcal: number) => {
      ownMeals[deviceIndex].kcal = kcal;
      for (const meal of [ownMeals[deviceIndex], { ...sharedMeal, kcal }])
        await saveRecord('meal', meal, devices[deviceIndex].database);
    };
    for (const deviceIndex of [0, 1]) await editMeals(deviceIndex, 500);

    for (const [stepIndex, { deviceIndex, action, value, fault }] of steps.entries()) {
      const { database } = devices[deviceIndex];
      if (action === 'editMeals') {
        await editMeals(deviceIndex, stepIndex);
      } else if (action === 'winStars') {
        await saveRecord('partyProgress', { id: '1-1', stars: value }, database);
        maxStars = Math.max(maxStars, value);
      } else if (action === 'deleteSession') {
        const session = (await database.read((executor) => readRecords(executor, 'session'))).at(value);
        if (session) await deleteRecord('session', session.id, database);
        if (session) sessionIds.delete(session.id);
      } else {
        const session = createSampleSession();
        await (action === 'finishSession' ? saveSession : saveSessionCheckpoint)(session, database);
        await recoverSession(database);
        sessionIds.add(session.id);
      }
      await syncWithFault(devices[deviceIndex], fault, delayedUploads);
      if (value === 0) await delayedUploads.pop()?.();
    }
    for (const device of devices) await syncAccount(device);
    for (const sendUpload of delayedUploads.reverse()) await sendUpload();
    for (const device of devices) await syncAccount(device);

    const { firestore } = server.context;
    const expectedIds = [...sessionIds].sort();
    const getSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();
    expect(getSortedIds((await getRecordCollection(firestore, user.userId, 'session').get()).docs)).toEqual(
      expectedIds,
    );
    expect((await getSyncStateReference(firestore, user.userId).get()).get('totalDurationSec')).toBe(
      60 * sessionIds.size,
    );
    const serverMeals = (await getRecordCollection(firestore, user.userId, 'meal').get()).docs.map(
      (document) => document.data(),
    );
    expect(serverMeals).toEqual(expect.arrayContaining(ownMeals));
    expect(ownMeals.map(({ kcal }) => kcal)).toContain(getKcalById(serverMeals)[sharedMeal.id]);
    const serverXp = (await getUserReference(firestore, user.userId).get()).get('xp');
    for (const { database } of devices) {
      await database.read(async (executor) => {
        expect(getSortedIds(await readRecords(executor, 'session'))).toEqual(expectedIds);
        expect((await readRecords(executor, 'partyProgress')).at(0)?.stars ?? 0).toBe(maxStars);
        expect(getKcalById(await readRecords(executor, 'meal'))).toEqual(getKcalById(serverMeals));
        expect(await readLifetimeTotals(executor)).toMatchObject([{ count: 50 * sessionIds.size }]);
        expect(await readXp(executor)).toBe(serverXp);
        expect(await countUnsyncedChanges(executor)).toBe(0);
      });
    }
  },
);
