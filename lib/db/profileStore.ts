import { profileSchema, type Profile } from '@/core/schemas/profile';

import type { SqlExecutor } from './accountDatabase';
import { getDatabase } from './currentDatabase';
import { defineLocalValue } from './localValue';

export type ProfileField = keyof Profile;

export interface StoredProfile {
  profile: Profile;
  /** The fields that await upload. */
  pendingFields: ProfileField[];
}

export const storedProfile = defineLocalValue<StoredProfile>('profile');

export function getChangedFields(previous: Partial<Profile>, next: Partial<Profile>): ProfileField[] {
  const fields = Object.keys(profileSchema.shape) as ProfileField[];
  return fields.filter((field) => JSON.stringify(previous[field]) !== JSON.stringify(next[field]));
}

export function pickFields(profile: Profile, fields: ProfileField[]): Partial<Profile> {
  return Object.fromEntries(fields.map((field) => [field, profile[field]]));
}

export async function readProfile(executor: SqlExecutor): Promise<Profile | null> {
  return (await storedProfile.read(executor))?.profile ?? null;
}

/** Queues only the fields whose value changes, so that edits of other fields on another device survive. */
export async function writeProfileChanges(executor: SqlExecutor, changes: Partial<Profile>): Promise<void> {
  const stored = await storedProfile.read(executor);
  const profile = profileSchema.parse({ ...stored?.profile, ...changes });
  const pendingFields = new Set([
    ...(stored?.pendingFields ?? []),
    ...getChangedFields(stored?.profile ?? {}, profile),
  ]);
  await storedProfile.write(executor, { profile, pendingFields: [...pendingFields] });
}

/** Creates the profile or changes some of its fields. Rejects when the result violates the schema. */
export function saveProfile(changes: Partial<Profile>, database = getDatabase()): Promise<void> {
  return database.write('edit', (executor) => writeProfileChanges(executor, changes));
}
