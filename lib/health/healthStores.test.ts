import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleMeal, createSampleSession } from '@/dev/database/sampleRecords';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { getDatabase, setDatabase } from '@/lib/db/currentDatabase';
import { readProfile, saveProfile } from '@/lib/db/profileStore';
import { saveRecord } from '@/lib/db/recordStore';
import { saveSession } from '@/lib/db/sessionStore';

import { readDietDay, readRecentMeals } from './dietQueries';
import { deleteWeight, saveWeight } from './weightStore';

const readProfileWeight = async () => (await getDatabase().read(readProfile)).weightKg;
const createWeight = (date, weightKg) => ({
  id: randomUUID(),
  date,
  weightKg,
  createdAt: '2026-03-09T08:00:00.000Z',
});

beforeEach(async () => {
  setDatabase(await openMemoryDatabase());
  await saveProfile(createTestProfile());
});

test('the profile follows the latest weight through additions, edits and deletions', async () => {
  const [earlier, latest] = [createWeight('2026-03-01', 72), createWeight('2026-03-08', 70)];
  await saveWeight(latest);
  await saveWeight(earlier);
  expect(await readProfileWeight()).toBe(70);
  await saveWeight({ ...latest, weightKg: 69 });
  expect(await readProfileWeight()).toBe(69);
  await deleteWeight(latest.id);
  expect(await readProfileWeight()).toBe(72);
  await deleteWeight(earlier.id);
  expect(await readProfileWeight()).toBe(72);
});

test('a day holds only its own meals, and a new weight does not change its burned calories', async () => {
  await saveSession(createSampleSession({ calories: 12 }));
  for (const date of ['2026-03-01', '2026-03-02', '2026-03-02'])
    await saveRecord('meal', createSampleMeal({ date }));
  await saveWeight(createWeight('2026-03-02', 120));
  expect(await getDatabase().read((executor) => readDietDay(executor, '2026-03-02'))).toMatchObject({
    eatenKcal: 1000,
    burnedKcal: 12,
  });
});

test('recent meals list each name once, with its latest calories', async () => {
  await saveRecord('meal', createSampleMeal({ date: '2026-03-01', name: 'noodles', kcal: 400 }));
  await saveRecord('meal', createSampleMeal({ date: '2026-03-02', name: 'Apple', kcal: 80 }));
  await saveRecord('meal', createSampleMeal({ date: '2026-03-03', name: 'Noodles', kcal: 450 }));
  expect(await getDatabase().read(readRecentMeals)).toMatchObject([{ kcal: 450 }, { kcal: 80 }]);
});
