import { join } from 'node:path';

import { context as createBuildContext } from 'esbuild';

import { startInbox } from '@/dev/inbox/startInbox';
import { startMediaServer } from '@/dev/media/startMediaServer';
import { DEV_DIRECTORY } from '@/dev/paths';
import { LOOPBACK_HOST, PORTS } from '@/dev/ports';
import { seedBackend } from '@/dev/seed/seedBackend';
import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';

import { checkPortsFree, isPortInUse } from './checkPortsFree';
import { checkPrerequisites } from './checkPrerequisites';
import { type EmulatorOptions, startEmulators } from './startEmulators';
import type { Service } from './startProcess';

const { metro: _metroPort, ...BACKEND_PORTS } = PORTS;

/** Starts the emulators, inbox and media server, seeds them, and rebuilds the functions on each change. */
export async function startBackend(options: EmulatorOptions): Promise<Service> {
  await checkPortsFree(BACKEND_PORTS);
  checkPrerequisites();

  const stopCallbacks: (() => Promise<void>)[] = [];
  const stop = async (): Promise<void> => {
    await Promise.all(stopCallbacks.map((stopService) => stopService()));
  };
  try {
    const build = await createBuildContext(getFunctionsBuildOptions(join(DEV_DIRECTORY, 'functions')));
    stopCallbacks.push(() => build.dispose());
    await build.rebuild();
    await build.watch();

    stopCallbacks.push(await startInbox(options.host ?? LOOPBACK_HOST));
    stopCallbacks.push(await startMediaServer(options.host ?? LOOPBACK_HOST));
    const emulators = await startEmulators(options);
    stopCallbacks.push(emulators.stop);
    await seedBackend();
    return { exited: emulators.exited, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/**
 * For tests and benchmarks: uses the backend of a running `npm run dev`, or else starts an empty one.
 * Returns the function that stops what it started.
 */
export async function ensureBackend(): Promise<() => Promise<void>> {
  const portStates = await Promise.all(
    [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.inbox].map(isPortInUse),
  );
  if (portStates.every(Boolean)) return () => Promise.resolve();
  return (await startBackend({ persistData: false })).stop;
}
