import type { PartyState } from '@/core/activities/party/types';
import type { Placement } from '@/core/animation/projectPosture';
import type { Point, Rect } from '@/core/math/geometry';

import { RIVAL_BAR_HEIGHT } from '../hud/drawRivalBar';
import type { Scene } from '../types';

interface Lane {
  rect: Rect;
  /** Where a move is when it is due. */
  marker: Point;
  /** The offset of a move that is one beat away. */
  beatStep: Point;
  figureHeight: number;
  /** The start and the end of the track's progress bar. */
  progressLine: readonly [Point, Point];
  coach: Placement;
}

/** One player's lane runs along the bottom; two players share one that descends between them. */
export function getLane({ session: { stage, players, settings }, safeArea }: Scene<PartyState>): Lane {
  const bottom = safeArea.y + safeArea.height - 10 - (settings.rivalTimeline ? RIVAL_BAR_HEIGHT + 16 : 0);
  if (players.length === 1) {
    return {
      rect: { x: 132, y: bottom - 124, width: stage.width - 140, height: 124 },
      marker: { x: 194, y: bottom - 62 },
      beatStep: { x: 84, y: 0 },
      figureHeight: 88,
      progressLine: [
        { x: 160, y: bottom - 124 },
        { x: stage.width - 36, y: bottom - 124 },
      ],
      coach: { x: 68, floorY: bottom - 2, bodyHeight: 130 },
    };
  }
  const x = stage.width / 2;
  return {
    rect: { x: x - 52, y: 8, width: 104, height: bottom - 148 },
    marker: { x, y: bottom - 192 },
    beatStep: { x: 0, y: -84 },
    figureHeight: 70,
    progressLine: [
      { x: x + 52, y: 36 },
      { x: x + 52, y: bottom - 168 },
    ],
    coach: { x, floorY: bottom, bodyHeight: 110 },
  };
}
