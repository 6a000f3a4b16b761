import { COLORS } from '@/constants/theme';
import { getRivalDistanceM, type Race } from '@/core/activities/sportsShow/race';
import { RIVAL_INDICES } from '@/core/activities/sportsShow/standings';
import { interpolatePoint, type Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';

import type { Scene } from '../types';
import { getAthleteColor } from './athletes';

const HALF_WIDTH = 270;

export function drawRaceProgress(scene: Scene, race: Race): void {
  const { painter, safeArea, session } = scene;
  const [start, end] = [-HALF_WIDTH, HALF_WIDTH].map((offset) => ({
    x: session.stage.width / 2 + offset,
    y: safeArea.y + 142,
  }));
  const getPoint = (distanceM: number): Point =>
    interpolatePoint(start, end, getFraction(distanceM, 0, race.course.lengthM));
  const drawMarker = (athleteIndex: number, distanceM: number, radius: number): void =>
    painter.drawCircle(getPoint(distanceM), radius, {
      fill: getAthleteColor(scene, athleteIndex),
      stroke: COLORS.text,
      strokeWidth: radius / 4,
    });
  painter.drawLine(start, end, COLORS.background, 18);
  painter.drawLine(start, end, COLORS.text, 6, 0.35);
  painter.drawLine(start, getPoint(race.distanceM), COLORS.text, 6);
  for (const index of RIVAL_INDICES) drawMarker(index, getRivalDistanceM(race, index, session.elapsedMs), 12);
  drawMarker(0, race.distanceM, 17);
}
