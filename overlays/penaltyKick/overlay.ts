import { FOOTBALL_ART } from '@/assets/art/football';
import { COLORS } from '@/constants/theme';
import { KICK_COUNT, type PenaltyKickGame } from '@/core/activities/penaltyKick/rules';
import { BALL_FLIGHT, BALL_RADIUS_M, GOAL } from '@/core/activities/penaltyKick/strike';
import { getPhaseAgeMs } from '@/core/activities/sportsShow/phase';
import { getScorecardTotals } from '@/core/activities/sportsShow/scorecard';
import { mirrorAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { KICK_ANIMATION } from '@/core/animation/movements/kick';
import { getFraction } from '@/core/math/scalar';
import { advanceBall } from '@/core/physics/ballFlight';
import { projectPlacement, projectPoint } from '@/core/physics/perspective';
import { JOINTS } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { drawTimingRing } from '../guides/drawTimingRing';
import { drawTrail } from '../guides/drawTrail';
import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import type { Painter } from '../painter/types';
import { createShowOverlay } from '../sportsShow/createShowOverlay';
import { drawCornerCue } from '../sportsShow/drawCornerCue';
import { drawPlayer } from '../sportsShow/drawPlayer';
import { drawRivalBench } from '../sportsShow/drawRivalBench';
import { drawStandings } from '../sportsShow/drawStandings';
import { getResultText, getSpeedText } from '../sportsShow/showTexts';
import type { Scene } from '../types';
import { drawKeeper } from './drawKeeper';
import { drawStadium, PENALTY_CAMERA } from './drawStadium';

const KICKER_PLACEMENT = { x: 405, floorY: 518, bodyHeight: 200 };
const BENCH_PLACEMENT = { x: 850, floorY: 362, bodyHeight: 112 };
const SPEED_POSITION = { x: 640, y: 400 };
const LEFTWARD_KICK_ANIMATION = turnAnimation(mirrorAnimation(KICK_ANIMATION), -35);
const OPEN_SIDE_X_M = 2.7;
const MIN_OPENING_M = 0.4;
const PULSE_PERIOD_MS = 700;
const BURST_DURATION_MS = 800;
/** Times within `KICK_ANIMATION`. */
const HOW_TO_FLIGHT_MS = { start: 820, end: 1200 };

function drawHowToBall(painter: Painter, pose: Pose, bodyHeight: number, timeMs: number): void {
  const flight = getFraction(timeMs, HOW_TO_FLIGHT_MS.start, HOW_TO_FLIGHT_MS.end);
  const { x, y } = pose[JOINTS.left.ankle];
  drawArt(painter, FOOTBALL_ART, 0.18 * bodyHeight, {
    x: x + (0.3 + flight) * bodyHeight,
    y: y - (0.05 + 0.5 * flight) * bodyHeight,
  });
}

function drawBall({ painter, session }: Scene, game: PenaltyKickGame): void {
  const { ball, strike, phase } = game;
  const [xM, , zM] = ball.position;
  const { x, y, scale } = projectPoint(PENALTY_CAMERA, ball.position);
  if (zM > GOAL.distanceM + 3 * GOAL.depthM) return;
  drawGroundShadow(painter, projectPlacement(PENALTY_CAMERA, [xM, 0, zM], 5 * BALL_RADIUS_M));
  if (strike && phase === 'flight') {
    const flightMs = getPhaseAgeMs(game, session);
    drawTrail(
      painter,
      (ageMs) =>
        projectPoint(
          PENALTY_CAMERA,
          advanceBall(strike.ball, BALL_FLIGHT, Math.max(0, flightMs - ageMs) / 1000).position,
        ),
      2 * BALL_RADIUS_M,
      COLORS.text,
    );
  }
  drawArt(painter, FOOTBALL_ART, 2.2 * BALL_RADIUS_M * scale, { x, y, rotationDeg: zM * 70 });
}

function drawAction(scene: Scene, game: PenaltyKickGame): void {
  const { painter, session } = scene;
  const { phase, outcome, strike, keeperPosition } = game;
  const isBallBehindKeeper = game.ball.position[2] > GOAL.distanceM;
  if (isBallBehindKeeper) drawBall(scene, game);
  drawKeeper(scene, game);
  if (phase === 'ready' && Math.abs(keeperPosition.x) >= MIN_OPENING_M) {
    const opening = projectPoint(PENALTY_CAMERA, [
      -Math.sign(keeperPosition.x) * OPEN_SIDE_X_M,
      1,
      GOAL.distanceM,
    ]);
    drawTimingRing(painter, opening, 34, session.elapsedMs % PULSE_PERIOD_MS, COLORS.highlight);
  }
  drawRivalBench(scene, BENCH_PLACEMENT, outcome && (outcome === 'goal' ? 'sad' : 'cheering'));
  if (!isBallBehindKeeper) drawBall(scene, game);
  drawPlayer(scene, KICKER_PLACEMENT, { view: 'back' });
  drawStandings(scene, getScorecardTotals(game.scorecard), 'goals');
  if (phase === 'ready') {
    const isLeftOpen = (keeperPosition.x || game.keeperSides[game.kickIndex]) > 0;
    drawCornerCue(
      scene,
      isLeftOpen ? LEFTWARD_KICK_ANIMATION : KICK_ANIMATION,
      `sportsShow.penaltyKick.${isLeftOpen ? 'kickLeft' : 'kickRight'}`,
    );
  }
  if (!strike) return;
  painter.drawText(getSpeedText(scene, strike.speedMPerSec, 'kmPerHour'), SPEED_POSITION, {
    size: 44,
    hasOutline: true,
  });
  if (outcome !== 'goal') return;
  drawBurst(painter, {
    center: projectPoint(PENALTY_CAMERA, [strike.target.x, strike.target.y, GOAL.distanceM]),
    progress: getPhaseAgeMs(game, session) / BURST_DURATION_MS,
    radius: 130,
    colors: [COLORS.highlight, COLORS.text, COLORS.accent],
    seed: game.phaseStartMs,
    particleCount: 16,
  });
}

export const PENALTY_KICK_OVERLAY = createShowOverlay<PenaltyKickGame>({
  howToAnimation: KICK_ANIMATION,
  drawHowToProps: drawHowToBall,
  drawVenue: ({ painter, bounds }) =>
    painter.drawLayer('penalty-stadium', bounds, () => drawStadium(painter, bounds)),
  drawAction,
  getProgressText: ({ translate }, { kickIndex }) =>
    translate({
      key: 'sportsShow.penaltyKick.progress',
      values: { number: kickIndex + 1, total: KICK_COUNT },
    }),
  getMeasurementText: (scene, { scorecard }) =>
    getResultText(scene, getScorecardTotals(scorecard)[0], 'goals'),
});
