import type { UserContext } from '../context';
import { createMissingRoomError, readRoom } from './roomDocuments';
import { readRoomSnapshot, type RoomSnapshot } from './roomSnapshot';

export const SNAPSHOT_MAX_AGE_MS = 500;
/** An outdated entry stays this long, to pass its profiles on to the next one. */
const ENTRY_RETENTION_MS = 10_000;

interface CacheEntry {
  readAtMs: number;
  /** A promise, so that concurrent calls share one read. It resolves to undefined for an unknown code. */
  snapshot: Promise<RoomSnapshot | undefined>;
}

/** By room code, oldest first. Each function instance has its own. */
const entries = new Map<string, CacheEntry>();

async function readSnapshot(context: UserContext, code: string): Promise<RoomSnapshot | undefined> {
  // The callers that waited for a failed entry have received its error.
  const previousSnapshot = entries.get(code)?.snapshot.catch(() => undefined);
  const room = await readRoom(context, code);
  return room && readRoomSnapshot(context, room, (await previousSnapshot)?.players);
}

function refreshEntry(context: UserContext, code: string): CacheEntry['snapshot'] {
  const entry = { readAtMs: context.getNowMs(), snapshot: readSnapshot(context, code) };
  entries.delete(code);
  entries.set(code, entry);
  for (const [otherCode, { readAtMs }] of entries) {
    if (entry.readAtMs - readAtMs < ENTRY_RETENTION_MS) break;
    entries.delete(otherCode);
  }
  return entry.snapshot;
}

/** Returns a room of the caller as it was at most `SNAPSHOT_MAX_AGE_MS` ago. */
export async function readCachedSnapshot(context: UserContext, code: string): Promise<RoomSnapshot> {
  const entry = entries.get(code);
  if (entry && context.getNowMs() - entry.readAtMs < SNAPSHOT_MAX_AGE_MS) {
    const cachedSnapshot = await entry.snapshot;
    // Otherwise the caller may have joined since.
    if (cachedSnapshot?.room.playerIds.includes(context.userId)) return cachedSnapshot;
  }
  const snapshot = await refreshEntry(context, code);
  if (!snapshot?.room.playerIds.includes(context.userId)) throw createMissingRoomError(code);
  return snapshot;
}
