import { JAR_ART, JAR_PATH } from '@/assets/art/fruitSlice';
import { applyOpacity, COLORS, TINTS } from '@/constants/theme';
import { BONUS_DURATIONS_MS, JAR_CAPACITY } from '@/core/activities/fruitSlice/bonuses';
import { getMultiplier, STUN_DURATION_MS } from '@/core/activities/fruitSlice/cutting';
import type { BonusKind, FruitSliceState } from '@/core/activities/fruitSlice/types';
import type { Point } from '@/core/math/geometry';
import { getFraction, interpolate } from '@/core/math/scalar';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { SessionPlayer } from '@/core/session/types';

import { drawDizzyStars } from '../guides/drawDizzyStars';
import { drawArt } from '../painter/drawArt';
import type { Scene } from '../types';
import { PROJECTILE_ART } from './projectileArt';

const BONUS_KINDS: readonly BonusKind[] = ['freeze', 'frenzy'];
const BORDER_WIDTH = 70;
const BORDER_FADE_MS = 500;
const BADGE_RADIUS = 36;
const BADGE_MARGIN = 50;
const JAR_SIZE = 120;

/** Tints both edges of the screen for one player, and only their own edge for each of two. */
function drawBorder(
  { painter, session, bounds }: Scene,
  playerIndex: number,
  color: string,
  opacity: number,
): void {
  const colors = [color, applyOpacity(color, 0)];
  const edges = [
    [bounds.x, bounds.x + BORDER_WIDTH],
    [bounds.x + bounds.width, bounds.x + bounds.width - BORDER_WIDTH],
  ];
  for (const [edgeX, innerX] of session.players.length === 1 ? edges : [edges[playerIndex]]) {
    painter.drawRect(
      { ...bounds, x: Math.min(edgeX, innerX), width: BORDER_WIDTH },
      {
        fill: { type: 'linear', from: { x: edgeX, y: 0 }, to: { x: innerX, y: 0 }, colors },
        opacity: 0.75 * opacity,
      },
    );
  }
}

/** Shows the player's multiplier, the running bonuses with their remaining time, and the stun after a bomb. */
export function drawFieldStatus(scene: Scene<FruitSliceState>, player: SessionPlayer): void {
  const { painter, session } = scene;
  const { area, displayPose, body } = player;
  const field = session.state.fields[player.index];
  const getBadgeCenter = (rowIndex: number): Point => ({
    x:
      player.index === session.players.length - 1
        ? area.x + area.width - BADGE_MARGIN
        : area.x + BADGE_MARGIN,
    y: (session.players.length === 1 ? 170 : 216) + rowIndex * 90,
  });

  BONUS_KINDS.forEach((kind, rowIndex) => {
    const remainingMs = field.bonusEndMs[kind] - session.elapsedMs;
    if (remainingMs <= 0) return;
    const { whole, juiceColor } = PROJECTILE_ART[kind];
    drawBorder(scene, player.index, juiceColor, getFraction(remainingMs, 0, BORDER_FADE_MS));
    const center = getBadgeCenter(rowIndex + 1);
    painter.drawCircle(center, BADGE_RADIUS, COLORS.scrim);
    painter.drawArc(center, BADGE_RADIUS, 0, (360 * remainingMs) / BONUS_DURATIONS_MS[kind], {
      stroke: juiceColor,
      strokeWidth: 7,
    });
    drawArt(painter, whole, BADGE_RADIUS * 1.3, center);
  });

  const multiplier = getMultiplier(player);
  if (multiplier > 1) {
    const style = { fill: COLORS.scrim, stroke: COLORS.highlight, strokeWidth: 4 };
    painter.drawCircle(getBadgeCenter(0), BADGE_RADIUS + 2, style);
    painter.drawText(`×${multiplier}`, getBadgeCenter(0), { size: 44, color: COLORS.highlight });
  }

  const stunRemainingMs = field.stunEndMs - session.elapsedMs;
  if (stunRemainingMs <= 0) return;
  drawBorder(scene, player.index, COLORS.accent, stunRemainingMs / STUN_DURATION_MS);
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
