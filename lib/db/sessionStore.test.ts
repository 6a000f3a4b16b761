import { beforeEach, expect, test, vi } from 'vitest';

import type { SessionRecord } from '@/core/schemas/session';
import { openMemoryConnection, openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { createTestProfile } from '@/dev/testing/createTestProfile';

import { createAccountDatabase } from './accountDatabase';
import { countUnsyncedChanges } from './countUnsyncedChanges';
import { getDatabase, setDatabase } from './currentDatabase';
import { saveProfile } from './profileStore';
import { deleteRecord } from './recordStore';
import { readSessions, type SessionFilter } from './sessionQueries';
import { recoverSession, saveSession, saveSessionCheckpoint } from './sessionStore';
import { readDailyTotals } from './totalQueries';

const saveSample = (overrides: Partial<SessionRecord> = {}) => saveSession(createSampleSession(overrides));
const readPage = (filter: Partial<SessionFilter> = {}) =>
  getDatabase().read((executor) => readSessions(executor, { limit: 2, ...filter }));
const readTotals = () =>
  getDatabase().read((executor) =>
    readDailyTotals(executor, { fromDate: '2026-03-01', toDate: '2026-03-31' }),
  );

beforeEach(async () => setDatabase(await openMemoryDatabase()));

test('saving a session again adds nothing', async () => {
  const session = createSampleSession();
  const { totalXp } = await saveSession(session);
  expect(await saveSession(session)).toMatchObject({ totalXp, xpGained: 0, newAchievements: [] });
  expect(await readTotals()).toMatchObject([{ sessionCount: 1, count: 50, durationSec: 60 }]);
});

test('two 30 s sessions earn 1 XP besides their achievements', async () => {
  const outcomes = [
    await saveSample({ count: 5, durationSec: 30 }),
    await saveSample({ count: 5, durationSec: 30 }),
  ];
  expect(outcomes.map(({ xpGained, newAchievements }) => xpGained - 10 * newAchievements.length)).toEqual([
    0, 1,
  ]);
});

test('a record must beat the best result of the same mode and target', async () => {
  expect(await saveSample({ count: 50 })).toMatchObject({ isNewRecord: true, previousBest: null });
  expect(await saveSample({ count: 50 })).toMatchObject({ isNewRecord: false });
  expect(await saveSample({ count: 51 })).toMatchObject({ isNewRecord: true, previousBest: { count: 50 } });
  expect(await saveSample({ count: 20, target: 30, durationSec: 30 })).toMatchObject({
    isNewRecord: true,
    previousBest: null,
  });
});

test('in count mode the record is the shortest completed time', async () => {
  const saveCountSession = async (durationSec: number) =>
    (
      await saveSample({
        mode: 'count',
        target: 50,
        durationSec,
        measurement: { value: durationSec, unit: 'seconds' },
      })
    ).isNewRecord;
  expect([await saveCountSession(40), await saveCountSession(45), await saveCountSession(35)]).toEqual([
    true,
    false,
    true,
  ]);
  expect(
    await saveSample({ mode: 'count', target: 50, count: 5, durationSec: 10, isCompleted: false }),
  ).toMatchObject({ isNewRecord: false });
});

test('daily totals follow localDate and deletions', async () => {
  const session = createSampleSession({ startedAt: '2026-03-02T23:30:00.000Z', localDate: '2026-03-03' });
  await saveSample();
  await saveSession(session);
  expect(await readTotals()).toMatchObject([{ localDate: '2026-03-02' }, { localDate: '2026-03-03' }]);
  await deleteRecord('session', session.id);
  expect(await readTotals()).toMatchObject([{ localDate: '2026-03-02', count: 50 }]);
});

test('pages neither skip nor repeat sessions with equal start times', async () => {
  for (const count of [1, 2, 3]) await saveSample({ count });
  const firstPage = await readPage();
  const secondPage = await readPage({ before: firstPage[1] });
  expect([...firstPage, ...secondPage].map(({ count }) => count).sort()).toEqual([1, 2, 3]);
});

test('the latest checkpoint is recovered once', async () => {
  const session = createSampleSession({ count: 5, durationSec: 5, isCompleted: false });
  await saveSessionCheckpoint(session);
  await saveSessionCheckpoint(
    createSampleSession({ id: session.id, count: 12, durationSec: 10, isCompleted: false }),
  );
  expect(await readPage()).toEqual([]);
  expect(await recoverSession()).toMatchObject({ id: session.id });
  expect(await recoverSession()).toBeNull();
  expect(await readPage()).toMatchObject([{ count: 12, durationSec: 10, syncState: 'pending' }]);
});

test('a fitness test that cannot be graded is still recovered as a session', async () => {
  vi.spyOn(console, 'error').mockReturnValueOnce();
  await saveProfile(createTestProfile());
  await saveSessionCheckpoint(
    createSampleSession({ activity: 'fitness-test', statistics: { 'long-jump': 5000 } }),
  );
  await recoverSession();
  expect(console.error).toHaveBeenCalledOnce();
  expect(await readPage()).toMatchObject([{ activity: 'fitness-test' }]);
  expect(await recoverSession()).toBeNull();
});

test('saving and listing never scan the history', async () => {
  const connection = await openMemoryConnection();
  const executeSql = vi.fn(connection.executeSql);
  setDatabase(await createAccountDatabase('user', { ...connection, executeSql }));
  executeSql.mockClear();
  await saveSample();
  await readPage({ activity: 'rope', before: (await readPage())[0] });
  await readTotals();
  await getDatabase().read(countUnsyncedChanges);

  const queries = executeSql.mock.calls.filter(([sql]) => /^(select|update|delete)/.test(sql));
  expect(queries.length).toBeGreaterThan(5);
  for (const [sql, parameters] of queries) {
    const plan = (await connection.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)).join();
    // An unfiltered index scan in the requested order stops at the limit.
    const isBoundedScan =
      plan.includes('SCAN sessionSummaries USING INDEX sessionsByStart') && sql.endsWith('limit ?');
    if (!isBoundedScan) expect(plan, sql).not.toMatch(/SCAN (records|sessionSummaries|dailyTotals)/);
    expect(plan, sql).not.toContain('TEMP B-TREE');
  }
});
