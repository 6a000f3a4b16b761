import { z } from 'zod';

import { activityIdSchema, type SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';

import { isCompetitiveSession } from './leaderboard';
import { publicPlayerSchema } from './publicPlayer';
import type { ShortCodeFormat } from './shortCode';

export const CHALLENGE_CODE_FORMAT: ShortCodeFormat = { length: 10, linkPath: 'pk' };
export const CHALLENGE_DURATION_DAYS = 7;
export const PK_HISTORY_LENGTH = 50;
export const PK_OUTCOMES = ['win', 'draw', 'loss'] as const;

export const pkTargetSchema = z.object({
  player: publicPlayerSchema,
  activity: activityIdSchema,
  value: z.int(),
  seed: z.uint32(),
  rulesVersion: z.int(),
  /** The cumulative value at the end of each second. */
  timeline: z.array(z.int()),
});

export const pkMatchSchema = z.object({
  id: z.string(),
  activity: activityIdSchema,
  /** Null once the rival's account is deleted. */
  rival: publicPlayerSchema.nullable(),
  ownValue: z.int(),
  rivalValue: z.int(),
  outcome: z.enum(PK_OUTCOMES),
  playedAtMs: z.number(),
});

export const pkTotalsSchema = z.record(z.enum(PK_OUTCOMES), z.int());

export type PkOutcome = (typeof PK_OUTCOMES)[number];
export type PkTarget = z.infer<typeof pkTargetSchema>;
export type PkMatch = z.infer<typeof pkMatchSchema>;
export type PkTotals = z.infer<typeof pkTotalsSchema>;

export interface RecordKey {
  userId: string;
  sessionId: string;
}

/** A PK's target id is either this or a challenge code. */
export function formatRecordId({ userId, sessionId }: RecordKey): string {
  return `${userId}_${sessionId}`;
}

export function parseRecordId(targetId: string): RecordKey | null {
  const match = /^(?!__)([\w-]{1,128})_([\da-fA-F-]{36})$/.exec(targetId);
  return match && { userId: match[1], sessionId: match[2] };
}

export function compareValues(ownValue: number, rivalValue: number): PkOutcome {
  if (ownValue === rivalValue) return 'draw';
  return ownValue > rivalValue ? 'win' : 'loss';
}

/** Returns null unless `session` is ranked and was played under the conditions of `target`. */
export function decidePkOutcome(session: SessionRecord, target: PkTarget): PkOutcome | null {
  const hasSameConditions =
    session.activity === target.activity &&
    session.seed === target.seed &&
    session.rulesVersion === target.rulesVersion;
  return hasSameConditions && isCompetitiveSession(session)
    ? compareValues(getRankingValue(session), target.value)
    : null;
}
