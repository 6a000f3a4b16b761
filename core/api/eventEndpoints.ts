import { z } from 'zod';

import { contentIdSchema } from '@/core/content/contentId';

import type { EndpointTable } from './endpointDefinition';

export const EVENT_ENDPOINTS = {
  /** `hasChanges` tells the device to download its records. */
  refreshEventProgress: {
    input: z.object({ eventId: contentIdSchema }),
    output: z.object({ hasChanges: z.boolean() }),
  },
} satisfies EndpointTable;
