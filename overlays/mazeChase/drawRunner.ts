import { CROWN_ART } from '@/assets/art/crown';
import { HEADBAND_PATH, HOPPER_ART } from '@/assets/art/mazeChase';
import { ICE_BLOCK_ART } from '@/assets/art/pickups';
import { MAGNET_RADIUS } from '@/core/activities/mazeChase/collisions';
import { DIRECTION_VECTORS } from '@/core/activities/mazeChase/maze';
import { getMoverPosition } from '@/core/activities/mazeChase/mover';
import { DIZZY_DURATION_MS } from '@/core/activities/mazeChase/runner';
import type { MazeChaseState, Runner } from '@/core/activities/mazeChase/types';
import type { Point } from '@/core/math/geometry';

import { drawDizzyStars } from '../guides/drawDizzyStars';
import { getCursorColor } from '../guides/drawLimbCursors';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';
import { drawArrow } from './drawArrow';

interface HopperPose {
  /** A unit vector, or zero for a look at the viewer. */
  gaze: Point;
  /** 0 on the floor and 1 at the top of a running hop. */
  lift: number;
  isDizzy: boolean;
  hasCrown: boolean;
}

/** In tiles. */
const RUNNER_SIZE = 1.12;
const ARROW_DISTANCE = 1;
const MAGNET_PULSE_MS = 600;
const VICTORY_HOP_MS = 450;
const ELIMINATED_OPACITY = 0.35;

/** Draws in the art's units, centred on the origin. */
function drawHopper(painter: Painter, color: string, { gaze, lift, isDizzy, hasCrown }: HopperPose): void {
  painter.withTransform(
    { y: -16 * lift, rotationDeg: 8 * gaze.x, scaleX: 1.05 - 0.1 * lift, scaleY: 0.95 + 0.1 * lift },
    () => {
      drawArt(painter, HOPPER_ART.ears, 100, {
        y: -26,
        rotationDeg: -gaze.x * (14 + 14 * lift),
        scaleY: isDizzy ? 0.6 : 1 - 0.15 * lift,
      });
      drawArt(painter, HOPPER_ART.body, 100, {});
      painter.drawPath(HEADBAND_PATH, { fill: color, stroke: color, strokeWidth: 3 });
      if (hasCrown) drawArt(painter, CROWN_ART, 52, { y: -50 });
      if (isDizzy) return drawArt(painter, HOPPER_ART.dizzyFace, 100, {});
      drawArt(painter, HOPPER_ART.face, 100, { x: gaze.x * 9, y: gaze.y * 4 });
      drawArt(painter, HOPPER_ART.mouth, 100, {
        x: gaze.x * 11,
        y: 15 + gaze.y * 4,
        scaleY: 0.55 + 0.55 * lift,
      });
    },
  );
}

/** Draws in tiles: the runner, which hops once per tile, its power-ups and its buffered turn. */
export function drawRunner({ painter, session, appearance }: Scene<MazeChaseState>, runner: Runner): void {
  const { state, elapsedMs } = session;
  const { direction, bufferedDirection } = runner;
  const position = getMoverPosition(runner);
  const color = getCursorColor(session, runner.playerIndex);
  const isEliminated = runner.lives.count === 0;
  const isDizzy = isEliminated || elapsedMs - runner.caughtMs < DIZZY_DURATION_MS;
  const isCelebrating = state.phase === 'cleared';

  if (elapsedMs < runner.magnetEndMs) {
    const progress = (elapsedMs % MAGNET_PULSE_MS) / MAGNET_PULSE_MS;
    painter.drawCircle(position, MAGNET_RADIUS, { fill: color, opacity: 0.14 });
    painter.drawCircle(position, MAGNET_RADIUS * (1 - 0.7 * progress), {
      stroke: color,
      strokeWidth: 0.07,
      opacity: 1 - progress,
    });
  }

  let lift = direction ? Math.sin(Math.PI * runner.progress) : 0.15 + 0.15 * Math.sin(elapsedMs / 200);
  if (isCelebrating)
    lift = 2 * Math.abs(Math.sin((Math.PI * (elapsedMs - state.phaseStartMs)) / VICTORY_HOP_MS));
  const gaze = direction && !isDizzy && !isCelebrating ? DIRECTION_VECTORS[direction] : { x: 0, y: 0 };
  const opacity = isEliminated && state.phase === 'playing' ? ELIMINATED_OPACITY : 1;
  painter.withTransform({ ...position, scale: RUNNER_SIZE / 100, opacity }, () => {
    painter.drawCircle({ x: 0, y: 0 }, 60, { fill: color, opacity: 0.45 });
    drawHopper(painter, color, {
      gaze,
      lift,
      isDizzy,
      hasCrown: appearance.hasCrown && runner.playerIndex === 0,
    });
    if (isDizzy) drawDizzyStars(painter, { x: 0, y: -52 }, 50, elapsedMs);
    if (elapsedMs < runner.freezeEndMs) drawArt(painter, ICE_BLOCK_ART, 125, { y: -8 });
  });

  if (!bufferedDirection || bufferedDirection === direction || isEliminated || isCelebrating) return;
  const { x, y } = DIRECTION_VECTORS[bufferedDirection];
  drawArrow(
    painter,
    bufferedDirection,
    { x: position.x + x * ARROW_DISTANCE, y: position.y + y * ARROW_DISTANCE },
    0.75,
    color,
  );
}
