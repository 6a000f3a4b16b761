import { COLORS } from '@/constants/theme';
import { rotateToBearing } from '@/core/activities/golf/shot';
import type { GolfGame } from '@/core/activities/golf/types';
import { toDegrees } from '@/core/math/geometry';

import { PILL_STYLE } from '../hud/drawPill';
import { drawArrow } from '../mazeChase/drawArrow';
import { getSpeedText } from '../sportsShow/showTexts';
import type { Scene } from '../types';

const SIZE = { width: 136, height: 160 };
/** Leaves room for the power gauge. */
const RIGHT_MARGIN = 96;
const SLOPE_PERCENT_PER_M_PER_SEC2 = 100 / 9.81;

/** Shows the wind, or on the green the downhill direction, as the player faces the pin. */
export function drawConditions(scene: Scene, { holes, holeIndex, shot }: GolfGame): void {
  const { painter, safeArea, translate } = scene;
  const kind = shot.club === 'putter' ? 'slope' : 'wind';
  const vector = rotateToBearing(holes[holeIndex][kind], shot);
  const strength = Math.hypot(vector.x, vector.y);
  const valueText =
    kind === 'wind'
      ? getSpeedText(scene, strength, 'mPerSec')
      : `${(strength * SLOPE_PERCENT_PER_M_PER_SEC2).toFixed(1)}%`;
  const panel = { x: safeArea.x + safeArea.width - RIGHT_MARGIN - SIZE.width, y: safeArea.y + 100, ...SIZE };
  const x = panel.x + panel.width / 2;
  const textStyle = { size: 30, maxWidth: panel.width - 16 };
  painter.drawRect(panel, PILL_STYLE, 20);
  painter.drawText(translate({ key: `sportsShow.golf.${kind}` }), { x, y: panel.y + 25 }, textStyle);
  painter.withTransform({ x, y: panel.y + 80, rotationDeg: toDegrees(Math.atan2(vector.x, vector.y)) }, () =>
    drawArrow(painter, 'up', { x: 0, y: 0 }, 66, COLORS.secondPlayer),
  );
  painter.drawText(valueText, { x, y: panel.y + 135 }, textStyle);
}
