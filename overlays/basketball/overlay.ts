import { BASKETBALL_ART, GOLDEN_BASKETBALL_ART } from '@/assets/art/sportsShow/equipment';
import { COLORS, TINTS } from '@/constants/theme';
import {
  BALL_FLIGHT,
  BALL_RADIUS_M,
  launchBall,
  RIM_HEIGHT_M,
  RIM_RADIUS_M,
} from '@/core/activities/basketball/hoop';
import type { BasketballGame } from '@/core/activities/basketball/rules';
import { SHOTS } from '@/core/activities/basketball/shots';
import { getPhaseAgeMs } from '@/core/activities/sportsShow/phase';
import { getScorecardTotals } from '@/core/activities/sportsShow/scorecard';
import { BASKETBALL_SHOT_ANIMATION } from '@/core/animation/movements/basketballShot';
import { easeOut, getFraction, interpolate } from '@/core/math/scalar';
import { advanceBall } from '@/core/physics/ballFlight';
import { projectPlacement, projectPoint } from '@/core/physics/perspective';

import { drawGroundShadow } from '../avatar/drawGroundShadow';
import type { AvatarExpression } from '../avatar/types';
import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import { createShowOverlay } from '../sportsShow/createShowOverlay';
import { drawCornerCue } from '../sportsShow/drawCornerCue';
import { drawPlayer, getHoldingPoint } from '../sportsShow/drawPlayer';
import { drawPowerGauge } from '../sportsShow/drawPowerGauge';
import { drawRivalBench } from '../sportsShow/drawRivalBench';
import { drawStandings } from '../sportsShow/drawStandings';
import { getResultText } from '../sportsShow/showTexts';
import type { Scene } from '../types';
import { COURT_CAMERA, drawCourt } from './drawCourt';

const SHOOTER_HEIGHT_M = 2.25;
const RIM = projectPoint(COURT_CAMERA, [0, RIM_HEIGHT_M, 0]);
const BALL_SIZE = 2.3 * BALL_RADIUS_M * RIM.scale;
const BENCH_PLACEMENT = projectPlacement(COURT_CAMERA, [0.3, 0, 7.8], 1.9);
const NET_PATH = 'M-26 0L-14 44M26 0L14 44M-26 0L14 44M26 0L-14 44M-9 2L19 26L0 44L-19 26L9 2';
const EXPRESSIONS: Partial<Record<BasketballGame['phase'], AvatarExpression>> = {
  ready: 'focused',
  scored: 'cheering',
  missed: 'sad',
};
const ARC_DOT_COUNT = 20;
/** The crouch at the top of the gauge, in body heights. */
const GAUGE_RANGE = 0.32;
const WALK_DURATION_MS = 450;
const NET_SWING_MS = 600;
/** The cue would cover the shooter at the furthest spots. */
const MAX_CUED_DIFFICULTY = 0.25;

/** Shows the flight for the present crouch; less of it is revealed from further away. */
function drawArcPreview(
  { painter }: Scene,
  { shotIndex, crouch, arc }: BasketballGame,
  isOnTarget: boolean,
): void {
  const shot = SHOTS[shotIndex];
  const { ball, durationSec } = launchBall(shot, crouch, arc);
  for (let index = 2; index <= ARC_DOT_COUNT * interpolate(1, 0.6, shot.difficulty); index++) {
    const { position } = advanceBall(ball, BALL_FLIGHT, (durationSec * index) / ARC_DOT_COUNT);
    painter.drawCircle(
      projectPoint(COURT_CAMERA, position),
      isOnTarget ? 7 : 5,
      isOnTarget ? COLORS.success : COLORS.text,
    );
  }
}

function drawHoop({ painter, session }: Scene, game: BasketballGame): void {
  const progress = game.phase === 'scored' ? getFraction(getPhaseAgeMs(game, session), 0, NET_SWING_MS) : 1;
  const stretch = 0.45 * Math.sin(2 * Math.PI * progress) * (1 - progress);
  painter.withTransform({ x: RIM.x, y: RIM.y, scaleY: 1 + stretch }, () =>
    painter.drawPath(NET_PATH, { stroke: COLORS.text, strokeWidth: 2.5 }),
  );
  painter.drawEllipse(RIM, RIM_RADIUS_M * RIM.scale, 5, { stroke: TINTS.orange, strokeWidth: 5 });
  drawBurst(painter, {
    center: RIM,
    progress,
    radius: 110,
    colors: [COLORS.highlight, TINTS.orange],
    seed: game.phaseStartMs,
    particleCount: 14,
  });
}

function drawAction(scene: Scene, game: BasketballGame): void {
  const { painter, session } = scene;
  const { phase, shotIndex, crouch, ball } = game;
  const { distanceM, idealCrouch, crouchTolerance, isGolden, difficulty } = SHOTS[shotIndex];
  const isOnTarget = Math.abs(crouch - idealCrouch) <= crouchTolerance;
  const walkProgress =
    phase === 'ready' ? easeOut(getFraction(getPhaseAgeMs(game, session), 0, WALK_DURATION_MS)) : 1;
  const shooterXM = -interpolate(SHOTS[Math.max(0, shotIndex - 1)].distanceM, distanceM, walkProgress);
  drawRivalBench(scene, BENCH_PLACEMENT, phase === 'scored' ? 'sad' : phase === 'missed' ? 'cheering' : null);
  drawStandings(scene, getScorecardTotals(game.scorecard), 'points');
  if (phase === 'ready') drawArcPreview(scene, game, isOnTarget);
  const pose = drawPlayer(scene, projectPlacement(COURT_CAMERA, [shooterXM, 0, 0], SHOOTER_HEIGHT_M), {
    expression: EXPRESSIONS[phase],
  });
  if (ball)
    drawGroundShadow(painter, projectPlacement(COURT_CAMERA, [ball.position[0], 0, 0], 5 * BALL_RADIUS_M));
  const { x, y } = ball
    ? projectPoint(COURT_CAMERA, ball.position)
    : getHoldingPoint(pose, SHOOTER_HEIGHT_M * RIM.scale);
  drawArt(painter, isGolden ? GOLDEN_BASKETBALL_ART : BASKETBALL_ART, BALL_SIZE, {
    x,
    y,
    rotationDeg: ball ? -session.elapsedMs / 2 : 20,
  });
  drawHoop(scene, game);
  drawPowerGauge(scene, crouch / GAUGE_RANGE, idealCrouch / GAUGE_RANGE, crouchTolerance / GAUGE_RANGE);
  if (phase === 'ready' && difficulty <= MAX_CUED_DIFFICULTY) {
    const cue = isOnTarget ? 'shoot' : crouch < idealCrouch ? 'crouch' : 'rise';
    drawCornerCue(scene, BASKETBALL_SHOT_ANIMATION, `sportsShow.basketball.cues.${cue}`);
  }
}

export const BASKETBALL_OVERLAY = createShowOverlay<BasketballGame>({
  howToAnimation: BASKETBALL_SHOT_ANIMATION,
  drawHowToProps: (painter, pose, bodyHeight) =>
    drawArt(painter, BASKETBALL_ART, 0.2 * bodyHeight, getHoldingPoint(pose, bodyHeight)),
  drawVenue: ({ painter, bounds }) =>
    painter.drawLayer('basketball-court', bounds, () => drawCourt(painter, bounds)),
  drawAction,
  getProgressText: ({ translate }, { shotIndex }) =>
    translate({
      key: 'sportsShow.basketball.progress',
      values: { number: shotIndex + 1, total: SHOTS.length },
    }),
  getMeasurementText: (scene, { scorecard }) =>
    getResultText(scene, getScorecardTotals(scorecard)[0], 'points'),
});
