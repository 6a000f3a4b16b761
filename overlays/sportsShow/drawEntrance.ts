import { COLORS } from '@/constants/theme';
import { createAnimation, sampleAnimation } from '@/core/animation/animation';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';
import { interpolatePosture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { easeOut, getFraction } from '@/core/math/scalar';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawPill } from '../hud/drawPill';
import type { Scene } from '../types';
import { getAthleteAppearance, getAthleteColor, getAthleteName } from './athletes';
import { drawSpotlight } from './drawSpotlight';

/** By athlete index, on either side of the countdown. */
const MARKS = [
  { x: 170, floorY: 455, bodyHeight: 260 },
  { x: 690, floorY: 372, bodyHeight: 170 },
  { x: 795, floorY: 362, bodyHeight: 160 },
  { x: 897, floorY: 352, bodyHeight: 150 },
];

const RUN_DISTANCE = 480;
const RUN_DURATION_MS = 1000;
const STAGGER_MS = 120;

const WAVE_ANIMATION = createAnimation(560, {
  0: { rightHand: [0.1, 0.28, 0.04] },
  280: { rightHand: [0.24, 0.2, 0.04], rollDeg: -3 },
});

/** The athletes run in under spotlights and wave. */
export function drawEntrance(scene: Scene, ageMs: number): void {
  const { painter, session, translate } = scene;
  const centerX = session.stage.width / 2;
  MARKS.forEach((mark, athleteIndex) => {
    const timeMs = ageMs - athleteIndex * STAGGER_MS;
    const progress = getFraction(timeMs, 0, RUN_DURATION_MS);
    const side = Math.sign(mark.x - centerX);
    const placement = { ...mark, x: mark.x + side * RUN_DISTANCE * (1 - easeOut(progress)) };
    const runningPosture = { ...sampleAnimation(RUN_IN_PLACE_ANIMATION, timeMs * 1.5), yawDeg: -side * 80 };
    const posture = interpolatePosture(
      runningPosture,
      sampleAnimation(WAVE_ANIMATION, timeMs),
      getFraction(progress, 0.65, 1),
    );
    drawSpotlight(scene, mark.x - side * 90, placement);
    drawAvatar(
      painter,
      projectPosture(posture, placement),
      mark.bodyHeight,
      getAthleteAppearance(scene, athleteIndex),
    );
    painter.drawText(
      getAthleteName(scene, athleteIndex),
      { x: placement.x, y: mark.floorY - mark.bodyHeight * 1.15 - 26 },
      { size: mark.bodyHeight * 0.19, color: getAthleteColor(scene, athleteIndex), hasOutline: true },
    );
  });
  drawPill(
    painter,
    translate({ key: `${session.definition.textKey}.venue` }),
    { x: centerX, y: 474 },
    { size: 38, maxWidth: 420, color: COLORS.highlight },
  );
}
