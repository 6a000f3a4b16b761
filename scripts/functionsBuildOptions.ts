import { join } from 'node:path';

import type { BuildOptions } from 'esbuild';

/** Bundles `<sourceDirectory>/index.ts` so that each entry of its `functions` is a top-level export. */
export function getFunctionsBuildOptions(sourceDirectory: string): BuildOptions {
  return {
    stdin: { contents: "module.exports = require('./index').functions;", resolveDir: sourceDirectory },
    outfile: join(sourceDirectory, 'dist/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  };
}
