import { extendRun, type InterruptedRun } from '@/core/activities/outdoorRun/extendRun';
import { sessionRecordSchema, type SessionRecord } from '@/core/schemas/session';
import { isEmptyRecord } from '@/core/session/isEmptyRecord';
import { limitRequestDuration } from '@/lib/api/limitRequestDuration';
import type { AccountDatabase, SqlExecutor } from '@/lib/db/accountDatabase';
import { defineLocalValue } from '@/lib/db/localValue';
import { saveSession, sessionCheckpoint } from '@/lib/db/sessionStore';
import { getServices } from '@/lib/services';

const HISTORY_TIMEOUT_MS = 30_000;

/** A saved session cannot be changed, so a run is queued here until its step history has been read. */
const interruptedRuns = defineLocalValue<InterruptedRun[]>('interruptedRuns');

/** Moves an active run out of the checkpoint, which the next session overwrites, and returns the queue. */
async function enqueueInterruptedRun(executor: SqlExecutor): Promise<InterruptedRun[]> {
  const runs = (await interruptedRuns.read(executor)) ?? [];
  const checkpoint = await sessionCheckpoint.read(executor);
  if (!checkpoint?.continuation) return runs;
  const { data: record } = sessionRecordSchema.safeParse(checkpoint);
  if (record) runs.push({ ...checkpoint.continuation, record, restartMs: Date.now() });
  await interruptedRuns.write(executor, runs);
  await sessionCheckpoint.write(executor, null);
  return runs;
}

async function readExtendedRecord(run: InterruptedRun): Promise<SessionRecord> {
  const stepSource = await getServices().loadStepSource();
  // A history query would itself prompt for a permission that has been reset.
  if ((await stepSource.checkAccess(false)) !== 'granted') return run.record;
  return sessionRecordSchema.parse(await extendRun(run, stepSource.readStepHistory));
}

/**
 * Takes over the checkpoint of an outdoor run that was under way when the app was terminated; call it before
 * `recoverSession`. The run is extended from the step history and saved after the returned promise has resolved.
 */
export async function startRunRecovery(database: AccountDatabase, onRecovered: () => void): Promise<void> {
  async function saveRuns(runs: InterruptedRun[]): Promise<void> {
    for (const [index, run] of runs.entries()) {
      const record = await limitRequestDuration(readExtendedRecord(run), HISTORY_TIMEOUT_MS).catch(
        (error: unknown) => {
          console.warn(`extendRun failed; session ${run.record.id} ends at its checkpoint`, error);
          return run.record;
        },
      );
      if (!isEmptyRecord(record)) await saveSession(record, database).then(onRecovered);
      await database.write('silent', (executor) => interruptedRuns.write(executor, runs.slice(index + 1)));
    }
  }

  saveRuns(await database.write('silent', enqueueInterruptedRun)).catch((error: unknown) =>
    console.warn('Saving an interrupted run failed; the next start retries it', error),
  );
}
