import { KAYAK_PADDLE_ART } from '@/assets/art/sportsShow/illustrations';
import { COLORS } from '@/constants/theme';
import type { RiverPosition } from '@/core/activities/kayak/river';
import type { Placement } from '@/core/animation/projectPosture';
import { getDirectionDeg, toRadians, type Point } from '@/core/math/geometry';
import { JOINTS } from '@/core/pose/keypoints';
import { getHipCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import { getAthleteAppearance, getAthleteColor } from '../sportsShow/athletes';
import type { ChaseView } from '../sportsShow/chaseView';
import { getGripCenter } from '../sportsShow/drawPlayer';
import type { Scene } from '../types';

const PADDLER_HEIGHT_M = 1.9;
const DECK_HEIGHT_M = 0.16;

/** Pairs of metres to the right of and ahead of the seat. */
const HULL_OUTLINE_M = [
  [0, 2.9],
  [0.3, 1.7],
  [0.46, 0.5],
  [0.45, -0.3],
  [0.28, -0.9],
  [0, -1.3],
  [-0.28, -0.9],
  [-0.45, -0.3],
  [-0.46, 0.5],
  [-0.3, 1.7],
];

const DARK_TRIM_COLOR = '#172554';

export interface Kayaker extends RiverPosition {
  athleteIndex: number;
  headingDeg: number;
  getPose(placement: Placement): Pose;
}

export function drawPaddle(painter: Painter, pose: Pose, bodyHeight: number): void {
  const rotationDeg = getDirectionDeg(pose[JOINTS.left.wrist], pose[JOINTS.right.wrist]) - 90;
  drawArt(painter, KAYAK_PADDLE_ART, 1.15 * bodyHeight, { ...getGripCenter(pose), rotationDeg });
}

export function drawKayak(
  scene: Scene,
  view: ChaseView,
  { athleteIndex, offsetM, distanceM, headingDeg, getPose }: Kayaker,
): void {
  const { painter } = scene;
  const [sine, cosine] = [Math.sin(toRadians(headingDeg)), Math.cos(toRadians(headingDeg))];
  const projectHull = (heightM: number, scale: number): Point[] =>
    HULL_OUTLINE_M.map(([rightM, aheadM]) =>
      view.projectToStage(
        offsetM + scale * (rightM * cosine + aheadM * sine),
        heightM,
        distanceM + scale * (aheadM * cosine - rightM * sine),
      ),
    );
  const seat = view.projectToStage(offsetM, DECK_HEIGHT_M, distanceM);
  const deck = projectHull(DECK_HEIGHT_M, 1);
  painter.drawPolygon(projectHull(0, 1.25), { fill: COLORS.text, opacity: 0.45 });
  painter.drawPolygon(projectHull(0, 0.98), DARK_TRIM_COLOR);
  painter.drawPolygon(deck, getAthleteColor(scene, athleteIndex));
  painter.drawLine(deck[0], deck[HULL_OUTLINE_M.length / 2], COLORS.text, 0.06 * seat.scale);
  painter.drawEllipse(seat, 0.33 * seat.scale, 0.17 * seat.scale, DARK_TRIM_COLOR);
  const bodyHeight = PADDLER_HEIGHT_M * seat.scale;
  const pose = getPose({ x: 0, floorY: 0, bodyHeight });
  const hipY = getHipCenter(pose).y;
  painter.withTransform({ x: seat.x, y: seat.y - hipY }, () => {
    drawPaddle(painter, pose, bodyHeight);
    painter.withClip(
      { x: -bodyHeight, y: hipY - bodyHeight, width: 2 * bodyHeight, height: 1.02 * bodyHeight },
      () =>
        drawAvatar(painter, pose, bodyHeight, { ...getAthleteAppearance(scene, athleteIndex), view: 'back' }),
    );
  });
}
