import type { Profile } from '@/core/schemas/profile';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { getChangedFields, pickFields, storedProfile } from '@/lib/db/profileStore';

import type { SyncTransport } from './syncTransport';

export async function uploadProfile(database: AccountDatabase, transport: SyncTransport): Promise<void> {
  const sent = await database.read(storedProfile.read);
  if (sent === null || sent.pendingFields.length === 0) return;
  await transport.uploadProfile(pickFields(sent.profile, sent.pendingFields));
  await database.write('refresh', async (executor) => {
    const { profile } = (await storedProfile.read(executor)) ?? sent;
    // Fields that were edited during the upload stay pending.
    await storedProfile.write(executor, { profile, pendingFields: getChangedFields(sent.profile, profile) });
  });
}

/** Takes every field from `serverProfile`, except those that await upload. */
export async function storeServerProfile(database: AccountDatabase, serverProfile: Profile): Promise<void> {
  const localProfile = (await database.read(storedProfile.read))?.profile;
  if (getChangedFields(localProfile ?? {}, serverProfile).length === 0) return;
  await database.write('refresh', async (executor) => {
    const { profile = serverProfile, pendingFields = [] } = (await storedProfile.read(executor)) ?? {};
    await storedProfile.write(executor, {
      profile: { ...serverProfile, ...pickFields(profile, pendingFields) },
      pendingFields,
    });
  });
}
