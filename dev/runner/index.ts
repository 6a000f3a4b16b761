import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST, PORTS } from '@/dev/ports';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/testLogins';

import { checkPortsFree } from './checkPortsFree';
import { startBackend } from './startBackend';
import { startMetro } from './startMetro';
import type { Service } from './startProcess';

const ALL_INTERFACES_HOST = '0.0.0.0';

function getLanUrls(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${PORTS.metro}`);
}

function printAddresses(isLan: boolean): void {
  const phoneAdvice = isLan
    ? `${getLanUrls().join(' or ')} in a development build (open to everyone on this network)`
    : 'restart with `npm run dev -- --lan`';
  console.log(`
Hopcade is running. Ctrl-C stops it and keeps its data.

  Open         http://localhost:${PORTS.metro}
  On a phone   ${phoneAdvice}
  Test logins  ${TEST_LOGINS.map(({ email }) => email).join(', ')} (password ${TEST_PASSWORD})
  Sent codes   http://${LOOPBACK_HOST}:${PORTS.inbox}/messages
`);
}

async function runDevStack(signal: AbortSignal): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const interrupted = once(signal, 'abort');
  await checkPortsFree(PORTS);
  const services: Service[] = [];
  try {
    console.log('Starting the Firebase emulators…');
    const host = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
    services.push(await startBackend({ persistData: true, host, signal }));
    console.log('Starting the Expo dev server…');
    services.push(await startMetro({ isLan, signal }));
    printAddresses(isLan);
    await Promise.race([interrupted, ...services.map(({ exited }) => exited)]);
    if (!signal.aborted) throw new Error('A service ended unexpectedly; its output is above.');
  } finally {
    await Promise.all(services.map((service) => service.stop()));
  }
}

const interruption = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => interruption.abort());

runDevStack(interruption.signal).catch((error: unknown) => {
  if (interruption.signal.aborted) return;
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
