import type { DetectorName } from '@/core/detectors/registry';

import type { Animation } from '../animation';
import { BASKETBALL_SHOT_ANIMATION } from './basketballShot';
import { DUCK_ANIMATION } from './duck';
import { GLUTE_BRIDGE_ANIMATION } from './gluteBridge';
import { GOLF_PUTT_ANIMATION } from './golfPutt';
import { GOLF_SWING_ANIMATION } from './golfSwing';
import { HIGH_KNEES_ANIMATION } from './highKnees';
import { JUMP_ANIMATION } from './jump';
import { JUMPING_JACK_ANIMATION } from './jumpingJack';
import { KICK_ANIMATION } from './kick';
import { KNEE_TO_ELBOW_ANIMATION } from './kneeToElbow';
import { LEAN_ANIMATION } from './lean';
import { LEG_RAISE_ANIMATION } from './legRaise';
import { LONG_JUMP_ANIMATION } from './longJump';
import { LUNGE_ANIMATION } from './lunge';
import { OVERHEAD_REACH_ANIMATION } from './overheadReach';
import { PLANK_ANIMATION } from './plank';
import { PUNCH_ANIMATION } from './punch';
import { PUSH_UP_ANIMATION } from './pushUp';
import { RACKET_SWING_ANIMATION } from './racketSwing';
import { ROPE_ANIMATION } from './rope';
import { RUN_IN_PLACE_ANIMATION } from './runInPlace';
import { SIDE_BEND_ANIMATION } from './sideBend';
import { SIDE_STEP_ANIMATION } from './sideStep';
import { SIT_AND_REACH_ANIMATION } from './sitAndReach';
import { SIT_UP_ANIMATION } from './sitUp';
import { SQUAT_ANIMATION } from './squat';
import { SQUAT_JUMP_ANIMATION } from './squatJump';
import { SWIM_FREESTYLE_ANIMATION } from './swimFreestyle';
import { TOE_TOUCH_ANIMATION } from './toeTouch';
import { TREE_POSE_ANIMATION } from './treePose';
import { WALL_SIT_ANIMATION } from './wallSit';

export interface Movement {
  animation: Animation;
  /** Per loop of `animation`; a hold counts one per second. */
  repetitionCount: number;
}

/** The movement that each detector counts. */
export const MOVEMENTS: Record<DetectorName, Movement> = {
  rope: { animation: ROPE_ANIMATION, repetitionCount: 1 },
  jump: { animation: JUMP_ANIMATION, repetitionCount: 1 },
  duck: { animation: DUCK_ANIMATION, repetitionCount: 1 },
  'side-step': { animation: SIDE_STEP_ANIMATION, repetitionCount: 2 },
  lean: { animation: LEAN_ANIMATION, repetitionCount: 2 },
  'racket-swing': { animation: RACKET_SWING_ANIMATION, repetitionCount: 1 },
  kick: { animation: KICK_ANIMATION, repetitionCount: 1 },
  'golf-swing': { animation: GOLF_SWING_ANIMATION, repetitionCount: 1 },
  'golf-putt': { animation: GOLF_PUTT_ANIMATION, repetitionCount: 1 },
  'basketball-shot': { animation: BASKETBALL_SHOT_ANIMATION, repetitionCount: 1 },
  'swim-freestyle': { animation: SWIM_FREESTYLE_ANIMATION, repetitionCount: 2 },
  punch: { animation: PUNCH_ANIMATION, repetitionCount: 2 },
  'jumping-jack': { animation: JUMPING_JACK_ANIMATION, repetitionCount: 1 },
  squat: { animation: SQUAT_ANIMATION, repetitionCount: 1 },
  'squat-jump': { animation: SQUAT_JUMP_ANIMATION, repetitionCount: 1 },
  'sit-up': { animation: SIT_UP_ANIMATION, repetitionCount: 1 },
  'push-up': { animation: PUSH_UP_ANIMATION, repetitionCount: 1 },
  'high-knees': { animation: HIGH_KNEES_ANIMATION, repetitionCount: 2 },
  'run-in-place': { animation: RUN_IN_PLACE_ANIMATION, repetitionCount: 2 },
  lunge: { animation: LUNGE_ANIMATION, repetitionCount: 2 },
  'toe-touch': { animation: TOE_TOUCH_ANIMATION, repetitionCount: 1 },
  'knee-to-elbow': { animation: KNEE_TO_ELBOW_ANIMATION, repetitionCount: 2 },
  'glute-bridge': { animation: GLUTE_BRIDGE_ANIMATION, repetitionCount: 1 },
  'side-bend': { animation: SIDE_BEND_ANIMATION, repetitionCount: 2 },
  'leg-raise': { animation: LEG_RAISE_ANIMATION, repetitionCount: 1 },
  plank: { animation: PLANK_ANIMATION, repetitionCount: 3 },
  'wall-sit': { animation: WALL_SIT_ANIMATION, repetitionCount: 3 },
  'tree-pose': { animation: TREE_POSE_ANIMATION, repetitionCount: 3 },
  'overhead-reach': { animation: OVERHEAD_REACH_ANIMATION, repetitionCount: 3 },
  'long-jump': { animation: LONG_JUMP_ANIMATION, repetitionCount: 1 },
  'sit-and-reach': { animation: SIT_AND_REACH_ANIMATION, repetitionCount: 1 },
};
