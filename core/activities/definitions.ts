import { BADMINTON_DEFINITION } from './badminton/definition';
import { BASKETBALL_DEFINITION } from './basketball/definition';
import { CURLING_DEFINITION } from './curling/definition';
import { FITNESS_TEST_DEFINITION } from './fitnessTest/definition';
import { FRUIT_SLICE_DEFINITION } from './fruitSlice/definition';
import { GOALKEEPER_DEFINITION } from './goalkeeper/definition';
import { GOLF_DEFINITION } from './golf/definition';
import { HURDLE_RUN_DEFINITION } from './hurdleRun/definition';
import type { ActivityId } from './ids';
import { KAYAK_DEFINITION } from './kayak/definition';
import { MAZE_CHASE_DEFINITION } from './mazeChase/definition';
import { OUTDOOR_RUN_DEFINITION } from './outdoorRun/definition';
import { PARTY_DEFINITION } from './party/definition';
import { PENALTY_KICK_DEFINITION } from './penaltyKick/definition';
import { POSE_WALL_DEFINITION } from './poseWall/definition';
import { ROPE_DEFINITION } from './rope/definition';
import { RUN_IN_PLACE_DEFINITION } from './runInPlace/definition';
import { SPEED_SKATING_DEFINITION } from './speedSkating/definition';
import { SWIMMING_DEFINITION } from './swimming/definition';
import { TABLE_TENNIS_DEFINITION } from './tableTennis/definition';
import type { ActivityDefinition } from './types';
import { WORKOUT_DEFINITION } from './workout/definition';

export const ACTIVITY_DEFINITIONS: Record<ActivityId, ActivityDefinition> = {
  rope: ROPE_DEFINITION,
  'fruit-slice': FRUIT_SLICE_DEFINITION,
  'maze-chase': MAZE_CHASE_DEFINITION,
  party: PARTY_DEFINITION,
  badminton: BADMINTON_DEFINITION,
  'table-tennis': TABLE_TENNIS_DEFINITION,
  'hurdle-run': HURDLE_RUN_DEFINITION,
  goalkeeper: GOALKEEPER_DEFINITION,
  'pose-wall': POSE_WALL_DEFINITION,
  basketball: BASKETBALL_DEFINITION,
  'penalty-kick': PENALTY_KICK_DEFINITION,
  'speed-skating': SPEED_SKATING_DEFINITION,
  curling: CURLING_DEFINITION,
  swimming: SWIMMING_DEFINITION,
  kayak: KAYAK_DEFINITION,
  golf: GOLF_DEFINITION,
  'run-in-place': RUN_IN_PLACE_DEFINITION,
  'outdoor-run': OUTDOOR_RUN_DEFINITION,
  workout: WORKOUT_DEFINITION,
  'fitness-test': FITNESS_TEST_DEFINITION,
};
