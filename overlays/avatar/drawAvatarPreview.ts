import { createAnimation, sampleAnimation } from '@/core/animation/animation';
import { setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Size } from '@/core/math/geometry';

import type { Painter } from '../painter/types';
import type { Appearance } from '../types';
import { drawAvatar } from './drawAvatar';
import { drawGroundShadow } from './drawGroundShadow';
import { getAvatarStyle } from './getAvatarStyle';

const BLINK_PERIOD_MS = 2900;
const BLINK_DURATION_MS = 130;
const REST: Partial<Posture> = {
  hip: [0, 0.515, 0],
  ...setFeet(0.11, ANKLE_HEIGHT, 0),
  ...setHands(0.09, -0.3, 0.02),
};
const WAVE_OUT: Partial<Posture> = { ...REST, rollDeg: -4, rightHand: [0.24, 0.16, 0] };
const WAVE_IN: Partial<Posture> = { ...REST, rollDeg: -2, rightHand: [0.12, 0.22, 0] };
const CROUCH: Partial<Posture> = { ...REST, hip: [0, 0.43, -0.04], pitchDeg: 12 };

/** Waves, sways and jumps. */
const PREVIEW_ANIMATION = createAnimation(6200, {
  0: REST,
  400: WAVE_OUT,
  650: WAVE_IN,
  900: WAVE_OUT,
  1150: WAVE_IN,
  1400: WAVE_OUT,
  1900: REST,
  2500: { ...REST, hip: [0.04, 0.5, 0], rollDeg: -7, ...setHands(0.02, -0.24, 0) },
  3100: { ...REST, hip: [-0.04, 0.5, 0], rollDeg: 7, ...setHands(0.02, -0.24, 0) },
  3700: REST,
  4100: CROUCH,
  4420: { hip: [0, 0.6, 0], ...setFeet(0.24, 0.16, 0), ...setHands(0.23, 0.23, 0) },
  4760: CROUCH,
  5100: REST,
});

export function drawAvatarPreview(
  painter: Painter,
  { width, height }: Size,
  appearance: Appearance,
  timeMs: number,
): void {
  const placement = { x: width / 2, floorY: height * 0.92, bodyHeight: height * 0.68 };
  const { x, floorY, bodyHeight } = placement;
  const { base, shade } = getAvatarStyle(appearance.avatar).outfitTone;
  const posture = sampleAnimation(PREVIEW_ANIMATION, timeMs);
  const isAirborne = posture.leftFoot[1] > 2 * ANKLE_HEIGHT;
  const restingExpression = timeMs % BLINK_PERIOD_MS < BLINK_DURATION_MS ? 'blinking' : 'happy';

  painter.drawCircle({ x, y: height * 0.5 }, height * 0.44, { fill: base, opacity: 0.18 });
  painter.drawEllipse({ x, y: floorY }, bodyHeight * 0.46, bodyHeight * 0.07, { fill: shade, opacity: 0.6 });
  drawGroundShadow(painter, placement);
  drawAvatar(painter, projectPosture(posture, placement), bodyHeight, {
    ...appearance,
    expression: isAirborne ? 'cheering' : restingExpression,
  });
}
