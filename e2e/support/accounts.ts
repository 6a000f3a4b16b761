import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';

import type { Profile } from '@/core/schemas/profile';
import { createDevFirebaseSettings } from '@/dev/firebaseSettings';
import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { LOOPBACK_HOST, PORTS } from '@/dev/ports';
import { createTestProfile } from '@/dev/testing/createTestProfile';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { getUserReference } from '@/functions/userDocuments';

export interface TestAccount {
  uid: string;
  email: string;
  password: string;
  profile: Profile;
  /** The Firebase user as JSON. */
  serializedUser: string;
}

const { options: FIREBASE_OPTIONS } = createDevFirebaseSettings(LOOPBACK_HOST);
const USER_STORAGE_KEY = `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`;

export function createRandomEmail(): string {
  return `player-${randomUUID().slice(-12)}@example.com`;
}

/** Creates an account that has completed onboarding. */
export async function createAccount(profileOverrides: Partial<Profile> = {}): Promise<TestAccount> {
  const email = createRandomEmail();
  const app = initializeApp(FIREBASE_OPTIONS, email);
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  const { user } = await createUserWithEmailAndPassword(auth, email, TEST_PASSWORD);
  const serializedUser = JSON.stringify(user);
  await deleteApp(app);

  const profile = createTestProfile(profileOverrides);
  await getUserReference(getAdminFirestore(), user.uid).set(profile);
  return { uid: user.uid, email, password: TEST_PASSWORD, profile, serializedUser };
}

/** Signs `account` in at the next page load, and only then: a later sign-out survives a reload. */
export async function signIn(page: Page, { serializedUser }: TestAccount): Promise<void> {
  await page.context().addInitScript(
    ([userKey, user, markerKey]) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      localStorage.setItem(userKey, user);
    },
    [USER_STORAGE_KEY, serializedUser, `e2e-sign-in-${randomUUID()}`],
  );
}
