import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const STARTUP_TIMEOUT_MS = 240_000;

export interface Service {
  /** Resolves when the service has ended, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

interface ProcessOptions {
  command: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  /** Matches the line of output that reports readiness. */
  readyPattern: RegExp;
  /** Receives each line of output after readiness. */
  onOutput?(line: string): void;
  /** Cancels the start. */
  signal?: AbortSignal;
}

/** Resolves when the process is ready, or rejects with its output when it ends before that. */
export async function startProcess(options: ProcessOptions): Promise<Service> {
  options.signal?.throwIfAborted();
  const [file, ...commandArguments] = options.command;
  const child = spawn(file, commandArguments, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    // The terminal's Ctrl-C must not reach the child too: a second signal makes the emulators skip their export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  const interruptChild = (): void => {
    if (!child.killed) child.kill('SIGINT');
  };
  process.once('exit', interruptChild);
  options.signal?.addEventListener('abort', interruptChild);
  const startupTimer = setTimeout(interruptChild, STARTUP_TIMEOUT_MS).unref();

  const startupLines: string[] = [];
  let isReady = false;
  await new Promise<unknown>((resolve, reject) => {
    exited.then(resolve, reject);
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (isReady) return options.onOutput?.(line);
        startupLines.push(line);
        isReady = options.readyPattern.test(stripVTControlCharacters(line));
        if (isReady) resolve(line);
      });
    }
  });
  clearTimeout(startupTimer);
  options.signal?.removeEventListener('abort', interruptChild);
  if (!isReady)
    throw new Error(`\`${options.command.join(' ')}\` did not start:\n${startupLines.join('\n')}`);

  return {
    exited,
    async stop() {
      interruptChild();
      await exited;
    },
  };
}
