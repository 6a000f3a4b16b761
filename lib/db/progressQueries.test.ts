import { beforeEach, expect, test } from 'vitest';

import { shiftLocalDate } from '@/core/time/dayIndex';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { createTestProfile } from '@/dev/testing/createTestProfile';

import { getDatabase, setDatabase } from './currentDatabase';
import { saveProfile } from './profileStore';
import { readMeasure, readStreakDays } from './progressQueries';
import { deleteRecord, saveRecord } from './recordStore';
import { saveSession } from './sessionStore';

const runQuery = (query, ...parameters) => getDatabase().read((executor) => query(executor, ...parameters));
const playOnDate = (localDate, durationSec) =>
  saveSession(createSampleSession({ localDate, durationSec, mode: 'free' }));

beforeEach(async () => {
  setDatabase(await openMemoryDatabase());
  await saveProfile(createTestProfile({ dailyGoalMin: 5 }));
});

test('a session reports its achievements once, and attaching a video counts nothing again', async () => {
  const session = createSampleSession({ count: 120 });
  expect(await saveSession(session)).toMatchObject({
    xpGained: 21,
    newAchievements: [{ id: 'firstSession' }, { id: 'fastMinute' }],
  });
  expect(await saveSession(session)).toMatchObject({ xpGained: 0, newAchievements: [] });
  await saveRecord('session', { ...session, videoId: 'video' });
  expect(await saveSession(createSampleSession({ count: 130 }))).toMatchObject({
    xpGained: 1,
    newAchievements: [],
  });
  expect(await runQuery(readMeasure, 'jumpCount')).toBe(250);
});

test('the best maze level ignores other games and follows a deletion', async () => {
  await saveSession(createSampleSession({ activity: 'pose-wall', statistics: { level: 30 } }));
  expect(await runQuery(readMeasure, 'bestMazeLevel')).toBe(0);
  const sessions = [9, 12, 3].map((level) =>
    createSampleSession({ activity: 'maze-chase', statistics: { level } }),
  );
  for (const session of sessions) await saveSession(session);
  expect(await runQuery(readMeasure, 'bestMazeLevel')).toBe(12);
  await deleteRecord('session', sessions[1].id);
  expect(await runQuery(readMeasure, 'bestMazeLevel')).toBe(9);
});

test('a streak lasts while today is open, survives a raised goal and ends with a missed day', async () => {
  await playOnDate('2026-10-24', 300);
  await playOnDate('2026-10-25', 300);
  await playOnDate('2026-10-26', 299);
  expect(await runQuery(readStreakDays, '2026-10-26', 5)).toBe(2);
  await playOnDate('2026-10-26', 1);
  expect(await runQuery(readStreakDays, '2026-10-26', 5)).toBe(3);

  await saveProfile({ dailyGoalMin: 30 });
  await playOnDate('2026-10-27', 600);
  expect(await runQuery(readStreakDays, '2026-10-27', 30)).toBe(3);
  expect(await runQuery(readStreakDays, '2026-10-28', 30)).toBe(0);
  expect(await runQuery(readStreakDays, '2026-10-27', 10)).toBe(4);
});

test('a streak can be longer than a year', async () => {
  for (let index = 0; index < 400; index++) await playOnDate(shiftLocalDate('2027-03-01', -index), 300);
  expect(await runQuery(readStreakDays, '2027-03-01', 5)).toBe(400);
});
