import { COLORS } from '@/constants/theme';
import {
  BACK_LINE_M,
  BUTTON,
  HOG_LINE_M,
  RING_RADII_M,
  SHEET_HALF_WIDTH_M,
} from '@/core/activities/curling/stones';
import type { CurlingGame } from '@/core/activities/curling/types';
import { getPhaseAgeMs } from '@/core/activities/sportsShow/phase';
import { easeInOut, getFraction, interpolate } from '@/core/math/scalar';
import { projectPoint, projectRectangle, type PerspectiveCamera } from '@/core/physics/perspective';

import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';
import type { Scene } from '../types';

export const RING_COLORS = ['#2f7df0', '#f1f9ff', COLORS.accent, '#f1f9ff'];
export const ICE_COLOR = '#e3f3fd';
const CARPET_COLOR = '#1b2a5e';
const BUMPER_COLOR = '#3f63c9';
const NEIGHBOR_ICE_COLOR = '#a9c9e8';
const LINE_COLOR = 'rgba(30,50,90,0.4)';
const CAMERA_SETBACK_M = 5.5;
const HOUSE_VIEW_TRAVEL_M = 13.6;
const CAMERA_MOVE_MS = 700;
const WALL_M = 20.5;
const SHEET_SPACING_M = 6.6;
const RING_POINT_COUNT = 36;
/** The stands are cached at this scale, in stage units per metre, and zoomed with the camera. */
const STANDS_SCALE = 34;
const MIN_STANDS_ZOOM = 0.7;

/** The camera follows the player's own stone and otherwise waits at the house. */
export function getSheetCamera({ session }: Scene, game: CurlingGame): PerspectiveCamera {
  const { phase, stone, deliveryIndex } = game;
  const move = easeInOut(getFraction(getPhaseAgeMs(game, session), 0, CAMERA_MOVE_MS));
  const followingM = HOUSE_VIEW_TRAVEL_M * getFraction(stone.position.y, 0, BUTTON.y - 1);
  let travelM = HOUSE_VIEW_TRAVEL_M;
  if (phase === 'aim') travelM = deliveryIndex === 0 ? 0 : HOUSE_VIEW_TRAVEL_M * (1 - move);
  else if (phase === 'rest') travelM = interpolate(followingM, HOUSE_VIEW_TRAVEL_M, move);
  else if (phase === 'slide' && stone.athleteIndex === 0) travelM = followingM;
  // The camera rises and looks further down on its way, so that the stones in the house do not overlap.
  const rise = travelM / HOUSE_VIEW_TRAVEL_M;
  return {
    position: [0, interpolate(3.4, 5.2, rise), travelM - CAMERA_SETBACK_M],
    focalLength: interpolate(640, 780, rise),
    vanishingPoint: { x: 480, y: interpolate(66, -185, rise) },
  };
}

function drawBackWall({ painter, bounds }: Scene, camera: PerspectiveCamera): void {
  const { x, y, scale } = projectPoint(camera, [0, 0, WALL_M]);
  const [width, height] = [(bounds.width + 200) / MIN_STANDS_ZOOM, (160 - bounds.y) / MIN_STANDS_ZOOM];
  const stands = { x: -width / 2, y: -height, width, height };
  painter.drawRect({ ...bounds, y: y - 1 }, CARPET_COLOR);
  painter.withTransform({ x, y, scale: scale / STANDS_SCALE }, () =>
    painter.drawLayer('curling-stands', stands, () =>
      drawStandsAndFloor(painter, stands, -1, [CARPET_COLOR, CARPET_COLOR]),
    ),
  );
}

export function drawSheet(scene: Scene, game: CurlingGame): void {
  const { painter } = scene;
  const camera = getSheetCamera(scene, game);
  const nearM = camera.position[2] + 1.5;
  const drawStrip = (
    centerXM: number,
    halfWidthM: number,
    fromM: number,
    toM: number,
    color: string,
  ): void => {
    if (toM > nearM)
      painter.drawPolygon(
        projectRectangle(
          camera,
          [centerXM - halfWidthM, 0, Math.max(nearM, fromM)],
          [centerXM + halfWidthM, 0, toM],
        ),
        color,
      );
  };
  drawBackWall(scene, camera);
  for (const centerXM of [-SHEET_SPACING_M, SHEET_SPACING_M, 0]) {
    drawStrip(centerXM, SHEET_HALF_WIDTH_M + 0.18, nearM, BACK_LINE_M + 1.5, BUMPER_COLOR);
    drawStrip(
      centerXM,
      SHEET_HALF_WIDTH_M,
      nearM,
      BACK_LINE_M + 1.2,
      centerXM === 0 ? ICE_COLOR : NEIGHBOR_ICE_COLOR,
    );
    RING_RADII_M.forEach((radiusM, ringIndex) => {
      const outline = Array.from({ length: RING_POINT_COUNT }, (_, index) => {
        const angleRad = (2 * Math.PI * index) / RING_POINT_COUNT;
        return projectPoint(camera, [
          centerXM + radiusM * Math.cos(angleRad),
          0,
          BUTTON.y + radiusM * Math.sin(angleRad),
        ]);
      });
      painter.drawPolygon(outline, { fill: RING_COLORS[ringIndex], opacity: centerXM === 0 ? 1 : 0.45 });
    });
    for (const lineM of [2.5, HOG_LINE_M])
      drawStrip(centerXM, SHEET_HALF_WIDTH_M, lineM, lineM + 0.12, COLORS.accent);
  }
  drawStrip(0, 0.012, nearM, BACK_LINE_M, LINE_COLOR);
  for (const lineM of [BUTTON.y, BACK_LINE_M])
    drawStrip(0, SHEET_HALF_WIDTH_M, lineM - 0.025, lineM + 0.025, LINE_COLOR);
}
