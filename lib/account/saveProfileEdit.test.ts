import { expect, test, vi } from 'vitest';

import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { getDatabase, setDatabase } from '@/lib/db/currentDatabase';
import { readProfile, saveProfile } from '@/lib/db/profileStore';

import { saveProfileEdit } from './saveProfileEdit';

vi.mock('expo-crypto', () => import('node:crypto'));

const YEAR = new Date().getFullYear();

test.each([
  { previousAge: 30, age: 10, wasHidden: false, isHidden: true },
  { previousAge: 10, age: 30, wasHidden: true, isHidden: true },
  { previousAge: 10, age: 11, wasHidden: false, isHidden: false },
])(
  'an age corrected from $previousAge to $age leaves isHidden $isHidden',
  async ({ previousAge, age, wasHidden, isHidden }) => {
    const profile = createTestProfile({ birthYear: YEAR - previousAge, isHidden: wasHidden });
    setDatabase(await openMemoryDatabase());
    // The goal arrived from another device while the form was open.
    await saveProfile({ ...profile, dailyGoalMin: 45 });
    await saveProfileEdit(profile, { ...profile, birthYear: YEAR - age });
    expect(await getDatabase().read(readProfile)).toMatchObject({
      birthYear: YEAR - age,
      isHidden,
      dailyGoalMin: 45,
    });
  },
);
