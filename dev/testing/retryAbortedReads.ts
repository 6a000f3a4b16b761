import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

/**
 * When contention aborts a transaction during a read, the emulator fails the read with an `INVALID_ARGUMENT`
 * that the SDK does not retry. This gives it Firestore's status for contention, within the SDK's attempt limit.
 */
export function retryAbortedReads(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (operation, options) =>
    runTransaction(async (transaction) => {
      try {
        return await operation(transaction);
      } catch (error) {
        const isAborted =
          error instanceof Error && error.message.includes('Transaction is invalid or closed');
        throw isAborted ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
      }
    }, options);
}
