import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions } from './functionsBuildOptions';

buildSync(getFunctionsBuildOptions(join(__dirname, '../functions')));
