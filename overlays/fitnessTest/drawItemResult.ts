import { GRADE_COLORS } from '@/constants/gradeColors';
import { COLORS } from '@/constants/theme';
import { getCurrentItem } from '@/core/activities/fitnessTest/selectors';
import type { FitnessTestState } from '@/core/activities/fitnessTest/types';
import { getNextGradeMessage, getValueMessage } from '@/core/fitnessTest/messages';
import { getRectCenter } from '@/core/math/geometry';
import { easeOut, getFraction } from '@/core/math/scalar';
import { convertTicksToMs } from '@/core/session/timing';

import { PILL_STYLE } from '../hud/drawPill';
import { drawBurst } from '../painter/drawBurst';
import type { Scene } from '../types';
import { CARD_RADIUS, getCounterCard, getDemonstrationCard } from '../workout/layout';

const GAP = 18;
const BADGE_SIZE = 132;
const STAMP_DURATION_MS = 350;
const CONFETTI_DURATION_MS = 900;

/** Shows the grade of the item just taken, between the two side cards. */
export function drawItemResult({ painter, session, safeArea, translate }: Scene<FitnessTestState>): void {
  const { state, settings } = session;
  const leftCard = getDemonstrationCard(safeArea);
  const left = leftCard.x + leftCard.width + GAP;
  const card = { ...leftCard, x: left, width: getCounterCard(safeArea).x - GAP - left };
  const { x, y } = getRectCenter(card);
  const maxWidth = card.width - 2 * GAP;
  const result = state.results[getCurrentItem(state)];
  painter.drawRect(card, PILL_STYLE, CARD_RADIUS);
  if (!result)
    return painter.drawText(translate({ key: 'fitnessTest.notMeasured' }), { x, y }, { size: 56, maxWidth });

  const ageMs = convertTicksToMs(state.phaseTickCount);
  const color = GRADE_COLORS[result.grade];
  const badgeCenter = { x, y: card.y + GAP + BADGE_SIZE / 2 };
  drawBurst(painter, {
    center: badgeCenter,
    progress: ageMs / CONFETTI_DURATION_MS,
    radius: 190,
    colors: [color, COLORS.text],
    seed: state.itemIndex,
    particleCount: 32,
    particleRadius: 11,
    fallDistance: -140,
  });
  painter.withTransform(
    { ...badgeCenter, scale: 1.6 - 0.6 * easeOut(getFraction(ageMs, 0, STAMP_DURATION_MS)) },
    () => {
      painter.drawRect(
        { x: -BADGE_SIZE / 2, y: -BADGE_SIZE / 2, width: BADGE_SIZE, height: BADGE_SIZE },
        color,
        38,
      );
      painter.drawText(result.grade, { x: 0, y: 0 }, { size: 104, color: COLORS.textInverse });
    },
  );
  painter.drawText(
    translate(getValueMessage(result.item, result.value, settings.unitSystem)),
    { x, y: card.y + 204 },
    { size: 76, maxWidth },
  );
  painter.drawText(
    translate(getNextGradeMessage(result, settings.unitSystem)),
    { x, y: card.y + 276 },
    { size: 44, maxWidth, color },
  );
}
