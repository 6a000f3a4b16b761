import { COLORS } from '@/constants/theme';
import { getCurrentItem } from '@/core/activities/fitnessTest/selectors';
import type { FitnessTestState } from '@/core/activities/fitnessTest/types';
import { getValueMessage } from '@/core/fitnessTest/messages';
import { ITEM_PROTOCOLS } from '@/core/fitnessTest/protocols';

import { PILL_STYLE } from '../hud/drawPill';
import type { Scene } from '../types';
import { CARD_RADIUS, getCounterCard } from '../workout/layout';

const ROW_HEIGHT = 60;
const PADDING = 12;

/** Lists the measured attempts, with the best one highlighted and a dash for each one that remains. */
export function drawAttemptsCard({ painter, session, safeArea, translate }: Scene<FitnessTestState>): void {
  const { attemptsCm } = session.state;
  const { unitSystem } = session.settings;
  const item = getCurrentItem(session.state);
  const { attemptCount } = ITEM_PROTOCOLS[item];
  const card = { ...getCounterCard(safeArea), height: attemptCount * ROW_HEIGHT + PADDING };
  const bestIndex = attemptsCm.indexOf(Math.max(...attemptsCm));
  painter.drawRect(card, PILL_STYLE, CARD_RADIUS);
  for (let index = 0; index < attemptCount; index++) {
    const isMeasured = index < attemptsCm.length;
    painter.drawText(
      isMeasured ? translate(getValueMessage(item, attemptsCm[index], unitSystem)) : '-',
      { x: card.x + card.width / 2, y: card.y + PADDING / 2 + ROW_HEIGHT * (index + 0.5) },
      {
        size: 54,
        maxWidth: card.width - 2 * PADDING,
        color: index === bestIndex ? COLORS.highlight : COLORS.textSecondary,
      },
    );
  }
}
