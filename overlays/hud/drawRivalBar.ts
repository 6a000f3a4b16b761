import { COLORS } from '@/constants/theme';
import { getTotal, sampleTimeline } from '@/core/session/selectors';

import type { Scene } from '../types';
import { PILL_STYLE } from './drawPill';

export const RIVAL_BAR_HEIGHT = 70;
const MARGIN = 16;
const INSET_CLEARANCE = 150;
const TEXT_WIDTH = 190;

/** Shows the player's total against the challenged record's total at the same moment. */
export function drawRivalBar(
  { painter, session, safeArea, translate }: Scene,
  rivalTimeline: readonly number[],
): void {
  const ownTotal = getTotal(session, session.definition.rankingField);
  const rivalTotal = sampleTimeline(rivalTimeline, session.elapsedMs);
  const fullTotal = Math.max(1, ownTotal, rivalTotal, rivalTimeline.at(-1) ?? 0);
  const availableWidth = safeArea.width - (session.definition.cameraView === 'inset' ? INSET_CLEARANCE : 0);
  const width = Math.min(508, availableWidth - 2 * MARGIN);
  const x = safeArea.x + (availableWidth - width) / 2;
  const y = safeArea.y + safeArea.height - RIVAL_BAR_HEIGHT - MARGIN;
  painter.drawRect({ x, y, width, height: RIVAL_BAR_HEIGHT }, PILL_STYLE, RIVAL_BAR_HEIGHT / 2);

  const drawBar = (total: number, barY: number, color: string): void => {
    const start = { x: x + 32, y: barY };
    const length = width - TEXT_WIDTH - 72;
    painter.drawLine(start, { x: start.x + length, y: barY }, COLORS.border, 14);
    painter.drawLine(start, { x: start.x + (length * total) / fullTotal, y: barY }, color, 14);
  };
  drawBar(ownTotal, y + 24, COLORS.accent);
  drawBar(rivalTotal, y + 46, COLORS.textSecondary);

  const lead = ownTotal - rivalTotal;
  const standing = lead === 0 ? 'level' : lead > 0 ? 'ahead' : 'behind';
  painter.drawText(
    translate({ key: `activity.rival.${standing}`, values: { difference: Math.abs(lead) } }),
    { x: x + width - 24, y: y + RIVAL_BAR_HEIGHT / 2 },
    { size: 40, align: 'right', maxWidth: TEXT_WIDTH, color: lead < 0 ? COLORS.warning : COLORS.success },
  );
}
