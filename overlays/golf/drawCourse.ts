import { TREE_ART } from '@/assets/art/funSports/track';
import { FLAG_ART } from '@/assets/art/sportsShow/equipment';
import { PINE_ART } from '@/assets/art/sportsShow/nature';
import { COLORS } from '@/constants/theme';
import { CUP_RADIUS_M } from '@/core/activities/golf/ballMotion';
import { getTerrain, type Area, type Hole } from '@/core/activities/golf/holes';
import type { GolfGame } from '@/core/activities/golf/types';
import { getDistance, interpolatePoint, toRadians, type Point } from '@/core/math/geometry';
import { hashToFraction } from '@/core/math/random';
import { clamp } from '@/core/math/scalar';

import { drawArt } from '../painter/drawArt';
import { drawMountainSky, type Skyline } from '../sportsShow/drawMountainSky';
import { drawPanorama } from '../sportsShow/drawPanorama';
import type { Scene } from '../types';
import { createCourseView, FOCAL_LENGTH, HORIZON_Y, type CourseView } from './courseView';

export const TERRAIN_COLORS = {
  rough: { fill: '#2f8a45', stroke: '#2f8a45' },
  fairway: { fill: '#55b84f', stroke: '#55b84f' },
  green: { fill: '#78d45a', stroke: '#3fa246' },
  bunker: { fill: '#f5e2a8', stroke: '#cdb372' },
  water: { fill: '#35aee6', stroke: '#bdeefc' },
};

const SKYLINE: Skyline = {
  skyColors: ['#3d9bf0', '#a9e0fd', '#f2fbff'],
  ridges: [
    { color: '#8fc0c4', height: 66, peakCount: 4, valleyShare: 0.5 },
    { color: '#5aa577', height: 38, peakCount: 7, valleyShare: 0.6 },
    { color: '#24753f', height: 14, peakCount: 130, valleyShare: 0.55 },
  ],
};

const STRIPE_STYLE = { fill: COLORS.text, opacity: 0.08 };
const STRIPE_LENGTH_M = 12;
const CAP_POINT_COUNT = 14;
const SIDE_POINT_COUNT = 8;
const PIN_RING_RADII_M = [7, 3.5, 1];
const TREE_COUNT = 24;
const FLAG_HEIGHT_M = 2.3;

/** Returns the point at `angleRad` on the rim of the circle that lies `fraction` of the way along `area`. */
function getRimPoint({ from, to, radiusM }: Area, fraction: number, angleRad: number): Point {
  const { x, y } = interpolatePoint(from, to, fraction);
  const direction = Math.atan2(to.y - from.y, to.x - from.x) + angleRad;
  return { x: x + radiusM * Math.cos(direction), y: y + radiusM * Math.sin(direction) };
}

function getOutline(area: Area): Point[] {
  return [0, 1].flatMap((end) => {
    const startAngleRad = Math.PI * (0.5 + end);
    return [
      ...Array.from({ length: CAP_POINT_COUNT }, (_, index) =>
        getRimPoint(area, end, startAngleRad + (Math.PI * index) / CAP_POINT_COUNT),
      ),
      ...Array.from({ length: SIDE_POINT_COUNT }, (_, index) =>
        getRimPoint(area, Math.abs(end - index / SIDE_POINT_COUNT), startAngleRad + Math.PI),
      ),
    ];
  });
}

function drawArea({ painter }: Scene, view: CourseView, area: Area): void {
  painter.drawPolygon(
    getOutline(area).map((point) => view.projectToStage(point)),
    { ...TERRAIN_COLORS[area.terrain], strokeWidth: 4 },
  );
  if (area.terrain !== 'fairway') return;
  const step = STRIPE_LENGTH_M / getDistance(area.from, area.to);
  for (let start = 0; start + step <= 1; start += 2 * step) {
    const corners = [
      [start, 1],
      [start, -1],
      [start + step, -1],
      [start + step, 1],
    ];
    painter.drawPolygon(
      corners.map(([fraction, side]) =>
        view.projectToStage(getRimPoint(area, fraction, (side * Math.PI) / 2)),
      ),
      STRIPE_STYLE,
    );
  }
}

/** Trees line both sides of the hole and close in behind the green. */
function drawTrees({ painter, bounds }: Scene, view: CourseView, hole: Hole): void {
  for (let index = 0; index < TREE_COUNT; index++) {
    const depth = index / TREE_COUNT;
    const downrangeM = (hole.pin.y + 55) * (1 - depth ** 2);
    const sideM = (index % 2 === 0 ? 1 : -1) * (Math.min(52, 4 + 7 * index) + 14 * hashToFraction(index));
    const position = { x: hole.pin.x * (1 - depth) + sideM, y: downrangeM };
    const { x, y, scale } = view.projectToStage(position);
    const size = (13 + 6 * hashToFraction(index + hole.par)) * scale;
    if (
      x + size < bounds.x ||
      x - size > bounds.x + bounds.width ||
      scale > 2 * view.addressScale ||
      getTerrain(hole, position) !== 'rough'
    )
      continue;
    drawArt(painter, index % 3 === 0 ? TREE_ART : PINE_ART, size, { x, y: y - size / 2 });
  }
}

export function drawCourse(scene: Scene, game: GolfGame): void {
  const { painter, bounds, session } = scene;
  const hole = game.holes[game.holeIndex];
  const view = createCourseView(scene, game);
  painter.drawRect({ ...bounds, y: HORIZON_Y - 1 }, TERRAIN_COLORS.rough.fill);
  drawPanorama(scene, 'golf-skyline', toRadians(game.shot.bearingDeg) * FOCAL_LENGTH, HORIZON_Y, (tile) =>
    drawMountainSky(painter, tile, SKYLINE),
  );
  for (const area of hole.areas) drawArea(scene, view, area);
  for (const radiusM of PIN_RING_RADII_M) {
    painter.drawPolygon(
      getOutline({ terrain: 'green', from: hole.pin, to: hole.pin, radiusM }).map((point) =>
        view.projectToStage(point),
      ),
      STRIPE_STYLE,
    );
  }
  drawTrees(scene, view, hole);
  const cup = view.projectToStage(hole.pin);
  const cupRadius = Math.max(3, CUP_RADIUS_M * cup.scale);
  const flagSize = clamp(FLAG_HEIGHT_M * cup.scale, 52, 150);
  painter.drawEllipse(cup, cupRadius, cupRadius * 0.35, {
    fill: COLORS.background,
    stroke: COLORS.text,
    strokeWidth: 2,
  });
  drawArt(painter, FLAG_ART, flagSize, {
    x: cup.x,
    y: cup.y - flagSize / 2,
    scaleX: 0.92 + 0.08 * Math.sin(session.clockMs / 140),
  });
}
