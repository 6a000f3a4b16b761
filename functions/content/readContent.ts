import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { Catalog, ContentType } from '@/core/content/contentTypes';
import { parseCatalog } from '@/core/content/parseCatalog';

import type { ServerContext } from '../context';
import { decodePublishedCatalog, getCatalogReference } from './publishedCatalog';

export const CONTENT_CACHE_DURATION_MS = 60_000;

interface CachedCatalog {
  catalog: Catalog;
  /** Changes with the catalogue and with the operator's time zone. */
  revision: string;
  readAtMs: number;
}

const cachedCatalogs = new WeakMap<Firestore, CachedCatalog>();

export async function readCatalog({ firestore, getNowMs, timeZone }: ServerContext): Promise<CachedCatalog> {
  const nowMs = getNowMs();
  const cached = cachedCatalogs.get(firestore);
  if (cached && nowMs - cached.readAtMs < CONTENT_CACHE_DURATION_MS) return cached;

  const { catalog } = parseCatalog(decodePublishedCatalog(await getCatalogReference(firestore).get()));
  const revision = createHash('sha256')
    .update(JSON.stringify([catalog, timeZone]))
    .digest('base64url');
  const current = { catalog, revision, readAtMs: nowMs };
  cachedCatalogs.set(firestore, current);
  return current;
}

/** Returns the published entries of `type`, or the bundled ones when the operator has published none. */
export async function readContent<Type extends ContentType>(
  context: ServerContext,
  type: Type,
): Promise<Catalog[Type]> {
  return (await readCatalog(context)).catalog[type];
}
