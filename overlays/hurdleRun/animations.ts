import type { Move } from '@/core/activities/hurdleRun/nextMove';
import { type Animation, mirrorAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { DUCK_ANIMATION } from '@/core/animation/movements/duck';
import { JUMP_ANIMATION } from '@/core/animation/movements/jump';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';
import { SIDE_STEP_ANIMATION } from '@/core/animation/movements/sideStep';
import { appendAnimation, sliceAnimation } from '@/core/animation/sequence';

const STEP_ANIMATION = sliceAnimation(SIDE_STEP_ANIMATION, 1, 5);

/** A cue lasts about a second, so these loops leave out the rest between repetitions. */
export const MOVE_ANIMATIONS: Record<Move, Animation> = {
  jump: sliceAnimation(JUMP_ANIMATION, 2, 4),
  duck: turnAnimation(sliceAnimation(DUCK_ANIMATION, 2, 4), 70),
  left: mirrorAnimation(STEP_ANIMATION),
  right: STEP_ANIMATION,
};

export const HOW_TO_ANIMATION = [JUMP_ANIMATION, DUCK_ANIMATION, STEP_ANIMATION]
  .flatMap((animation) => [RUN_IN_PLACE_ANIMATION, RUN_IN_PLACE_ANIMATION, animation])
  .reduce(appendAnimation);
