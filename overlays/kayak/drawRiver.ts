import { PINE_ART } from '@/assets/art/sportsShow/nature';
import { COLORS } from '@/constants/theme';
import { RIVER_HALF_WIDTH_M } from '@/core/activities/kayak/river';
import type { KayakGame } from '@/core/activities/kayak/rules';
import { hashToFraction } from '@/core/math/random';
import { getFraction } from '@/core/math/scalar';
import type { PerspectiveCamera } from '@/core/physics/perspective';

import { drawArt } from '../painter/drawArt';
import { createChaseView, MARK_SPACING_M, SIGHT_DISTANCE_M, type ChaseView } from '../sportsShow/chaseView';
import { drawMountainSky, type Skyline } from '../sportsShow/drawMountainSky';
import { drawPanorama } from '../sportsShow/drawPanorama';
import type { Scene } from '../types';

const FOCAL_LENGTH = 640;
const HORIZON_Y = 180;

const SKYLINE: Skyline = {
  skyColors: ['#2f7fdb', '#9fdcfb', '#fdf0cf'],
  ridges: [
    { color: '#7f9ccb', height: 135, peakCount: 6, valleyShare: 0.4 },
    { color: '#4d7f9c', height: 78, peakCount: 9, valleyShare: 0.5 },
    { color: '#1d6b48', height: 34, peakCount: 90, valleyShare: 0.45 },
  ],
};

const GRASS_COLOR = '#4aa653';

/** From the bank to the deep channel. */
const RIBBONS = [
  { halfWidthM: RIVER_HALF_WIDTH_M + 0.9, color: '#d8c594' },
  { halfWidthM: RIVER_HALF_WIDTH_M + 0.15, color: '#dffaff' },
  { halfWidthM: RIVER_HALF_WIDTH_M, color: '#38c3d8' },
  { halfWidthM: RIVER_HALF_WIDTH_M - 1.2, color: '#1ba3cc' },
];

/** The meanders are scenery; the rules treat the river as straight. */
const MEANDER = { amplitudeM: 7, lengthM: 34 };

const FOAM_PATH =
  'M-60 0Q-45 -9 -30 0T0 0M14 -14Q29 -22 44 -14T74 -14M170 6Q185 -3 200 6T230 6M-250 -8Q-235 -17 -220 -8T-190 -8';

const FOAM_UNITS_PER_M = 80;
const GROWTH_DISTANCE_M = 12;
const getMeanderM = (distanceM: number): number => MEANDER.amplitudeM * Math.sin(distanceM / MEANDER.lengthM);

const getHeadingRad = (distanceM: number): number =>
  (MEANDER.amplitudeM / MEANDER.lengthM) * Math.cos(distanceM / MEANDER.lengthM);

export function createRiverView({ race: { distanceM }, boat }: KayakGame): ChaseView {
  const camera: PerspectiveCamera = {
    position: [0.7 * boat.offsetM, 3, -6.2],
    focalLength: FOCAL_LENGTH,
    vanishingPoint: { x: 480, y: 154 },
  };
  return createChaseView(
    camera,
    distanceM,
    (aheadM) => getMeanderM(distanceM + aheadM) - getMeanderM(distanceM) - getHeadingRad(distanceM) * aheadM,
  );
}

export function drawRiver(scene: Scene, game: KayakGame): void {
  const { painter, bounds } = scene;
  const { distanceM } = game.race;
  const view = createRiverView(game);
  painter.drawRect({ ...bounds, y: HORIZON_Y - 1 }, GRASS_COLOR);
  for (const { halfWidthM, color } of RIBBONS) painter.drawPolygon(view.getRibbon(halfWidthM), color);
  drawPanorama(scene, 'kayak-skyline', getHeadingRad(distanceM) * FOCAL_LENGTH, HORIZON_Y, (tile) =>
    drawMountainSky(painter, tile, SKYLINE),
  );
  for (const markM of view.marksM.slice(1, -1)) {
    const foam = view.projectToStage(4 * hashToFraction(markM) - 2, 0, markM);
    painter.withTransform({ x: foam.x, y: foam.y, scale: foam.scale / FOAM_UNITS_PER_M }, () =>
      painter.drawPath(FOAM_PATH, { stroke: COLORS.text, strokeWidth: 4, opacity: 0.5 }),
    );
    const side = (markM / MARK_SPACING_M) % 2 === 0 ? 1 : -1;
    const { x, y, scale } = view.projectToStage(
      side * (RIVER_HALF_WIDTH_M + 2.5 + 5 * hashToFraction(markM + 1)),
      0,
      markM,
    );
    const growth = getFraction(markM - distanceM, SIGHT_DISTANCE_M, SIGHT_DISTANCE_M - GROWTH_DISTANCE_M);
    const size = (4.5 + 2.5 * hashToFraction(markM + 2)) * scale * growth;
    drawArt(painter, PINE_ART, size, { x, y: y - size / 2 });
  }
}
