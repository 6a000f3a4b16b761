import { COLORS } from '@/constants/theme';
import type { SpeedSkatingGame } from '@/core/activities/speedSkating/rules';
import { BENDS, findBend, TRACK_HALF_WIDTH_M } from '@/core/activities/speedSkating/track';
import { hashToFraction } from '@/core/math/random';
import { clamp, computeSum } from '@/core/math/scalar';
import type { PerspectiveCamera } from '@/core/physics/perspective';

import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';
import { createChaseView, MARK_SPACING_M, type ChaseView } from '../sportsShow/chaseView';
import { drawPanorama } from '../sportsShow/drawPanorama';
import type { Scene } from '../types';

const FOCAL_LENGTH = 620;
const STANDS_BOTTOM_Y = 212;

const ICE_COLORS = {
  infield: '#27509c',
  apron: '#3f7fd0',
  track: '#d5eefc',
  sheen: '#e9f8ff',
  line: '#5aa7f0',
  scratch: '#b3dbf5',
};

const PAD_COLORS = { straight: ['#dc2626', '#b7cde6'], bend: [COLORS.highlight, '#1c2352'] };
const PAD_HEIGHT_M = 0.65;
const PAD_SHADOW_M = 0.45;
const LANE_LINE_OFFSET_M = 1.35;

export function createTrackView({ race: { distanceM }, offsetM }: SpeedSkatingGame): ChaseView {
  const camera: PerspectiveCamera = {
    position: [0.6 * offsetM, 2.6, -5.5],
    focalLength: FOCAL_LENGTH,
    vanishingPoint: { x: 480, y: 190 },
  };
  return createChaseView(camera, distanceM, (aheadM) => {
    const getSquaredRun = (fromM: number): number => (aheadM - clamp(fromM - distanceM, 0, aheadM)) ** 2;
    return BENDS.reduce(
      (shiftM, { startM, endM, direction, radiusM }) =>
        shiftM + (direction * (getSquaredRun(startM) - getSquaredRun(endM))) / (2 * radiusM),
      0,
    );
  });
}

export function drawRink(scene: Scene, game: SpeedSkatingGame): void {
  const { painter, bounds } = scene;
  const { marksM, projectToStage, getRibbon } = createTrackView(game);
  const headingRad = computeSum(
    BENDS.map(
      ({ startM, endM, direction, radiusM }) =>
        (direction * (clamp(game.race.distanceM, startM, endM) - startM)) / radiusM,
    ),
  );
  painter.drawRect({ ...bounds, y: STANDS_BOTTOM_Y - 1 }, ICE_COLORS.infield);
  drawPanorama(scene, 'skating-stands', headingRad * FOCAL_LENGTH, STANDS_BOTTOM_Y, (tile) =>
    drawStandsAndFloor(painter, tile, STANDS_BOTTOM_Y - 1, [ICE_COLORS.infield, ICE_COLORS.infield]),
  );
  painter.drawPolygon(getRibbon(2 * TRACK_HALF_WIDTH_M), {
    fill: ICE_COLORS.apron,
    stroke: COLORS.secondPlayer,
    strokeWidth: 2,
  });
  painter.drawPolygon(getRibbon(TRACK_HALF_WIDTH_M), ICE_COLORS.scratch);
  painter.drawPolygon(getRibbon(TRACK_HALF_WIDTH_M - PAD_SHADOW_M), ICE_COLORS.track);
  painter.drawPolygon(getRibbon(LANE_LINE_OFFSET_M), {
    fill: ICE_COLORS.sheen,
    stroke: ICE_COLORS.line,
    strokeWidth: 3,
  });
  marksM.slice(1).forEach((nearM, index) => {
    const farM = marksM[index];
    const padIndex = Math.floor(nearM / MARK_SPACING_M);
    const color = PAD_COLORS[findBend(nearM) ? 'bend' : 'straight'][Math.abs(padIndex) % 2];
    const scratchOffsetM = (2 * hashToFraction(padIndex) - 1) * (TRACK_HALF_WIDTH_M - 0.5);
    if (index > marksM.length / 2)
      painter.drawLine(
        projectToStage(scratchOffsetM, 0, nearM),
        projectToStage(scratchOffsetM, 0, farM),
        ICE_COLORS.scratch,
        3,
      );
    for (const sideM of [-TRACK_HALF_WIDTH_M, TRACK_HALF_WIDTH_M]) {
      painter.drawPolygon(
        [
          projectToStage(sideM, 0, nearM),
          projectToStage(sideM, PAD_HEIGHT_M, nearM),
          projectToStage(sideM, PAD_HEIGHT_M, farM),
          projectToStage(sideM, 0, farM),
        ],
        color,
      );
    }
  });
  for (const sideM of [-TRACK_HALF_WIDTH_M, TRACK_HALF_WIDTH_M]) {
    painter.drawPolygon(
      marksM.map((markM) => projectToStage(sideM, PAD_HEIGHT_M, markM)),
      { stroke: COLORS.text, strokeWidth: 4 },
    );
  }
}
