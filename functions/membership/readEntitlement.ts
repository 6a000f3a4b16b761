import type { Entitlement } from '@/core/membership/entitlement';

import type { UserContext } from '../context';
import { getEntitlementReference } from '../userDocuments';

export async function readEntitlement({
  firestore,
  userId,
}: Pick<UserContext, 'firestore' | 'userId'>): Promise<Entitlement | null> {
  const snapshot = await getEntitlementReference(firestore, userId).get();
  return (snapshot.data() as Entitlement | undefined) ?? null;
}
