import type { Random } from '@/core/math/random';

/** A hurdle is jumped, a banner is ducked and a barrier is passed in another lane. */
export type Obstacle = 'hurdle' | 'banner' | 'barrier';

export interface ObstacleRow {
  index: number;
  distanceM: number;
  /** By lane index, from the left. */
  obstacles: readonly (Obstacle | null)[];
  /** Set when the runner reaches the row. */
  crossing: { timeMs: number; laneIndex: number } | null;
  outcome: 'cleared' | 'crashed' | null;
}

interface Coin {
  distanceM: number;
  laneIndex: number;
}

/** The part of an endless track that is in view. */
export interface Course {
  random: Random;
  rows: ObstacleRow[];
  coins: Coin[];
  nextRowIndex: number;
  nextRowDistanceM: number;
}

type Pattern = ObstacleRow['obstacles'];

export const LANE_COUNT = 3;
export const CENTER_LANE_INDEX = 1;
export const VIEW_DISTANCE_M = 44;
const FIRST_ROW_DISTANCE_M = 26;
const RETAINED_DISTANCE_M = 4;
const ROWS_PER_LEVEL = 6;
const ROW_SPACING_M = { initial: 22, perLevel: -2, minimum: 14 };
const COIN_OFFSETS_M = [6, 7.6, 9.2];

/** The first rows teach one movement each. */
const OPENING_PATTERNS: readonly Pattern[] = [
  ['hurdle', 'hurdle', 'hurdle'],
  ['banner', 'banner', 'banner'],
  [null, 'barrier', null],
];
/** In order of difficulty; each level adds `PATTERNS_PER_LEVEL` of them. */
const PATTERNS: readonly Pattern[] = [
  ...OPENING_PATTERNS,
  ['barrier', 'hurdle', 'hurdle'],
  ['barrier', 'barrier', null],
  ['barrier', 'banner', 'banner'],
  ['barrier', 'hurdle', 'barrier'],
  ['hurdle', 'barrier', 'banner'],
  ['barrier', 'banner', 'barrier'],
  ['barrier', 'barrier', 'hurdle'],
];
const PATTERNS_PER_LEVEL = 3;

export function getLevel(rowIndex: number): number {
  return 1 + Math.floor(rowIndex / ROWS_PER_LEVEL);
}

function appendRow(course: Course): void {
  const { random, nextRowIndex: index, nextRowDistanceM: distanceM } = course;
  const level = getLevel(index);
  const pattern = OPENING_PATTERNS[index] ?? random.pickItem(PATTERNS.slice(0, level * PATTERNS_PER_LEVEL));
  const obstacles = random.getNumber() < 0.5 ? pattern : [...pattern].reverse();
  const laneIndex = random.getInteger(0, LANE_COUNT - 1);
  course.rows.push({ index, distanceM, obstacles, crossing: null, outcome: null });
  course.coins.push(...COIN_OFFSETS_M.map((offsetM) => ({ distanceM: distanceM + offsetM, laneIndex })));
  course.nextRowIndex += 1;
  course.nextRowDistanceM += Math.max(
    ROW_SPACING_M.minimum,
    ROW_SPACING_M.initial + ROW_SPACING_M.perLevel * (level - 1),
  );
}

/** Adds the rows that come into view from `distanceM` and removes those that have left it. */
export function extendCourse(course: Course, distanceM: number): void {
  while (course.nextRowDistanceM < distanceM + VIEW_DISTANCE_M) appendRow(course);
  if (course.rows[0].outcome && course.rows[0].distanceM < distanceM - RETAINED_DISTANCE_M)
    course.rows.shift();
}

export function createCourse(random: Random): Course {
  const course: Course = {
    random,
    rows: [],
    coins: [],
    nextRowIndex: 0,
    nextRowDistanceM: FIRST_ROW_DISTANCE_M,
  };
  extendCourse(course, 0);
  return course;
}
