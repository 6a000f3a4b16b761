import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { getChangedFields, pickFields, storedProfile } from '@/lib/db/profileStore';

import type { SyncTransport } from './syncTransport';

async function uploadProfile(database: AccountDatabase, transport: SyncTransport): Promise<void> {
  const sent = await database.read(storedProfile.read);
  if (sent === null || sent.pendingFields.length === 0) return;
  await transport.uploadProfile(pickFields(sent.profile, sent.pendingFields));
  await database.write('refresh', async (executor) => {
    const { profile } = (await storedProfile.read(executor)) ?? sent;
    // Fields that were edited during the upload stay pending.
    await storedProfile.write(executor, { profile, pendingFields: getChangedFields(sent.profile, profile) });
  });
}

/** Uploads the changed fields and takes all others from the server. Returns whether the server has a profile. */
export async function syncProfile(database: AccountDatabase, transport: SyncTransport): Promise<boolean> {
  await uploadProfile(database, transport);
  const serverProfile = await transport.downloadProfile();
  if (serverProfile === null) return false;
  const localProfile = (await database.read(storedProfile.read))?.profile;
  if (getChangedFields(localProfile ?? {}, serverProfile).length === 0) return true;
  await database.write('refresh', async (executor) => {
    const { profile = serverProfile, pendingFields = [] } = (await storedProfile.read(executor)) ?? {};
    await storedProfile.write(executor, {
      profile: { ...serverProfile, ...pickFields(profile, pendingFields) },
      pendingFields,
    });
  });
  return true;
}
