import { COLORS } from '@/constants/theme';
import {
  canRetake,
  getAdvanceLabelKey,
  getCurrentItem,
  getNextItem,
  getRemainingSec,
} from '@/core/activities/fitnessTest/selectors';
import type { FitnessTestState, ItemPhase } from '@/core/activities/fitnessTest/types';
import { ITEM_DEMONSTRATIONS } from '@/core/fitnessTest/itemDemonstrations';
import { isTimedItem, ITEM_PROTOCOLS, TIMED_ITEM_DURATION_SEC } from '@/core/fitnessTest/protocols';
import { TEST_ITEMS, type TestItem } from '@/core/schemas/fitnessTest';
import { formatClock } from '@/core/session/formatClock';
import type { Message } from '@/core/session/types';

import { drawMoveCard } from '../demonstration/drawMoveCard';
import { drawControlChoice } from '../guides/drawControlChoice';
import { getFramingColor } from '../guides/drawSetupGuide';
import { drawSkeleton } from '../guides/drawSkeleton';
import { drawCountCard } from '../hud/drawCountCard';
import { drawCountdown } from '../hud/drawCountdown';
import { URGENT_REMAINING_SEC } from '../hud/drawHud';
import { drawRope } from '../rope/drawRope';
import type { ActivityOverlay, Scene } from '../types';
import { getCounterCard } from '../workout/layout';
import { drawAttemptsCard } from './drawAttemptsCard';
import { drawFramingGuide, drawTakeOffLine } from './drawFramingGuide';
import { drawItemResult } from './drawItemResult';

type TestScene = Scene<FitnessTestState>;

/** The width of both held-pose choices before scaling. */
const CHOICES_WIDTH = 500;
const CHOICE_LABEL_SIZE = 72;
const CHOICES_OFFSET_Y = 130;
/** An arm swing can pass through the control pose for this long. */
const MIN_SHOWN_HOLD_MS = 300;

function drawItemCard(scene: TestScene, item: TestItem): void {
  const { session, translate } = scene;
  drawMoveCard(scene, {
    demonstration: ITEM_DEMONSTRATIONS[item],
    name: translate({ key: `fitnessTest.items.${item}.title` }),
    timeMs: session.clockMs,
    isPreview: item !== getCurrentItem(session.state),
  });
}

function drawChoices({ painter, session, safeArea, translate }: TestScene): void {
  const { state } = session;
  const card = getCounterCard(safeArea);
  const drawChoice = (direction: 'left' | 'right', key: string): void =>
    drawControlChoice(painter, state.controlGesture, direction, translate({ key }), CHOICE_LABEL_SIZE);
  painter.withTransform(
    { x: card.x + card.width / 2, y: card.y + CHOICES_OFFSET_Y, scale: card.width / CHOICES_WIDTH },
    () => {
      if (canRetake(state)) drawChoice('left', 'fitnessTest.controls.retake');
      drawChoice('right', getAdvanceLabelKey(state));
    },
  );
}

function drawTrackedBody({ painter, session }: TestScene, color: string, opacity?: number): void {
  const { pose, displayPose } = session.players[0];
  if (pose && displayPose) drawSkeleton(painter, displayPose, color, opacity);
}

function drawMeasurement(scene: TestScene): void {
  const { state } = scene.session;
  const item = getCurrentItem(state);
  drawTrackedBody(scene, COLORS.text, 0.45);
  if (item === 'long-jump') drawTakeOffLine(scene);
  drawItemCard(scene, item);
  if (state.controlGesture.heldDurationMs > MIN_SHOWN_HOLD_MS) return drawChoices(scene);
  if (!isTimedItem(item)) return drawAttemptsCard(scene);
  const remainingSec = getRemainingSec(state);
  const count = state.repetitionCount;
  drawCountCard(scene, count, scene.translate({ key: `fitnessTest.unitNames.${item}`, values: { count } }), {
    remainingSec: Math.ceil(remainingSec),
    remainingFraction: remainingSec / TIMED_ITEM_DURATION_SEC,
    color: remainingSec <= URGENT_REMAINING_SEC ? COLORS.warning : COLORS.success,
  });
}

const PHASE_PAINTERS: Record<ItemPhase, (scene: TestScene) => void> = {
  framing(scene) {
    drawFramingGuide(scene);
    drawTrackedBody(scene, getFramingColor(scene.session.players[0]));
    drawItemCard(scene, getCurrentItem(scene.session.state));
    drawChoices(scene);
  },
  countdown(scene) {
    drawItemCard(scene, getCurrentItem(scene.session.state));
    drawCountdown(scene, getRemainingSec(scene.session.state) * 1000);
  },
  measuring: drawMeasurement,
  rest(scene) {
    const nextItem = getNextItem(scene.session.state);
    if (nextItem) drawItemCard(scene, nextItem);
    drawItemResult(scene);
    drawChoices(scene);
  },
};

function getPhaseMessage(state: FitnessTestState): Message {
  const item = getCurrentItem(state);
  if (state.phase === 'rest')
    return {
      key: 'fitnessTest.hud.rest',
      values: { time: formatClock(Math.max(0, Math.ceil(getRemainingSec(state)))) },
    };
  if (state.phase !== 'measuring' || isTimedItem(item)) return { key: `fitnessTest.items.${item}.format` };
  return {
    key: 'fitnessTest.hud.attempt',
    values: { number: state.attemptsCm.length + 1, total: ITEM_PROTOCOLS[item].attemptCount },
  };
}

export const FITNESS_TEST_OVERLAY: ActivityOverlay<FitnessTestState> = {
  drawActivity(scene) {
    // The session's pause menu and countdown look like the item's own choices and countdown.
    const { phase, state } = scene.session;
    if (phase === 'countdown') drawItemCard(scene, getCurrentItem(state));
    else if (phase !== 'paused') PHASE_PAINTERS[state.phase](scene);
  },

  getHudTexts({ session: { state }, translate }) {
    const values = { number: state.itemIndex + 1, total: TEST_ITEMS.length, item: getCurrentItem(state) };
    return [translate({ key: 'fitnessTest.hud.item', values }), translate(getPhaseMessage(state))];
  },

  getHowToAnimation: () => ITEM_DEMONSTRATIONS.rope.animation,

  drawHowToProps: drawRope,
};
