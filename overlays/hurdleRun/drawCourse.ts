import { BANNER_ART, BARRIER_ART, COIN_ART, HURDLE_ART, TREE_ART } from '@/assets/art/funSports/track';
import { COLORS } from '@/constants/theme';
import {
  LANE_COUNT,
  type Obstacle,
  type ObstacleRow,
  VIEW_DISTANCE_M,
} from '@/core/activities/hurdleRun/course';
import type { HurdleRunState } from '@/core/activities/hurdleRun/rules';
import type { Vector3 } from '@/core/animation/vector3';
import { getFraction } from '@/core/math/scalar';
import { projectPoint } from '@/core/physics/perspective';
import type { VectorArt } from '@/types/vectorArt';

import { drawArt } from '../painter/drawArt';
import type { Painter, Transform } from '../painter/types';
import type { Scene } from '../types';
import { getLaneXM, TRACK_CAMERA } from './trackCamera';

const OBSTACLE_SPRITES: Record<Obstacle, { art: VectorArt; sizeM: number }> = {
  hurdle: { art: HURDLE_ART, sizeM: 1.34 },
  banner: { art: BANNER_ART, sizeM: 1.82 },
  barrier: { art: BARRIER_ART, sizeM: 1.42 },
};

/** Obstacles are taller than their square art. */
const OBSTACLE_STRETCH = 1.3;
const COIN_SIZE_M = 0.56;
const COIN_SPIN_PERIOD_MS = 200;
const TREE = { sizeM: 3.6, spacingM: 11, offsetM: 3.7 };
const MARK_SPACING_M = 5.5;
const FADE_IN_DISTANCE_M = 7;
const FADE_OUT_DISTANCE_M = 3;
const TOPPLE_DURATION_MS = 200;

/** `position` is the bottom centre of the art. */
function drawSprite(
  painter: Painter,
  art: VectorArt,
  sizeM: number,
  position: Vector3,
  transform: Transform = {},
): void {
  const depthM = position[2];
  const opacity = Math.min(
    getFraction(VIEW_DISTANCE_M - depthM, 0, FADE_IN_DISTANCE_M),
    getFraction(depthM, -FADE_OUT_DISTANCE_M, 0),
  );
  if (opacity === 0) return;
  const { x, y, scale } = projectPoint(TRACK_CAMERA, position);
  painter.withTransform({ x, y, opacity, ...transform }, () =>
    drawArt(painter, art, sizeM * scale, { y: (-sizeM * scale) / 2 }),
  );
}

function drawRow({ painter, session }: Scene<HurdleRunState>, row: ObstacleRow): void {
  const { runner } = session.state;
  row.obstacles.forEach((obstacle, laneIndex) => {
    if (!obstacle) return;
    const { art, sizeM } = OBSTACLE_SPRITES[obstacle];
    const isHit = row.outcome === 'crashed' && laneIndex === row.crossing?.laneIndex;
    const topple = isHit ? getFraction(session.elapsedMs - runner.crashMs, 0, TOPPLE_DURATION_MS) : 0;
    drawSprite(painter, art, sizeM, [getLaneXM(laneIndex), 0, row.distanceM - runner.distanceM], {
      rotationDeg: 14 * topple,
      scaleY: OBSTACLE_STRETCH - topple,
    });
  });
}

/** Calls `draw` with the depth of each mark of a repeating series, from far to near. */
function repeatAlongTrack(distanceM: number, spacingM: number, draw: (depthM: number) => void): void {
  for (
    let depthM = VIEW_DISTANCE_M - (distanceM % spacingM);
    depthM > -FADE_OUT_DISTANCE_M;
    depthM -= spacingM
  )
    draw(depthM);
}

export function drawTrackside(painter: Painter, distanceM: number): void {
  const edgeXM = getLaneXM(LANE_COUNT - 0.5);
  repeatAlongTrack(distanceM, MARK_SPACING_M, (depthM) => {
    const left = projectPoint(TRACK_CAMERA, [-edgeXM, 0, depthM]);
    painter.drawLine(
      left,
      projectPoint(TRACK_CAMERA, [edgeXM, 0, depthM]),
      COLORS.text,
      left.scale * 0.04,
      0.14,
    );
  });
  repeatAlongTrack(distanceM, TREE.spacingM, (depthM) => {
    for (const sign of [-1, 1]) drawSprite(painter, TREE_ART, TREE.sizeM, [sign * TREE.offsetM, 0, depthM]);
  });
}

/** Draws, from far to near, the rows and coins that are ahead of the runner or those that are behind. */
export function drawCourse(scene: Scene<HurdleRunState>, part: 'ahead' | 'behind'): void {
  const { state, elapsedMs } = scene.session;
  const { course, runner } = state;
  const items = [...course.rows, ...course.coins]
    .filter(({ distanceM }) => distanceM > runner.distanceM === (part === 'ahead'))
    .sort((first, second) => second.distanceM - first.distanceM);
  for (const item of items) {
    if ('obstacles' in item) {
      drawRow(scene, item);
    } else {
      const scaleX = 0.7 + 0.3 * Math.sin(elapsedMs / COIN_SPIN_PERIOD_MS + item.distanceM);
      drawSprite(
        scene.painter,
        COIN_ART,
        COIN_SIZE_M,
        [getLaneXM(item.laneIndex), 0.3, item.distanceM - runner.distanceM],
        { scaleX },
      );
    }
  }
}
