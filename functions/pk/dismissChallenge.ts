import { FieldValue } from 'firebase-admin/firestore';

import type { Handler } from '../context';
import { getChallenges } from './challenges';

export const dismissChallenge: Handler<'dismissChallenge'> = ({ firestore, userId }, { code }) =>
  firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getChallenges(firestore).doc(code));
    if (snapshot.data()?.pendingIds.includes(userId)) {
      transaction.update(snapshot.ref, { pendingIds: FieldValue.arrayRemove(userId) });
    }
    return {};
  });
