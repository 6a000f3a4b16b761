import { CHASER_ART, CHASER_BODIES, CHASER_OUTLINE, FRIGHTENED_CHASER_COLOR } from '@/assets/art/mazeChase';
import { ICE_BLOCK_ART } from '@/assets/art/pickups';
import { COLORS } from '@/constants/theme';
import { getDifficulty } from '@/core/activities/mazeChase/difficulty';
import { DIRECTION_VECTORS } from '@/core/activities/mazeChase/maze';
import { getMoverPosition } from '@/core/activities/mazeChase/mover';
import type { Chaser, MazeChaseState } from '@/core/activities/mazeChase/types';
import { getFraction, interpolate } from '@/core/math/scalar';

import { drawArt } from '../painter/drawArt';
import type { Scene } from '../types';

/** In tiles. */
const CHASER_SIZE = 1.08;
const SLEEPING_SIZE = 0.7;
const FRIGHTENED_SIZE = 0.85;
/** A chaser signals for this long that it is about to become dangerous. */
const WARNING_DURATION_MS = 1500;
const BLINK_INTERVAL_MS = 375;

function isBlinking(remainingMs: number): boolean {
  return remainingMs < WARNING_DURATION_MS && remainingMs % BLINK_INTERVAL_MS < BLINK_INTERVAL_MS / 2;
}

/** Draws in tiles. */
export function drawChaser(
  { painter, session: { state, elapsedMs } }: Scene<MazeChaseState>,
  chaser: Chaser,
): void {
  const sleepRemainingMs = chaser.releaseMs - elapsedMs;
  const frightRemainingMs = chaser.frightEndMs - elapsedMs;
  const freezeRemainingMs = state.chaserFreezeEndMs - elapsedMs;
  const activationProgress = getFraction(sleepRemainingMs, WARNING_DURATION_MS, 0);
  const wobble =
    freezeRemainingMs > 0
      ? 0
      : activationProgress *
        Math.sin(sleepRemainingMs / (sleepRemainingMs > 0 || frightRemainingMs > 0 ? 45 : 130));
  const size = interpolate(
    SLEEPING_SIZE,
    frightRemainingMs > 0 ? FRIGHTENED_SIZE : CHASER_SIZE,
    activationProgress,
  );
  const { path, color } = CHASER_BODIES[chaser.strategy];

  painter.withTransform({ ...getMoverPosition(chaser), scale: size / 100 }, () => {
    if (frightRemainingMs > 0) {
      const sweepDeg = (360 * frightRemainingMs) / getDifficulty(state.level).powerUpDurationMs;
      painter.drawArc({ x: 0, y: 0 }, 66, 0, sweepDeg, { stroke: COLORS.highlight, strokeWidth: 9 });
    }
    painter.withTransform({ rotationDeg: 8 * wobble, scaleY: 1 - 0.06 * Math.abs(wobble) }, () => {
      const isPale = frightRemainingMs > 0 && !isBlinking(frightRemainingMs);
      painter.drawPath(path, { fill: isPale ? FRIGHTENED_CHASER_COLOR : color, ...CHASER_OUTLINE });
      if (sleepRemainingMs > 0) return drawArt(painter, CHASER_ART.sleepingFace, 100, {});
      if (frightRemainingMs > 0) return drawArt(painter, CHASER_ART.frightenedFace, 100, {});
      const gaze = DIRECTION_VECTORS[chaser.direction ?? 'down'];
      drawArt(painter, CHASER_ART.face, 100, {});
      drawArt(painter, CHASER_ART.pupils, 100, { x: gaze.x * 6, y: gaze.y * 5 });
    });
    if (freezeRemainingMs > 0 && !isBlinking(freezeRemainingMs)) drawArt(painter, ICE_BLOCK_ART, 112, {});
  });
}
