import { createTestProfile } from '@/dev/testing/createTestProfile';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/testLogins';
import { ignoreMissingUser } from '@/functions/account/ignoreMissingUser';
import type { ServerContext } from '@/functions/context';
import { getUserReference } from '@/functions/userDocuments';

export async function seedTestLogins({ auth, firestore }: ServerContext): Promise<void> {
  for (const { email, nickname } of TEST_LOGINS) {
    if (await ignoreMissingUser(auth.getUserByEmail(email))) continue;
    const { uid } = await auth.createUser({ email, emailVerified: true, password: TEST_PASSWORD });
    await getUserReference(firestore, uid).set(createTestProfile({ nickname }));
  }
}
