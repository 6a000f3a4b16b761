import { randomUUID } from 'node:crypto';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { MealEntry } from '@/core/schemas/meal';
import type { SessionRecord } from '@/core/schemas/session';

/** Returns a ranked 60 s rope session of 50 jumps. Timelines and player results follow the overrides. */
export function createSampleSession(overrides: Partial<SessionRecord> = {}): SessionRecord {
  const { count = 50, score = count, durationSec = 60, startedAt = '2026-03-02T10:00:00.000Z' } = overrides;
  const playerResult = { count, score, maxCombo: overrides.maxCombo ?? count, missCount: 0 };
  const createTimeline = (total: number): number[] =>
    Array.from({ length: durationSec }, (_, index) => Math.floor((total * (index + 1)) / durationSec));
  return {
    ...playerResult,
    id: randomUUID(),
    activity: 'rope',
    mode: 'timed',
    target: 60,
    variant: '',
    players: 1,
    playerMode: 'solo',
    startedAt,
    localDate: startedAt.slice(0, 10),
    durationSec,
    isCompleted: true,
    calories: durationSec / 5,
    seed: 1,
    rulesVersion: ACTIVITY_DEFINITIONS[overrides.activity ?? 'rope'].rulesVersion,
    countTimeline: createTimeline(count),
    scoreTimeline: createTimeline(score),
    frameCount: durationSec * 30,
    confidentFrameCount: durationSec * 30,
    pauseCount: 0,
    playerResults: [playerResult],
    statistics: {},
    ...overrides,
  };
}

export function createSampleMeal(overrides: Partial<MealEntry> = {}): MealEntry {
  return {
    id: randomUUID(),
    date: '2026-03-02',
    name: 'Noodles',
    kcal: 500,
    createdAt: '2026-03-02T12:00:00.000Z',
    ...overrides,
  };
}
