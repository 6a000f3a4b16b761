import { BADMINTON_RULES } from './badminton/rules';
import { BASKETBALL_RULES } from './basketball/rules';
import { CURLING_RULES } from './curling/rules';
import { FITNESS_TEST_RULES } from './fitnessTest/rules';
import { FRUIT_SLICE_RULES } from './fruitSlice/rules';
import { GOALKEEPER_RULES } from './goalkeeper/rules';
import { GOLF_RULES } from './golf/rules';
import { HURDLE_RUN_RULES } from './hurdleRun/rules';
import type { ActivityId } from './ids';
import { KAYAK_RULES } from './kayak/rules';
import { MAZE_CHASE_RULES } from './mazeChase/rules';
import { OUTDOOR_RUN_RULES } from './outdoorRun/rules';
import { PARTY_RULES } from './party/rules';
import { PENALTY_KICK_RULES } from './penaltyKick/rules';
import { POSE_WALL_RULES } from './poseWall/rules';
import { ROPE_RULES } from './rope/rules';
import { RUN_IN_PLACE_RULES } from './runInPlace/rules';
import { SPEED_SKATING_RULES } from './speedSkating/rules';
import { SWIMMING_RULES } from './swimming/rules';
import { TABLE_TENNIS_RULES } from './tableTennis/rules';
import type { ActivityRules } from './types';
import { WORKOUT_RULES } from './workout/rules';

// With Metro's inline requires, each module is evaluated when its loader is first called.
export const RULES_LOADERS: Record<ActivityId, () => ActivityRules> = {
  rope: () => ROPE_RULES,
  'fruit-slice': () => FRUIT_SLICE_RULES,
  'maze-chase': () => MAZE_CHASE_RULES,
  party: () => PARTY_RULES,
  badminton: () => BADMINTON_RULES,
  'table-tennis': () => TABLE_TENNIS_RULES,
  'hurdle-run': () => HURDLE_RUN_RULES,
  goalkeeper: () => GOALKEEPER_RULES,
  'pose-wall': () => POSE_WALL_RULES,
  basketball: () => BASKETBALL_RULES,
  'penalty-kick': () => PENALTY_KICK_RULES,
  'speed-skating': () => SPEED_SKATING_RULES,
  curling: () => CURLING_RULES,
  swimming: () => SWIMMING_RULES,
  kayak: () => KAYAK_RULES,
  golf: () => GOLF_RULES,
  workout: () => WORKOUT_RULES,
  'run-in-place': () => RUN_IN_PLACE_RULES,
  'outdoor-run': () => OUTDOOR_RUN_RULES,
  'fitness-test': () => FITNESS_TEST_RULES,
};
