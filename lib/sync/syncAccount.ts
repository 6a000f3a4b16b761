import { isApiError } from '@/core/api/errors';
import type { AccountDatabase } from '@/lib/db/accountDatabase';

import { downloadRecords } from './downloadRecords';
import { uploadProfile } from './syncProfile';
import type { SyncTransport } from './syncTransport';
import { uploadRecords } from './uploadRecords';

export interface SyncOptions {
  database: AccountDatabase;
  transport: SyncTransport;

  /** Identifies `database`, whose revision numbers the server compares. */
  deviceId: string;
  onProfileMissing?(): void;
}

/** Runs one full exchange. Unless the connection is lost, a step that fails does not stop the later ones. */
export async function syncAccount({
  database,
  transport,
  deviceId,
  onProfileMissing,
}: SyncOptions): Promise<void> {
  const steps = [
    () => uploadProfile(database, transport),
    () => uploadRecords(database, transport, deviceId),
    () => downloadRecords(database, transport, onProfileMissing),
  ];
  let lastError: unknown;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      if (isApiError(error, 'needs-connection')) throw error;
      lastError = error;
    }
  }
  if (lastError !== undefined) throw lastError;
}
