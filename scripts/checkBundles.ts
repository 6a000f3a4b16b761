// Usage: tsx scripts/checkBundles.ts <directory of `expo export --platform all --source-maps`>
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { computeSum } from '@/core/math/scalar';

const PLATFORMS = ['web', 'ios', 'android'];
const HOME_SOURCE = 'app/tabs/HomeScreen.tsx';
/** Home's lazy chunks: the screen, the larger of the two languages, and the SQLite worker. */
const HOME_CHUNK_SOURCES = [
  HOME_SOURCE,
  'lib/i18n/simplifiedChinese.ts',
  'node_modules/expo-sqlite/web/worker.ts',
];
const MAX_HOME_GZIP_BYTES = 700_000;

interface Bundle {
  /** Relative to the export directory. */
  path: string;
  /** Relative to the repository root. */
  sources: string[];
}

function readBundles(exportDirectory: string, platform: string): Bundle[] {
  const bundleDirectory = `_expo/static/js/${platform}`;
  return readdirSync(join(exportDirectory, bundleDirectory))
    .filter((name) => !name.endsWith('.map'))
    .map((name) => {
      const path = `${bundleDirectory}/${name}`;
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(join(exportDirectory, `${path}.map`), 'utf8'),
      );
      return { path, sources: sourceMap.sources.map((source) => source.replace(/^\//, '')) };
    });
}

function checkSources(exportDirectory: string, platform: string): void {
  const sources = readBundles(exportDirectory, platform).flatMap((bundle) => bundle.sources);
  assert(sources.includes(HOME_SOURCE), `The ${platform} source maps do not list ${HOME_SOURCE}`);
  const devSources = sources.filter((source) => source.startsWith('dev/'));
  assert(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

/** Sums the scripts that load before Home renders. */
function checkHomeSize(exportDirectory: string): void {
  const html = readFileSync(join(exportDirectory, 'index.html'), 'utf8');
  const gzipBytes = computeSum(
    readBundles(exportDirectory, 'web')
      .filter(
        ({ path, sources }) =>
          html.includes(path) || HOME_CHUNK_SOURCES.some((source) => sources.includes(source)),
      )
      .map(({ path }) => gzipSync(readFileSync(join(exportDirectory, path))).length),
  );
  const summary = `Home loads ${gzipBytes} bytes of gzipped JavaScript; the limit is ${MAX_HOME_GZIP_BYTES}`;
  assert(gzipBytes <= MAX_HOME_GZIP_BYTES, summary);
  console.log(summary);
}

const exportDirectory = process.argv[2];
assert(exportDirectory, 'Usage: tsx scripts/checkBundles.ts <export_directory>');
for (const platform of PLATFORMS) checkSources(exportDirectory, platform);
checkHomeSize(exportDirectory);
