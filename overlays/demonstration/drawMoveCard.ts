import { COLORS } from '@/constants/theme';
import type { Demonstration } from '@/core/animation/demonstration';

import type { Scene } from '../types';
import { CARD_RADIUS, getDemonstrationCard } from '../workout/layout';
import { DEMONSTRATION_BACKGROUND, drawDemonstration } from './drawDemonstration';

const PADDING = 14;
const LABEL_HEIGHT = 54;

interface MoveCard {
  demonstration: Demonstration;
  name: string;
  timeMs: number;
  /** Labels the move as the next one. */
  isPreview: boolean;
  isMirrored?: boolean;
}

/** The card at the screen's left on which the user's avatar demonstrates a move. */
export function drawMoveCard(
  { painter, safeArea, appearance, translate }: Scene,
  { demonstration, name, timeMs, isPreview, isMirrored }: MoveCard,
): void {
  const card = getDemonstrationCard(safeArea);
  const centerX = card.x + card.width / 2;
  const width = card.width - 2 * PADDING;
  const top = isPreview ? LABEL_HEIGHT + PADDING / 2 : PADDING;

  painter.drawRect(card, DEMONSTRATION_BACKGROUND, CARD_RADIUS);
  painter.withTransform({ x: centerX, y: card.y, scaleX: isMirrored ? -1 : 1 }, () => {
    const rect = { x: -width / 2, y: top, width, height: card.height - top - LABEL_HEIGHT };
    drawDemonstration(painter, demonstration, rect, appearance.avatar, timeMs);
  });
  const textStyle = { size: 40, color: COLORS.textInverse, maxWidth: width };
  painter.drawText(name, { x: centerX, y: card.y + card.height - LABEL_HEIGHT / 2 - 4 }, textStyle);
  if (!isPreview) return;
  painter.drawRect({ ...card, height: LABEL_HEIGHT }, COLORS.secondPlayer, CARD_RADIUS);
  painter.drawText(
    translate({ key: 'fitness.hud.next' }),
    { x: centerX, y: card.y + LABEL_HEIGHT / 2 },
    textStyle,
  );
}
