import AsyncStorage from '@react-native-async-storage/async-storage';
import { beforeEach, expect, test, vi } from 'vitest';

import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createSampleMeal } from '@/dev/database/sampleRecords';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';
import { saveRecord } from '@/lib/db/recordStore';
import { setupOptionsStore } from '@/lib/session/setupOptions';

import { openStoredAccount, readStoredUserIds } from './storedAccounts';

const databaseFiles = new Map<string, AccountDatabase>();

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('@/dev/testing/createMemoryStorage')).createMemoryStorage(),
}));
vi.mock('@/lib/videos/videoFiles', () => ({}));
vi.mock('@/lib/db/databaseStorage', () => ({ DATABASE_STORAGE: { maxDatabaseCount: 2 } }));
vi.mock('@/lib/db/databaseFiles', () => ({
  async openDatabaseFile(userId: string) {
    if (!databaseFiles.has(userId)) databaseFiles.set(userId, await openMemoryDatabase(userId));
    return { ...databaseFiles.get(userId), close: async () => {} };
  },
  deleteDatabaseFile: async (userId: string) => databaseFiles.delete(userId),
}));

const addUnsyncedMeal = async (userId: string) =>
  saveRecord('meal', createSampleMeal(), await openStoredAccount(userId));

beforeEach(async () => {
  databaseFiles.clear();
  await AsyncStorage.clear();
});

test('full storage evicts a synced account, and keeps an older one with unsynced records', async () => {
  await addUnsyncedMeal('first');
  await openStoredAccount('second');
  expect(await (await openStoredAccount('third')).read(countUnsyncedChanges)).toBe(0);
  expect(await readStoredUserIds()).toEqual(['first', 'third']);
  expect([...databaseFiles.keys()]).toEqual(['first', 'third']);
  expect(await (await openStoredAccount('first')).read(countUnsyncedChanges)).toBe(1);
});

test('recording stays on for the account that chose it, and is off for the next', async () => {
  await openStoredAccount('first');
  setupOptionsStore.setState({ isRecordingEnabled: true, facing: 'back' });
  await openStoredAccount('first');
  expect(setupOptionsStore.getState().isRecordingEnabled).toBe(true);
  await openStoredAccount('second');
  expect(setupOptionsStore.getState()).toMatchObject({ isRecordingEnabled: false, facing: 'back' });
});

test('full storage refuses a new account when every other has unsynced records', async () => {
  await addUnsyncedMeal('first');
  await addUnsyncedMeal('second');
  await expect(openStoredAccount('third')).rejects.toThrow('The storage is full');
  expect([...databaseFiles.keys()]).toEqual(['first', 'second']);
});
