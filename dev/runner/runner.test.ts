import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { LOOPBACK_HOST } from '@/dev/ports';

import { checkPortsFree } from './checkPortsFree';
import { checkPrerequisites } from './checkPrerequisites';
import { startProcess } from './startProcess';

const IDLE_SCRIPT = 'setTimeout(() => {}, 30_000)';

function startScript(script, options = {}) {
  return startProcess({
    command: [process.execPath, '-e', script],
    workingDirectory: '.',
    environment: {},
    readyPattern: /^ready$/,
    ...options,
  });
}

test('a busy port is named with its service', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(checkPortsFree({ metro: port })).rejects.toThrow(`Port ${port} (metro) is in use.`);
  await once(server.close(), 'close');
  await expect(checkPortsFree({ metro: port })).resolves.toBeUndefined();
});

test('every missing program is named', () => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(checkPrerequisites).toThrow(/Java is missing.*\nThe Firebase CLI is missing/);
});

test('stopping a service waits for its clean shutdown', async () => {
  const onOutput = vi.fn();
  const shutdownScript =
    "process.on('SIGINT', () => setTimeout(() => { console.log('saved'); process.exit(); }, 50))";
  const service = await startScript(`${shutdownScript}; console.log('ready'); ${IDLE_SCRIPT}`, { onOutput });

  await service.stop();

  expect(onOutput.mock.calls).toEqual([['saved']]);
});

test('a process that ends before it is ready is reported with its output', async () => {
  await expect(startScript("console.error('no space'); process.exit(1)")).rejects.toThrow(
    'did not start:\nno space',
  );
});

test('an abort signal cancels a start', async () => {
  const controller = new AbortController();
  const start = startScript("setTimeout(() => console.log('ready'), 30_000)", { signal: controller.signal });

  controller.abort();

  await expect(start).rejects.toThrow('did not start');
});
