import { execFileSync } from 'node:child_process';

import { buildServiceWorker } from './buildServiceWorker';

// Without `--clear`, Metro's cache keeps earlier values of the `EXPO_PUBLIC_*` settings.
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--clear'], {
  stdio: 'inherit',
});
buildServiceWorker('dist');
