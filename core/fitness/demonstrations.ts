import type { Demonstration } from '@/core/animation/demonstration';
import {
  BIRD_DOG_ANIMATION,
  CHILD_POSE_ANIMATION,
  DONKEY_KICK_ANIMATION,
  LOW_LUNGE_ANIMATION,
} from '@/core/animation/exercises/kneeling';
import {
  BURPEE_ANIMATION,
  COBRA_ANIMATION,
  DOWNWARD_DOG_ANIMATION,
  INCHWORM_ANIMATION,
  MOUNTAIN_CLIMBER_ANIMATION,
  SUPERMAN_ANIMATION,
} from '@/core/animation/exercises/prone';
import {
  ARM_CIRCLE_ANIMATION,
  BUTT_KICK_ANIMATION,
  FRONT_KICK_ANIMATION,
  QUAD_STRETCH_ANIMATION,
  REST_ANIMATION,
  SKATER_ANIMATION,
  TUCK_JUMP_ANIMATION,
} from '@/core/animation/exercises/standing';
import {
  BICYCLE_CRUNCH_ANIMATION,
  BOAT_ANIMATION,
  DEAD_BUG_ANIMATION,
  FLUTTER_KICK_ANIMATION,
} from '@/core/animation/exercises/supine';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { GLUTE_BRIDGE_ANIMATION } from '@/core/animation/movements/gluteBridge';
import { HIGH_KNEES_ANIMATION } from '@/core/animation/movements/highKnees';
import { JUMPING_JACK_ANIMATION } from '@/core/animation/movements/jumpingJack';
import { KNEE_TO_ELBOW_ANIMATION } from '@/core/animation/movements/kneeToElbow';
import { LEG_RAISE_ANIMATION } from '@/core/animation/movements/legRaise';
import { LUNGE_ANIMATION } from '@/core/animation/movements/lunge';
import { OVERHEAD_REACH_ANIMATION } from '@/core/animation/movements/overheadReach';
import { PLANK_ANIMATION } from '@/core/animation/movements/plank';
import { PUNCH_ANIMATION } from '@/core/animation/movements/punch';
import { PUSH_UP_ANIMATION } from '@/core/animation/movements/pushUp';
import { ROPE_ANIMATION } from '@/core/animation/movements/rope';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';
import { SIDE_BEND_ANIMATION } from '@/core/animation/movements/sideBend';
import { SIDE_STEP_ANIMATION } from '@/core/animation/movements/sideStep';
import { SIT_AND_REACH_ANIMATION } from '@/core/animation/movements/sitAndReach';
import { SIT_UP_ANIMATION } from '@/core/animation/movements/sitUp';
import { SQUAT_ANIMATION } from '@/core/animation/movements/squat';
import { SQUAT_JUMP_ANIMATION } from '@/core/animation/movements/squatJump';
import { TOE_TOUCH_ANIMATION } from '@/core/animation/movements/toeTouch';
import { TREE_POSE_ANIMATION } from '@/core/animation/movements/treePose';
import { WALL_SIT_ANIMATION } from '@/core/animation/movements/wallSit';

import type { ExerciseName } from './exercises';

/** Knee height and squat depth are easier to see in profile; their detectors accept any view. */
const PROFILE_YAW_DEG = 75;

export const DEMONSTRATIONS: Record<ExerciseName, Demonstration> = {
  rest: { animation: REST_ANIMATION, stillTimeMs: 1800 },
  rope: { animation: ROPE_ANIMATION, stillTimeMs: 250, equipment: 'rope' },
  'jumping-jack': { animation: JUMPING_JACK_ANIMATION, stillTimeMs: 380 },
  'high-knees': { animation: turnAnimation(HIGH_KNEES_ANIMATION, PROFILE_YAW_DEG), stillTimeMs: 225 },
  'run-in-place': { animation: turnAnimation(RUN_IN_PLACE_ANIMATION, PROFILE_YAW_DEG), stillTimeMs: 180 },
  squat: { animation: turnAnimation(SQUAT_ANIMATION, PROFILE_YAW_DEG), stillTimeMs: 1100 },
  'squat-jump': { animation: turnAnimation(SQUAT_JUMP_ANIMATION, PROFILE_YAW_DEG), stillTimeMs: 940 },
  lunge: { animation: LUNGE_ANIMATION, stillTimeMs: 1200 },
  punch: { animation: PUNCH_ANIMATION, stillTimeMs: 350, isFrontView: true },
  'front-kick': { animation: FRONT_KICK_ANIMATION, stillTimeMs: 700 },
  'side-step': { animation: SIDE_STEP_ANIMATION, stillTimeMs: 800 },
  'knee-to-elbow': { animation: KNEE_TO_ELBOW_ANIMATION, stillTimeMs: 500, isFrontView: true },
  'side-bend': { animation: SIDE_BEND_ANIMATION, stillTimeMs: 1000 },
  'toe-touch': { animation: TOE_TOUCH_ANIMATION, stillTimeMs: 1200 },
  'sit-up': { animation: SIT_UP_ANIMATION, stillTimeMs: 750, equipment: 'mat' },
  'glute-bridge': { animation: GLUTE_BRIDGE_ANIMATION, stillTimeMs: 1200, equipment: 'mat' },
  'leg-raise': { animation: LEG_RAISE_ANIMATION, stillTimeMs: 1100, equipment: 'mat' },
  'push-up': { animation: PUSH_UP_ANIMATION, stillTimeMs: 0, equipment: 'mat' },
  plank: { animation: PLANK_ANIMATION, stillTimeMs: 0, equipment: 'mat' },
  'wall-sit': { animation: WALL_SIT_ANIMATION, stillTimeMs: 0, equipment: 'wall' },
  'tree-pose': { animation: TREE_POSE_ANIMATION, stillTimeMs: 0 },
  'overhead-reach': { animation: OVERHEAD_REACH_ANIMATION, stillTimeMs: 0 },
  skater: { animation: SKATER_ANIMATION, stillTimeMs: 400 },
  'tuck-jump': { animation: TUCK_JUMP_ANIMATION, stillTimeMs: 780 },
  'butt-kick': { animation: BUTT_KICK_ANIMATION, stillTimeMs: 210 },
  'arm-circle': { animation: ARM_CIRCLE_ANIMATION, stillTimeMs: 0, equipment: 'handCircles' },
  'quad-stretch': { animation: QUAD_STRETCH_ANIMATION, stillTimeMs: 1800 },
  burpee: { animation: BURPEE_ANIMATION, stillTimeMs: 800 },
  inchworm: { animation: INCHWORM_ANIMATION, stillTimeMs: 1800, equipment: 'mat' },
  'mountain-climber': { animation: MOUNTAIN_CLIMBER_ANIMATION, stillTimeMs: 0, equipment: 'mat' },
  'downward-dog': { animation: DOWNWARD_DOG_ANIMATION, stillTimeMs: 2000, equipment: 'mat' },
  'bicycle-crunch': { animation: BICYCLE_CRUNCH_ANIMATION, stillTimeMs: 900, equipment: 'mat' },
  'flutter-kick': { animation: FLUTTER_KICK_ANIMATION, stillTimeMs: 0, equipment: 'mat' },
  'dead-bug': { animation: DEAD_BUG_ANIMATION, stillTimeMs: 1000, equipment: 'mat' },
  superman: { animation: SUPERMAN_ANIMATION, stillTimeMs: 1000, equipment: 'mat' },
  cobra: { animation: COBRA_ANIMATION, stillTimeMs: 2000, equipment: 'mat' },
  'bird-dog': { animation: BIRD_DOG_ANIMATION, stillTimeMs: 4000, equipment: 'mat' },
  'donkey-kick': { animation: DONKEY_KICK_ANIMATION, stillTimeMs: 700, equipment: 'mat' },
  'child-pose': { animation: CHILD_POSE_ANIMATION, stillTimeMs: 0, equipment: 'mat' },
  'low-lunge': { animation: LOW_LUNGE_ANIMATION, stillTimeMs: 2000, equipment: 'mat' },
  boat: { animation: BOAT_ANIMATION, stillTimeMs: 0, equipment: 'mat' },
  'seated-fold': { animation: SIT_AND_REACH_ANIMATION, stillTimeMs: 2000, equipment: 'mat' },
};
