import { COLORS } from '@/constants/theme';
import { POOL_LENGTH_M } from '@/core/activities/swimming/pool';
import { ANKLE_HEIGHT, createPosture, HIP_HEIGHT } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { getPlayerPose } from '@/core/avatar/retargetPose';
import { easeOut, getFraction, interpolate } from '@/core/math/scalar';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawBurst } from '../painter/drawBurst';
import { getAthleteAppearance } from '../sportsShow/athletes';
import type { Scene } from '../types';
import { getLaneY, getLengthIndex, getSwimmerX, SWIMMER_REACH } from './poolLayout';

const BODY_HEIGHT = 138;
/** Puts the hips at the origin. */
const PLACEMENT = { x: 0, floorY: HIP_HEIGHT * BODY_HEIGHT, bodyHeight: BODY_HEIGHT };
const BOW_WAVE_PATH = 'M-36 30Q-32 -78 0 -96Q32 -78 36 30M-14 84L-24 140M14 84L24 140';
const SUBMERGED_COLOR = 'rgba(24,165,220,0.42)';
const DIVE_DISTANCE_M = 1.2;
const TURN_DISTANCE_M = 1;
const BLOCK_OFFSET = SWIMMER_REACH + 22;
/** Seen from above, a crouch on the block shortens the body. */
const CROUCH_SCALE = 0.72;
const SPLASH_DURATION_MS = 380;

function getCrawlPose(timeMs: number): Pose {
  const [reach, sweep, kick] = [Math.sin(timeMs / 190), Math.cos(timeMs / 190), Math.sin(timeMs / 65)];
  return projectPosture(
    createPosture({
      rollDeg: -4 * reach,
      leftHand: [-0.03 - 0.14 * Math.max(0, -sweep), -0.32 * reach, 0.2 * sweep],
      rightHand: [0.03 + 0.14 * Math.max(0, sweep), 0.32 * reach, -0.2 * sweep],
      leftFoot: [-0.05, ANKLE_HEIGHT + 0.05 * Math.max(0, kick), 0],
      rightFoot: [0.05, ANKLE_HEIGHT + 0.05 * Math.max(0, -kick), 0],
    }),
    PLACEMENT,
  );
}

/** The player stands, so only the arms are theirs; the trunk stays level and the legs kick. */
function attachArms(pose: Pose, source: Pose): Pose {
  const result = [...pose];
  for (const side of SIDES) {
    const { shoulder, elbow, wrist } = JOINTS[side];
    for (const joint of [elbow, wrist]) {
      result[joint] = {
        ...source[joint],
        x: source[joint].x - source[shoulder].x + pose[shoulder].x,
        y: source[joint].y - source[shoulder].y + pose[shoulder].y,
      };
    }
  }
  return result;
}

/** The swimmer crouches on the block, dives and turns as `distanceM` grows. */
export function drawSwimmer(
  scene: Scene,
  athleteIndex: number,
  distanceM: number,
  scrollX: number,
  isSwimming: boolean,
): void {
  const { painter, session, bounds } = scene;
  const dive = easeOut(getFraction(distanceM, 0, DIVE_DISTANCE_M));
  const x = getSwimmerX(distanceM) - scrollX - BLOCK_OFFSET * (1 - dive);
  if (x < bounds.x - BODY_HEIGHT || x > bounds.x + bounds.width + BODY_HEIGHT) return;
  const lengthIndex = getLengthIndex(distanceM);
  const turn =
    lengthIndex === 0 ? 1 : getFraction(distanceM - lengthIndex * POOL_LENGTH_M, 0, TURN_DISTANCE_M);
  const crawlPose = getCrawlPose(isSwimming ? session.elapsedMs * (1.1 - 0.08 * athleteIndex) : 0);
  const pose =
    athleteIndex === 0 ? attachArms(crawlPose, getPlayerPose(session.players[0], PLACEMENT)) : crawlPose;
  const transform = {
    x,
    y: getLaneY(athleteIndex),
    scaleY: interpolate(CROUCH_SCALE, 1, dive),
    rotationDeg: 90 + 180 * (lengthIndex - 1 + turn),
    scale: 1 + 0.2 * Math.sin(Math.PI * dive),
  };
  painter.withTransform(transform, () => {
    const hasWake = dive === 1 && isSwimming;
    if (hasWake) painter.drawPath(BOW_WAVE_PATH, { stroke: COLORS.text, strokeWidth: 6, opacity: 0.45 });
    drawAvatar(painter, pose, BODY_HEIGHT, { ...getAthleteAppearance(scene, athleteIndex), view: 'back' });
    if (dive === 1) painter.drawEllipse({ x: 0, y: 36 }, 24, 48, SUBMERGED_COLOR);
    if (!hasWake) return;
    const splashCount = session.elapsedMs / SPLASH_DURATION_MS;
    drawBurst(painter, {
      center: { x: 0, y: PLACEMENT.floorY },
      progress: splashCount % 1,
      radius: 28,
      colors: [COLORS.text],
      seed: Math.floor(splashCount),
      particleCount: 4,
      particleRadius: 11,
      fallDistance: 40,
    });
  });
}
