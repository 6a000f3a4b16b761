import { sql } from 'drizzle-orm';

import type { SessionPhase } from '@/core/session/types';
import { getDatabase } from '@/lib/db/currentDatabase';
import { getConnectedController } from '@/lib/session/sessionController';

import { advanceDevClock, setDevClockFrozen } from './devClock';
import { emitFrame, FRAME_INTERVAL_MS } from './frameEmitter';
import { setBehavior } from './simulatorStore';

/** Plays `durationMs` of simulated frames at once, stopping early when the session enters `stopPhase`. */
function advanceTime(durationMs: number, stopPhase?: SessionPhase): void {
  for (let index = 0; index < Math.round(durationMs / FRAME_INTERVAL_MS); index++) {
    if (stopPhase && getConnectedController()?.session.phase === stopPhase) return;
    advanceDevClock(FRAME_INTERVAL_MS);
    emitFrame();
  }
}

/** Controls the simulated player from the browser console and from tests. */
export const SIMULATOR_SCRIPT = {
  setClockFrozen: setDevClockFrozen,
  setBehavior,
  advanceTime,
  /** Resolves once every queued database write has been committed. */
  waitForDatabase: (): Promise<void> => getDatabase().write('silent', async () => undefined),
  /** Makes SQLite refuse every write, as it does on a full disk. */
  async setDatabaseReadOnly(isReadOnly: boolean): Promise<void> {
    await getDatabase().read((executor) => executor.run(sql.raw(`PRAGMA query_only = ${isReadOnly}`)));
  },
  getController: getConnectedController,
};

declare global {
  function loadSimulator(): Promise<typeof SIMULATOR_SCRIPT>;
}
