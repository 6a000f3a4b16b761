import { createStoneArt } from '@/assets/art/sportsShow/equipment';
import { COLORS, TINTS } from '@/constants/theme';
import { END_COUNT, STONES_PER_END } from '@/core/activities/curling/deliveries';
import {
  BUTTON,
  createStone,
  getRingPoints,
  isInPlay,
  isMoving,
  predictPosition,
  STONE_RADIUS_M,
  type Stone,
} from '@/core/activities/curling/stones';
import { getProvisionalTotals } from '@/core/activities/curling/turns';
import type { CurlingGame } from '@/core/activities/curling/types';
import { SWEEPING_ANIMATION } from '@/core/activities/sportsShow/movements';
import { createAnimation, sampleAnimation } from '@/core/animation/animation';
import { LUNGE_ANIMATION } from '@/core/animation/movements/lunge';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Point } from '@/core/math/geometry';
import { projectPlacement, projectPoint, type PerspectiveCamera } from '@/core/physics/perspective';
import type { Pose } from '@/core/pose/types';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { drawPill } from '../hud/drawPill';
import { drawArt } from '../painter/drawArt';
import { drawBurst } from '../painter/drawBurst';
import { getAthleteAppearance, getAthleteColor, getAthleteName } from '../sportsShow/athletes';
import { createShowOverlay } from '../sportsShow/createShowOverlay';
import { drawCornerCue } from '../sportsShow/drawCornerCue';
import { drawLeanCue } from '../sportsShow/drawLeanCue';
import { drawPlayer, getGripCenter } from '../sportsShow/drawPlayer';
import { drawStandings } from '../sportsShow/drawStandings';
import { getResultText } from '../sportsShow/showTexts';
import type { Scene } from '../types';
import { drawHouseMap, getMarkerColor } from './drawHouseMap';
import { drawSheet, getSheetCamera } from './drawSheet';
import { CURLING_ANIMATION, drawCurlingProps } from './howTo';

const CURLER_HEIGHT_M = 1.7;
const CURLER_OFFSET_M = 0.95;
/** The curler stops short of the house, so as not to hide it. */
const MAX_CURLER_TRAVEL_M = 14.6;
const BROOM_COLOR = '#1e293b';
const PATH_DOT_COUNT = 16;
const AIMED_TOLERANCE_M = 0.35;
const SWEEPING_MARGIN_M = 0.3;
const CAPTION_CENTER = { x: 480, y: 178 };
const SPRAY_DURATION_MS = 260;
const RESTING_ANIMATION = createAnimation(1000, { 0: {} });

function drawCurler(scene: Scene, { stone, phase, sweeping }: CurlingGame, camera: PerspectiveCamera): void {
  const { painter, session } = scene;
  const { athleteIndex, position } = stone;
  const stepAsideM = Math.max(0, position.y - MAX_CURLER_TRAVEL_M + 1.5) * 0.4;
  const placement = projectPlacement(
    camera,
    [Math.min(0, position.x) - CURLER_OFFSET_M - stepAsideM, 0, Math.min(position.y, MAX_CURLER_TRAVEL_M)],
    CURLER_HEIGHT_M,
  );
  const { bodyHeight, floorY } = placement;
  let pose: Pose;
  if (athleteIndex === 0) pose = drawPlayer(scene, placement, { view: 'back' });
  else {
    pose = projectPosture(
      sampleAnimation(SWEEPING_ANIMATION, phase === 'slide' ? session.elapsedMs : 0),
      placement,
    );
    drawGroundShadow(painter, placement);
    drawAvatar(painter, pose, bodyHeight, { ...getAthleteAppearance(scene, athleteIndex), view: 'back' });
  }
  const grip = getGripCenter(pose);
  const head = { x: grip.x + 0.52 * bodyHeight, y: floorY - 0.22 * bodyHeight };
  painter.drawLine({ x: grip.x + 0.1 * bodyHeight, y: grip.y }, head, BROOM_COLOR, 0.025 * bodyHeight);
  painter.drawEllipse(head, 0.1 * bodyHeight, 0.035 * bodyHeight, {
    fill: getAthleteColor(scene, athleteIndex),
    stroke: BROOM_COLOR,
    strokeWidth: 3,
  });
  if (sweeping === 0) return;
  const sprayCount = session.elapsedMs / SPRAY_DURATION_MS;
  drawBurst(painter, {
    center: head,
    progress: sprayCount % 1,
    radius: 30 + 40 * sweeping,
    colors: [TINTS.blue, COLORS.secondPlayer],
    seed: Math.floor(sprayCount),
  });
}

function drawStone(
  scene: Scene,
  camera: PerspectiveCamera,
  { position, athleteIndex }: Stone,
  isScored: boolean,
): void {
  const { x, y, scale } = projectPoint(camera, [position.x, 0.08, position.y]);
  const color = getAthleteColor(scene, athleteIndex);
  const points = getRingPoints(position);
  drawArt(scene.painter, createStoneArt(color), 2.1 * STONE_RADIUS_M * scale, { x, y });
  if (isScored && points > 0)
    scene.painter.drawText(String(points), { x, y: y - 30 }, { size: 34, color, hasOutline: true });
}

function drawPredictedPath({ painter }: Scene, camera: PerspectiveCamera, stone: Stone): void {
  const color = getMarkerColor(predictPosition(stone));
  for (let index = 1; index <= PATH_DOT_COUNT; index++) {
    // Equal steps of distance under constant deceleration.
    const { x, y } = predictPosition(stone, 1 - Math.sqrt(1 - index / PATH_DOT_COUNT));
    const point = projectPoint(camera, [x, 0, y]);
    const radius = point.scale * (index === PATH_DOT_COUNT ? 1.3 * STONE_RADIUS_M : 0.07);
    painter.drawEllipse(point, radius, radius * 0.55, color);
  }
}

function drawCue(scene: Scene, { phase }: CurlingGame, stop: Point): void {
  if (phase === 'aim') {
    if (Math.abs(stop.x) <= AIMED_TOLERANCE_M)
      drawCornerCue(scene, LUNGE_ANIMATION, 'sportsShow.curling.lunge');
    else drawLeanCue(scene, -stop.x);
  } else if (stop.y < BUTTON.y - SWEEPING_MARGIN_M)
    drawCornerCue(scene, SWEEPING_ANIMATION, 'sportsShow.curling.sweep');
  else drawCornerCue(scene, RESTING_ANIMATION, 'sportsShow.curling.stop');
}

function getGuidedStone({ phase, stone, aimXM }: CurlingGame): Stone | null {
  if (phase === 'aim') return createStone(0, aimXM, BUTTON.y, stone.curlRadPerSec);
  return phase === 'slide' && stone.athleteIndex === 0 && isMoving(stone) && isInPlay(stone) ? stone : null;
}

export const CURLING_OVERLAY = createShowOverlay<CurlingGame>({
  howToAnimation: CURLING_ANIMATION,
  drawHowToProps: drawCurlingProps,
  drawVenue: drawSheet,
  drawAction(scene, game) {
    const { phase, stone, stones } = game;
    const camera = getSheetCamera(scene, game);
    const isInView = ({ position }: Stone): boolean => position.y > camera.position[2] + 2.2;
    const guidedStone = getGuidedStone(game);
    const visibleStones = (phase === 'aim' ? [...stones, stone] : stones).filter(isInView);
    if (guidedStone && isInView(guidedStone)) drawPredictedPath(scene, camera, guidedStone);
    for (const visibleStone of visibleStones.sort((first, second) => second.position.y - first.position.y))
      drawStone(scene, camera, visibleStone, phase === 'endScore');
    if (phase !== 'endScore' && isInView(stone)) drawCurler(scene, game, camera);
    drawStandings(scene, getProvisionalTotals(game), 'points');
    if (phase === 'slide' && stone.athleteIndex !== 0) {
      const values = { name: getAthleteName(scene, stone.athleteIndex) };
      drawPill(
        scene.painter,
        scene.translate({ key: 'sportsShow.curling.rivalTurn', values }),
        CAPTION_CENTER,
        { size: 36 },
      );
    }
    if (!guidedStone) return;
    drawHouseMap(scene, stones, predictPosition(guidedStone));
    drawCue(scene, game, predictPosition(guidedStone));
  },
  getProgressText: ({ translate }, { deliveryIndex }) =>
    translate({
      key: 'sportsShow.curling.progress',
      values: { number: Math.floor(deliveryIndex / STONES_PER_END) + 1, total: END_COUNT },
    }),
  getMeasurementText: (scene, game) => getResultText(scene, getProvisionalTotals(game)[0], 'points'),
});
