import { LOGO_ART } from '@/assets/art/logo';
import { applyOpacity, COLORS, RADII } from '@/constants/theme';
import { createPosture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Size } from '@/core/math/geometry';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import type { Appearance } from '../types';

export const RESULT_CARD_SIZE: Size = { width: 540, height: 675 };
const MARGIN = 28;
const FIGURE_ROW = { y: 547, height: 100, gap: 12 };
const AVATAR_PLACEMENT = { x: 270, floorY: 524, bodyHeight: 160 };
const CHEERING_POSTURE = createPosture({ leftHand: [-0.2, 0.25, 0], rightHand: [0.2, 0.25, 0] });

export interface ResultCard {
  appName: string;
  date: string;
  title: string;
  value: string;
  unit: string;
  figures: { label: string; value: string }[];
  appearance: Appearance;
}

function drawFigures(painter: Painter, figures: ResultCard['figures']): void {
  const { y, height, gap } = FIGURE_ROW;
  const width = (RESULT_CARD_SIZE.width - 2 * MARGIN + gap) / figures.length - gap;
  figures.forEach(({ label, value }, index) => {
    const left = MARGIN + index * (width + gap);
    const [x, maxWidth] = [left + width / 2, width - 2 * gap];
    painter.drawRect(
      { x: left, y, width, height },
      { fill: COLORS.card, stroke: COLORS.borderStrong },
      RADII.card,
    );
    painter.drawText(
      label.toUpperCase(),
      { x, y: y + 28 },
      { size: 15, color: COLORS.textSecondary, maxWidth },
    );
    painter.drawText(value, { x, y: y + 64 }, { size: 36, maxWidth });
  });
}

/** Draws the picture that is shared for a session without a video. */
export function drawResultCard(painter: Painter, card: ResultCard): void {
  const bounds = { x: 0, y: 0, ...RESULT_CARD_SIZE };
  const [x, maxWidth] = [bounds.width / 2, bounds.width - 2 * MARGIN];
  const colors = [applyOpacity(COLORS.accent, 0.5), applyOpacity(COLORS.accent, 0)];
  painter.drawRect(bounds, COLORS.background);
  painter.drawRect(bounds, { fill: { type: 'radial', center: { x, y: 340 }, radius: 400, colors } });
  drawArt(painter, LOGO_ART, 44, { x: MARGIN + 22, y: 48 });
  painter.drawText(card.appName, { x: MARGIN + 56, y: 48 }, { size: 28, align: 'left' });
  painter.drawText(
    card.date,
    { x: bounds.width - MARGIN, y: 48 },
    { size: 18, align: 'right', color: COLORS.textSecondary },
  );
  painter.drawText(card.title, { x, y: 120 }, { size: 30, maxWidth });
  painter.drawText(card.value, { x, y: 210 }, { size: 140, maxWidth });
  painter.drawText(card.unit, { x, y: 292 }, { size: 28, color: COLORS.highlight, maxWidth });
  drawAvatar(painter, projectPosture(CHEERING_POSTURE, AVATAR_PLACEMENT), AVATAR_PLACEMENT.bodyHeight, {
    ...card.appearance,
    expression: 'cheering',
  });
  drawFigures(painter, card.figures);
}
