import { COLORS } from '@/constants/theme';
import { clamp, easeOut, getFraction } from '@/core/math/scalar';
import { EFFECT_DURATION_MS } from '@/core/session/timing';
import type { ScoreEffect } from '@/core/session/types';

import { drawBurst } from '../painter/drawBurst';
import type { Scene } from '../types';

const TEXT_SIZE = 48;
const RISE_DISTANCE = 70;

function drawEffect({ painter, session, translate }: Scene, effect: ScoreEffect, progress: number): void {
  const { position, points, label } = effect;
  const color = effect.type === 'hit' ? COLORS.highlight : COLORS.accent;
  drawBurst(painter, {
    center: position,
    progress: progress * 1.8,
    radius: 70,
    colors: [color, COLORS.text],
    seed: effect.startMs,
  });

  const pointsText = points === 0 ? '' : `${points > 0 ? '+' : ''}${points}`;
  const text = `${label ? translate(label) : ''} ${pointsText}`.trim();
  const maxWidth = session.stage.width - 24;
  const margin = Math.min(painter.measureText(text, TEXT_SIZE), maxWidth) / 2 + 12;
  const center = {
    x: clamp(position.x, margin, session.stage.width - margin),
    y: Math.max(TEXT_SIZE, position.y - 20 - RISE_DISTANCE * easeOut(progress)),
  };
  painter.withTransform({ opacity: 1 - getFraction(progress, 0.7, 1) }, () =>
    painter.drawText(text, center, { size: TEXT_SIZE, color, maxWidth, hasOutline: true }),
  );
}

/** Draws a burst and the rising points of each recent hit and miss. */
export function drawEffects(scene: Scene): void {
  for (const effect of scene.session.effects) {
    const progress = (scene.session.elapsedMs - effect.startMs) / EFFECT_DURATION_MS;
    if (progress < 1) drawEffect(scene, effect, progress);
  }
}
