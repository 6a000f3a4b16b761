import { ApiError } from '@/core/api/errors';
import type { UploadedChange } from '@/core/api/syncEndpoints';
import type { SessionRecord } from '@/core/schemas/session';
import { RECORD_TYPES, type RecordOf, type RecordType } from '@/core/sync/recordTypes';
import { resolveConflict } from '@/core/sync/resolveConflict';

import { admitSession } from './admitSession';
import { RECORD_GUARDS } from './recordGuards';
import type { RecordContext } from './recordTransaction';
import type { ChangeLogEntry } from './syncDocuments';

export interface UploadSource {
  deviceId: string;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

export interface PlannedChange<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  previous: RecordOf<Type> | undefined;
  next: RecordOf<RecordType> | null;
  revisions: ChangeLogEntry['revisions'];
}

function parseRecord<Type extends RecordType>(
  type: Type,
  { id, data }: UploadedChange,
): RecordOf<Type> | null {
  const { schema, isServerWritten } = RECORD_TYPES[type];
  if (isServerWritten) throw new ApiError('forbidden', `Only the server writes ${type} records.`);
  if (data === null) return null;
  const record = schema.safeParse(data).data;
  if (record?.id !== id) throw new ApiError('invalid-input', `data is not a ${type} record with id ${id}.`);
  return record;
}

/** Decides what one uploaded change stores, or throws an `ApiError` to reject it. */
export async function planChange<Type extends RecordType>(
  context: RecordContext,
  { deviceId, clockOffsetMs }: UploadSource,
  change: UploadedChange & { type: Type },
  entry: ChangeLogEntry | undefined,
  previous: RecordOf<Type> | undefined,
): Promise<PlannedChange<Type>> {
  const { type, id, revision } = change;
  const incoming = parseRecord<Type>(type, change);
  const appliedRevision = entry?.revisions[deviceId] ?? 0;
  const revisions = { ...entry?.revisions, [deviceId]: Math.max(appliedRevision, revision) };
  const plan = { type, id, previous, revisions };

  // A repeated or overtaken upload changes nothing, but gets a new sequence number: its device may have
  // passed the current version while its own edit was pending.
  if (revision <= appliedRevision || entry?.isDeleted) return { ...plan, next: previous ?? null };
  if (incoming === null) return { ...plan, next: null };

  await RECORD_GUARDS[type]?.(context, incoming, previous);
  if (type === 'session' && previous === undefined) {
    return { ...plan, next: admitSession(incoming as SessionRecord, clockOffsetMs, context.getNowMs()) };
  }
  return { ...plan, next: resolveConflict<Type>(type, previous, incoming) };
}
