import type { CameraActivityId } from '@/core/activities/ids';

import { BADMINTON_OVERLAY } from './badminton/overlay';
import { BASKETBALL_OVERLAY } from './basketball/overlay';
import { CURLING_OVERLAY } from './curling/overlay';
import { FITNESS_TEST_OVERLAY } from './fitnessTest/overlay';
import { FRUIT_SLICE_OVERLAY } from './fruitSlice/overlay';
import { GOALKEEPER_OVERLAY } from './goalkeeper/overlay';
import { GOLF_OVERLAY } from './golf/overlay';
import { HURDLE_RUN_OVERLAY } from './hurdleRun/overlay';
import { KAYAK_OVERLAY } from './kayak/overlay';
import { MAZE_CHASE_OVERLAY } from './mazeChase/overlay';
import { PARTY_OVERLAY } from './party/overlay';
import { PENALTY_KICK_OVERLAY } from './penaltyKick/overlay';
import { POSE_WALL_OVERLAY } from './poseWall/overlay';
import { ROPE_OVERLAY } from './rope/overlay';
import { RUN_IN_PLACE_OVERLAY } from './runInPlace/overlay';
import { SPEED_SKATING_OVERLAY } from './speedSkating/overlay';
import { SWIMMING_OVERLAY } from './swimming/overlay';
import { TABLE_TENNIS_OVERLAY } from './tableTennis/overlay';
import type { ActivityOverlay } from './types';
import { WORKOUT_OVERLAY } from './workout/overlay';

// With Metro's inline requires, each module is evaluated when its loader is first called.
export const OVERLAY_LOADERS: Record<CameraActivityId, () => ActivityOverlay> = {
  rope: () => ROPE_OVERLAY,
  'fruit-slice': () => FRUIT_SLICE_OVERLAY,
  'maze-chase': () => MAZE_CHASE_OVERLAY,
  party: () => PARTY_OVERLAY,
  badminton: () => BADMINTON_OVERLAY,
  'table-tennis': () => TABLE_TENNIS_OVERLAY,
  'hurdle-run': () => HURDLE_RUN_OVERLAY,
  goalkeeper: () => GOALKEEPER_OVERLAY,
  'pose-wall': () => POSE_WALL_OVERLAY,
  basketball: () => BASKETBALL_OVERLAY,
  'penalty-kick': () => PENALTY_KICK_OVERLAY,
  'speed-skating': () => SPEED_SKATING_OVERLAY,
  curling: () => CURLING_OVERLAY,
  swimming: () => SWIMMING_OVERLAY,
  kayak: () => KAYAK_OVERLAY,
  golf: () => GOLF_OVERLAY,
  workout: () => WORKOUT_OVERLAY,
  'run-in-place': () => RUN_IN_PLACE_OVERLAY,
  'fitness-test': () => FITNESS_TEST_OVERLAY,
};
