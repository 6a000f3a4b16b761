import { getTargetProgress, getTotal } from '@/core/session/selectors';

import type { Scene } from '../types';
import { getTimerText } from './drawHud';

/** The timer, score and progress, for scenes whose centre must stay clear of the large total. */
export function getScoreTexts(scene: Scene): string[] {
  const { session, translate } = scene;
  const { mode, target } = session.settings;
  const progressText =
    mode === 'count'
      ? `${getTargetProgress(session)}/${target}`
      : translate({ key: 'activity.combo', values: { combo: session.players[0].combo } });
  return [getTimerText(scene), String(getTotal(session, 'score')), progressText];
}
