import { OUTFIT_TONES } from '@/assets/art/avatar/palettes';
import { COLORS } from '@/constants/theme';
import type { PoseWallState } from '@/core/activities/poseWall/rules';
import type { Figure, Wall } from '@/core/activities/poseWall/walls';
import { hashToFraction } from '@/core/math/random';
import { getFraction } from '@/core/math/scalar';
import { projectPoint } from '@/core/physics/perspective';
import { JOINTS, SIDES } from '@/core/pose/keypoints';

import { getHeadTransform } from '../avatar/drawHead';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';
import { TUNNEL_COLOR } from './drawStudio';
import { type Studio, WALL_HEIGHT, WALL_START_DEPTH } from './studio';

const WALL_TONES = [
  OUTFIT_TONES.pink,
  OUTFIT_TONES.yellow,
  OUTFIT_TONES.cyan,
  OUTFIT_TONES.orange,
  OUTFIT_TONES.violet,
];

// In body heights.
const LIMB_OPENING = 0.125;
const HEAD_OPENING_RADIUS = 0.132;
const RIM_WIDTH = 0.018;
const BRICK_GRID = { columnCount: 5, rowCount: 5 };
const ENTRY_DURATION_MS = 200;
const EXIT_DURATION_MS = 600;

function drawCutOut(painter: Painter, { pose, x }: Figure, margin: number, color: string): void {
  const { left, right } = JOINTS;
  const style = { stroke: color, strokeWidth: LIMB_OPENING + 2 * margin };
  const { x: headX = 0, y: headY = 0 } = getHeadTransform(pose, 1, 1);
  painter.withTransform({ x }, () => {
    painter.drawCircle({ x: headX, y: headY }, HEAD_OPENING_RADIUS + margin, color);
    painter.drawPolygon(
      [left.shoulder, right.shoulder, right.hip, left.hip].map((index) => pose[index]),
      { ...style, fill: color },
    );
    for (const side of SIDES) {
      const { finger, elbow, shoulder, hip, knee, ankle } = JOINTS[side];
      painter.drawPolygon(
        [finger, elbow, shoulder, hip, knee, ankle].map((index) => pose[index]),
        style,
      );
    }
  });
}

/** Draws in body heights, from the centre of the wall's foot. */
export function drawIntactWall(
  painter: Painter,
  { index, figures }: Pick<Wall, 'index' | 'figures'>,
  halfWidth: number,
  rimColor: string,
): void {
  const { base, shade } = WALL_TONES[index % WALL_TONES.length];
  const rect = { x: -halfWidth, y: -WALL_HEIGHT, width: 2 * halfWidth, height: WALL_HEIGHT };
  painter.withClip(rect, () => {
    painter.drawRect(rect, { fill: base, stroke: shade, strokeWidth: 0.07 });
    for (let rowIndex = 1; rowIndex < BRICK_GRID.rowCount; rowIndex++) {
      const y = (-WALL_HEIGHT * rowIndex) / BRICK_GRID.rowCount;
      painter.drawLine({ x: -halfWidth, y }, { x: halfWidth, y }, shade, 0.01);
    }
    for (let columnIndex = 1; columnIndex < BRICK_GRID.columnCount; columnIndex++) {
      const x = rect.x + (rect.width * columnIndex) / BRICK_GRID.columnCount;
      painter.drawLine({ x, y: 0 }, { x, y: -WALL_HEIGHT }, shade, 0.01);
    }
    for (const figure of figures) drawCutOut(painter, figure, RIM_WIDTH, rimColor);
    for (const figure of figures) drawCutOut(painter, figure, 0, TUNNEL_COLOR);
  });
}

function drawFlyingBricks(painter: Painter, wallIndex: number, halfWidth: number, progress: number): void {
  const { columnCount, rowCount } = BRICK_GRID;
  const { base, shade } = WALL_TONES[wallIndex % WALL_TONES.length];
  const [width, height] = [(2 * halfWidth) / columnCount, WALL_HEIGHT / rowCount];
  for (let index = 0; index < columnCount * rowCount; index++) {
    const variation = hashToFraction(index + wallIndex * 31) - 0.5;
    const transform = {
      x: (((index % columnCount) + 0.5) * width - halfWidth) * (1 + progress * (0.7 + variation)),
      y: -(Math.floor(index / columnCount) + 0.5) * height * (1 + 0.5 * progress) + 1.1 * progress ** 2,
      rotationDeg: 260 * variation * progress,
      scale: 1 - 0.6 * progress,
    };
    painter.withTransform(transform, () =>
      painter.drawRect(
        { x: -width / 2, y: -height / 2, width, height },
        index % 2 === 0 ? base : shade,
        0.02,
      ),
    );
  }
}

/** The wall approaches, and then passes the players or breaks on them. */
export function drawWall(
  scene: Scene<PoseWallState>,
  { camera, wallHalfWidth }: Studio,
  isFitting: boolean,
): void {
  const { state, elapsedMs } = scene.session;
  const { wall, outcome } = state;
  const exitProgress = outcome ? getFraction(elapsedMs - outcome.timeMs, 0, EXIT_DURATION_MS) : 0;
  const depth = outcome?.isPassed
    ? -exitProgress
    : WALL_START_DEPTH * getFraction(elapsedMs, wall.arrivalMs, wall.startMs);
  const opacity = Math.min(
    getFraction(elapsedMs - wall.startMs, 0, ENTRY_DURATION_MS),
    1 - exitProgress ** 2,
  );
  scene.painter.withTransform({ ...projectPoint(camera, [0, 0, depth]), opacity }, () => {
    if (outcome && !outcome.isPassed)
      drawFlyingBricks(scene.painter, wall.index, wallHalfWidth, exitProgress);
    else drawIntactWall(scene.painter, wall, wallHalfWidth, isFitting ? COLORS.success : COLORS.text);
  });
}
