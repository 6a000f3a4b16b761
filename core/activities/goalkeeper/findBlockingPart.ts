import { getDistanceToSegment, type Point } from '@/core/math/geometry';
import { JOINTS, KEYPOINT, SIDES } from '@/core/pose/keypoints';
import { getHipCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

export type BlockingPart = 'hand' | 'foot' | 'body';

/** The largest distance between a part and the ball's centre, in body heights. */
const HAND_REACH = 0.19;
const FOOT_REACH = 0.18;
const LIMB_REACH = 0.13;
const TRUNK_REACH = 0.2;

/** Hands and feet also block along their path from `previousPose`. */
export function findBlockingPart(
  pose: Pose,
  previousPose: Pose,
  bodyHeight: number,
  ball: Point,
): BlockingPart | null {
  const isTouching = (start: Point, end: Point, reach: number): boolean =>
    getDistanceToSegment(ball, start, end) <= reach * bodyHeight;
  for (const side of SIDES) {
    const { shoulder, elbow, wrist, hip, knee, ankle } = JOINTS[side];
    if (
      isTouching(previousPose[wrist], pose[wrist], HAND_REACH) ||
      isTouching(pose[elbow], pose[wrist], LIMB_REACH)
    )
      return 'hand';
    if (
      isTouching(previousPose[ankle], pose[ankle], FOOT_REACH) ||
      isTouching(pose[knee], pose[ankle], LIMB_REACH)
    )
      return 'foot';
    if (isTouching(pose[shoulder], pose[elbow], LIMB_REACH) || isTouching(pose[hip], pose[knee], LIMB_REACH))
      return 'body';
  }
  return isTouching(getHipCenter(pose), pose[KEYPOINT.nose], TRUNK_REACH) ? 'body' : null;
}
