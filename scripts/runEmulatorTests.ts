import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEV_PROJECT_ID } from '@/dev/firebaseSettings';
import { ensureBackend } from '@/dev/runner/startBackend';
import { findMissingIndexes } from '@/dev/testing/findMissingIndexes';

async function runEmulatorTests(vitestArguments: string[]): Promise<void> {
  const stopBackend = await ensureBackend();
  try {
    const vitest = spawn('vitest', ['run', '--project=emulator', ...vitestArguments], { stdio: 'inherit' });
    const [exitCode] = await once(vitest, 'close');
    if (exitCode !== 0) throw new Error(`vitest exited with code ${exitCode}.`);
    // Test servers check their own projects; this covers the queries made through the Functions emulator.
    const missingIndexes = await findMissingIndexes(DEV_PROJECT_ID);
    if (missingIndexes.length > 0) {
      throw new Error(`firestore.indexes.json lacks:\n${JSON.stringify(missingIndexes, null, 2)}`);
    }
  } finally {
    await stopBackend();
  }
}

runEmulatorTests(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
