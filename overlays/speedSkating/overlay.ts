import { COLORS, TINTS } from '@/constants/theme';
import { MIN_STEADINESS, type SpeedSkatingGame } from '@/core/activities/speedSkating/rules';
import { findBend, TRACK_HALF_WIDTH_M } from '@/core/activities/speedSkating/track';
import { SKATING_ANIMATION } from '@/core/activities/sportsShow/movements';
import { getRivalDistanceM } from '@/core/activities/sportsShow/race';
import { RIVAL_INDICES } from '@/core/activities/sportsShow/standings';
import { sampleAnimation } from '@/core/animation/animation';
import { projectPosture, type Placement } from '@/core/animation/projectPosture';
import { getDisplaySideOffset } from '@/core/avatar/retargetPose';
import { clamp } from '@/core/math/scalar';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { drawTimingRing } from '../guides/drawTimingRing';
import { drawArrow } from '../mazeChase/drawArrow';
import { drawBurst } from '../painter/drawBurst';
import type { Painter } from '../painter/types';
import { getAthleteAppearance } from '../sportsShow/athletes';
import { createFinishArch, drawSprites, type ChaseView, type Sprite } from '../sportsShow/chaseView';
import { createShowOverlay } from '../sportsShow/createShowOverlay';
import { drawCornerCue } from '../sportsShow/drawCornerCue';
import { drawLeanCue } from '../sportsShow/drawLeanCue';
import { drawPlayer } from '../sportsShow/drawPlayer';
import { drawRaceProgress } from '../sportsShow/drawRaceProgress';
import { RACE_TEXTS } from '../sportsShow/showTexts';
import type { Scene } from '../types';
import { createTrackView, drawRink } from './drawRink';

const SKATER_HEIGHT_M = 1.85;
const RIVAL_OFFSETS_M = [-1.8, 1.8, -3];
const BLADE_COLOR = '#64748b';
/** How far the skater sways when the player's hips move one body height. */
const SWAY_GAIN_M = 3;
const MAX_SWAY_M = 0.6;
const SPRAY_DURATION_MS = 450;
const MAX_CUED_SPEED_M_PER_SEC = 7;
const MAX_GUIDED_INTERVAL_MS = 1000;
const MIN_BALANCED_GRIP = 0.8;
const GUIDE = { centerX: 480, y: 362, offsetX: 170, radius: 38 };

function getSkaterPlacement(view: ChaseView, offsetM: number, distanceM: number): Placement {
  const { x, y, scale } = view.projectToStage(offsetM, 0, distanceM);
  return { x, floorY: y, bodyHeight: SKATER_HEIGHT_M * scale };
}

function drawBlades(painter: Painter, pose: Pose, bodyHeight: number): void {
  for (const side of SIDES) {
    const { x, y } = pose[JOINTS[side].ankle];
    const outward = (side === 'left' ? -1 : 1) * bodyHeight;
    painter.drawLine(
      { x: x - 0.03 * outward, y: y + 0.075 * bodyHeight },
      { x: x + 0.07 * outward, y: y + 0.045 * bodyHeight },
      BLADE_COLOR,
      0.018 * bodyHeight,
    );
  }
}

function createRivalSprite(
  scene: Scene,
  { race }: SpeedSkatingGame,
  view: ChaseView,
  athleteIndex: number,
): Sprite {
  const { painter, session } = scene;
  const distanceM = getRivalDistanceM(race, athleteIndex, session.elapsedMs);
  function draw(): void {
    const placement = getSkaterPlacement(view, RIVAL_OFFSETS_M[athleteIndex - 1], distanceM);
    const posture = sampleAnimation(SKATING_ANIMATION, session.elapsedMs * (1.15 - 0.1 * athleteIndex));
    const bend = findBend(distanceM);
    const leanDeg = bend
      ? bend.direction * Math.min(24, 5 * (distanceM - bend.startM), 5 * (bend.endM - distanceM))
      : 0;
    const pose = projectPosture({ ...posture, rollDeg: posture.rollDeg + leanDeg }, placement);
    drawGroundShadow(painter, placement);
    drawAvatar(painter, pose, placement.bodyHeight, {
      ...getAthleteAppearance(scene, athleteIndex),
      view: 'back',
    });
    drawBlades(painter, pose, placement.bodyHeight);
  }
  return { distanceM, draw };
}

function drawSkater(scene: Scene, { race, offsetM, lastStride }: SpeedSkatingGame, view: ChaseView): void {
  const { painter, session } = scene;
  const swayM = clamp(getDisplaySideOffset(session.players[0]) * SWAY_GAIN_M, -MAX_SWAY_M, MAX_SWAY_M);
  const placement = getSkaterPlacement(view, offsetM + swayM, race.distanceM);
  const pose = drawPlayer(scene, placement, { view: 'back' });
  drawBlades(painter, pose, placement.bodyHeight);
  if (!lastStride) return;
  drawBurst(painter, {
    center: pose[JOINTS[lastStride.direction > 0 ? 'left' : 'right'].ankle],
    progress: (session.elapsedMs - lastStride.timeMs) / SPRAY_DURATION_MS,
    radius: 55,
    colors: [COLORS.text, TINTS.blue],
    seed: lastStride.timeMs,
    particleCount: 8,
    fallDistance: 50,
  });
}

/** An arrow points to the side of the next stride, or of the lean; its ring shows the tempo, or the grip. */
function drawGuide(scene: Scene, { cornering, lastStride, speedMPerSec }: SpeedSkatingGame): void {
  const { painter, session } = scene;
  const direction = cornering?.bend.direction ?? -(lastStride?.direction ?? -1);
  const center = { x: GUIDE.centerX + direction * GUIDE.offsetX, y: GUIDE.y };
  const isWithinTolerance = cornering
    ? cornering.grip >= MIN_BALANCED_GRIP
    : (lastStride?.steadiness ?? 1) >= MIN_STEADINESS;
  const color = isWithinTolerance ? COLORS.success : COLORS.warning;
  if (cornering) {
    painter.drawCircle(center, GUIDE.radius + 14, COLORS.scrim);
    painter.drawArc(center, GUIDE.radius + 6, 0, 360 * cornering.grip, { stroke: color, strokeWidth: 10 });
    drawLeanCue(scene, direction);
  } else {
    const dueMs = lastStride
      ? lastStride.timeMs + Math.min(lastStride.intervalMs, MAX_GUIDED_INTERVAL_MS)
      : 0;
    drawTimingRing(painter, center, GUIDE.radius, dueMs - session.elapsedMs, color);
    if (speedMPerSec < MAX_CUED_SPEED_M_PER_SEC)
      drawCornerCue(scene, SKATING_ANIMATION, 'sportsShow.speedSkating.stride');
  }
  drawArrow(painter, direction < 0 ? 'left' : 'right', center, 54, color);
}

export const SPEED_SKATING_OVERLAY = createShowOverlay<SpeedSkatingGame>({
  howToAnimation: SKATING_ANIMATION,
  drawHowToProps: drawBlades,
  drawVenue: drawRink,
  drawAction(scene, game) {
    const { race } = game;
    const view = createTrackView(game);
    drawSprites(view, [
      createFinishArch(scene, view, TRACK_HALF_WIDTH_M, race.course.lengthM),
      ...RIVAL_INDICES.map((index) => createRivalSprite(scene, game, view, index)),
      { distanceM: race.distanceM, draw: () => drawSkater(scene, game, view) },
    ]);
    drawRaceProgress(scene, race);
    if (race.finishMs === null) drawGuide(scene, game);
  },
  ...RACE_TEXTS,
});
