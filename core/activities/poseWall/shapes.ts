import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT, createPosture, mirrorPosture, type Posture } from '@/core/animation/posture';

const RELAXED_STANCE = setFeet(0.09, ANKLE_HEIGHT, 0);
const WIDE_STANCE: Partial<Posture> = { hip: [0, 0.495, 0], ...setFeet(0.21, ANKLE_HEIGHT, 0) };
const SQUAT_STANCE: Partial<Posture> = { hip: [0, 0.37, -0.05], ...setFeet(0.18, ANKLE_HEIGHT, 0) };
const LEFT_LEG_RAISED: Partial<Posture> = { leftFoot: [-0.31, 0.115, 0], rightFoot: [0.04, ANKLE_HEIGHT, 0] };
const LEVEL_ARMS = setHands(0.33, 0, 0);
const RAISED_ARMS = setHands(0.225, 0.24, 0);
const DIAGONAL_ARMS: Partial<Posture> = { leftHand: [-0.26, -0.2, 0], rightHand: [0.23, 0.235, 0] };

const T_SHAPE = createPosture({ ...RELAXED_STANCE, ...LEVEL_ARMS });
const Y_SHAPE = createPosture({ ...RELAXED_STANCE, ...RAISED_ARMS });
const SIGNPOST = createPosture({ ...RELAXED_STANCE, rightHand: [0.33, 0, 0] });
const DIAGONAL = createPosture({ ...RELAXED_STANCE, ...DIAGONAL_ARMS });
const STAR = createPosture({ ...WIDE_STANCE, ...RAISED_ARMS });
const FLEX = createPosture({ ...WIDE_STANCE, ...setHands(0.17, 0.16, 0) });
const WAVE = createPosture({ ...WIDE_STANCE, rightHand: [0.07, 0.32, 0] });
const SUMO = createPosture({ ...SQUAT_STANCE, ...LEVEL_ARMS });

const AIRPLANE = createPosture({
  ...WIDE_STANCE,
  rollDeg: -20,
  leftHand: [-0.3, -0.13, 0],
  rightHand: [0.3, 0.13, 0],
});

const ARCH = createPosture({
  ...RELAXED_STANCE,
  rollDeg: 18,
  leftHand: [-0.2, -0.26, 0],
  rightHand: [0.19, 0.27, 0],
});

const SIDE_KICK = createPosture({ ...LEFT_LEG_RAISED, ...LEVEL_ARMS, rollDeg: 8 });
const WEIGHTLIFTER = createPosture({ ...SQUAT_STANCE, ...RAISED_ARMS });
const DANCER = createPosture({ ...LEFT_LEG_RAISED, ...RAISED_ARMS, rollDeg: 10 });

/** In order of difficulty. None is the L of the hands-free pause control. */
export const SOLO_SHAPES: readonly Posture[] = [
  T_SHAPE,
  Y_SHAPE,
  SIGNPOST,
  DIAGONAL,
  STAR,
  FLEX,
  WAVE,
  SUMO,
  AIRPLANE,
  ARCH,
  SIDE_KICK,
  WEIGHTLIFTER,
  DANCER,
];

function createPair(left: Posture, right = left): readonly Posture[] {
  return [left, mirrorPosture(right)];
}

/** In order of difficulty. The inner hands of each pair meet, which joins the two figures into one cut-out. */
export const PAIR_SHAPES = [
  createPair(T_SHAPE),
  createPair(DIAGONAL),
  createPair(SIGNPOST, T_SHAPE),
  createPair(Y_SHAPE),
  createPair(STAR, DIAGONAL),
  createPair(ARCH),
  createPair(SUMO),
  createPair(AIRPLANE),
  createPair(SIDE_KICK, SIGNPOST),
  createPair(WEIGHTLIFTER, AIRPLANE),
  createPair(SIDE_KICK),
  createPair(DANCER, ARCH),
];
