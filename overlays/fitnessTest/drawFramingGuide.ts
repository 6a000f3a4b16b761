import { COLORS } from '@/constants/theme';
import { getCurrentItem } from '@/core/activities/fitnessTest/selectors';
import type { FitnessTestState } from '@/core/activities/fitnessTest/types';
import { clamp } from '@/core/math/scalar';
import type { TestItem } from '@/core/schemas/fitnessTest';
import { getCameraImageRect } from '@/core/session/stage';

import { drawOutline, OUTLINES, type Outline } from '../guides/drawSetupGuide';
import type { Scene } from '../types';
import { getDemonstrationCard } from '../workout/layout';

const PROFILE_OUTLINE =
  'M-3 -36.5A7.2 7.2 0 1 1 4 -36.5L4 -33Q9 -30 8.5 -20L7 -2Q8.5 10 6 22L4.5 44L12 46Q14 50 10 50L-3 50Q-5.5 50 -4.5 44L-5 22L-7 6Q-10 0 -6.5 -8L-8 -24Q-8 -32 -3 -34Z';
const SEATED_OUTLINE =
  'M-21 -11.5A7.2 7.2 0 1 1 -14 -10.5L-14 -8L13 4Q17 7 14 10Q12 11 10 10L-14 2L-17 16L22 20L23 12Q26 9 29 12L29 25Q29 28 26 28L-26 28Q-33 28 -32 19L-28 -3Q-27 -9 -22 -10Z';

const ITEM_OUTLINES: Record<Exclude<TestItem, 'long-jump'>, Outline> = {
  rope: OUTLINES['full-body'],
  'sit-up': { ...OUTLINES.floor, scale: 0.0076, centerY: 0.58 },
  'sit-and-reach': { path: SEATED_OUTLINE, scale: 0.009, centerY: 0.54 },
};

const FLOOR_Y = 432;
/** In body heights: a jump of grade A, and the feet and arms beyond its landing. */
const JUMP_SPACE = 1.85;
/** In stage heights. A smaller body would be told to step closer. */
const JUMPER_HEIGHT_RANGE = { minimum: 0.3, maximum: 0.56 };
/** From the centre of the long jump's outline. */
const TAKE_OFF_OFFSET_X = 44;
const OUTLINE_MARGIN = 56;
const FLIGHT_PATH = 'M30 -40Q190 -250 350 -30';
const ARROWHEAD_PATH = 'M318 -38L352 -26L354 -62';

function getJumpStartX({ safeArea }: Scene): number {
  const card = getDemonstrationCard(safeArea);
  return card.x + card.width + OUTLINE_MARGIN;
}

/** The outline's size puts the user far enough back for the landing to be inside the camera image. */
function getJumpOutline(scene: Scene): Outline {
  const { stage, cameraAspectRatio } = scene.session;
  const image = getCameraImageRect(stage, cameraAspectRatio ?? stage.width / stage.height);
  const spaceWidth = image.x + image.width - getJumpStartX(scene) - TAKE_OFF_OFFSET_X;
  const { minimum, maximum } = JUMPER_HEIGHT_RANGE;
  const height = clamp(spaceWidth / JUMP_SPACE / stage.height, minimum, maximum);
  return { path: PROFILE_OUTLINE, scale: height / 100, centerY: FLOOR_Y / stage.height - height / 2 };
}

/** The line only suggests where to stand: a jump is measured from the toes, wherever they are. */
export function drawTakeOffLine(scene: Scene): void {
  const x = getJumpStartX(scene) + TAKE_OFF_OFFSET_X;
  scene.painter.drawLine(
    { x, y: FLOOR_Y - 70 },
    { x, y: scene.session.stage.height - 20 },
    COLORS.highlight,
    8,
  );
}

export function drawFramingGuide(scene: Scene<FitnessTestState>): void {
  const { painter, session } = scene;
  const { state, players, stage } = session;
  const item = getCurrentItem(state);
  const centerX = item === 'long-jump' ? getJumpStartX(scene) : stage.width / 2;
  const outline = item === 'long-jump' ? getJumpOutline(scene) : ITEM_OUTLINES[item];
  painter.withTransform({ x: centerX - stage.width / 2 }, () =>
    drawOutline(painter, players[0], outline, state.framedDurationMs),
  );
  if (item !== 'long-jump') return;
  drawTakeOffLine(scene);
  painter.withTransform({ x: centerX + TAKE_OFF_OFFSET_X, y: FLOOR_Y }, () => {
    painter.drawPath(FLIGHT_PATH, { stroke: COLORS.highlight, strokeWidth: 7, dashLength: 16 });
    painter.drawPath(ARROWHEAD_PATH, { stroke: COLORS.highlight, strokeWidth: 7 });
  });
}
