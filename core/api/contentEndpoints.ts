import { z } from 'zod';

import type { EndpointTable } from './endpointDefinition';

const contentSnapshotSchema = z.object({
  revision: z.string(),
  /** Entries by type name. The app validates them with its own schemas. */
  catalog: z.record(z.string(), z.array(z.unknown()).readonly()),
  /** Each event's dates in the operator's time zone, by event id. */
  eventTimeRanges: z.record(z.string(), z.object({ startMs: z.number(), endMs: z.number() })),
});

export type ContentSnapshot = z.infer<typeof contentSnapshotSchema>;

export const CONTENT_ENDPOINTS = {
  downloadContent: {
    input: z.object({ knownRevision: z.string().max(64).nullable() }),
    /** `snapshot` is null when `knownRevision` is current. */
    output: z.object({ snapshot: contentSnapshotSchema.nullable() }),
  },
} satisfies EndpointTable;
