import { COLORS } from '@/constants/theme';
import { getDemonstratedStep, getStepElapsedMs } from '@/core/activities/workout/selectors';
import type { WorkoutState } from '@/core/activities/workout/types';
import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';
import { isRest } from '@/core/fitness/exercises';
import { getTotalDurationSec } from '@/core/fitness/workoutSteps';
import { getFraction } from '@/core/math/scalar';
import { computeCalories } from '@/core/session/calories';
import { formatClock } from '@/core/session/formatClock';

import { drawSkeleton } from '../guides/drawSkeleton';
import { MIN_SHOWN_COMBO } from '../hud/drawHud';
import { drawBurst } from '../painter/drawBurst';
import type { ActivityOverlay, Scene } from '../types';
import { drawCounterCard } from './drawCounterCard';
import { drawDemonstrationCard } from './drawDemonstrationCard';
import { getCounterCard } from './layout';

const FLASH_DURATION_MS = 450;
const CONFETTI_DURATION_MS = 1400;
const CONFETTI_COLORS = [COLORS.highlight, COLORS.success, COLORS.secondPlayer, COLORS.accent];
const PROGRESS_BAR_HEIGHT = 8;

function getRemainingSec(state: WorkoutState): number {
  return Math.max(
    0,
    getTotalDurationSec(state.steps.slice(state.stepIndex)) - getStepElapsedMs(state) / 1000,
  );
}

/** The skeleton appears only while the camera judges, and turns green at each hit. */
function drawTracking({ painter, session, safeArea, translate }: Scene<WorkoutState>): void {
  const { pose, displayPose, lastHitMs, combo } = session.players[0];
  const flash = 1 - getFraction(session.elapsedMs - lastHitMs, 0, FLASH_DURATION_MS);
  if (pose && displayPose)
    drawSkeleton(painter, displayPose, flash > 0 ? COLORS.success : COLORS.text, 0.4 + 0.6 * flash);
  // A long hint reaches the combo's position.
  if (combo < MIN_SHOWN_COMBO || session.hint) return;
  const card = getCounterCard(safeArea);
  painter.drawText(
    translate({ key: 'activity.combo', values: { combo } }),
    { x: card.x + card.width / 2, y: card.y + card.height + 40 },
    { size: 44 + 4 * flash, color: COLORS.highlight, maxWidth: card.width, hasOutline: true },
  );
}

function drawMoveConfetti({ painter, session }: Scene<WorkoutState>): void {
  const { state, stage } = session;
  if (state.stepIndex === 0 || isRest(state.steps[state.stepIndex - 1])) return;
  drawBurst(painter, {
    center: { x: stage.width / 2, y: stage.height * 0.3 },
    progress: getStepElapsedMs(state) / CONFETTI_DURATION_MS,
    radius: 280,
    colors: CONFETTI_COLORS,
    seed: state.stepIndex,
    particleCount: 36,
    particleRadius: 11,
    fallDistance: 200,
  });
}

export const WORKOUT_OVERLAY: ActivityOverlay<WorkoutState> = {
  drawActivity(scene) {
    const { painter, session, bounds, safeArea } = scene;
    const progress = 1 - getRemainingSec(session.state) / getTotalDurationSec(session.state.steps);
    const bar = { x: bounds.x, y: safeArea.y, width: bounds.width, height: PROGRESS_BAR_HEIGHT };
    painter.drawRect(bar, COLORS.scrim);
    painter.drawRect({ ...bar, width: bar.width * progress }, COLORS.accent);
    if (session.state.detector) drawTracking(scene);
    drawDemonstrationCard(scene);
    drawCounterCard(scene);
    drawMoveConfetti(scene);
  },

  getHudTexts({ session, translate }) {
    const { state, metSeconds, settings } = session;
    const moves = state.steps.filter((step) => !isRest(step));
    const calories = Math.round(computeCalories(1, settings.weightKg, metSeconds));
    return [
      translate({
        key: 'fitness.hud.move',
        values: { number: moves.indexOf(getDemonstratedStep(state)) + 1, total: moves.length },
      }),
      translate({
        key: 'fitness.hud.remaining',
        values: { time: formatClock(Math.ceil(getRemainingSec(state))) },
      }),
      translate({ key: 'common.kilocalories', values: { value: calories } }),
    ];
  },

  getHowToAnimation: ({ session }) => DEMONSTRATIONS[getDemonstratedStep(session.state).exercise].animation,
};
