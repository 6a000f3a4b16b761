import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
} from 'firebase-admin/firestore';

import type { PkMatch, PkTotals } from '@/core/competition/pk';

import type { RecordContext } from '../sync/recordTransaction';
import { getUserReference } from '../userDocuments';

export type StoredMatch = Omit<PkMatch, 'id' | 'rival'> & { rivalId: string | null };

export function getPkMatches(firestore: Firestore, userId: string): CollectionReference<StoredMatch> {
  return getUserReference(firestore, userId).collection('pkMatches') as CollectionReference<StoredMatch>;
}

function getTotalsReference(firestore: Firestore, userId: string): DocumentReference {
  return getUserReference(firestore, userId).collection('pk').doc('totals');
}

export async function readPkTotals(firestore: Firestore, userId: string): Promise<PkTotals> {
  return { win: 0, draw: 0, loss: 0, ...(await getTotalsReference(firestore, userId).get()).data() };
}

export function writePkMatch(
  { firestore, transaction }: RecordContext,
  userId: string,
  match: StoredMatch,
): void {
  transaction.create(getPkMatches(firestore, userId).doc(), match);
  transaction.set(
    getTotalsReference(firestore, userId),
    { [match.outcome]: FieldValue.increment(1) },
    { merge: true },
  );
}
