import { COLORS } from '@/constants/theme';
import { getCurrentStep, getStepRemainingMs } from '@/core/activities/workout/selectors';
import type { WorkoutState } from '@/core/activities/workout/types';
import { EXERCISES, isRest } from '@/core/fitness/exercises';
import { formatClock } from '@/core/session/formatClock';

import { type CardTimer, drawCountCard } from '../hud/drawCountCard';
import { PILL_STYLE } from '../hud/drawPill';
import type { Scene } from '../types';
import { CARD_RADIUS, getCounterCard } from './layout';

const PADDING = 20;
const RING_RADIUS = 96;
const URGENT_REMAINING_SEC = 3;

function drawTimerCard({ painter, safeArea }: Scene<WorkoutState>, label: string, timer: CardTimer): void {
  const card = getCounterCard(safeArea);
  const center = { x: card.x + card.width / 2, y: card.y + RING_RADIUS + 32 };
  const text = timer.remainingSec < 100 ? String(timer.remainingSec) : formatClock(timer.remainingSec);
  painter.drawRect(card, PILL_STYLE, CARD_RADIUS);
  painter.drawCircle(center, RING_RADIUS, { stroke: COLORS.track, strokeWidth: 16 });
  painter.drawArc(center, RING_RADIUS, 0, 360 * timer.remainingFraction, {
    stroke: timer.color,
    strokeWidth: 16,
  });
  painter.drawText(text, center, { size: 112, maxWidth: RING_RADIUS * 1.5 });
  painter.drawText(
    label,
    { x: center.x, y: card.y + card.height - 42 },
    { size: 40, color: timer.color, maxWidth: card.width - 2 * PADDING },
  );
}

/** Shows the count of a judged move, and only the remaining time of a timed move or a rest. */
export function drawCounterCard(scene: Scene<WorkoutState>): void {
  const { session, translate } = scene;
  const step = getCurrentStep(session.state);
  const remainingMs = Math.max(0, getStepRemainingMs(session.state));
  const remainingSec = Math.ceil(remainingMs / 1000);
  const stepColor = isRest(step) ? COLORS.secondPlayer : COLORS.success;
  const timer = {
    remainingSec,
    remainingFraction: remainingMs / (step.durationSec * 1000),
    color: remainingSec <= URGENT_REMAINING_SEC ? COLORS.warning : stepColor,
  };

  const { measure } = EXERCISES[step.exercise];
  const { count } = session.state.results[session.state.stepIndex];
  const label = isRest(step) ? step.name : translate({ key: `fitness.hud.${measure}`, values: { count } });
  if (measure === 'timed') drawTimerCard(scene, label, timer);
  else drawCountCard(scene, count, label, timer);
}
