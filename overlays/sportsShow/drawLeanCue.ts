import { getLeanKey } from '@/core/activities/sportsShow/showFeedback';
import { createAnimation, mirrorAnimation } from '@/core/animation/animation';

import type { Scene } from '../types';
import { drawCornerCue } from './drawCornerCue';

const LEAN_RIGHT_ANIMATION = createAnimation(1200, { 0: { rollDeg: 14 }, 600: { rollDeg: 30 } });
const LEAN_LEFT_ANIMATION = mirrorAnimation(LEAN_RIGHT_ANIMATION);

/** A negative `direction` is left. */
export function drawLeanCue(scene: Scene, direction: number): void {
  drawCornerCue(scene, direction < 0 ? LEAN_LEFT_ANIMATION : LEAN_RIGHT_ANIMATION, getLeanKey(direction));
}
