import { FRUIT_ART } from '@/assets/art/fruit';
import { COLORS } from '@/constants/theme';
import { isBonusActive } from '@/core/activities/fruitSlice/field';
import type { FruitSliceState, Impact } from '@/core/activities/fruitSlice/types';
import { createAnimation } from '@/core/animation/animation';
import { easeOut, interpolate } from '@/core/math/scalar';
import { getHipCenter } from '@/core/pose/measurements';
import type { SessionPlayer } from '@/core/session/types';

import { drawLimbCursors, getCursorColor } from '../guides/drawLimbCursors';
import { drawLimbTrail } from '../guides/drawLimbTrail';
import { drawHud } from '../hud/drawHud';
import { drawArt } from '../painter/drawArt';
import type { ActivityOverlay, Scene } from '../types';
import { drawFieldStatus, drawJar } from './drawFieldStatus';
import { drawImpact, drawStain } from './drawImpact';
import { drawClouds, drawProjectile } from './drawProjectile';
import { ART_SIZE_RATIO } from './projectileArt';

const HOW_TO_CUT_MS = 800;

const HOW_TO_ANIMATION = createAnimation(
  1800,
  {
    0: {},
    300: { rightHand: [0.08, 0, 0.15] },
    620: { rightHand: [0.05, 0.32, 0], rollDeg: -5 },
    720: { rightHand: [0.25, 0.22, 0] },
    [HOW_TO_CUT_MS]: { rightHand: [0.33, 0, 0], rollDeg: 4 },
    900: { rightHand: [0.2, -0.25, 0], rollDeg: 7 },
    1300: {},
  },
  'linear',
);

const STUNNED_CURSOR_OPACITY = 0.3;

function drawField(scene: Scene<FruitSliceState>, player: SessionPlayer): void {
  const { painter, session } = scene;
  const { elapsedMs } = session;
  const field = session.state.fields[player.index];
  const isFrozen = isBonusActive(field, 'freeze', elapsedMs);
  drawFieldStatus(scene, player);
  for (const impact of field.impacts) drawStain(painter, impact, elapsedMs);
  for (const impact of field.impacts) drawImpact(painter, impact, elapsedMs);
  for (const projectile of field.projectiles) drawProjectile(painter, projectile, elapsedMs, isFrozen);
  drawClouds(painter, field.projectiles);

  const color = isBonusActive(field, 'frenzy', elapsedMs)
    ? COLORS.highlight
    : getCursorColor(session, player.index);
  for (const trail of field.trails) drawLimbTrail(painter, trail, elapsedMs, color);
  painter.withTransform({ opacity: elapsedMs < field.stunEndMs ? STUNNED_CURSOR_OPACITY : 1 }, () => {
    drawLimbCursors(painter, player, 'hands', color);
    drawLimbCursors(painter, player, 'feet', color);
  });
}

export const FRUIT_SLICE_OVERLAY: ActivityOverlay<FruitSliceState> = {
  drawActivity(scene) {
    // Overhead fruit crosses the score, so the standard HUD is drawn here, below the fruit.
    if (scene.session.phase !== 'paused') drawHud(scene, undefined);
    if (scene.session.settings.playerMode === 'cooperative') drawJar(scene);
    for (const player of scene.session.players) drawField(scene, player);
  },

  getHudTexts: () => [],
  getHowToAnimation: () => HOW_TO_ANIMATION,

  drawHowToProps(painter, pose, bodyHeight, timeMs) {
    const hip = getHipCenter(pose);
    const radius = bodyHeight * 0.14;
    const position = { x: hip.x + bodyHeight * 0.44, y: hip.y - bodyHeight * 0.3 };
    if (timeMs < HOW_TO_CUT_MS) {
      const y = interpolate(hip.y + bodyHeight, position.y, easeOut(timeMs / HOW_TO_CUT_MS));
      return drawArt(painter, FRUIT_ART.watermelon.whole, radius * ART_SIZE_RATIO, {
        ...position,
        y,
        rotationDeg: timeMs / 6,
      });
    }
    const impact: Impact = {
      type: 'cut',
      kind: 'watermelon',
      position,
      radius,
      directionDeg: 190,
      timeMs: HOW_TO_CUT_MS,
    };
    drawImpact(painter, impact, timeMs);
  },
};
