import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { PACKAGES_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const PUBLIC_DIRECTORIES = ['public', 'dev/public'];
const UNUSED_LITERT_BUILDS = /_(threaded|jspi)_internal\./;

export async function copyWebRuntimes() {
  for (const publicDirectory of PUBLIC_DIRECTORIES) {
    await cp(
      join(PACKAGES_DIRECTORY, '@litertjs/core/wasm'),
      join(PROJECT_DIRECTORY, publicDirectory, 'litert'),
      { recursive: true, filter: (sourcePath) => !UNUSED_LITERT_BUILDS.test(sourcePath) },
    );
    await cp(
      join(PACKAGES_DIRECTORY, 'canvaskit-wasm/bin/full/canvaskit.wasm'),
      join(PROJECT_DIRECTORY, publicDirectory, 'canvaskit.wasm'),
    );
  }
}
