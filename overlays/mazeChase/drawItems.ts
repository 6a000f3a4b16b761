import { MAGNET_ART, SHINE_ART, SNOWFLAKE_ART, STAR_ART } from '@/assets/art/pickups';
import { COLORS } from '@/constants/theme';
import { getMoverPosition } from '@/core/activities/mazeChase/mover';
import type { MazeChaseState } from '@/core/activities/mazeChase/types';
import { interpolatePoint } from '@/core/math/geometry';
import { easeOut, getFraction } from '@/core/math/scalar';

import { drawArt } from '../painter/drawArt';
import type { Scene } from '../types';

const POWER_UP_ART = { star: STAR_ART, freeze: SNOWFLAKE_ART, magnet: MAGNET_ART };
const DOT_RADIUS = 0.15;
const PICKUP_DURATION_MS = 280;

/** Draws in tiles. A collected item leaves a ring and flies to its runner. */
export function drawItems({ painter, session }: Scene<MazeChaseState>): void {
  const { state, elapsedMs } = session;
  for (const tile of state.maze.tiles) {
    const { x, y, item, pickup } = tile;
    const pulse = 1 + 0.12 * Math.sin(elapsedMs / 220 - (x + y) * 0.8);
    if (item === 'dot') {
      painter.drawCircle(tile, DOT_RADIUS * pulse, COLORS.highlight);
    } else if (item) {
      drawArt(painter, SHINE_ART, 1.25, { x, y, rotationDeg: elapsedMs / 25 });
      drawArt(painter, POWER_UP_ART[item], 0.8 * pulse, { x, y });
    } else if (pickup && elapsedMs - pickup.timeMs < PICKUP_DURATION_MS) {
      const progress = getFraction(elapsedMs - pickup.timeMs, 0, PICKUP_DURATION_MS);
      const runnerPosition = getMoverPosition(state.runners[pickup.playerIndex]);
      painter.drawCircle(tile, 0.2 + 0.5 * easeOut(progress), {
        stroke: COLORS.highlight,
        strokeWidth: 0.07,
        opacity: 1 - progress,
      });
      painter.drawCircle(interpolatePoint(tile, runnerPosition, progress), DOT_RADIUS, COLORS.highlight);
    }
  }
}
