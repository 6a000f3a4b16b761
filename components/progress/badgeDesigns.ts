import * as emblems from '@/assets/art/badges/emblems';
import type { BADGE_TONES } from '@/assets/art/badges/frames';
import { CROWN_ART } from '@/assets/art/crown';
import { FOOTBALL_ART } from '@/assets/art/football';
import { FRUIT_ART } from '@/assets/art/fruit';
import {
  GLOVE_ART,
  PADDLE_ART,
  RACKET_ART,
  SHUTTLE_ART,
  TABLE_TENNIS_BALL_ART,
} from '@/assets/art/funSports/equipment';
import { GOAL_ART, TABLE_ART, WALL_ART } from '@/assets/art/funSports/illustrations';
import { HURDLE_ART } from '@/assets/art/funSports/track';
import * as tiles from '@/assets/art/homeTiles';
import { HOPPER_ART } from '@/assets/art/mazeChase';
import { HEART_ART, STAR_ART } from '@/assets/art/pickups';
import { BASKETBALL_ART, createStoneArt } from '@/assets/art/sportsShow/equipment';
import {
  HOOP_ART,
  HOUSE_ART,
  KAYAK_ART,
  KAYAK_PADDLE_ART,
  WAVES_ART,
} from '@/assets/art/sportsShow/illustrations';
import { COLORS } from '@/constants/theme';
import type { AchievementId } from '@/core/progress/achievements';
import type { VectorArt } from '@/types/vectorArt';

export type BadgeLayer = readonly [
  art: VectorArt,
  scale: number,
  x?: number,
  y?: number,
  rotationDeg?: number,
];
type BadgeDesign = readonly [tone: keyof typeof BADGE_TONES, ...layers: BadgeLayer[]];

const HOST_ART = emblems.createPlayerArt(COLORS.danger);
const GUEST_ART = emblems.createPlayerArt(COLORS.secondPlayer);
const SHOE_ART = tiles.RUNNING_TILE_ART;
const STOPWATCH_ART = tiles.FITNESS_TEST_TILE_ART;

export const BADGE_DESIGNS: Record<AchievementId, BadgeDesign> = {
  firstSession: ['green', [SHOE_ART, 0.58, 0, 2, -22], [emblems.SPARKLE_ART, 0.16, 16, -20]],
  hundredSessions: ['pink', [HEART_ART, 0.58, 0, 2], [emblems.BOLT_ART, 0.28, 0, 1]],
  firstHour: ['blue', [emblems.HOURGLASS_ART, 0.54]],
  thousandMinutes: ['gold', [emblems.HOURGLASS_ART, 0.48, -4, -2, -18], [STAR_ART, 0.3, 16, 13]],
  calorieTotal: [
    'red',
    [emblems.FLAME_ART, 0.32, -17, 8, -18],
    [emblems.FLAME_ART, 0.32, 17, 8, 18],
    [emblems.FLAME_ART, 0.54, 0, -2],
  ],
  fiveActivities: ['teal', [emblems.COMPASS_ART, 0.56]],
  twentyActivities: [
    'gold',
    [FOOTBALL_ART, 0.31, -14, 10],
    [BASKETBALL_ART, 0.31, 14, 10],
    [FRUIT_ART.watermelon.whole, 0.32, 0, -14],
  ],
  threeDayStreak: ['orange', [emblems.FLAME_ART, 0.56, 0, -1]],
  weekStreak: ['violet', [emblems.CALENDAR_ART, 0.53]],
  monthStreak: ['gold', [emblems.CALENDAR_ART, 0.46, -4, -3, -8], [emblems.FLAME_ART, 0.36, 16, 10]],
  twoPlayerSession: ['violet', [HOST_ART, 0.46, -13, -1], [GUEST_ART, 0.46, 13, -1]],
  firstPk: ['red', [HOST_ART, 0.32, -20, -3], [GUEST_ART, 0.32, 20, 3], [emblems.BOLT_ART, 0.48]],
  firstArenaMatch: ['blue', [emblems.PODIUM_ART, 0.54, 0, 4], [STAR_ART, 0.22, 0, -20]],

  thousandJumps: ['blue', [tiles.ROPE_TILE_ART, 0.64]],
  tenThousandJumps: ['violet', [emblems.SPRING_ART, 0.38, 0, 16], [SHOE_ART, 0.5, 0, -10]],
  hundredThousandJumps: ['gold', [emblems.MOON_ART, 0.6, -1, 1], [emblems.SPARKLE_ART, 0.24, 14, -13]],
  fastMinute: ['teal', [STOPWATCH_ART, 0.62, 0, -1]],
  fasterMinute: ['red', [STOPWATCH_ART, 0.55, -7, -2, -12], [emblems.BOLT_ART, 0.48, 16, 6]],
  jumpCombo: ['green', [emblems.INFINITY_ART, 0.64]],

  fruitTotal: [
    'green',
    [FRUIT_ART.pineapple.whole, 0.52, 0, -6],
    [FRUIT_ART.orange.whole, 0.34, -16, 13],
    [FRUIT_ART.strawberry.whole, 0.34, 16, 14],
  ],
  fruitSwipe: ['teal', [tiles.FRUIT_SLICE_TILE_ART, 0.66]],
  dotTotal: [
    'violet',
    [HOPPER_ART.ears, 0.5, 0, -8],
    [[...HOPPER_ART.body, ...HOPPER_ART.face, ...HOPPER_ART.mouth], 0.5, 0, 8],
    [emblems.SPARKLE_ART, 0.14, 25, -22],
  ],
  mazeLevel: ['blue', [tiles.MAZE_CHASE_TILE_ART, 0.64]],
  perfectMoves: ['pink', [emblems.NOTES_ART, 0.6]],
  threeStars: ['violet', [STAR_ART, 0.3, -19, 13, -15], [STAR_ART, 0.3, 19, 13, 15], [STAR_ART, 0.44, 0, -8]],
  firstCrown: ['gold', [CROWN_ART, 0.64]],

  badmintonWin: ['green', [SHUTTLE_ART, 0.56, 0, -3, 35]],
  tableTennisWin: ['blue', [PADDLE_ART, 0.56, -4, -1, -25], [TABLE_TENNIS_BALL_ART, 0.16, 19, -15]],
  hardRacketWin: [
    'gold',
    [RACKET_ART, 0.62, 6, -1, 32],
    [RACKET_ART, 0.62, -6, -1, -32],
    [STAR_ART, 0.22, 0, 10],
  ],
  longRally: [
    'teal',
    [TABLE_ART, 0.56, 0, -1],
    [TABLE_TENNIS_BALL_ART, 0.09, -15, -17],
    [TABLE_TENNIS_BALL_ART, 0.11, -1, -24],
    [TABLE_TENNIS_BALL_ART, 0.14, 15, -18],
  ],
  hurdleLevel: ['orange', [HURDLE_ART, 0.48, 0, 2], [SHOE_ART, 0.38, 0, -16, -15]],
  saveTotal: ['violet', [GLOVE_ART, 0.56, 0, -2]],
  perfectWalls: ['pink', [WALL_ART, 0.48, 0, -3]],

  basketballWin: ['orange', [HOOP_ART, 0.54, 0, 5], [BASKETBALL_ART, 0.26, 7, -14]],
  penaltyKickWin: ['green', [GOAL_ART, 0.58, 0, 0], [FOOTBALL_ART, 0.28, 10, -4]],
  speedSkatingWin: ['blue', [emblems.SKATE_ART, 0.54]],
  curlingWin: ['violet', [HOUSE_ART, 0.64, 0, 14], [createStoneArt(COLORS.highlight), 0.48, 0, -4]],
  swimmingWin: ['teal', [WAVES_ART, 0.56, 0, 14], [emblems.GOGGLES_ART, 0.56, 0, -9]],
  kayakWin: ['blue', [KAYAK_PADDLE_ART, 0.62, 0, -4, -48], [KAYAK_ART, 0.64, 0, 6], [WAVES_ART, 0.48, 0, 18]],
  golfWin: ['green', [tiles.SPORTS_SHOW_TILE_ART, 0.58, 0, -3]],
  sevenEventWins: ['gold', [emblems.TROPHY_ART, 0.56, 0, 2]],

  indoorSteps: ['blue', [emblems.COTTAGE_ART, 0.62, 0, -1], [SHOE_ART, 0.38, -1, 7]],
  outdoorDistance: ['teal', [emblems.MOUNTAINS_ART, 0.58, 0, -2]],
  marathonDistance: ['gold', [SHOE_ART, 0.56, 0, 10], [CROWN_ART, 0.3, -3, -19, -10]],
  firstWorkout: ['violet', [tiles.FITNESS_TILE_ART, 0.62]],
  workoutTotal: ['red', [emblems.DUMBBELL_ART, 0.6, 0, 0, -30]],
  firstFitnessTest: ['pink', [emblems.CLIPBOARD_ART, 0.58]],
  testSitUps: ['blue', [emblems.SIT_UP_ART, 0.56, 1, 0]],
};
