import { CONTENT_TYPE_NAMES, CONTENT_TYPES, type RawCatalog } from './contentTypes';
import type { FieldPath } from './defineContentType';
import { type ContentIssue, parseCatalog } from './parseCatalog';

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function findStrippedFields(input: unknown, output: unknown, path: FieldPath): FieldPath[] {
  if (!isContainer(input) || !isContainer(output)) return [];
  return Object.keys(input).flatMap((key) => {
    const fieldPath = [...path, Array.isArray(input) ? Number(key) : key];
    return Object.keys(output).includes(key)
      ? findStrippedFields(input[key], output[key], fieldPath)
      : [fieldPath];
  });
}

/** Stricter than `parseCatalog`: a field that the schema ignores is an issue too, since it may be misspelt. */
export function findContentIssues(rawCatalog: RawCatalog): ContentIssue[] {
  const unknownFieldIssues = CONTENT_TYPE_NAMES.flatMap((type) =>
    (rawCatalog[type] ?? [])
      .flatMap((entry, index) =>
        findStrippedFields(entry, CONTENT_TYPES[type].schema.safeParse(entry).data, [index]),
      )
      .map((path) => ({ type, path, message: 'Unknown field' })),
  );
  return [...parseCatalog(rawCatalog).issues, ...unknownFieldIssues];
}
