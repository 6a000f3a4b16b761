import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { RECORD_TYPES } from '@/core/sync/recordTypes';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleMeal, createSampleSession } from '@/dev/database/sampleRecords';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { saveProfile } from '@/lib/db/profileStore';
import { saveRecord } from '@/lib/db/recordStore';

import { createExport } from './createExport';

const NOW = new Date(2027, 0, 7, 12);

test('the JSON export has the profile and every record type', async () => {
  const database = await openMemoryDatabase();
  const session = createSampleSession();
  await saveProfile(createTestProfile(), database);
  await saveRecord('session', session, database);
  const { name, text } = await database.read((executor) => createExport(executor, 'everything', NOW));
  expect(name).toBe('hopcade-2027-01-07.json');
  expect(JSON.parse(text)).toMatchObject({
    ...Object.fromEntries(Object.values(RECORD_TYPES).map(({ collection }) => [collection, []])),
    profile: createTestProfile(),
    sessions: [session],
  });
});

test.each([
  ['面条, "large"; hot', '面条, "large"; hot'],
  ['=1+1', "'=1+1"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['＝1+1', "'＝1+1"],
])('the meal name %j stays text in one CSV cell', async (name, expectedCell) => {
  const database = await openMemoryDatabase();
  await saveRecord('meal', createSampleMeal({ name }), database);
  const { text } = await database.read((executor) => createExport(executor, 'meal', NOW));
  expect(text[0]).toBe('\ufeff');
  expect(Papa.parse(text, { header: true }).data).toMatchObject([{ name: expectedCell, kcal: '500' }]);
});
