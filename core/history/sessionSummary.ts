import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { Measurement, SessionRecord } from '@/core/schemas/session';

/** Sessions compete for a personal record only when all of these are equal. */
export type ResultCategory = Pick<SessionRecord, 'activity' | 'mode' | 'target' | 'variant' | 'players'>;

/** What lists, totals and personal records need of a session: no timelines. */
export interface SessionSummary
  extends
    ResultCategory,
    Pick<
      SessionRecord,
      'id' | 'startedAt' | 'localDate' | 'durationSec' | 'count' | 'score' | 'maxCombo' | 'calories'
    > {
  /** The account holder's part of `count`. */
  ownCount: number;
  measurement: Measurement | null;
  /** Higher is better. Null when the session cannot be a personal record. */
  recordValue: number | null;
}

/** A fitness test's count sums different items and their retakes, and holds and timed moves count nothing. */
export function hasComparableResult({ activity, count }: Pick<SessionRecord, 'activity' | 'count'>): boolean {
  return activity === 'workout' ? count > 0 : activity !== 'fitness-test';
}

/** In count mode the record is the shortest time to reach the target, so the value is the negated time. */
function getRecordValue(session: SessionRecord): number | null {
  if (session.mode === 'count') {
    const timeSec = session.measurement?.unit === 'seconds' ? session.measurement.value : session.durationSec;
    return session.isCompleted ? -timeSec : null;
  }
  const value = session[ACTIVITY_DEFINITIONS[session.activity].rankingField];
  return value > 0 && hasComparableResult(session) ? value : null;
}

export function summarizeSession(session: SessionRecord): SessionSummary {
  return {
    id: session.id,
    activity: session.activity,
    mode: session.mode,
    target: session.target,
    variant: session.variant,
    players: session.players,
    startedAt: session.startedAt,
    localDate: session.localDate,
    durationSec: session.durationSec,
    count: session.count,
    score: session.score,
    maxCombo: session.maxCombo,
    calories: session.calories,
    ownCount: session.playerResults[0].count,
    measurement: session.measurement ?? null,
    recordValue: getRecordValue(session),
  };
}

export function isNewRecord(summary: SessionSummary, previousBest: SessionSummary | null): boolean {
  return summary.recordValue !== null && summary.recordValue > (previousBest?.recordValue ?? -Infinity);
}
