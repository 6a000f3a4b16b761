import { COLORS } from '@/constants/theme';
import { MILESTONE_INTERVAL, type RopeJump, type RopeState } from '@/core/activities/rope/rules';
import { ROPE_ANIMATION } from '@/core/animation/movements/rope';
import { easeOut } from '@/core/math/scalar';

import { getCursorColor } from '../guides/drawLimbCursors';
import { drawSkeleton } from '../guides/drawSkeleton';
import { drawBurst } from '../painter/drawBurst';
import type { ActivityOverlay, Scene } from '../types';
import { drawRope } from './drawRope';

const RIPPLE_DURATION_MS = 700;
const CONFETTI_DURATION_MS = 1600;
const MILESTONE_COLORS = [COLORS.highlight, COLORS.accent, COLORS.secondPlayer, COLORS.success, COLORS.text];

function drawJump({ painter, session }: Scene<RopeState>, jump: RopeJump): void {
  const ageMs = session.elapsedMs - jump.timeMs;
  const { area } = session.players[jump.playerIndex];
  const seed = jump.timeMs;
  if (jump.count % MILESTONE_INTERVAL === 0) {
    const center = { x: area.x + area.width / 2, y: area.height * 0.2 };
    const progress = ageMs / CONFETTI_DURATION_MS;
    drawBurst(painter, {
      center,
      progress,
      seed,
      radius: 300,
      colors: MILESTONE_COLORS,
      particleCount: 44,
      particleRadius: 12,
      fallDistance: 260,
    });
  }

  const progress = ageMs / RIPPLE_DURATION_MS;
  if (progress >= 1) return;
  const color = getCursorColor(session, jump.playerIndex);
  const center = { x: jump.footPosition.x, y: jump.footPosition.y + area.height * 0.035 };
  const radius = area.height * (0.07 + 0.15 * easeOut(progress));
  painter.drawEllipse(center, radius, radius * 0.2, {
    stroke: color,
    strokeWidth: 9 - 6 * progress,
    opacity: 1 - progress,
  });
  drawBurst(painter, {
    center,
    progress,
    seed,
    radius: area.height * 0.09,
    colors: [color],
    fallDistance: -area.height * 0.2,
  });
}

export const ROPE_OVERLAY: ActivityOverlay<RopeState> = {
  drawActivity(scene) {
    for (const { pose, displayPose } of scene.session.players) {
      if (pose && displayPose) drawSkeleton(scene.painter, displayPose, COLORS.text, 0.3);
    }
    for (const jump of scene.session.state.recentJumps) drawJump(scene, jump);
  },

  getHowToAnimation: () => ROPE_ANIMATION,

  drawHowToProps: drawRope,
};
