import { createStore, type StoreApi } from 'zustand';

import type { RunContinuation } from '@/core/activities/outdoorRun/extendRun';
import type { SessionRecord } from '@/core/schemas/session';
import { createRecord } from '@/core/session/createRecord';
import { isEmptyRecord } from '@/core/session/isEmptyRecord';
import type { Session } from '@/core/session/types';
import { getLocalDate } from '@/core/time/localDate';
import { getDatabase } from '@/lib/db/currentDatabase';
import {
  clearSessionCheckpoint,
  saveSession,
  saveSessionCheckpoint,
  type SessionOutcome,
} from '@/lib/db/sessionStore';

const CHECKPOINT_INTERVAL_MS = 5000;

export type SessionEnding =
  | { status: 'saving' | 'discarded' | 'failed' }
  | { status: 'saved'; record: SessionRecord; outcome: SessionOutcome };

/** Stores the activity's own records, idempotently, before the session's record is stored. */
export type FinishHandler<State> = (record: SessionRecord, session: Session<State>) => Promise<void>;

export interface SessionSaver {
  /** Null until the session finishes. */
  readonly endingStore: StoreApi<SessionEnding | null>;
  /** Saves the record of a finished session once, and otherwise a checkpoint when one is due. */
  saveProgress(): void;
  saveCheckpoint(): void;
  /** Saves a checkpoint now, even of an empty session. It and the later ones carry `continuation`. */
  saveContinuation(continuation: RunContinuation | undefined): void;
  /** Called automatically at the finish; call it again after a `failed` ending. */
  saveRecord(): Promise<void>;
  /** Keeps the next start from recovering a session with a `failed` ending. */
  discardRecord(): Promise<void>;
}

/** Stores `session` under `id`, in the database of the account that is open now. */
export function createSessionSaver<State>(
  id: string,
  session: Session<State>,
  onFinish?: FinishHandler<State>,
): SessionSaver {
  const database = getDatabase();
  const endingStore = createStore<SessionEnding | null>(() => null);
  let startDate: Date | undefined;
  let nextCheckpointMs = 0;
  let continuation: RunContinuation | undefined;

  function getRecord(): SessionRecord {
    // A run whose countdown ends with the app suspended is first updated long after its start.
    const date = startDate ?? new Date(Date.now() - (session.elapsedMs - session.joinTimeMs));
    if (session.elapsedMs > 0) startDate = date;
    return createRecord(session, { id, startedAt: date.toISOString(), localDate: getLocalDate(date) });
  }

  function saveCheckpoint(): void {
    const record = getRecord();
    nextCheckpointMs = session.elapsedMs + CHECKPOINT_INTERVAL_MS;
    if (!isEmptyRecord(record))
      saveSessionCheckpoint({ ...record, continuation }, database).catch(console.error);
  }

  function saveContinuation(nextContinuation: RunContinuation | undefined): void {
    continuation = nextContinuation;
    saveSessionCheckpoint({ ...getRecord(), continuation }, database).catch(console.error);
  }

  async function saveRecord(): Promise<void> {
    const record = getRecord();
    endingStore.setState({ status: isEmptyRecord(record) ? 'discarded' : 'saving' }, true);
    if (isEmptyRecord(record)) return;
    try {
      await saveSessionCheckpoint(record, database);
      await onFinish?.(record, session);
      endingStore.setState({ status: 'saved', record, outcome: await saveSession(record, database) }, true);
    } catch (error) {
      console.error(`Saving session ${id} failed`, error);
      endingStore.setState({ status: 'failed' }, true);
    }
  }

  function saveProgress(): void {
    if (endingStore.getState()) return;
    if (session.phase === 'finished') void saveRecord();
    else if (session.elapsedMs > nextCheckpointMs) saveCheckpoint();
  }

  return {
    endingStore,
    saveProgress,
    saveCheckpoint,
    saveContinuation,
    saveRecord,
    discardRecord: () => clearSessionCheckpoint(database).catch(console.error),
  };
}
