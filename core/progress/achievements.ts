import type { MeasureName } from './measures';

interface AchievementRule {
  /** Also the id of the record that the server writes when it grants the achievement. */
  id: string;
  measure: MeasureName;
  /** The value of the measure that unlocks the achievement. */
  target: number;
  /** Absent for a plain count. */
  unit?: 'seconds' | 'meters' | 'kilocalories';
}

const ACHIEVEMENT_GROUPS = {
  milestones: [
    { id: 'firstSession', measure: 'sessionCount', target: 1 },
    { id: 'hundredSessions', measure: 'sessionCount', target: 100 },
    { id: 'firstHour', measure: 'durationSec', target: 3600, unit: 'seconds' },
    { id: 'thousandMinutes', measure: 'durationSec', target: 60_000, unit: 'seconds' },
    { id: 'calorieTotal', measure: 'calories', target: 5000, unit: 'kilocalories' },
    { id: 'fiveActivities', measure: 'activityCount', target: 5 },
    { id: 'twentyActivities', measure: 'activityCount', target: 20 },
    { id: 'threeDayStreak', measure: 'bestStreakDays', target: 3 },
    { id: 'weekStreak', measure: 'bestStreakDays', target: 7 },
    { id: 'monthStreak', measure: 'bestStreakDays', target: 30 },
    { id: 'twoPlayerSession', measure: 'twoPlayerSessionCount', target: 1 },
    { id: 'firstPk', measure: 'pkCount', target: 1 },
    { id: 'firstArenaMatch', measure: 'arenaMatchCount', target: 1 },
  ],
  rope: [
    { id: 'thousandJumps', measure: 'jumpCount', target: 1000 },
    { id: 'tenThousandJumps', measure: 'jumpCount', target: 10_000 },
    { id: 'hundredThousandJumps', measure: 'jumpCount', target: 100_000 },
    { id: 'fastMinute', measure: 'bestMinuteJumpCount', target: 100 },
    { id: 'fasterMinute', measure: 'bestMinuteJumpCount', target: 150 },
    { id: 'jumpCombo', measure: 'bestJumpCombo', target: 200 },
  ],
  arcade: [
    { id: 'fruitTotal', measure: 'fruitCount', target: 500 },
    { id: 'fruitSwipe', measure: 'bestSwipeCount', target: 3 },
    { id: 'dotTotal', measure: 'dotCount', target: 1000 },
    { id: 'mazeLevel', measure: 'bestMazeLevel', target: 3 },
    { id: 'perfectMoves', measure: 'perfectMoveCount', target: 500 },
    { id: 'threeStars', measure: 'threeStarStageCount', target: 1 },
    { id: 'firstCrown', measure: 'firstTierThreeStarCount', target: 4 },
  ],
  funSports: [
    { id: 'badmintonWin', measure: 'badmintonWinCount', target: 1 },
    { id: 'tableTennisWin', measure: 'tableTennisWinCount', target: 1 },
    { id: 'hardRacketWin', measure: 'hardRacketWinCount', target: 1 },
    { id: 'longRally', measure: 'bestRallyShotCount', target: 12 },
    { id: 'hurdleLevel', measure: 'bestHurdleLevel', target: 5 },
    { id: 'saveTotal', measure: 'saveCount', target: 100 },
    { id: 'perfectWalls', measure: 'perfectWallCount', target: 25 },
  ],
  sportsShow: [
    { id: 'basketballWin', measure: 'basketballWinCount', target: 1 },
    { id: 'penaltyKickWin', measure: 'penaltyKickWinCount', target: 1 },
    { id: 'speedSkatingWin', measure: 'speedSkatingWinCount', target: 1 },
    { id: 'curlingWin', measure: 'curlingWinCount', target: 1 },
    { id: 'swimmingWin', measure: 'swimmingWinCount', target: 1 },
    { id: 'kayakWin', measure: 'kayakWinCount', target: 1 },
    { id: 'golfWin', measure: 'golfWinCount', target: 1 },
    { id: 'sevenEventWins', measure: 'wonEventCount', target: 7 },
  ],
  training: [
    { id: 'indoorSteps', measure: 'indoorStepCount', target: 5000 },
    { id: 'outdoorDistance', measure: 'bestOutdoorDistanceM', target: 3000, unit: 'meters' },
    { id: 'marathonDistance', measure: 'runDistanceM', target: 42_200, unit: 'meters' },
    { id: 'firstWorkout', measure: 'workoutCount', target: 1 },
    { id: 'workoutTotal', measure: 'workoutCount', target: 25 },
    { id: 'firstFitnessTest', measure: 'fitnessTestCount', target: 1 },
    { id: 'testSitUps', measure: 'bestTestSitUpCount', target: 30 },
  ],
} as const satisfies Record<string, readonly AchievementRule[]>;

export type AchievementGroup = keyof typeof ACHIEVEMENT_GROUPS;
export type AchievementId = (typeof ACHIEVEMENT_GROUPS)[AchievementGroup][number]['id'];

export interface Achievement extends AchievementRule {
  id: AchievementId;
  group: AchievementGroup;
}

export const ACHIEVEMENT_GROUP_NAMES = Object.keys(ACHIEVEMENT_GROUPS) as AchievementGroup[];

export const ACHIEVEMENTS: readonly Achievement[] = ACHIEVEMENT_GROUP_NAMES.flatMap((group) =>
  ACHIEVEMENT_GROUPS[group].map((rule) => ({ ...rule, group })),
);
