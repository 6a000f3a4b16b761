import { createStoneArt } from '@/assets/art/sportsShow/equipment';
import { COLORS } from '@/constants/theme';
import { SWEEPING_ANIMATION } from '@/core/activities/sportsShow/movements';
import type { Animation } from '@/core/animation/animation';
import { LUNGE_ANIMATION } from '@/core/animation/movements/lunge';
import { appendAnimation } from '@/core/animation/sequence';
import { getFraction } from '@/core/math/scalar';
import { JOINTS } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import { getGripCenter } from '../sportsShow/drawPlayer';

const STONE_ART = createStoneArt(COLORS.accent);
const RELEASE_MS = 1150;
const LUNGE_END_MS = LUNGE_ANIMATION.durationMs / 2;
const SWEEP_COUNT = 4;

/** One lunge, then sweeping. */
export const CURLING_ANIMATION = Array<Animation>(SWEEP_COUNT)
  .fill(SWEEPING_ANIMATION)
  .reduce(appendAnimation, {
    durationMs: LUNGE_END_MS,
    easing: 'linear',
    keyframes: LUNGE_ANIMATION.keyframes.filter(({ timeMs }) => timeMs < LUNGE_END_MS),
  });

/** Draws the stone during the lunge of `CURLING_ANIMATION`, and the broom after it. */
export function drawCurlingProps(painter: Painter, pose: Pose, bodyHeight: number, timeMs: number): void {
  const grip = getGripCenter(pose);
  const floorY = Math.max(pose[JOINTS.left.ankle].y, pose[JOINTS.right.ankle].y);
  if (timeMs < LUNGE_END_MS) {
    const offsetX = (0.42 + getFraction(timeMs, RELEASE_MS, LUNGE_END_MS)) * bodyHeight;
    return drawArt(painter, STONE_ART, 0.26 * bodyHeight, { x: grip.x + offsetX, y: floorY });
  }
  const head = { x: grip.x + 0.34 * bodyHeight, y: floorY };
  painter.drawLine(grip, head, COLORS.accent, 0.035 * bodyHeight);
  painter.drawEllipse(head, 0.11 * bodyHeight, 0.04 * bodyHeight, COLORS.accent);
}
