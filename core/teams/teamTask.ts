import { z } from 'zod';

import { contentIdSchema } from '@/core/content/contentId';
import { createLocalizedTextSchema } from '@/core/content/localizedText';
import { activityIdSchema } from '@/core/schemas/session';

export const TASK_TARGET_RANGE = { minimum: 10, maximum: 1_000_000, isInteger: true } as const;
export const TASK_DURATION_RANGE_DAYS = { minimum: 1, maximum: 90, isInteger: true } as const;
/** Of one team's tasks whose due date has not passed. */
export const MAX_CURRENT_TASK_COUNT = 10;

const taskNameSchema = createLocalizedTextSchema(48);

export const taskGoalSchema = z.object({
  activity: activityIdSchema,
  targetCount: z.int().min(TASK_TARGET_RANGE.minimum).max(TASK_TARGET_RANGE.maximum),
  /** Calendar days in the operator's time zone, including the day on which the task is set. */
  durationDays: z.int().min(TASK_DURATION_RANGE_DAYS.minimum).max(TASK_DURATION_RANGE_DAYS.maximum),
});

/** An operator-published task that an owner can set for a team. */
export const taskTemplateSchema = taskGoalSchema.extend({ id: contentIdSchema, name: taskNameSchema });

export const teamTaskSchema = z.object({
  id: z.string(),
  /** The template's name; null for an owner's own task. */
  name: taskNameSchema.nullable(),
  activity: activityIdSchema,
  targetCount: z.int(),
  progress: z.int(),
  startMs: z.number(),
  endMs: z.number(),
  dueDate: z.iso.date(),
  state: z.enum(['open', 'done', 'expired']),
  /** Counts by the id of each current member. The rest of `progress` is from former members. */
  contributions: z.record(z.string(), z.int()),
});

export type TaskGoal = z.infer<typeof taskGoalSchema>;
export type TeamTask = z.infer<typeof teamTaskSchema>;

export function getTaskState(
  { progress, targetCount, endMs }: Pick<TeamTask, 'progress' | 'targetCount' | 'endMs'>,
  nowMs: number,
): TeamTask['state'] {
  if (progress >= targetCount) return 'done';
  return nowMs < endMs ? 'open' : 'expired';
}
