import { MEDAL_ARTS, MEDAL_TONES } from '@/assets/art/sportsShow/equipment';
import { COLORS, CONFETTI_COLORS } from '@/constants/theme';
import { sortStandings } from '@/core/activities/sportsShow/standings';
import type { Ceremony, Standing } from '@/core/activities/sportsShow/types';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { projectPosture, type Placement } from '@/core/animation/projectPosture';
import { hashToFraction } from '@/core/math/random';
import { easeOut, getFraction } from '@/core/math/scalar';
import { getShoulderCenter } from '@/core/pose/measurements';

import { applyReaction } from '../avatar/applyReaction';
import { drawAvatar } from '../avatar/drawAvatar';
import { drawArt } from '../painter/drawArt';
import type { Scene } from '../types';
import { getAthleteAppearance, getAthleteName } from './athletes';
import { drawSpotlight } from './drawSpotlight';
import { getResultText } from './showTexts';

/** In finishing order. */
const STEPS = [
  { x: 510, height: 196 },
  { x: 330, height: 166 },
  { x: 690, height: 140 },
  { x: 130, height: 84 },
];

const STEP_WIDTH = 176;
const STEP_COLORS = { own: '#34408f', rival: '#1c2352' };
const FLOOR_Y = 520;
const BODY_HEIGHT = 175;
const RISE_DURATION_MS = 700;
const CONFETTI_COUNT = 28;

function drawConfetti({ painter, bounds }: Scene, ageMs: number): void {
  for (let index = 0; index < CONFETTI_COUNT; index++) {
    const fall = (ageMs / (2200 + 1600 * hashToFraction(index)) + hashToFraction(index + 100)) % 1;
    const angleRad = ageMs / 170 + index;
    const start = {
      x: bounds.x + (bounds.width * (index + 0.5)) / CONFETTI_COUNT + 16 * Math.sin(angleRad / 2),
      y: bounds.y + bounds.height * fall,
    };
    painter.drawLine(
      start,
      { x: start.x + 12 * Math.cos(angleRad), y: start.y + 9 * Math.sin(angleRad) },
      CONFETTI_COLORS[index % CONFETTI_COLORS.length],
      7,
    );
  }
}

function drawFinisher(
  scene: Scene,
  { athleteIndex, rank }: Standing,
  placement: Placement,
  ageMs: number,
): void {
  const medalArt = MEDAL_ARTS.at(rank - 1);
  const reaction = medalArt ? 'cheering' : 'sad';
  const hopHeight = rank === 1 ? 16 * Math.abs(Math.sin(ageMs / 190)) : 0;
  const pose = projectPosture(applyReaction(STANDING_POSTURE, reaction, ageMs - RISE_DURATION_MS), {
    ...placement,
    floorY: placement.floorY - hopHeight,
  });
  if (athleteIndex === 0) drawSpotlight(scene, placement.x, placement);
  drawAvatar(scene.painter, pose, BODY_HEIGHT, {
    ...getAthleteAppearance(scene, athleteIndex),
    view: 'front',
    expression: reaction,
  });
  const { x, y } = getShoulderCenter(pose);
  if (medalArt) drawArt(scene.painter, medalArt, 46, { x, y: y + 17 });
}

export function drawCeremony(scene: Scene, { startMs, standings, unit }: Ceremony): void {
  const { painter, session } = scene;
  const ageMs = session.elapsedMs - startMs;
  const dropY = 260 * (1 - easeOut(getFraction(ageMs, 0, RISE_DURATION_MS)));
  sortStandings(standings).forEach((standing, index) => {
    const { athleteIndex, rank, result } = standing;
    const { x, height } = STEPS[index];
    const bottomY = FLOOR_Y + dropY;
    const step = { x: x - STEP_WIDTH / 2, y: bottomY - height, width: STEP_WIDTH, height };
    const medalColor = MEDAL_TONES.at(rank - 1)?.base ?? COLORS.textSecondary;
    const textStyle = {
      size: 30,
      maxWidth: STEP_WIDTH - 16,
      color: athleteIndex === 0 ? COLORS.highlight : COLORS.text,
    };
    painter.drawRect(step, athleteIndex === 0 ? STEP_COLORS.own : STEP_COLORS.rival, 10);
    painter.drawRect({ ...step, height: 10 }, medalColor, 5);
    if (index < MEDAL_TONES.length)
      painter.drawText(
        String(rank),
        { x, y: step.y + (height - 62) / 2 },
        { size: height * 0.42, color: medalColor },
      );
    painter.drawText(getAthleteName(scene, athleteIndex), { x, y: bottomY - 54 }, textStyle);
    painter.drawText(getResultText(scene, result, unit), { x, y: bottomY - 21 }, textStyle);
    drawFinisher(scene, standing, { x, floorY: step.y, bodyHeight: BODY_HEIGHT }, ageMs);
  });
  if (standings[0].rank <= MEDAL_TONES.length) drawConfetti(scene, ageMs);
}
