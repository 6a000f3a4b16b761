import { RUNNING_IDS, SPORTS_SHOW_IDS, type ActivityId } from '@/core/activities/ids';
import { PARTY_TIERS, STAGE_IDS } from '@/core/activities/party/stages';

import type { Measure } from './types';

const RACKET_SPORT_IDS = ['badminton', 'table-tennis'] as const;

function defineWinCount(activity: ActivityId): Measure {
  return { sum: { statistic: 'wins' }, where: { activity: [activity], players: [1] } };
}

/** The names are keys of stored counters, so a measure whose meaning changes needs a new name. */
export const MEASURES = {
  sessionCount: { sum: 'sessionCount' },
  durationSec: { sum: 'durationSec' },
  calories: { sum: 'calories' },
  activityCount: { distinct: 'activity' },
  twoPlayerSessionCount: { sum: 'sessionCount', where: { players: [2] } },
  pkCount: { sum: 'sessionCount', where: { isCompleted: [true] }, requiredField: 'pkTargetId' },
  arenaMatchCount: { sum: 'sessionCount', requiredField: 'arenaRoomId' },

  jumpCount: { sum: 'count', where: { activity: ['rope'] } },
  bestMinuteJumpCount: { max: 'count', where: { activity: ['rope'], mode: ['timed'], target: [60] } },
  bestJumpCombo: { max: 'maxCombo', where: { activity: ['rope'] } },

  fruitCount: { sum: 'count', where: { activity: ['fruit-slice'] } },
  bestSwipeCount: { max: { statistic: 'bestSwipeCount' }, where: { activity: ['fruit-slice'] } },
  dotCount: { sum: 'count', where: { activity: ['maze-chase'] } },
  bestMazeLevel: { max: { statistic: 'level' }, where: { activity: ['maze-chase'] } },

  perfectMoveCount: { sum: { statistic: 'perfectCount' }, where: { activity: ['party'] } },
  threeStarStageCount: {
    distinct: 'variant',
    where: { activity: ['party'], variant: STAGE_IDS },
    minimumStatistics: { stars: 3 },
  },
  firstTierThreeStarCount: {
    distinct: 'variant',
    where: { activity: ['party'], variant: PARTY_TIERS[0] },
    minimumStatistics: { stars: 3 },
  },

  badmintonWinCount: defineWinCount('badminton'),
  tableTennisWinCount: defineWinCount('table-tennis'),
  hardRacketWinCount: {
    sum: { statistic: 'wins' },
    where: { activity: RACKET_SPORT_IDS, variant: ['hard'], players: [1] },
  },
  bestRallyShotCount: { max: { statistic: 'longestRally' }, where: { activity: RACKET_SPORT_IDS } },
  bestHurdleLevel: { max: { statistic: 'level' }, where: { activity: ['hurdle-run'] } },
  saveCount: { sum: 'count', where: { activity: ['goalkeeper'] } },
  perfectWallCount: { sum: { statistic: 'perfectWalls' }, where: { activity: ['pose-wall'] } },

  basketballWinCount: defineWinCount('basketball'),
  penaltyKickWinCount: defineWinCount('penalty-kick'),
  speedSkatingWinCount: defineWinCount('speed-skating'),
  curlingWinCount: defineWinCount('curling'),
  swimmingWinCount: defineWinCount('swimming'),
  kayakWinCount: defineWinCount('kayak'),
  golfWinCount: defineWinCount('golf'),
  wonEventCount: {
    distinct: 'activity',
    where: { activity: SPORTS_SHOW_IDS },
    minimumStatistics: { wins: 1 },
  },

  indoorStepCount: { sum: 'count', where: { activity: ['run-in-place'] } },
  bestOutdoorDistanceM: {
    max: { statistic: 'distanceM' },
    bucketSize: 50,
    where: { activity: ['outdoor-run'] },
  },
  runDistanceM: { sum: { statistic: 'distanceM' }, where: { activity: RUNNING_IDS } },

  workoutCount: {
    sum: 'sessionCount',
    where: { activity: ['workout'], isCompleted: [true] },
    minimumStatistics: { finishedMoveCount: 1 },
  },
  fitnessTestCount: { sum: 'sessionCount', where: { activity: ['fitness-test'], isCompleted: [true] } },
  bestTestSitUpCount: { max: { statistic: 'sit-up' }, where: { activity: ['fitness-test'] } },
} satisfies Record<string, Measure>;

/** The longest run of days that reached the daily goal. It depends on whole days, not on single sessions. */
export const STREAK_MEASURE = 'bestStreakDays';

export type MeasureName = keyof typeof MEASURES | typeof STREAK_MEASURE;
