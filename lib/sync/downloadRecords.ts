import { ACTIVITY_IDS } from '@/core/activities/ids';
import type { EndpointOutput } from '@/core/api/endpoints';
import { type Change, getChangeKey } from '@/core/api/syncEndpoints';
import { isRecordType, RECORD_TYPE_NAMES, RECORD_TYPES } from '@/core/sync/recordTypes';
import { resolveConflict } from '@/core/sync/resolveConflict';
import type { AccountDatabase, SqlExecutor } from '@/lib/db/accountDatabase';
import { defineLocalValue } from '@/lib/db/localValue';
import { readRows, type RecordRow, writeRows } from '@/lib/db/recordRows';

import { storeServerProfile } from './syncProfile';
import type { SyncTransport } from './syncTransport';

/** A release skips the types and activities that it lacks, so one that adds any downloads from the start. */
const KNOWN_NAMES = [...RECORD_TYPE_NAMES, ...ACTIVITY_IDS].join();
const downloadPosition = defineLocalValue<{ cursor: number; knownNames: string }>('downloadPosition');

type DownloadPage = EndpointOutput<'downloadChanges'>;

function parseChange({ type, id, data }: Change): RecordRow[] {
  if (!isRecordType(type)) return [];
  const record = data === null ? null : RECORD_TYPES[type].schema.safeParse(data).data;
  if (record === undefined) return [];
  return [{ type, id, data: record, revision: 0, syncState: 'synced', rejectionCode: null }];
}

/** An edit that has not been uploaded will arrive after `downloaded`, so it is applied on top. */
function mergeRows(downloaded: RecordRow, local: RecordRow | undefined): RecordRow {
  if (local === undefined) return downloaded;
  if (local.syncState === 'synced' || downloaded.data === null)
    return { ...downloaded, revision: local.revision };
  return { ...local, data: resolveConflict(local.type, downloaded.data, local.data) };
}

async function storeChanges(executor: SqlExecutor, changes: Change[]): Promise<void> {
  const downloadedRows = changes.flatMap(parseChange);
  const localRows = new Map(
    (await readRows(executor, downloadedRows)).map((row) => [getChangeKey(row), row]),
  );
  await writeRows(
    executor,
    downloadedRows.map((row) => mergeRows(row, localRows.get(getChangeKey(row)))),
  );
}

/** Each page is stored with its cursor in one transaction, so an interrupted download resumes. */
export async function downloadRecords(
  database: AccountDatabase,
  transport: SyncTransport,
  onProfileMissing?: () => void,
): Promise<void> {
  async function storePage({ changes, cursor, profile }: DownloadPage): Promise<void> {
    if (changes.length > 0) {
      await database.write('refresh', async (executor) => {
        await storeChanges(executor, changes);
        await downloadPosition.write(executor, { cursor, knownNames: KNOWN_NAMES });
      });
    }
    // The profile opens Home on a new device, which must not start with an empty history.
    if (profile === null) onProfileMissing?.();
    else await storeServerProfile(database, profile);
  }

  const position = await database.read(downloadPosition.read);
  let page = await transport.downloadChanges(position?.knownNames === KNOWN_NAMES ? position.cursor : 0);
  while (page.hasMore) {
    // The next page downloads while this one is stored. Both settle before a failure ends the sync.
    const steps = [transport.downloadChanges(page.cursor), storePage(page)] as const;
    await Promise.allSettled(steps);
    [page] = await Promise.all(steps);
  }
  await storePage(page);
}
