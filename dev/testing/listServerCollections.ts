import { readdirSync, readFileSync } from 'node:fs';

import { RECORD_TYPES } from '@/core/sync/recordTypes';

function resolveCollectionNames(argument: string): string[] {
  if (/^'\w+'$/.test(argument)) return [argument.slice(1, -1)];
  if (argument.startsWith('RECORD_TYPES[')) return Object.values(RECORD_TYPES).map((type) => type.collection);
  throw new Error(`The collection name ${argument} in functions/ must be a string literal.`);
}

/** Returns the name of every Firestore collection that the source under `functions/` uses. */
export function listServerCollections(): string[] {
  const source = readdirSync('functions', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && !path.includes('.test.') && !path.includes('node_modules'))
    .map((path) => readFileSync(`functions/${path}`, 'utf8'))
    .join();
  const calls = [...source.matchAll(/\.collection(?:Group)?\(\s*([^\s,)]+)/g)];
  return [...new Set(calls.flatMap(([, argument]) => resolveCollectionNames(argument)))];
}
