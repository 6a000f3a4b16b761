import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import {
  ANKLE_HEIGHT,
  createPosture,
  HIP_HEIGHT,
  mirrorPosture,
  type Posture,
} from '@/core/animation/posture';
import { projectPosture, PROPORTIONS } from '@/core/animation/projectPosture';
import type { Point } from '@/core/math/geometry';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import type { Pose, Side } from '@/core/pose/types';

/** `targets` are touched with the hands; `armPose` judges the arms and trunk, and `bodyPose` the legs too. */
type MoveKind = 'targets' | 'armPose' | 'bodyPose';

export interface Move {
  name: MoveName;
  kind: MoveKind;
  posture: Posture;
  /** In body heights from the shoulder centre of the standing figure, as are `targets`. */
  pose: Pose;
  targets: readonly Point[];
}

interface MoveDefinition {
  kind: MoveKind;
  posture: Posture;
  targetSides: readonly Side[];
}

const UNIT_PLACEMENT = { x: 0, floorY: HIP_HEIGHT + PROPORTIONS.torso, bodyHeight: 1 };
const LOW_STANCE: Partial<Posture> = { hip: [0, 0.38, -0.05], ...setFeet(0.15, ANKLE_HEIGHT, 0) };
const LEVEL_ARMS = setHands(0.33, 0, 0);
const RAISED_ARMS = setHands(0.2, 0.26, 0);
const FLEXED_ARMS = setHands(0.16, 0.15, 0);

export const READY_POSTURE = createPosture({
  ...setFeet(0.09, ANKLE_HEIGHT, 0),
  ...setHands(0.04, -0.21, 0.14),
});

function defineMove(
  kind: MoveKind,
  overrides: Partial<Posture>,
  targetSides: readonly Side[] = [],
): MoveDefinition {
  return { kind, targetSides, posture: { ...READY_POSTURE, ...overrides } };
}

/** One-sided moves are defined towards the screen's right. */
const MOVE_DEFINITIONS = {
  high: defineMove('targets', { rightHand: [0.17, 0.24, 0] }, ['right']),
  side: defineMove('targets', { rightHand: [0.28, -0.02, 0] }, ['right']),
  low: defineMove(
    'targets',
    { ...LOW_STANCE, hip: [0.03, 0.43, -0.04], rollDeg: 14, rightHand: [0.11, -0.3, 0] },
    ['right'],
  ),
  highs: defineMove('targets', setHands(0.17, 0.24, 0), SIDES),
  sides: defineMove('targets', setHands(0.28, -0.02, 0), SIDES),
  lows: defineMove('targets', { ...LOW_STANCE, ...setHands(0.17, -0.28, 0) }, SIDES),
  clap: defineMove('targets', setHands(-0.045, 0.28, 0), SIDES),
  clock: defineMove('targets', { leftHand: [-0.28, -0.02, 0], rightHand: [0.17, 0.24, 0] }, SIDES),
  wings: defineMove('armPose', LEVEL_ARMS),
  cheer: defineMove('armPose', RAISED_ARMS),
  flex: defineMove('armPose', FLEXED_ARMS),
  disco: defineMove('armPose', { leftHand: [-0.19, -0.27, 0], rightHand: [0.2, 0.26, 0] }),
  sway: defineMove('armPose', { rollDeg: 13, leftHand: [0.13, 0.3, 0], rightHand: [0.19, 0.27, 0] }),
  star: defineMove('bodyPose', { hip: [0, 0.495, 0], ...setFeet(0.21, ANKLE_HEIGHT, 0), ...RAISED_ARMS }),
  sumo: defineMove('bodyPose', { ...LOW_STANCE, ...FLEXED_ARMS }),
  surf: defineMove('bodyPose', {
    ...LOW_STANCE,
    rollDeg: 14,
    leftHand: [-0.31, 0.11, 0],
    rightHand: [0.31, -0.11, 0],
  }),
  crane: defineMove('bodyPose', { rightFoot: [0.09, 0.23, 0.08], ...LEVEL_ARMS }),
  kick: defineMove('bodyPose', { rightFoot: [0.31, 0.115, 0], rollDeg: -8, ...FLEXED_ARMS }),
};

export type MoveName = keyof typeof MOVE_DEFINITIONS;

export function isMoveName(value: string): value is MoveName {
  return value in MOVE_DEFINITIONS;
}

export function createMove(name: MoveName, isMirrored: boolean): Move {
  const definition = MOVE_DEFINITIONS[name];
  const posture = isMirrored ? mirrorPosture(definition.posture) : definition.posture;
  const unmirroredPose = projectPosture(definition.posture, UNIT_PLACEMENT);
  const targets = definition.targetSides.map((side) => {
    const { x, y } = unmirroredPose[JOINTS[side].wrist];
    return { x: isMirrored ? -x : x, y };
  });
  return { name, kind: definition.kind, posture, pose: projectPosture(posture, UNIT_PLACEMENT), targets };
}
