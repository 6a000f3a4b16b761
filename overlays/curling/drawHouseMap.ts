import { COLORS } from '@/constants/theme';
import {
  BUTTON,
  getRingPoints,
  RING_RADII_M,
  STONE_RADIUS_M,
  type Stone,
} from '@/core/activities/curling/stones';
import type { Point } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';

import { getAthleteColor } from '../sportsShow/athletes';
import type { Scene } from '../types';
import { ICE_COLOR, RING_COLORS } from './drawSheet';

const SIZE = { width: 196, height: 262 };
const UNITS_PER_M = 40;
const BUTTON_OFFSET_Y = 100;
const MARKER_RADIUS = 14;
const GRANITE_COLOR = '#475569';
const MIN_GOOD_RING_POINTS = 3;

export function getMarkerColor(stop: Point): string {
  return getRingPoints(stop) >= MIN_GOOD_RING_POINTS ? COLORS.success : COLORS.warning;
}

/** Shows the house from above, with a marker where the player's stone will `stop`. */
export function drawHouseMap(scene: Scene, stones: readonly Stone[], stop: Point): void {
  const { painter, safeArea } = scene;
  const panel = { x: safeArea.x + safeArea.width - SIZE.width - 16, y: safeArea.y + 100, ...SIZE };
  const getMapPosition = ({ x, y }: Point): Point => ({
    x: panel.x + panel.width / 2 + x * UNITS_PER_M,
    y: panel.y + BUTTON_OFFSET_Y - (y - BUTTON.y) * UNITS_PER_M,
  });
  const { x, y } = getMapPosition(stop);
  const marker = {
    x: clamp(x, panel.x, panel.x + panel.width),
    y: clamp(y, panel.y, panel.y + panel.height),
  };
  painter.drawRect(panel, { fill: ICE_COLOR, stroke: COLORS.background, strokeWidth: 5 }, 20);
  RING_RADII_M.forEach((radiusM, index) =>
    painter.drawCircle(getMapPosition(BUTTON), radiusM * UNITS_PER_M, RING_COLORS[index]),
  );
  painter.withClip(panel, () => {
    for (const { position, athleteIndex } of stones) {
      painter.drawCircle(getMapPosition(position), STONE_RADIUS_M * UNITS_PER_M - 1, {
        fill: getAthleteColor(scene, athleteIndex),
        stroke: GRANITE_COLOR,
        strokeWidth: 4,
      });
    }
  });
  painter.drawCircle(marker, MARKER_RADIUS, { stroke: COLORS.background, strokeWidth: 11 });
  painter.drawCircle(marker, MARKER_RADIUS, { stroke: getMarkerColor(stop), strokeWidth: 6 });
}
