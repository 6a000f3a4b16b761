import { z } from 'zod';

import { sessionRecordSchema } from './session';

export const MAX_VIDEO_DURATION_SEC = 180;

/** An uploaded video. The server learns nothing about one that stays on its device. */
export const videoRecordSchema = sessionRecordSchema.pick({ activity: true, startedAt: true }).extend({
  /** Also the id of its session. */
  id: z.uuid(),
  durationSec: z.int().min(0).max(MAX_VIDEO_DURATION_SEC),
  remoteUrl: z.url({ protocol: /^https?$/ }).max(4096),
});

export type VideoRecord = z.infer<typeof videoRecordSchema>;
