import { replaceEqualDeep } from '@tanstack/react-query';

import type { ContentSnapshot } from '@/core/api/contentEndpoints';
import { parseCatalog } from '@/core/content/parseCatalog';
import { callEndpoint } from '@/lib/api/callEndpoint';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { defineLocalValue } from '@/lib/db/localValue';
import { startRetryingTask } from '@/lib/sync/startRetryingTask';

import { contentStore } from './contentStore';

/** Stored unparsed, so that an app update finds the entries that this version skips. */
const storedSnapshot = defineLocalValue<ContentSnapshot>('content');

/** Unchanged entries keep their identity, so that a refresh restarts nothing that depends on them. */
function publishSnapshot(snapshot: ContentSnapshot | null): void {
  const { catalog } = parseCatalog(snapshot?.catalog ?? {});
  const eventTimeRanges = snapshot?.eventTimeRanges ?? {};
  contentStore.setState((previous) => replaceEqualDeep(previous, { catalog, eventTimeRanges }));
}

/** Publishes the cached catalogue, then refreshes it now, on reconnection and on foregrounding until stopped. */
export async function startContent(database: AccountDatabase): Promise<() => void> {
  const cachedSnapshot = await database.read(storedSnapshot.read);
  let knownRevision = cachedSnapshot?.revision ?? null;
  publishSnapshot(cachedSnapshot);

  return startRetryingTask(async () => {
    const { snapshot } = await callEndpoint('downloadContent', { knownRevision });
    if (snapshot === null) return;
    await database.write('silent', (executor) => storedSnapshot.write(executor, snapshot));
    knownRevision = snapshot.revision;
    publishSnapshot(snapshot);
  }).stop;
}
