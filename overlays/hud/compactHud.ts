import { getTargetProgress, getTotal } from '@/core/session/selectors';

import type { Scene } from '../types';
import { getComboText, getTimerText } from './drawHud';
import { getTopNumberCenter, MAIN_NUMBER_SIZE, MAIN_NUMBER_WIDTH } from './layout';

// A landscape scene whose centre must stay clear has its main number in the top row, between two pills.

/** Returns the top row's texts, with two empty slots for `drawTopScore`. */
export function getCompactHudTexts(scene: Scene): string[] {
  const { session } = scene;
  const { mode, target } = session.settings;
  const progressText =
    mode === 'count' ? `${getTargetProgress(session)}/${target}` : getComboText(scene, session.players[0]);
  return [getTimerText(scene), '', '', progressText];
}

export function drawTopScore(scene: Scene): void {
  if (scene.session.phase === 'paused') return;
  scene.painter.drawText(String(getTotal(scene.session, 'score')), getTopNumberCenter(scene), {
    size: MAIN_NUMBER_SIZE,
    maxWidth: MAIN_NUMBER_WIDTH,
    hasOutline: true,
  });
}
