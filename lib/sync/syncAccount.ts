import { isApiError } from '@/core/api/errors';

import { downloadRecords } from './downloadRecords';
import { syncProfile } from './syncProfile';
import { uploadRecords } from './uploadRecords';

/** Runs one full exchange. Unless the connection is lost, a step that fails does not stop the later ones. */
export async function syncAccount({ database, transport, deviceId, onProfileMissing }) {
  const steps = [
    async () => {
      if (!(await syncProfile(database, transport))) onProfileMissing?.();
    },
    () => uploadRecords(database, transport, deviceId),
    () => downloadRecords(database, transport),
  ];
  let lastError;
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
