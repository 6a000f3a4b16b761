import type { Animation } from '@/core/animation/animation';

import { drawMoveCue } from '../guides/drawMoveCue';
import { RIVAL_BAR_HEIGHT } from '../hud/drawRivalBar';
import type { Scene } from '../types';

/** Demonstrates the next movement in the bottom left corner, unless a hint occupies the bottom of the screen. */
export function drawCornerCue(scene: Scene, animation: Animation, labelKey: string): void {
  const { safeArea, session } = scene;
  if (session.hint) return;
  const bottomY = safeArea.y + safeArea.height - (session.settings.rivalTimeline ? RIVAL_BAR_HEIGHT + 12 : 0);
  drawMoveCue(scene, { x: safeArea.x + 159, y: bottomY - 68 }, animation, labelKey);
}
