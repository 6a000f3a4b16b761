import { COLORS } from '@/constants/theme';
import { getFraction } from '@/core/math/scalar';
import { formatClock } from '@/core/session/formatClock';

import type { Scene } from '../types';
import { CARD_RADIUS, getCounterCard } from '../workout/layout';
import { PILL_STYLE } from './drawPill';

const PADDING = 20;
const PULSE_DURATION_MS = 200;

export interface CardTimer {
  remainingSec: number;
  remainingFraction: number;
  color: string;
}

/** The card at the screen's right that counts one move against its timer. */
export function drawCountCard(
  { painter, session, safeArea }: Scene,
  count: number,
  label: string,
  timer: CardTimer,
): void {
  const card = getCounterCard(safeArea);
  const x = card.x + card.width / 2;
  const maxWidth = card.width - 2 * PADDING;
  const pulse = 1 - getFraction(session.elapsedMs - session.players[0].lastHitMs, 0, PULSE_DURATION_MS);
  const bar = { x: card.x + PADDING, y: card.y + card.height - 32, width: maxWidth, height: 14 };

  painter.drawRect(card, PILL_STYLE, CARD_RADIUS);
  painter.drawText(String(count), { x, y: card.y + 84 }, { size: 156 * (1 + 0.12 * pulse), maxWidth });
  painter.drawText(label, { x, y: card.y + 176 }, { size: 36, color: COLORS.textSecondary, maxWidth });
  painter.drawText(formatClock(timer.remainingSec), { x, y: card.y + 242 }, { size: 68, color: timer.color });
  painter.drawRect(bar, COLORS.track, bar.height / 2);
  painter.drawRect({ ...bar, width: bar.width * timer.remainingFraction }, timer.color, bar.height / 2);
}
