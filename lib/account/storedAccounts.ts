import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AccountDatabase, SqlExecutor } from '@/lib/db/accountDatabase';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';
import { deleteDatabaseFile, openDatabaseFile } from '@/lib/db/databaseFiles';
import { DATABASE_STORAGE } from '@/lib/db/databaseStorage';
import { disableRecording } from '@/lib/session/setupOptions';
import { readLocalVideos } from '@/lib/videos/videoStore';

const STORAGE_KEY = 'hopcade.storedAccounts';

/** Returns the ids of the accounts that have a database on this device, least recently opened first. */
export async function readStoredUserIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

async function readOtherUserIds(userId: string): Promise<string[]> {
  return (await readStoredUserIds()).filter((storedUserId) => storedUserId !== userId);
}

export async function removeStoredAccount(userId: string): Promise<void> {
  await deleteDatabaseFile(userId);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(await readOtherUserIds(userId)));
}

async function countLocalItems(executor: SqlExecutor): Promise<number> {
  return (await countUnsyncedChanges(executor)) + (await readLocalVideos(executor)).length;
}

/** Removes the first of `userIds` whose data is all on the server. */
async function evictSyncedAccount(userIds: string[]): Promise<void> {
  for (const userId of userIds) {
    const database = await openDatabaseFile(userId);
    const localItemCount = await database.read(countLocalItems).finally(database.close);
    if (localItemCount === 0) return removeStoredAccount(userId);
  }
  throw new Error(`The storage is full: all ${userIds.length} databases hold unsynced changes or videos`);
}

export async function openStoredAccount(userId: string): Promise<AccountDatabase> {
  // Setup's options belong to the device, but consent to recording belongs to one person.
  if ((await readStoredUserIds()).at(-1) !== userId) await disableRecording();
  const otherUserIds = await readOtherUserIds(userId);
  if (otherUserIds.length >= DATABASE_STORAGE.maxDatabaseCount) await evictSyncedAccount(otherUserIds);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...(await readOtherUserIds(userId)), userId]));
  return openDatabaseFile(userId);
}
