import { COLORS } from '@/constants/theme';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import { MIN_KEYPOINT_SCORE } from '@/core/pose/plausibility';
import type { Pose } from '@/core/pose/types';

import type { Painter } from '../painter/types';

const BONES: readonly (readonly [number, number])[] = [
  [JOINTS.left.shoulder, JOINTS.right.shoulder],
  [JOINTS.left.hip, JOINTS.right.hip],
  ...SIDES.flatMap((side): [number, number][] => {
    const { shoulder, elbow, wrist, hip, knee, ankle } = JOINTS[side];
    return [
      [shoulder, elbow],
      [elbow, wrist],
      [shoulder, hip],
      [hip, knee],
      [knee, ankle],
    ];
  }),
];
const JOINT_INDICES = [...new Set(BONES.flat())];

/** Shows what the tracker sees. */
export function drawSkeleton(painter: Painter, pose: Pose, color: string, opacity = 1): void {
  const isVisible = (index: number): boolean => pose[index].score >= MIN_KEYPOINT_SCORE;
  for (const [from, to] of BONES) {
    if (isVisible(from) && isVisible(to)) painter.drawLine(pose[from], pose[to], color, 5, opacity);
  }
  for (const index of JOINT_INDICES) {
    if (isVisible(index)) painter.drawCircle(pose[index], 5.5, { fill: COLORS.text, opacity });
  }
}
