import type { BodyState } from '@/core/detectors/types';
import type { Point } from '@/core/math/geometry';
import { JOINTS } from '@/core/pose/keypoints';
import { getHipCenter, getShoulderCenter } from '@/core/pose/measurements';
import { MIN_KEYPOINT_SCORE } from '@/core/pose/plausibility';
import type { Pose, Side } from '@/core/pose/types';

import type { Figure } from './walls';

const FIT_PARTS = ['position', 'trunk', 'leftArm', 'rightArm', 'leftLeg', 'rightLeg'] as const;
export type FitPart = (typeof FIT_PARTS)[number];

/** The error of each part as a share of its tolerance: a part fits up to 1. */
export type Fit = Record<FitPart, number>;

/** How far the avatar moves for each body height that the player steps. */
export const STEP_GAIN = 1.4;
/** In body heights. */
const TOLERANCES = {
  position: 0.2,
  trunk: 0.085,
  elbow: 0.12,
  elbowWithoutWrist: 0.085,
  wrist: 0.17,
  ankle: 0.12,
};

/** Each limb is measured from its own shoulder or hip, so that the player's build does not matter. */
export function measureFit(
  pose: Pose,
  { bodyHeight, sideOffset }: Pick<BodyState, 'bodyHeight' | 'sideOffset'>,
  figure: Figure,
): Fit {
  function measureError(selectRoot: (pose: Pose) => Point, selectEnd: (pose: Pose) => Point): number {
    const [root, end, figureRoot, figureEnd] = [
      selectRoot(pose),
      selectEnd(pose),
      selectRoot(figure.pose),
      selectEnd(figure.pose),
    ];
    return Math.hypot(
      (end.x - root.x) / bodyHeight - (figureEnd.x - figureRoot.x),
      (end.y - root.y) / bodyHeight - (figureEnd.y - figureRoot.y),
    );
  }
  const measureJoint = (rootIndex: number, endIndex: number): number =>
    measureError(
      (keypoints) => keypoints[rootIndex],
      (keypoints) => keypoints[endIndex],
    );

  function measureArm(side: Side): number {
    const { shoulder, elbow, wrist } = JOINTS[side];
    const elbowError = measureJoint(shoulder, elbow);
    // In a small room an outstretched hand leaves the image, and the upper arm alone decides.
    if (pose[wrist].score < MIN_KEYPOINT_SCORE) return elbowError / TOLERANCES.elbowWithoutWrist;
    return Math.max(elbowError / TOLERANCES.elbow, measureJoint(shoulder, wrist) / TOLERANCES.wrist);
  }
  const measureLeg = (side: Side): number =>
    measureJoint(JOINTS[side].hip, JOINTS[side].ankle) / TOLERANCES.ankle;

  return {
    position: Math.abs(figure.homeX + sideOffset * STEP_GAIN - figure.x) / TOLERANCES.position,
    trunk: measureError(getHipCenter, getShoulderCenter) / TOLERANCES.trunk,
    leftArm: measureArm('left'),
    rightArm: measureArm('right'),
    leftLeg: measureLeg('left'),
    rightLeg: measureLeg('right'),
  };
}

export function findWorstPart(fit: Fit): FitPart {
  return FIT_PARTS.reduce((worstPart, part) => (fit[part] > fit[worstPart] ? part : worstPart));
}
