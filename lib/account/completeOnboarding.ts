import { createProfile, type ProfileDetails } from '@/core/schemas/profile';
import { getDatabase } from '@/lib/db/currentDatabase';
import { writeProfileChanges } from '@/lib/db/profileStore';
import { writeEdit } from '@/lib/db/recordRows';
import { createEntryIdentity } from '@/lib/health/createEntryIdentity';

/** Creates the profile, and starts the weight history with its weight. */
export function completeOnboarding(details: ProfileDetails): Promise<void> {
  const entry = { ...createEntryIdentity(), weightKg: details.weightKg };
  return getDatabase().write('edit', async (executor) => {
    await writeProfileChanges(executor, createProfile(details, new Date()));
    await writeEdit(executor, 'weight', entry.id, entry);
  });
}
