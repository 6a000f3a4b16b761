import type { Firestore } from 'firebase-admin/firestore';

import { decodePublishedCatalog, getCatalogReference } from '@/functions/content/publishedCatalog';

import { describeChanges } from './describeChanges';
import { mergeContentFiles } from './mergeContentFiles';
import type { ContentFile } from './readContentFiles';

/** Validates `files` together with the published types, writes all or nothing, and returns the changes. */
export function publishContent(
  firestore: Firestore,
  files: ContentFile[],
  { isDryRun = false } = {},
): Promise<string[]> {
  const reference = getCatalogReference(firestore);
  return firestore.runTransaction(async (transaction) => {
    const published = decodePublishedCatalog(await transaction.get(reference));
    const merged = mergeContentFiles(published, files);
    if (!isDryRun) transaction.set(reference, { json: JSON.stringify(merged) });
    return describeChanges(published, merged);
  });
}
