import { z } from 'zod';

import { profileSchema } from '@/core/schemas/profile';
import { recordIdSchema } from '@/core/schemas/recordId';
import { MAX_UPLOAD_CHANGE_COUNT } from '@/core/sync/batching';

import { documentIdSchema, type EndpointTable } from './endpointDefinition';

export const MAX_ACCOUNT_QUERY_COUNT = 20;

/** `type` and `data` are checked per change, so that one bad record does not refuse its batch. */
const changeSchema = z.object({
  type: z.string().max(40),
  id: recordIdSchema,
  /** Null for a deletion. */
  data: z.unknown(),
});

const uploadedChangeSchema = changeSchema.extend({
  /** Increases with each edit of the record on the uploading device. */
  revision: z.int().min(1),
});

const changeResultSchema = z.object({
  /** `failed` is a server fault, which the device retries. */
  status: z.enum(['applied', 'rejected', 'failed']),
  rejectionCode: z.string().optional(),
});

export type Change = z.infer<typeof changeSchema>;
export type UploadedChange = z.infer<typeof uploadedChangeSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;

export function getChangeKey({ type, id }: Pick<Change, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

export const SYNC_ENDPOINTS = {
  uploadChanges: {
    input: z.object({
      ownerId: documentIdSchema,
      deviceId: z.uuid(),
      /** The device's clock, from which the server measures its offset. */
      sentAt: z.iso.datetime(),
      changes: z
        .array(uploadedChangeSchema)
        .min(1)
        .max(MAX_UPLOAD_CHANGE_COUNT)
        .refine((changes) => new Set(changes.map(getChangeKey)).size === changes.length, 'Duplicate record'),
    }),
    /** One result per change, in the same order. */
    output: z.object({ results: z.array(changeResultSchema) }),
    maxInputBytes: 1_000_000,
  },
  downloadChanges: {
    input: z.object({ ownerId: documentIdSchema, cursor: z.int().min(0) }),
    output: z.object({
      changes: z.array(changeSchema),
      cursor: z.int(),
      hasMore: z.boolean(),
      /** Null until Onboarding has created it. */
      profile: profileSchema.nullable(),
    }),
  },
  /** Public, because Firebase signs a deleted account's other devices out before they can ask. */
  findDeletedAccounts: {
    input: z.object({ userIds: z.array(documentIdSchema).min(1).max(MAX_ACCOUNT_QUERY_COUNT) }),
    output: z.object({ deletedUserIds: z.array(z.string()) }),
    isPublic: true,
  },
} satisfies EndpointTable;
