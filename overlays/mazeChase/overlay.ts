import { COLORS, CONFETTI_COLORS } from '@/constants/theme';
import { getBoard } from '@/core/activities/mazeChase/board';
import type { Direction } from '@/core/activities/mazeChase/maze';
import { SCENE_DURATION_MS } from '@/core/activities/mazeChase/rules';
import { STEERING_POSTURES } from '@/core/activities/mazeChase/steeringPostures';
import type { MazeChaseState } from '@/core/activities/mazeChase/types';
import { createAnimation } from '@/core/animation/animation';
import { getMidpoint } from '@/core/math/geometry';
import { KEYPOINT } from '@/core/pose/keypoints';
import { getTargetProgress, getTotal, isLiveRankingVisible } from '@/core/session/selectors';

import { getTimerText } from '../hud/drawHud';
import { drawBurst } from '../painter/drawBurst';
import type { ActivityOverlay, Scene } from '../types';
import { drawArrow } from './drawArrow';
import { drawChaser } from './drawChaser';
import { drawDirectionPad } from './drawDirectionPad';
import { drawItems } from './drawItems';
import { drawMaze } from './drawMaze';
import { drawPlayerPanel } from './drawPlayerPanel';
import { drawRunner } from './drawRunner';

/** In tiles: two runners on one spot both stay visible. */
const RUNNER_SEPARATION = 0.24;
const HOW_TO_DIRECTIONS: readonly Direction[] = ['left', 'right', 'up', 'down'];
const HOW_TO_STEP_MS = 1100;
const HOW_TO_HOLD_MS = 750;

const HOW_TO_ANIMATION = createAnimation(
  HOW_TO_DIRECTIONS.length * HOW_TO_STEP_MS,
  Object.fromEntries(
    HOW_TO_DIRECTIONS.flatMap((direction, index) =>
      [0, HOW_TO_HOLD_MS].map((offsetMs) => [
        index * HOW_TO_STEP_MS + offsetMs,
        STEERING_POSTURES[direction],
      ]),
    ),
  ),
);

/** Draws in tiles. */
function drawCharacters(scene: Scene<MazeChaseState>): void {
  const { state, elapsedMs } = scene.session;
  // The chaser that leaves the den next is drawn on top.
  const chasers =
    state.phase === 'cleared'
      ? []
      : [...state.chasers].sort((first, second) => second.releaseMs - first.releaseMs);
  for (const chaser of chasers) drawChaser(scene, chaser);
  for (const runner of state.runners) {
    const x = (runner.playerIndex - (state.runners.length - 1) / 2) * RUNNER_SEPARATION;
    scene.painter.withTransform({ x }, () => drawRunner(scene, runner));
  }
  if (state.phase !== 'cleared') return;
  drawBurst(scene.painter, {
    center: state.maze.den,
    progress: (elapsedMs - state.phaseStartMs) / SCENE_DURATION_MS,
    seed: state.level,
    radius: 5.5,
    colors: CONFETTI_COLORS,
    particleCount: 56,
    particleRadius: 0.22,
    fallDistance: 2.5,
  });
}

export const MAZE_CHASE_OVERLAY: ActivityOverlay<MazeChaseState> = {
  drawActivity(scene) {
    const { painter, session, bounds } = scene;
    const { maze, runners } = session.state;
    const board = getBoard(maze, session.stage);
    drawMaze(painter, bounds, maze, board);
    for (const runner of runners) {
      drawPlayerPanel(scene, runner);
      if (!isLiveRankingVisible(session)) drawDirectionPad(scene, runner);
    }
    painter.withTransform({ ...board.origin, scale: board.tileSize }, () => {
      drawItems(scene);
      drawCharacters(scene);
    });
  },

  getHudTexts(scene) {
    const { session, translate } = scene;
    const { mode, target, playerMode } = session.settings;
    const levelText = translate({ key: 'mazeChase.level', values: { level: session.state.level } });
    const texts = [
      mode === 'count' ? `${getTargetProgress(session)}/${target}` : levelText,
      getTimerText(scene),
    ];
    if (playerMode === 'cooperative')
      texts.push(translate({ key: 'mazeChase.teamScore', values: { score: getTotal(session, 'score') } }));
    return texts;
  },

  getHowToAnimation: () => HOW_TO_ANIMATION,

  drawHowToProps(painter, pose, bodyHeight, timeMs) {
    if (timeMs % HOW_TO_STEP_MS > HOW_TO_HOLD_MS) return;
    const direction = HOW_TO_DIRECTIONS[Math.floor(timeMs / HOW_TO_STEP_MS)];
    const feet = getMidpoint(pose[KEYPOINT.leftAnkle], pose[KEYPOINT.rightAnkle]);
    const center = {
      x: feet.x + bodyHeight * (direction === 'left' ? -0.44 : 0.44),
      y: feet.y - bodyHeight * 0.1,
    };
    drawArrow(painter, direction, center, bodyHeight * 0.42, COLORS.secondPlayer);
  },
};
