import { COLORS } from '@/constants/theme';
import { getNextMove } from '@/core/activities/hurdleRun/nextMove';
import type { HurdleRunState } from '@/core/activities/hurdleRun/rules';
import { JUMP_DURATION_MS, SPEED_RANGE_M_PER_SEC } from '@/core/activities/hurdleRun/runner';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';
import { getPlayerPose } from '@/core/avatar/retargetPose';
import { getFraction } from '@/core/math/scalar';
import { projectPlacement } from '@/core/physics/perspective';
import { getCourseUnit } from '@/core/running/courseUnit';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { drawMoveCue } from '../guides/drawMoveCue';
import { PILL_STYLE } from '../hud/drawPill';
import { drawBurst } from '../painter/drawBurst';
import type { ActivityOverlay, Scene } from '../types';
import { HOW_TO_ANIMATION, MOVE_ANIMATIONS } from './animations';
import { drawCourse, drawTrackside } from './drawCourse';
import { drawLandscape } from './drawLandscape';
import { getLaneXM, TRACK_CAMERA } from './trackCamera';

const RUNNER_HEIGHT_M = 1.7;
const JUMP_HEIGHT_M = 0.85;
const STUMBLE_DURATION_MS = 600;
const COIN_BURST_DURATION_MS = 350;
const CUE_CENTER = { x: 270, y: 340 };
/** A player who jumps when this cue appears takes off in time. */
const TIMED_CUE_LEAD_MS = 1150;
const SPEEDOMETER = { center: { x: 62, y: 280 }, radius: 44, startDeg: -130, sweepDeg: 260 };

function drawRunner({ painter, session, appearance }: Scene<HurdleRunState>): void {
  const { state, elapsedMs, players } = session;
  const { lanePosition, jumpMs, crashMs } = state.runner;
  const placement = projectPlacement(TRACK_CAMERA, [getLaneXM(lanePosition), 0, 0], RUNNER_HEIGHT_M);
  const { x, floorY, bodyHeight } = placement;
  const jumpProgress = getFraction(elapsedMs - jumpMs, 0, JUMP_DURATION_MS);
  const lift = (4 * jumpProgress * (1 - jumpProgress) * JUMP_HEIGHT_M * bodyHeight) / RUNNER_HEIGHT_M;
  const stumble = getFraction(elapsedMs - crashMs, STUMBLE_DURATION_MS, 0);
  const pose = getPlayerPose(players[0], { x: 0, floorY: 0, bodyHeight });
  drawGroundShadow(painter, placement);
  drawBurst(painter, {
    center: { x, y: floorY - bodyHeight / 2 },
    progress: (elapsedMs - state.lastCoinMs) / COIN_BURST_DURATION_MS,
    radius: bodyHeight * 0.6,
    colors: [COLORS.highlight],
    seed: state.coinCount,
    particleCount: 8,
    particleRadius: 10,
  });
  painter.withTransform(
    { x, y: floorY - lift, rotationDeg: 20 * stumble * Math.sin(4 * Math.PI * stumble) },
    () => drawAvatar(painter, pose, bodyHeight, { ...appearance, view: 'back' }),
  );
}

function drawSpeedometer({ painter, session, translate }: Scene<HurdleRunState>): void {
  const { center, radius, startDeg, sweepDeg } = SPEEDOMETER;
  const { speedMPerSec, distanceM } = session.state.runner;
  const { symbol, lengthM } = getCourseUnit(session.settings);
  painter.drawCircle(center, radius + 12, PILL_STYLE);
  painter.drawArc(center, radius, startDeg, sweepDeg, { stroke: COLORS.track, strokeWidth: 10 });
  painter.drawArc(center, radius, startDeg, (sweepDeg * speedMPerSec) / SPEED_RANGE_M_PER_SEC.maximum, {
    stroke: COLORS.success,
    strokeWidth: 10,
  });
  painter.drawText(String(Math.floor(distanceM / lengthM)), center, { size: 32, maxWidth: 1.5 * radius });
  painter.drawText(
    translate({ key: `profile.units.${symbol}` }),
    { x: center.x, y: center.y + radius - 10 },
    { size: 20 },
  );
}

function drawNextMove(scene: Scene<HurdleRunState>): void {
  const { state, phase } = scene.session;
  if (phase !== 'running') return;
  if (state.runner.speedMPerSec === 0)
    return drawMoveCue(scene, CUE_CENTER, RUN_IN_PLACE_ANIMATION, 'funSports.hurdleRun.moves.run');
  const { move, remainingMs } = getNextMove(state.course, state.runner);
  const leadMs = move === 'jump' || move === 'duck' ? TIMED_CUE_LEAD_MS : 2 * TIMED_CUE_LEAD_MS;
  if (move && remainingMs <= leadMs)
    drawMoveCue(scene, CUE_CENTER, MOVE_ANIMATIONS[move], `funSports.hurdleRun.moves.${move}`);
}

export const HURDLE_RUN_OVERLAY: ActivityOverlay<HurdleRunState> = {
  drawActivity(scene) {
    const { painter, bounds, session } = scene;
    painter.drawLayer('hurdle-run-landscape', bounds, () => drawLandscape(painter, bounds));
    drawTrackside(painter, session.state.runner.distanceM);
    drawCourse(scene, 'ahead');
    drawRunner(scene);
    drawCourse(scene, 'behind');
    drawSpeedometer(scene);
    drawNextMove(scene);
  },
  getHowToAnimation: () => HOW_TO_ANIMATION,
};
