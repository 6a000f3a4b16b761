import { JAR_ART, JAR_PATH } from '@/assets/art/fruitSlice';
import { applyOpacity, COLORS, TINTS } from '@/constants/theme';
import { BONUS_DURATIONS_MS, JAR_CAPACITY } from '@/core/activities/fruitSlice/bonuses';
import { STUN_DURATION_MS } from '@/core/activities/fruitSlice/cutting';
import type { BonusKind, FruitSliceState } from '@/core/activities/fruitSlice/types';
import type { Rect } from '@/core/math/geometry';
import { getFraction, interpolate } from '@/core/math/scalar';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { SessionPlayer } from '@/core/session/types';

import { getPlayerBounds } from '../getPlayerBounds';
import { drawDizzyStars } from '../guides/drawDizzyStars';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';
import { PROJECTILE_ART } from './projectileArt';

const BONUS_KINDS: readonly BonusKind[] = ['freeze', 'frenzy'];
const BORDER_WIDTH = 70;
const BORDER_FADE_MS = 500;
const BADGE_RADIUS = 36;
const JAR_SIZE = 120;

function drawBorder(painter: Painter, rect: Rect, color: string, opacity: number): void {
  const colors = [color, applyOpacity(color, 0)];
  for (const [edgeX, innerX] of [
    [rect.x, rect.x + BORDER_WIDTH],
    [rect.x + rect.width, rect.x + rect.width - BORDER_WIDTH],
  ]) {
    painter.drawRect(
      { ...rect, x: Math.min(edgeX, innerX), width: BORDER_WIDTH },
      {
        fill: { type: 'linear', from: { x: edgeX, y: 0 }, to: { x: innerX, y: 0 }, colors },
        opacity: 0.75 * opacity,
      },
    );
  }
}

/** Shows the player's running bonuses with their remaining time, and the stun after a bomb. */
export function drawFieldStatus(scene: Scene<FruitSliceState>, player: SessionPlayer): void {
  const { painter, session } = scene;
  const { area, displayPose, body } = player;
  const field = session.state.fields[player.index];
  const screenArea = getPlayerBounds(scene, player.index);

  BONUS_KINDS.forEach((kind, rowIndex) => {
    const remainingMs = field.bonusEndMs[kind] - session.elapsedMs;
    if (remainingMs <= 0) return;
    const { whole, juiceColor } = PROJECTILE_ART[kind];
    drawBorder(painter, screenArea, juiceColor, getFraction(remainingMs, 0, BORDER_FADE_MS));
    const center = { x: player.index === 0 ? area.x + 60 : area.x + area.width - 60, y: 170 + rowIndex * 90 };
    painter.drawCircle(center, BADGE_RADIUS, COLORS.scrim);
    painter.drawArc(center, BADGE_RADIUS, 0, (360 * remainingMs) / BONUS_DURATIONS_MS[kind], {
      stroke: juiceColor,
      strokeWidth: 7,
    });
    drawArt(painter, whole, BADGE_RADIUS * 1.3, center);
  });

  const stunRemainingMs = field.stunEndMs - session.elapsedMs;
  if (stunRemainingMs <= 0) return;
  drawBorder(painter, screenArea, COLORS.accent, stunRemainingMs / STUN_DURATION_MS);
  if (!displayPose || !body) return;
  const { x, y } = displayPose[KEYPOINT.nose];
  drawDizzyStars(painter, { x, y: y - body.bodyHeight * 0.1 }, body.bodyHeight * 0.11, session.elapsedMs);
}

/** Draws the jar that cooperative players fill, on the centre line. */
export function drawJar({ painter, session: { stage, state } }: Scene<FruitSliceState>): void {
  const surfaceY = interpolate(46, -34, state.jarFruitCount / JAR_CAPACITY);
  painter.withTransform({ x: stage.width / 2, y: stage.height * 0.6, scale: JAR_SIZE / 100 }, () => {
    painter.drawPath(JAR_PATH, COLORS.cardRaised);
    painter.withClip({ x: -50, y: surfaceY, width: 100, height: 100 }, () =>
      painter.drawPath(JAR_PATH, TINTS.pink),
    );
    drawArt(painter, JAR_ART, 100, {});
  });
}
