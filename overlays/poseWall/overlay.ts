import { findWorstPart } from '@/core/activities/poseWall/measureFit';
import type { PoseWallState } from '@/core/activities/poseWall/rules';
import { SOLO_SHAPES } from '@/core/activities/poseWall/shapes';
import type { Animation } from '@/core/animation/animation';

import { getScoreTexts } from '../hud/getScoreTexts';
import type { ActivityOverlay } from '../types';
import { drawContestant } from './drawContestant';
import { drawStudio } from './drawStudio';
import { drawWall } from './drawWall';
import { getStudio } from './studio';

const SHAPE_DURATION_MS = 1100;
const SHAPE_HOLD_MS = 650;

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
    for (const player of session.players) drawContestant(scene, studio, player);
  },
  getHudTexts: (scene) => (scene.session.players.length === 1 ? undefined : getScoreTexts(scene)),
  getHowToAnimation: () => HOW_TO_ANIMATION,
};
