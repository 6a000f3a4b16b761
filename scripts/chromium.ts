import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .map((directory: string) => join(directory, 'chromium'))
      .find((candidatePath: string) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('No `chromium` executable is on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Returns Playwright launch options for the system's Chromium. */
export function getChromiumLaunchOptions(extraArguments: readonly string[] = []): {
  executablePath: string;
  args: string[];
} {
  return { executablePath: findChromium(), args: [...OFFLINE_ARGUMENTS, ...extraArguments] };
}
