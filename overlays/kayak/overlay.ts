import { RIVER_ROCK_ART } from '@/assets/art/sportsShow/nature';
import { COLORS } from '@/constants/theme';
import {
  getRacingLineOffsetM,
  RIVER_HALF_WIDTH_M,
  ROCK_RADIUS_M,
  type Gate,
  type RiverPosition,
} from '@/core/activities/kayak/river';
import { getAdvisedSide, MAX_DRIFT_MS, type KayakGame } from '@/core/activities/kayak/rules';
import { PADDLING_ANIMATION } from '@/core/activities/sportsShow/movements';
import { getRivalDistanceM } from '@/core/activities/sportsShow/race';
import { RIVAL_INDICES } from '@/core/activities/sportsShow/standings';
import { sampleAnimation } from '@/core/animation/animation';
import { projectPosture } from '@/core/animation/projectPosture';
import { getPlayerPose } from '@/core/avatar/retargetPose';
import { toDegrees, type Point } from '@/core/math/geometry';
import { clamp, easeInOut, getFraction, interpolate } from '@/core/math/scalar';
import type { Side } from '@/core/pose/types';

import { drawArrow } from '../mazeChase/drawArrow';
import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import { createFinishArch, drawSprites, type ChaseView } from '../sportsShow/chaseView';
import { createShowOverlay } from '../sportsShow/createShowOverlay';
import { drawCornerCue } from '../sportsShow/drawCornerCue';
import { drawRaceProgress } from '../sportsShow/drawRaceProgress';
import { RACE_TEXTS } from '../sportsShow/showTexts';
import type { Scene } from '../types';
import { drawKayak, drawPaddle, type Kayaker } from './drawKayak';
import { createRiverView, drawRiver } from './drawRiver';

const RIVAL_START_OFFSETS_M = [-2, 2, -3.8];
/** Keeps the rivals beside the racing line, as a share of their starting offset. */
const RIVAL_SPREAD = 0.3;
/** Boats do not collide, so a rival gives way within this range of the player. */
const PASSING_RANGE_M = { near: 3.5, far: 8 };
const MAX_PASSING_OFFSET_M = RIVER_HALF_WIDTH_M - 0.4;
const GATE_HEIGHT_M = 2.7;

const GATE_COLORS = {
  next: COLORS.highlight,
  later: COLORS.success,
  clean: COLORS.success,
  touched: COLORS.warning,
  missed: COLORS.accent,
};

const BLADE_OFFSET_M = 1.25;
const SPLASH_DURATION_MS = 480;

function drawGate(
  { painter }: Scene,
  view: ChaseView,
  { distanceM, offsetM, halfWidthM, outcome }: Gate,
  isNext: boolean,
): void {
  const color = GATE_COLORS[outcome ?? (isNext ? 'next' : 'later')];
  const corners = [
    [-1, 0],
    [-1, GATE_HEIGHT_M],
    [1, GATE_HEIGHT_M],
    [1, 0],
  ].map(([side, heightM]) => view.projectToStage(offsetM + side * halfWidthM, heightM, distanceM));
  const { scale } = corners[0];
  if (isNext) painter.drawPolygon(corners, { fill: color, opacity: 0.16 });
  painter.drawPolygon(corners, { stroke: COLORS.text, strokeWidth: 0.2 * scale });
  painter.drawPolygon(corners, { stroke: color, strokeWidth: 0.13 * scale });
  for (const base of [corners[0], corners[3]])
    painter.drawEllipse(base, 0.28 * scale, 0.18 * scale, {
      fill: COLORS.accent,
      stroke: COLORS.text,
      strokeWidth: 0.05 * scale,
    });
}

function drawRock({ painter }: Scene, view: ChaseView, { offsetM, distanceM }: RiverPosition): void {
  const { x, y, scale } = view.projectToStage(offsetM, 0, distanceM);
  const size = 2.6 * ROCK_RADIUS_M * scale;
  drawArt(painter, RIVER_ROCK_ART, size, { x, y: y - 0.38 * size });
}

function getKayakers({ session }: Scene, { race, gates, boat }: KayakGame): Kayaker[] {
  const rivals = RIVAL_INDICES.map((athleteIndex): Kayaker => {
    const distanceM = getRivalDistanceM(race, athleteIndex, session.elapsedMs);
    const startOffsetM = RIVAL_START_OFFSETS_M[athleteIndex - 1];
    const getOffsetM = (atM: number): number =>
      getRacingLineOffsetM(gates, atM, startOffsetM * (1 - RIVAL_SPREAD)) + startOffsetM * RIVAL_SPREAD;
    const proximity = easeInOut(
      getFraction(Math.abs(distanceM - race.distanceM), PASSING_RANGE_M.far, PASSING_RANGE_M.near),
    );
    const passingOffsetM = clamp(boat.offsetM + startOffsetM, -MAX_PASSING_OFFSET_M, MAX_PASSING_OFFSET_M);
    return {
      athleteIndex,
      distanceM,
      offsetM: interpolate(getOffsetM(distanceM), passingOffsetM, proximity),
      headingDeg: toDegrees(getOffsetM(distanceM + 1) - getOffsetM(distanceM)),
      getPose: (placement) =>
        projectPosture(
          sampleAnimation(PADDLING_ANIMATION, session.elapsedMs * (1 - 0.1 * athleteIndex)),
          placement,
        ),
    };
  });
  return [
    ...rivals,
    {
      ...boat,
      athleteIndex: 0,
      distanceM: race.distanceM,
      getPose: (placement) => getPlayerPose(session.players[0], placement),
    },
  ];
}

function drawStrokeGuide(scene: Scene, game: KayakGame, view: ChaseView): void {
  const { painter, session } = scene;
  const { boat, race, lastStroke } = game;
  const getBladePoint = (side: Side): Point =>
    view.projectToStage(
      boat.offsetM + (side === 'left' ? -BLADE_OFFSET_M : BLADE_OFFSET_M),
      0,
      race.distanceM,
    );
  const strokeAgeMs = session.elapsedMs - lastStroke.timeMs;
  const target = getBladePoint(getAdvisedSide(game));
  drawBurst(painter, {
    center: getBladePoint(lastStroke.side),
    progress: strokeAgeMs / SPLASH_DURATION_MS,
    radius: 60,
    colors: [COLORS.text],
    seed: lastStroke.timeMs,
    particleRadius: 10,
    particleCount: 8,
  });
  painter.drawEllipse(target, 46, 18, { stroke: COLORS.highlight, strokeWidth: 6 });
  drawArrow(
    painter,
    'down',
    { x: target.x, y: target.y - 38 + 6 * Math.sin(session.elapsedMs / 110) },
    58,
    COLORS.highlight,
  );
  if (strokeAgeMs > MAX_DRIFT_MS) drawCornerCue(scene, PADDLING_ANIMATION, 'sportsShow.kayak.paddle');
}

export const KAYAK_OVERLAY = createShowOverlay<KayakGame>({
  howToAnimation: PADDLING_ANIMATION,
  drawHowToProps: drawPaddle,
  drawVenue: drawRiver,
  drawAction(scene, game) {
    const { race, gates, rocks } = game;
    const view = createRiverView(game);
    const nextGate = gates.find((gate) => !gate.outcome);
    drawSprites(view, [
      createFinishArch(scene, view, RIVER_HALF_WIDTH_M, race.course.lengthM),
      ...gates.map((gate) => ({
        distanceM: gate.distanceM,
        draw: () => drawGate(scene, view, gate, gate === nextGate),
      })),
      ...rocks.map((rock) => ({ distanceM: rock.distanceM, draw: () => drawRock(scene, view, rock) })),
      ...getKayakers(scene, game).map((kayaker) => ({
        distanceM: kayaker.distanceM,
        draw: () => drawKayak(scene, view, kayaker),
      })),
    ]);
    drawRaceProgress(scene, race);
    if (race.finishMs === null) drawStrokeGuide(scene, game, view);
  },
  ...RACE_TEXTS,
});
