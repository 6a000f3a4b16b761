import { FOOTBALL_ART } from '@/assets/art/football';
import { GLOVE_ART } from '@/assets/art/funSports/equipment';
import { COLORS, TINTS } from '@/constants/theme';
import { BALL_RADIUS_M, getKeeperPlacement, GOAL_CAMERA } from '@/core/activities/goalkeeper/goal';
import type { GoalkeeperState } from '@/core/activities/goalkeeper/rules';
import { getShotBall, type ShotKind } from '@/core/activities/goalkeeper/shots';
import { createAnimation } from '@/core/animation/animation';
import { alternateSides, setFeet, setHands } from '@/core/animation/keyframeHelpers';
import { ANKLE_HEIGHT, type Posture } from '@/core/animation/posture';
import { getDisplaySideOffset, getPlayerPose } from '@/core/avatar/retargetPose';
import { getMidpoint } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { type ProjectedPoint, projectPlacement, projectPoint } from '@/core/physics/perspective';
import { KEYPOINT, SIDES } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { drawHeldArt } from '../avatar/drawHeldArt';
import { drawTimingRing } from '../guides/drawTimingRing';
import { drawTrail } from '../guides/drawTrail';
import { drawTopScore, getCompactHudTexts } from '../hud/compactHud';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import type { ActivityOverlay, Scene } from '../types';
import { drawPitch } from './drawPitch';
import { drawStriker } from './drawStriker';

const TRAIL_COLORS: Record<ShotKind, string> = {
  placed: COLORS.text,
  lob: COLORS.text,
  curved: TINTS.cyan,
  power: TINTS.orange,
};
/** In body heights. */
const GLOVE_SIZE = 0.18;
const TARGET_RADIUS = 44;
const SPIN_DEG_PER_MS = 0.6;
const READY: Partial<Posture> = {
  hip: [0, 0.47, 0],
  ...setFeet(0.15, ANKLE_HEIGHT, 0),
  ...setHands(0.14, -0.16, 0.1),
};

const REACHING: Partial<Posture> = {
  ...READY,
  hip: [0.08, 0.49, 0],
  rollDeg: 18,
  rightHand: [0.22, 0.24, 0],
  leftHand: [0.16, 0.27, 0],
};

const HOW_TO_SHOT = { durationMs: 1400, arrivalMs: 650, endMs: 950 };
const HOW_TO_ANIMATION = alternateSides(
  createAnimation(HOW_TO_SHOT.durationMs, {
    0: READY,
    300: READY,
    [HOW_TO_SHOT.arrivalMs]: REACHING,
    [HOW_TO_SHOT.endMs]: REACHING,
  }),
);

function drawGloves(painter: Painter, pose: Pose, bodyHeight: number): void {
  for (const side of SIDES) drawHeldArt(painter, GLOVE_ART, GLOVE_SIZE * bodyHeight, pose, side);
}

function drawKeeper({ painter, session, appearance }: Scene<GoalkeeperState>): void {
  const [player] = session.players;
  const placement = getKeeperPlacement(getDisplaySideOffset(player));
  const pose = getPlayerPose(player, placement);
  drawGroundShadow(painter, placement);
  drawAvatar(painter, pose, placement.bodyHeight, { ...appearance, view: 'back' });
  drawGloves(painter, pose, placement.bodyHeight);
}

function drawBall({ painter, session: { state, elapsedMs } }: Scene<GoalkeeperState>): void {
  const { shot, ball, isKicked, outcome } = state.attempt;
  const { x, y, scale } = projectPoint(GOAL_CAMERA, ball.position);
  const getPoint = (ageMs: number): ProjectedPoint =>
    projectPoint(GOAL_CAMERA, getShotBall(shot, elapsedMs - ageMs).position);
  drawGroundShadow(
    painter,
    projectPlacement(GOAL_CAMERA, [ball.position[0], 0, ball.position[2]], 5 * BALL_RADIUS_M),
  );
  if (isKicked && !outcome) drawTrail(painter, getPoint, 2 * BALL_RADIUS_M, TRAIL_COLORS[shot.kind]);
  drawArt(painter, FOOTBALL_ART, 2 * BALL_RADIUS_M * scale, {
    x,
    y,
    rotationDeg: Math.max(0, elapsedMs - shot.kickMs) * SPIN_DEG_PER_MS,
  });
}

export const GOALKEEPER_OVERLAY: ActivityOverlay<GoalkeeperState> = {
  drawActivity(scene) {
    const { painter, bounds, session } = scene;
    const { shot, isKicked, isCovered, outcome } = session.state.attempt;
    painter.drawLayer('goalkeeper-pitch', bounds, () => drawPitch(painter, bounds));
    drawTopScore(scene);
    drawStriker(scene);
    if (outcome !== 'goal') drawBall(scene);
    drawKeeper(scene);
    if (outcome === 'goal') drawBall(scene);
    if (!isKicked || outcome) return;
    const color = isCovered ? COLORS.secondPlayer : COLORS.highlight;
    drawTimingRing(
      painter,
      projectPoint(GOAL_CAMERA, shot.target),
      TARGET_RADIUS,
      shot.arrivalMs - session.elapsedMs,
      color,
    );
  },
  getHudTexts: getCompactHudTexts,
  getHowToAnimation: () => HOW_TO_ANIMATION,
  drawHowToProps(painter, pose, bodyHeight, timeMs) {
    const { durationMs, arrivalMs, endMs } = HOW_TO_SHOT;
    const shotTimeMs = timeMs % durationMs;
    const feet = getMidpoint(pose[KEYPOINT.leftAnkle], pose[KEYPOINT.rightAnkle]);
    const x = feet.x + (timeMs < durationMs ? 0.5 : -0.5) * bodyHeight;
    const size = 0.34 * bodyHeight * getFraction(shotTimeMs, 0, arrivalMs);
    if (shotTimeMs < endMs) drawArt(painter, FOOTBALL_ART, size, { x, y: feet.y - 1.08 * bodyHeight });
    drawGloves(painter, pose, bodyHeight);
  },
};
