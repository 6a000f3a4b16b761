import { GOLF_CLUB_ART } from '@/assets/art/sportsShow/illustrations';
import { COLORS } from '@/constants/theme';
import { getGroundPosition, STILL_AIR } from '@/core/activities/golf/ballMotion';
import { getFlightDurationSec, getShotTarget, strikeBall } from '@/core/activities/golf/shot';
import type { GolfGame } from '@/core/activities/golf/types';
import { getPhaseAgeMs } from '@/core/activities/sportsShow/phase';
import { getScorecardTotals } from '@/core/activities/sportsShow/scorecard';
import { GOLF_PUTT_ANIMATION } from '@/core/animation/movements/golfPutt';
import { GOLF_SWING_ANIMATION } from '@/core/animation/movements/golfSwing';
import type { Vector3 } from '@/core/animation/vector3';
import { getDirectionDeg, getDistance, interpolatePoint, type Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { advanceBall } from '@/core/physics/ballFlight';
import { getShoulderCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

import { drawPill } from '../hud/drawPill';
import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import type { Painter } from '../painter/types';
import { createShowOverlay } from '../sportsShow/createShowOverlay';
import { drawCornerCue } from '../sportsShow/drawCornerCue';
import { drawPlayer, getHoldingPoint } from '../sportsShow/drawPlayer';
import { drawPowerGauge } from '../sportsShow/drawPowerGauge';
import { drawRivalBench } from '../sportsShow/drawRivalBench';
import { drawStandings } from '../sportsShow/drawStandings';
import { getDistanceText } from '../sportsShow/showTexts';
import type { Scene } from '../types';
import { createCourseView, type CourseView } from './courseView';
import { drawConditions } from './drawConditions';
import { drawCourse, TERRAIN_COLORS } from './drawCourse';

// Athletes keep one size on the screen however high the camera is; offsets are from the ball at address.
const GOLFER = { offsetX: -72, offsetY: 6, bodyHeight: 200 };
const BENCH = { offsetX: 215, offsetY: -6, bodyHeight: 104 };
const MAX_ATHLETE_ZOOM = 2.6;
/** In body heights. */
const CLUB_LENGTH = 0.56;
/** Turns the club from the line of the arms towards the ball. */
const CLUB_ANGLE_DEG = -32;
const CAPTION_CENTER = { x: 480, y: 158 };
const GUIDE_DOT_COUNT = 14;
const POWER_TOLERANCES = { swing: 0.1, putt: 0.16 };
const BURST_DURATION_MS = 900;

function drawClub(painter: Painter, pose: Pose, bodyHeight: number): void {
  const grip = getHoldingPoint(pose, bodyHeight);
  const length = CLUB_LENGTH * bodyHeight;
  painter.withTransform(
    { ...grip, rotationDeg: getDirectionDeg(getShoulderCenter(pose), grip) + CLUB_ANGLE_DEG },
    () => drawArt(painter, GOLF_CLUB_ART, length, { y: -0.42 * length, scaleX: -1 }),
  );
}

function projectVector(view: CourseView, [x, heightM, y]: Vector3): Point {
  return view.projectToStage({ x, y }, heightM);
}

/** Shows the line of the ideal stroke in still air and on a level green. */
function drawAimGuide({ painter }: Scene, { shot }: GolfGame, view: CourseView): void {
  const target = getShotTarget(shot, shot.idealPower);
  const ball = strikeBall(shot, shot.idealPower);
  const durationSec = getFlightDurationSec(getDistance(shot.origin, target));
  for (let index = 1; index < GUIDE_DOT_COUNT; index++) {
    const fraction = index / GUIDE_DOT_COUNT;
    const point =
      shot.club === 'putter'
        ? view.projectToStage(interpolatePoint(shot.origin, target, fraction))
        : projectVector(view, advanceBall(ball, STILL_AIR, durationSec * fraction ** 2).position);
    painter.drawCircle(point, 6 - 2.5 * fraction, {
      fill: COLORS.highlight,
      stroke: COLORS.scrim,
      strokeWidth: 1.5,
    });
  }
  painter.drawEllipse(view.projectToStage(target), 24, 8, { stroke: COLORS.highlight, strokeWidth: 5 });
}

function drawAthletes(scene: Scene, { shot, phase }: GolfGame, view: CourseView): void {
  const origin = view.projectToStage(shot.origin);
  const zoom = origin.scale / view.addressScale;
  if (zoom > MAX_ATHLETE_ZOOM) return;
  const [golfer, bench] = [GOLFER, BENCH].map(({ offsetX, offsetY, bodyHeight }) => ({
    x: origin.x + offsetX * zoom,
    floorY: origin.y + offsetY * zoom,
    bodyHeight,
  }));
  drawRivalBench(scene, bench, phase === 'holed' ? 'cheering' : null);
  drawClub(
    scene.painter,
    drawPlayer(scene, golfer, { expression: phase === 'holed' ? 'cheering' : 'focused' }),
    golfer.bodyHeight,
  );
}

function drawBall({ painter, session }: Scene, game: GolfGame, view: CourseView): void {
  const { ball, trail, phase } = game;
  const ground = view.projectToStage(getGroundPosition(ball));
  if (phase === 'holed' || phase === 'water') {
    const colors = [COLORS.text, phase === 'holed' ? COLORS.highlight : TERRAIN_COLORS.water.stroke];
    return drawBurst(painter, {
      center: ground,
      progress: getPhaseAgeMs(game, session) / BURST_DURATION_MS,
      radius: 90,
      colors,
      seed: game.phaseStartMs,
      particleCount: 16,
      fallDistance: -60,
    });
  }
  const radius = 4 + 6 * getFraction(ground.scale, 0, view.addressScale);
  if (phase === 'flight' && trail.length > 1)
    painter.drawPolygon(
      trail.map((position) => projectVector(view, position)),
      { stroke: COLORS.highlight, strokeWidth: 5, opacity: 0.75 },
    );
  painter.drawEllipse({ x: ground.x, y: ground.y + radius * 0.8 }, radius * 1.1, radius * 0.4, {
    fill: COLORS.background,
    opacity: 0.3,
  });
  painter.drawCircle(projectVector(view, ball.position), radius, {
    fill: COLORS.text,
    stroke: COLORS.scrim,
    strokeWidth: 1.5,
  });
}

export const GOLF_OVERLAY = createShowOverlay<GolfGame>({
  howToAnimation: GOLF_SWING_ANIMATION,
  drawHowToProps: drawClub,
  drawVenue: drawCourse,
  drawAction(scene, game) {
    const { phase, shot } = game;
    const view = createCourseView(scene, game);
    const stroke = shot.club === 'putter' ? 'putt' : 'swing';
    if (phase === 'address') drawAimGuide(scene, game, view);
    drawAthletes(scene, game, view);
    drawBall(scene, game, view);
    drawStandings(scene, getScorecardTotals(game.scorecard), 'strokes');
    drawConditions(scene, game);
    drawPowerGauge(scene, game.power, shot.idealPower, POWER_TOLERANCES[stroke]);
    if (phase !== 'address') return;
    const values = { number: game.strokeCount + 1 };
    drawPill(
      scene.painter,
      scene.translate({ key: `sportsShow.golf.clubs.${shot.club}`, values }),
      CAPTION_CENTER,
      { size: 36 },
    );
    drawCornerCue(
      scene,
      stroke === 'putt' ? GOLF_PUTT_ANIMATION : GOLF_SWING_ANIMATION,
      `sportsShow.golf.${stroke}`,
    );
  },
  getProgressText: ({ translate }, { holes, holeIndex }) =>
    translate({
      key: 'sportsShow.golf.progress',
      values: { number: holeIndex + 1, par: holes[holeIndex].par },
    }),
  getMeasurementText: (scene, { holes, holeIndex, ball }) =>
    getDistanceText(scene, getDistance(getGroundPosition(ball), holes[holeIndex].pin)),
});
