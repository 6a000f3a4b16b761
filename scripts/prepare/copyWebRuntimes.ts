import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { PACKAGES_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const PUBLIC_DIRECTORIES = ['public', 'dev/public'];
const UNUSED_LITERT_BUILDS = /_(threaded|jspi)_internal\./;

/** Copies LiteRT's WebAssembly builds to where the web build serves them. */
export async function copyWebRuntimes(): Promise<void> {
  for (const publicDirectory of PUBLIC_DIRECTORIES) {
    await cp(
      join(PACKAGES_DIRECTORY, '@litertjs/core/wasm'),
      join(PROJECT_DIRECTORY, publicDirectory, 'litert'),
      { recursive: true, filter: (sourcePath) => !UNUSED_LITERT_BUILDS.test(sourcePath) },
    );
  }
}
