import type { Rect } from '@/core/math/geometry';

const MARGIN = 16;
/** Clear of the top row and its buttons. */
const TOP_OFFSET = 96;
const CARD_HEIGHT = 316;
const MAX_CARD_WIDTH = 320;
/** The middle stays free for the player. */
const CARD_WIDTH_FRACTION = 0.275;

export const CARD_RADIUS = 26;

export function getDemonstrationCard(safeArea: Rect): Rect {
  const width = Math.min(MAX_CARD_WIDTH, safeArea.width * CARD_WIDTH_FRACTION);
  return { x: safeArea.x + MARGIN, y: Math.max(safeArea.y + TOP_OFFSET, MARGIN), width, height: CARD_HEIGHT };
}

export function getCounterCard(safeArea: Rect): Rect {
  const card = getDemonstrationCard(safeArea);
  const width = card.width * 0.88;
  return { ...card, x: safeArea.x + safeArea.width - MARGIN - width, width };
}
