import { createHmac } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';

export interface StoredCode {
  codeHash: string;
  expiresAtMs: number;
  failedAttemptCount: number;
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

/** Keyed, because six digits or a phone number could be recovered from a plain hash by enumeration. */
export function computeKeyedHash(context: ServerContext, ...parts: string[]): string {
  const { hashKey } = context.getSignInCodeSettings();
  if (!hashKey) throw new Error('The CODE_HASH_KEY secret is empty.');
  return createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('hex');
}

/** A target has one code at a time: a new one replaces the last. */
export function getCodeReference(context: ServerContext, target: string): DocumentReference<StoredCode> {
  const documentId = computeKeyedHash(context, 'target', target);
  return context.firestore.collection('signInCodes').doc(documentId) as DocumentReference<StoredCode>;
}
