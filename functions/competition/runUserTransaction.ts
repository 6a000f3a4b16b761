import type { Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../context';

export interface TransactionContext extends UserContext {
  transaction: Transaction;
}

export function runUserTransaction<Result>(
  context: UserContext,
  operation: (transactionContext: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction((transaction) => operation({ ...context, transaction }));
}
