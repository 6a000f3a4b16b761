import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** Reads join `transaction` when there is one. Every server context is a `DocumentReader`. */
export interface DocumentReader {
  firestore: Firestore;
  transaction?: Transaction;
}

export async function readDocument<Data>(
  { transaction }: DocumentReader,
  reference: DocumentReference<Data>,
): Promise<Data | undefined> {
  return (await (transaction ? transaction.get(reference) : reference.get())).data();
}
