import { DEV_DIRECTORY } from '@/dev/paths';
import { PORTS } from '@/dev/ports';

import { type Service, startProcess } from './startProcess';

/** Keeps the Expo CLI from contacting Expo's services and from downloading its debugger. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Serves the dev entry to browsers and to development builds. */
export function startMetro({ isLan, signal }: { isLan: boolean; signal?: AbortSignal }): Promise<Service> {
  return startProcess({
    command: [
      process.execPath,
      require.resolve('expo/bin/cli'),
      'start',
      '--dev-client',
      `--port=${PORTS.metro}`,
      isLan ? '--lan' : '--localhost',
    ],
    workingDirectory: DEV_DIRECTORY,
    environment: EXPO_ENVIRONMENT,
    readyPattern: /Waiting on/,
    onOutput: console.log,
    signal,
  });
}
