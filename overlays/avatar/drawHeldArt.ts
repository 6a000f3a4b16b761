import { getDirectionDeg } from '@/core/math/geometry';
import { JOINTS } from '@/core/pose/keypoints';
import type { Pose, Side } from '@/core/pose/types';
import type { VectorArt } from '@/types/vectorArt';

import { ART_SIZE, drawShapes } from '../painter/drawArt';
import type { RigPainter } from './types';

// In units of the art, whose grip is below its centre.
const GRIP_OFFSET = 38;

/** Draws `art` in one hand, as an extension of the forearm. */
export function drawHeldArt(painter: RigPainter, art: VectorArt, size: number, pose: Pose, hand: Side): void {
  const { elbow, wrist } = JOINTS[hand];
  const { x, y } = pose[wrist];
  const rotationDeg = getDirectionDeg(pose[elbow], pose[wrist]);
  painter.withTransform({ x, y, rotationDeg, scale: size / ART_SIZE }, () =>
    drawShapes(painter, art, { y: -GRIP_OFFSET }),
  );
}
