import { COLORS } from '@/constants/theme';
import { type Animation, sampleAnimation } from '@/core/animation/animation';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Point } from '@/core/math/geometry';

import { PILL_STYLE } from '../hud/drawPill';
import type { Scene } from '../types';
import { drawFigure } from './drawFigure';

const CARD_SIZE = { width: 290, height: 104 };
const FIGURE_HEIGHT = 72;
const FIGURE_WIDTH = 100;

/** Draws a card on which a figure demonstrates the movement that `labelKey` names. */
export function drawMoveCue(
  { painter, session, translate }: Scene,
  center: Point,
  animation: Animation,
  labelKey: string,
): void {
  const card = { x: center.x - CARD_SIZE.width / 2, y: center.y - CARD_SIZE.height / 2, ...CARD_SIZE };
  const placement = {
    x: card.x + FIGURE_WIDTH * 0.55,
    floorY: card.y + card.height - 10,
    bodyHeight: FIGURE_HEIGHT,
  };
  const labelWidth = card.width - FIGURE_WIDTH - 16;
  painter.drawRect(card, PILL_STYLE, 28);
  drawFigure(
    painter,
    projectPosture(sampleAnimation(animation, session.elapsedMs), placement),
    FIGURE_HEIGHT,
    COLORS.highlight,
  );
  painter.drawText(
    translate({ key: labelKey }),
    { x: card.x + FIGURE_WIDTH + labelWidth / 2, y: center.y },
    { size: 56, maxWidth: labelWidth },
  );
}
