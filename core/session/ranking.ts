import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import type { ModeSelection } from '@/core/activities/types';
import type { SessionRecord } from '@/core/schemas/session';

export const MIN_FRAME_CONFIDENCE = 0.5;
const MIN_CONFIDENT_FRAME_PERCENT = 80;
export const RATE_WINDOW_SEC = 5;

export type UnrankedReason =
  'twoPlayers' | 'tooFast' | 'noCamera' | 'lowConfidence' | 'paused' | 'incomplete';

export function getRankingValue(record: Pick<SessionRecord, 'activity' | 'count' | 'score'>): number {
  return record[ACTIVITY_DEFINITIONS[record.activity].rankingField];
}

/** Returns whether the selection equals the definition's `standardMode`, which leaderboards and PK require. */
export function isStandardMode({
  activity,
  mode,
  target,
  variant,
}: ModeSelection & { activity: ActivityId }): boolean {
  const { standardMode } = ACTIVITY_DEFINITIONS[activity];
  return standardMode?.mode === mode && standardMode.target === target && standardMode.variant === variant;
}

function hasConsistentTotals(record: SessionRecord): boolean {
  const isConsistent = (field: 'count' | 'score'): boolean => {
    const timeline = record[`${field}Timeline`];
    const playerTotal = record.playerResults.reduce((total, result) => total + result[field], 0);
    return (
      timeline.length === record.durationSec &&
      (timeline.at(-1) ?? 0) === record[field] &&
      playerTotal === record[field]
    );
  };
  const exceedsTimer = record.mode === 'timed' && record.durationSec > record.target;
  return isConsistent('count') && isConsistent('score') && !exceedsTimer;
}

/** Checks that the totals match their timelines, and that no 5 s of them are faster than a person moves. */
export function isWithinRateLimit(record: SessionRecord): boolean {
  const { maxCountPerSec, maxScorePerSec, inputSource } = ACTIVITY_DEFINITIONS[record.activity];
  // A pedometer delivers the steps of a locked screen in one batch, so only its overall average is known.
  const windowSec =
    inputSource === 'pedometer' ? record.durationSec : Math.min(RATE_WINDOW_SEC, record.durationSec);
  const maxWindowCount = maxCountPerSec * windowSec * record.players;
  return (
    hasConsistentTotals(record) &&
    record.score <= maxScorePerSec * record.durationSec * record.players &&
    record.countTimeline.every(
      (count, index, timeline) => count - (timeline[index - windowSec] ?? 0) <= maxWindowCount,
    )
  );
}

function hasConfidentPoses({ frameCount, confidentFrameCount }: SessionRecord): boolean {
  const isPlausible = frameCount > 0 && confidentFrameCount <= frameCount;
  return isPlausible && confidentFrameCount * 100 >= frameCount * MIN_CONFIDENT_FRAME_PERCENT;
}

/** Returns why a session is unranked, or null when it is ranked. */
export function getUnrankedReason(record: SessionRecord): UnrankedReason | null {
  if (record.players !== 1) return 'twoPlayers';
  if (!isWithinRateLimit(record)) return 'tooFast';
  if (ACTIVITY_DEFINITIONS[record.activity].inputSource !== 'camera') return 'noCamera';
  if (!record.isCompleted) return 'incomplete';
  if (record.pauseCount > 0) return 'paused';
  return hasConfidentPoses(record) ? null : 'lowConfidence';
}
