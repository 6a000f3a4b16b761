import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { RawCatalog } from '@/core/content/contentTypes';

interface CatalogDocument {
  /** A `RawCatalog` as JSON, since Firestore stores no nested arrays. */
  json: string;
}

/** One document holds every published type, so a publication is atomic and a refresh costs one read. */
export function getCatalogReference(firestore: Firestore): DocumentReference<CatalogDocument> {
  return firestore.collection('content').doc('catalog') as DocumentReference<CatalogDocument>;
}

export function decodePublishedCatalog(snapshot: DocumentSnapshot<CatalogDocument>): RawCatalog {
  return JSON.parse(snapshot.data()?.json ?? '{}') as RawCatalog;
}
