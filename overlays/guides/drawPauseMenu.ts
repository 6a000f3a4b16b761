import { COLORS } from '@/constants/theme';

import type { Scene } from '../types';
import { CHOICE_RING_RADIUS, drawControlChoice } from './drawControlChoice';

/** Dims the game, and shows the two held poses that choose Finish and Resume. */
export function drawPauseMenu(scene: Scene): void {
  const { painter, session, bounds, translate } = scene;
  // A landscape stage needs room below the rings for the hint and the buttons.
  const scale = session.stage.width > session.stage.height ? 0.84 : 1;
  const centerY = session.stage.height * 0.385;
  painter.drawRect(bounds, COLORS.scrim);
  const titleCenter = { x: session.stage.width / 2, y: centerY - scale * CHOICE_RING_RADIUS - 62 };
  painter.drawText(translate({ key: 'activity.paused' }), titleCenter, { size: 80, hasOutline: true });
  painter.withTransform({ x: session.stage.width / 2, y: centerY, scale }, () => {
    drawControlChoice(painter, session.controlGesture, 'left', translate({ key: 'activity.finish' }));
    drawControlChoice(painter, session.controlGesture, 'right', translate({ key: 'activity.resume' }));
  });
}
