import { COLORS } from '@/constants/theme';
import { findWorstPart } from '@/core/activities/poseWall/measureFit';
import type { PoseWallState } from '@/core/activities/poseWall/rules';
import { SOLO_SHAPES } from '@/core/activities/poseWall/shapes';
import { projectShape } from '@/core/activities/poseWall/walls';
import type { Animation } from '@/core/animation/animation';
import { getHipCenter } from '@/core/pose/measurements';

import { drawFigure } from '../guides/drawFigure';
import { drawTopScore, getCompactHudTexts } from '../hud/compactHud';
import type { ActivityOverlay } from '../types';
import { drawContestant } from './drawContestant';
import { drawStudio } from './drawStudio';
import { drawIntactWall, drawWall } from './drawWall';
import { getStudio } from './studio';

const SHAPE_DURATION_MS = 1100;
const SHAPE_HOLD_MS = 650;
/** In body heights. */
const HOW_TO_WALL_HALF_WIDTH = 0.6;

const HOW_TO_ANIMATION: Animation = {
  durationMs: SOLO_SHAPES.length * SHAPE_DURATION_MS,
  easing: 'ease',
  keyframes: SOLO_SHAPES.flatMap((posture, index) => [
    { timeMs: index * SHAPE_DURATION_MS, posture },
    { timeMs: index * SHAPE_DURATION_MS + SHAPE_HOLD_MS, posture },
  ]),
};

export const POSE_WALL_OVERLAY: ActivityOverlay<PoseWallState> = {
  drawActivity(scene) {
    const { painter, bounds, session } = scene;
    const studio = getStudio(session.stage);
    const isFitting = session.state.attempts.every(({ fit }) => fit !== null && fit[findWorstPart(fit)] <= 1);
    painter.drawLayer('pose-wall-studio', bounds, () => drawStudio(painter, studio, bounds));
    drawWall(scene, studio, isFitting);
    if (session.players.length === 2) drawTopScore(scene);
    for (const player of session.players) drawContestant(scene, studio, player);
  },
  getHudTexts: (scene) => (scene.session.players.length === 1 ? undefined : getCompactHudTexts(scene)),
  getHowToAnimation: () => HOW_TO_ANIMATION,
  drawHowToProps(painter, pose, bodyHeight, timeMs) {
    const index = Math.ceil((timeMs - SHAPE_HOLD_MS) / SHAPE_DURATION_MS) % SOLO_SHAPES.length;
    const posture = SOLO_SHAPES[index];
    const figures = [{ posture, pose: projectShape(posture), x: 0, homeX: 0 }];
    const rimColor = timeMs % SHAPE_DURATION_MS <= SHAPE_HOLD_MS ? COLORS.success : COLORS.text;
    const floorY = Math.max(...pose.map(({ y }) => y));
    painter.withTransform({ x: getHipCenter(pose).x, y: floorY, scale: bodyHeight }, () =>
      drawIntactWall(painter, { index, figures }, HOW_TO_WALL_HALF_WIDTH, rimColor),
    );
    // The wall has covered the figure.
    drawFigure(painter, pose, bodyHeight, COLORS.text);
  },
};
