import { isDeepStrictEqual } from 'node:util';

import { CONTENT_TYPE_NAMES, type RawCatalog } from '@/core/content/contentTypes';
import { parseCatalog } from '@/core/content/parseCatalog';

type Entry = { id: string } & Record<string, unknown>;

function describeEntryChanges(previous: Entry | undefined, next: Entry): string[] {
  if (!previous) return [`+ ${next.id}`];
  return Object.keys({ ...previous, ...next })
    .filter((field) => !isDeepStrictEqual(previous[field], next[field]))
    .map(
      (field) =>
        `~ ${next.id}.${field}: ${JSON.stringify(previous[field])} -> ${JSON.stringify(next[field])}`,
    );
}

function describeTypeChanges(previous: readonly Entry[], next: readonly Entry[]): string[] {
  const previousById = new Map(previous.map((entry) => [entry.id, entry]));
  const nextIds = new Set(next.map(({ id }) => id));
  const isReordered = !isDeepStrictEqual(
    [...previousById.keys()].filter((id) => nextIds.has(id)),
    [...nextIds].filter((id) => previousById.has(id)),
  );
  return [
    ...next.flatMap((entry) => describeEntryChanges(previousById.get(entry.id), entry)),
    ...previous.filter(({ id }) => !nextIds.has(id)).map(({ id }) => `- ${id}`),
    ...(isReordered ? ['~ order of entries'] : []),
  ];
}

/** Returns one line per difference in what users receive. */
export function describeChanges(previous: RawCatalog, next: RawCatalog): string[] {
  const [previousCatalog, nextCatalog] = [previous, next].map(
    (rawCatalog) => parseCatalog(rawCatalog).catalog,
  );
  return CONTENT_TYPE_NAMES.flatMap((type) =>
    describeTypeChanges(previousCatalog[type], nextCatalog[type]).map((line) => `${type}: ${line}`),
  );
}
