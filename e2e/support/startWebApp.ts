import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { DEV_DIRECTORY } from '@/dev/paths';
import { LOOPBACK_HOST } from '@/dev/ports';
import { ensureBackend } from '@/dev/runner/startBackend';
import { EXPO_ENVIRONMENT } from '@/dev/runner/startMetro';
import { buildServiceWorker } from '@/scripts/buildServiceWorker';

export interface WebApp {
  baseUrl: string;
  stop(): Promise<void>;
}

/** Exports the dev entry as an optimised web build, and serves it with the emulators behind it. */
export async function startWebApp(): Promise<WebApp> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'hopcade-web-'));
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  buildServiceWorker(outputDirectory);
  const stopBackend = await ensureBackend();
  const server = createServer(sirv(outputDirectory, { single: true, etag: true })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    baseUrl: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await stopBackend();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
