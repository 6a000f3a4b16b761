import { getMidpoint, type Size } from '@/core/math/geometry';
import { JOINTS } from '@/core/pose/keypoints';
import { estimateBodyHeight } from '@/core/pose/measurements';
import type { Pose, PoseFrame } from '@/core/pose/types';
import { convertPoseToStage } from '@/core/session/stage';
import type { Painter } from '@/overlays/painter/types';

type FigurePainter = Pick<Painter, 'drawPath' | 'drawPolygon' | 'drawLine'>;

const COLORS = { wall: '#23272f', floor: '#1a1c22', body: '#7b808c' };
const { left, right } = JOINTS;
const TRUNK = [left.shoulder, right.shoulder, right.hip, left.hip, left.shoulder];
const LIMBS = [left, right].flatMap((side) => [
  [side.shoulder, side.elbow, side.wrist],
  [side.hip, side.knee, side.ankle],
]);

function drawBody(painter: FigurePainter, pose: Pose): void {
  const stroke = { stroke: COLORS.body, strokeWidth: estimateBodyHeight(pose) * 0.07 };
  const head = getMidpoint(pose[left.ear], pose[right.ear]);
  const getPoints = (indices: number[]): Pose => indices.map((index) => pose[index]);
  painter.drawLine(head, { x: head.x, y: head.y + 1 }, COLORS.body, 2 * stroke.strokeWidth);
  painter.drawPolygon(getPoints(TRUNK), { ...stroke, fill: COLORS.body });
  for (const limb of LIMBS) painter.drawPolygon(getPoints(limb), stroke);
}

/** Draws the mirrored image of the simulated camera: grey figures in a dark room. */
export function drawSimulatedImage(
  painter: FigurePainter,
  { poses, aspectRatio }: PoseFrame,
  size: Size,
): void {
  painter.drawPath(`M0 0H${size.width}V${size.height}H0Z`, COLORS.wall);
  painter.drawPath(`M0 ${size.height * 0.75}H${size.width}V${size.height}H0Z`, COLORS.floor);
  for (const pose of poses) drawBody(painter, convertPoseToStage(pose, size, aspectRatio));
}
