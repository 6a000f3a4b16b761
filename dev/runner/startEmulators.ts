import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEV_PROJECT_ID } from '@/dev/firebaseSettings';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '@/dev/paths';
import { LOOPBACK_HOST, PORTS } from '@/dev/ports';

import firebaseConfig from '../../firebase.dev.json';
import { type Service, startProcess } from './startProcess';

const ROUTINE_OUTPUT_PATTERN =
  /[│─]|Emulator Hub host|reserved ports|Issues\?|^\s*$|Beginning execution of|Finished "|request verification passed|function (initialized|ignored)|Debugger listening|For help, see|Serving at port|requested "node" version/;

export interface EmulatorOptions {
  /** Loads the data of the previous run, and saves it on stop. */
  persistData: boolean;
  /** The address to listen on; loopback by default. */
  host?: string;
  signal?: AbortSignal;
}

/** The CLI has no option for the listen address, and resolves paths relative to its configuration file. */
function prepareConfigFile(host: string): string {
  if (host === LOOPBACK_HOST) return 'firebase.dev.json';
  const config = structuredClone(firebaseConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) config.emulators[name].host = host;
  const configPath = join(ROOT_DIRECTORY, 'firebase.lan.json');
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

export function startEmulators({
  persistData,
  host = LOOPBACK_HOST,
  signal,
}: EmulatorOptions): Promise<Service> {
  const exportDirectory = join(DATA_DIRECTORY, 'emulators');
  if (persistData) mkdirSync(DATA_DIRECTORY, { recursive: true });
  return startProcess({
    command: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${prepareConfigFile(host)}`,
      // One process then serves all calls in sequence; by default each concurrent call starts its own.
      `--inspect-functions=${PORTS.functionsInspector}`,
      ...(persistData ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
    ],
    workingDirectory: ROOT_DIRECTORY,
    environment: {
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
    onOutput(line) {
      if (!ROUTINE_OUTPUT_PATTERN.test(line)) console.log(line);
    },
    signal,
  });
}
