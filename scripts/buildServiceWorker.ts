import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { buildSync } from 'esbuild';
import type { PrecacheEntry } from 'workbox-precaching';

import { SERVICE_WORKER_PATH } from '@/lib/offline/serviceWorkerPath';

function listPrecacheEntries(exportDirectory: string): PrecacheEntry[] {
  return readdirSync(exportDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => {
      const path = join(entry.parentPath, entry.name);
      const url = `/${relative(exportDirectory, path).replaceAll(sep, '/')}`;
      const revision = createHash('sha256').update(readFileSync(path)).digest('base64');
      // Without `integrity`, the index.html that answers a missing file during a deployment would be cached.
      return { url, revision, integrity: `sha256-${revision}` };
    });
}

/** Adds a service worker that caches every file of the web export in `exportDirectory`. */
export function buildServiceWorker(exportDirectory: string): void {
  buildSync({
    entryPoints: [join(__dirname, '../lib/offline/serviceWorker.ts')],
    outfile: join(exportDirectory, SERVICE_WORKER_PATH),
    bundle: true,
    minify: true,
    define: { PRECACHE_ENTRIES: JSON.stringify(listPrecacheEntries(exportDirectory)) },
  });
}
