import { COLORS } from '@/constants/theme';
import { DIVE_ANIMATION } from '@/core/activities/sportsShow/movements';
import { getRivalDistanceM } from '@/core/activities/sportsShow/race';
import { RIVAL_INDICES } from '@/core/activities/sportsShow/standings';
import { getTimeToWallMs, isTuckDue, type SwimmingGame } from '@/core/activities/swimming/rules';
import { createAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { SQUAT_POSTURE } from '@/core/animation/movements/squat';
import { SWIM_FREESTYLE_ANIMATION } from '@/core/animation/movements/swimFreestyle';

import { drawMoveCue } from '../guides/drawMoveCue';
import { drawTimingRing } from '../guides/drawTimingRing';
import { drawBurst } from '../painter/drawBurst';
import { getAthleteName } from '../sportsShow/athletes';
import { createShowOverlay } from '../sportsShow/createShowOverlay';
import { drawRaceProgress } from '../sportsShow/drawRaceProgress';
import { RACE_TEXTS } from '../sportsShow/showTexts';
import type { Scene } from '../types';
import { drawPool } from './drawPool';
import { drawSwimmer } from './drawSwimmer';
import { getLaneY, getScrollX, getSwimmerX, POOL, SWIMMER_REACH } from './poolLayout';

/** Players copy the figure, and the avatar follows their arms best when they face the camera. */
const STROKE_ANIMATION = turnAnimation(SWIM_FREESTYLE_ANIMATION, 15);
const TUCK_ANIMATION = createAnimation(1000, { 0: SQUAT_POSTURE });
const CUE_CENTER = { x: 480, y: 478 };
const MIN_SWIMMING_SPEED_M_PER_SEC = 0.8;
const NAME_DISTANCE = 160;
const SPLASH_DURATION_MS = 450;

function drawGuides(scene: Scene, game: SwimmingGame, scrollX: number): void {
  const { painter, session } = scene;
  const { phase, lengthIndex, lastStroke, race } = game;
  const direction = lengthIndex % 2 === 0 ? 1 : -1;
  const [x, y] = [getSwimmerX(race.distanceM) - scrollX, getLaneY(0)];
  painter.drawText(
    getAthleteName(scene, 0),
    { x: x - direction * NAME_DISTANCE * (phase === 'block' ? 1.4 : 1), y },
    { size: 34, color: COLORS.highlight, hasOutline: true },
  );
  if (lastStroke) {
    const center = {
      x: x + direction * SWIMMER_REACH,
      y: y + direction * (lastStroke.side === 'left' ? -20 : 20),
    };
    drawBurst(painter, {
      center,
      progress: (session.elapsedMs - lastStroke.timeMs) / SPLASH_DURATION_MS,
      radius: 44,
      colors: [COLORS.text],
      seed: lastStroke.timeMs,
      particleCount: 8,
    });
  }
  // A cue before the signal would invite a false start.
  if (session.activeTickCount === 0) return;
  if (phase === 'block') return drawMoveCue(scene, CUE_CENTER, DIVE_ANIMATION, 'sportsShow.swimming.dive');
  if (phase !== 'swim') {
    drawTimingRing(
      painter,
      { x: (direction > 0 ? POOL.length : 0) - scrollX, y },
      36,
      getTimeToWallMs(game),
      COLORS.highlight,
    );
    return isTuckDue(game)
      ? drawMoveCue(scene, CUE_CENTER, TUCK_ANIMATION, 'sportsShow.swimming.squat')
      : drawMoveCue(scene, CUE_CENTER, STROKE_ANIMATION, 'sportsShow.swimming.getReady');
  }
  const isStalling = !lastStroke || game.speedMPerSec < MIN_SWIMMING_SPEED_M_PER_SEC;
  if (isStalling && !session.hint)
    drawMoveCue(scene, CUE_CENTER, STROKE_ANIMATION, 'sportsShow.swimming.swim');
}

export const SWIMMING_OVERLAY = createShowOverlay<SwimmingGame>({
  howToAnimation: STROKE_ANIMATION,
  drawVenue: drawPool,
  drawAction(scene, game) {
    const { race } = game;
    const scrollX = getScrollX(race.distanceM);
    for (const index of [...RIVAL_INDICES, 0]) {
      const distanceM =
        index === 0 ? race.distanceM : getRivalDistanceM(race, index, scene.session.elapsedMs);
      const isMoving = index !== 0 || game.speedMPerSec >= MIN_SWIMMING_SPEED_M_PER_SEC;
      drawSwimmer(scene, index, distanceM, scrollX, isMoving && distanceM < race.course.lengthM);
    }
    drawRaceProgress(scene, race);
    if (race.finishMs === null) drawGuides(scene, game, scrollX);
  },
  ...RACE_TEXTS,
});
