import { isMinor, type Profile, type ProfileDetails } from '@/core/schemas/profile';
import { getDatabase } from '@/lib/db/currentDatabase';
import { getChangedFields, pickFields, writeProfileChanges } from '@/lib/db/profileStore';
import { writeEdit } from '@/lib/db/recordRows';
import { createEntryIdentity } from '@/lib/health/createEntryIdentity';

/**
 * Saves what differs from `initialProfile`, with which the form opened, so that changes downloaded since
 * then survive. A new weight enters the weight history, and a corrected birth year can hide a minor.
 */
export function saveProfileEdit(initialProfile: Profile, details: ProfileDetails): Promise<void> {
  const now = new Date();
  const editedProfile = { ...initialProfile, ...details };
  const changes = pickFields(editedProfile, getChangedFields(initialProfile, editedProfile));
  if (
    isMinor(details.birthYear, now.getFullYear()) &&
    !isMinor(initialProfile.birthYear, now.getFullYear())
  ) {
    changes.isHidden = true;
  }
  return getDatabase().write('edit', async (executor) => {
    await writeProfileChanges(executor, changes);
    if (changes.weightKg === undefined) return;
    const entry = { ...createEntryIdentity(), weightKg: changes.weightKg };
    await writeEdit(executor, 'weight', entry.id, entry);
  });
}
