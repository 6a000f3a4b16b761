import { z } from 'zod';

import { contentIdSchema } from '@/core/content/contentId';
import { createLocalizedTextSchema } from '@/core/content/localizedText';

import { activityIdSchema } from './session';

/** In ascending order. */
export const MEDAL_TIERS = ['bronze', 'silver', 'gold'] as const;

const dateSchema = z.iso.date({ error: 'Expected a calendar date as YYYY-MM-DD', abort: true });
const targetCountSchema = z.int().min(1).max(10_000_000);
const eventNameSchema = createLocalizedTextSchema(48);

export const eventSchema = z
  .object({
    id: contentIdSchema,
    name: eventNameSchema,
    description: createLocalizedTextSchema(300),
    activity: activityIdSchema,
    /** Both dates are inclusive, in the operator's time zone. */
    startDate: dateSchema,
    endDate: dateSchema,
    premium: z.boolean(),
    /** The total count that earns each medal. */
    tiers: z
      .object({ bronze: targetCountSchema, silver: targetCountSchema, gold: targetCountSchema })
      .refine(
        ({ bronze, silver, gold }) => bronze < silver && silver < gold,
        'Expected bronze < silver < gold',
      ),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'Expected a date on or after startDate',
  });

export const eventProgressSchema = z.object({
  /** The event's id. */
  id: contentIdSchema,
  count: z.int().min(0),
  /** Identifies the activity and the time range that `count` is the total of. */
  scopeKey: z.string(),
});

/** The highest tier that a user has won in one event. It stays complete when the event is unpublished. */
export const medalSchema = z.object({
  /** The event's id. */
  id: contentIdSchema,
  eventName: eventNameSchema,
  tier: z.enum(MEDAL_TIERS),
  awardedAt: z.iso.datetime(),
});

export type MedalTier = (typeof MEDAL_TIERS)[number];
export type OfficialEvent = z.infer<typeof eventSchema>;
export type Medal = z.infer<typeof medalSchema>;
