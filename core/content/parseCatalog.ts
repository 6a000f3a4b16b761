import {
  type Catalog,
  CONTENT_TYPE_NAMES,
  CONTENT_TYPES,
  type ContentType,
  type RawCatalog,
} from './contentTypes';
import type { FieldPath } from './defineContentType';

export interface ContentIssue {
  type: ContentType;
  /** Starts with the entry's index. */
  path: FieldPath;
  message: string;
}

interface ParsedEntry {
  type: ContentType;
  index: number;
  entry: { id: string };
}

function parseEntries(
  type: ContentType,
  rawEntries: readonly unknown[],
  issues: ContentIssue[],
): ParsedEntry[] {
  const entriesById = new Map<string, ParsedEntry>();
  rawEntries.forEach((rawEntry, index) => {
    const { data: entry, error } = CONTENT_TYPES[type].schema.safeParse(rawEntry);
    if (error) {
      issues.push(...error.issues.map(({ path, message }) => ({ type, path: [index, ...path], message })));
    } else if (entriesById.has(entry.id)) {
      issues.push({ type, path: [index, 'id'], message: `Duplicate id "${entry.id}"` });
    } else {
      entriesById.set(entry.id, { type, index, entry });
    }
  });
  return [...entriesById.values()];
}

/** Repeats until nothing is removed, since removing an entry breaks the entries that name it. */
function removeDanglingReferences(entries: ParsedEntry[], issues: ContentIssue[]): ParsedEntry[] {
  const keys = new Set(entries.map(({ type, entry }) => `${type}/${entry.id}`));
  const intactEntries = entries.filter(({ type, index, entry }) => {
    const references = CONTENT_TYPES[type].getReferences?.(entry) ?? [];
    const danglingReferences = references.filter((target) => !keys.has(`${target.type}/${target.id}`));
    for (const target of danglingReferences) {
      const message = `No valid entry of ${target.type} has the id "${target.id}"`;
      issues.push({ type, path: [index, ...target.path], message });
    }
    return danglingReferences.length === 0;
  });
  return intactEntries.length === entries.length ? entries : removeDanglingReferences(intactEntries, issues);
}

/**
 * Returns the valid entries, and an issue for each one that is skipped, such as an entry that names an
 * activity of a later version. A type that `rawCatalog` lacks has its default entries.
 */
export function parseCatalog(rawCatalog: RawCatalog): { catalog: Catalog; issues: ContentIssue[] } {
  const issues: ContentIssue[] = [];
  const parsedEntries = CONTENT_TYPE_NAMES.flatMap((type) =>
    parseEntries(type, rawCatalog[type] ?? CONTENT_TYPES[type].defaultEntries, issues),
  );
  const intactEntries = removeDanglingReferences(parsedEntries, issues);
  const catalog: RawCatalog = {};
  for (const name of CONTENT_TYPE_NAMES) {
    catalog[name] = intactEntries.filter(({ type }) => type === name).map(({ entry }) => entry);
  }
  return { catalog: catalog as Catalog, issues };
}
