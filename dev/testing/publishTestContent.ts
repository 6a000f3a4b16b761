import type { ContentType } from '@/core/content/contentTypes';
import { CONTENT_CACHE_DURATION_MS } from '@/functions/content/readContent';
import { publishContent } from '@/scripts/operator/publishContent';

import type { TestServer } from './createInProcessServer';

/** Replaces the entries of `type`, and advances the server's clock past its content cache. */
export async function publishTestContent(
  server: TestServer,
  type: ContentType,
  entries: readonly unknown[],
): Promise<void> {
  await publishContent(server.context.firestore, [{ path: `${type}.json`, type, entries }]);
  server.clock.nowMs += CONTENT_CACHE_DURATION_MS;
}
