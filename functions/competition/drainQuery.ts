import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

/** Writes every match of `query`, a page at a time. The write must make its document stop matching. */
export async function drainQuery(
  query: Query,
  writeDocument: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  for (;;) {
    const page = await query.limit(PAGE_SIZE).get();
    if (page.empty) return;
    const batch = query.firestore.batch();
    for (const document of page.docs) writeDocument(batch, document.ref);
    await batch.commit();
  }
}
