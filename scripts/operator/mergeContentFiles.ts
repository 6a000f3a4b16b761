import { z } from 'zod';

import type { RawCatalog } from '@/core/content/contentTypes';
import { findContentIssues } from '@/core/content/findContentIssues';

import type { ContentFile } from './readContentFiles';

/** A Firestore document holds 1 MiB. */
const MAX_CATALOG_BYTES = 1_000_000;
const MAX_LISTED_ISSUE_COUNT = 50;

/** Returns `published` with the types of `files` replaced. The error names each file, field and reason. */
export function mergeContentFiles(published: RawCatalog, files: ContentFile[]): RawCatalog {
  const merged = { ...published, ...Object.fromEntries(files.map(({ type, entries }) => [type, entries])) };
  const sizeBytes = Buffer.byteLength(JSON.stringify(merged));
  if (sizeBytes > MAX_CATALOG_BYTES) {
    throw new Error(`The catalogue has ${sizeBytes} bytes; the limit is ${MAX_CATALOG_BYTES}`);
  }

  const issues = findContentIssues(merged);
  if (issues.length === 0) return merged;
  const lines = issues.slice(0, MAX_LISTED_ISSUE_COUNT).map(({ type, path, message }) => {
    const source = files.find((file) => file.type === type)?.path ?? `${type}.json (current version)`;
    return `${source}: ${z.core.toDotPath(path)}: ${message}`;
  });
  if (issues.length > lines.length) lines.push(`and ${issues.length - lines.length} more`);
  throw new Error(lines.join('\n'));
}
