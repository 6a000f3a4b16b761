import type { z } from 'zod';

export type FieldPath = readonly PropertyKey[];

/** The field at `path` of an entry names the entry `id` of the content type `type`. */
interface ContentReference {
  path: FieldPath;
  type: string;
  id: string;
}

export interface ContentTypeDefinition<Entry> {
  /** Must accept its own output and strip unknown fields, so that an older app reads newer content. */
  schema: z.ZodType<Entry>;
  /** The array in `content/<type>.json`. */
  defaultEntries: readonly unknown[];
  getReferences?(entry: Entry): ContentReference[];
}

export function defineContentType<Entry extends { id: string }>(
  definition: ContentTypeDefinition<Entry>,
): ContentTypeDefinition<Entry> {
  return definition;
}
