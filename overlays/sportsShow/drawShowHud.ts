import { COLORS } from '@/constants/theme';
import type { ShowState } from '@/core/activities/sportsShow/types';

import { getComboText } from '../hud/drawHud';
import { getTopNumberCenter, getTopSlotWidth, MAIN_NUMBER_SIZE } from '../hud/layout';
import type { Scene } from '../types';

const UNIT_SIZE = 40;
const UNIT_GAP = 8;
/** From the safe area's top left corner: below the standings and above the movement cue. */
const COMBO_OFFSET = { x: 14, y: 284 };
const COMBO_WIDTH_SHARE = 0.15;
const WARNING_CENTER = { x: 480, y: 222 };
const WARNING_RADIUS = 50;

/** `text` is a value and its unit, separated by a space. */
function drawMeasurement(scene: Scene, text: string): void {
  const { painter } = scene;
  const [value, unit = ''] = text.split(' ');
  const width =
    painter.measureText(value, MAIN_NUMBER_SIZE) + UNIT_GAP + painter.measureText(unit, UNIT_SIZE);
  const scale = Math.min(1, (getTopSlotWidth(scene, 3) - UNIT_GAP) / width);
  painter.withTransform({ ...getTopNumberCenter(scene), scale }, () => {
    painter.drawText(
      value,
      { x: -width / 2, y: 0 },
      { size: MAIN_NUMBER_SIZE, align: 'left', hasOutline: true },
    );
    painter.drawText(unit, { x: width / 2, y: 37 }, { size: UNIT_SIZE, align: 'right', hasOutline: true });
  });
}

export function drawShowHud(scene: Scene<ShowState<unknown>>, measurementText: string): void {
  const { painter, safeArea, session } = scene;
  const { warningSec } = session.state;
  if (session.phase === 'paused') return;
  drawMeasurement(scene, measurementText);
  painter.drawText(
    getComboText(scene, session.players[0]),
    { x: safeArea.x + COMBO_OFFSET.x, y: safeArea.y + COMBO_OFFSET.y },
    {
      size: 38,
      color: COLORS.highlight,
      align: 'left',
      maxWidth: COMBO_WIDTH_SHARE * safeArea.width,
      hasOutline: true,
    },
  );
  if (warningSec === null) return;
  painter.drawCircle(WARNING_CENTER, WARNING_RADIUS, {
    fill: COLORS.background,
    stroke: COLORS.warning,
    strokeWidth: 7,
  });
  painter.drawText(String(warningSec), WARNING_CENTER, { size: 76, color: COLORS.warning });
}
