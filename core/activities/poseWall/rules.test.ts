import { describe, expect, it } from 'vitest';

import { mirrorPosture, type Posture, STANDING_POSTURE } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { createRandom } from '@/core/math/random';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';
import { getControlDirection } from '@/core/session/controlGesture';
import { createSettings } from '@/core/session/createSettings';
import { POSE_WALL_PLAYER } from '@/dev/bots/poseWall';
import { simulateSession } from '@/dev/simulation/simulateSession';
import type { Bot } from '@/dev/simulation/types';

import { findWorstPart, measureFit } from './measureFit';
import { POSE_WALL_RULES, type PoseWallState } from './rules';
import { PAIR_SHAPES, SOLO_SHAPES } from './shapes';
import { createWall, type Wall } from './walls';

const PLACEMENT = { x: 270, floorY: 880, bodyHeight: 500 };
const SHAPES = [...SOLO_SHAPES, ...SOLO_SHAPES.map(mirrorPosture), ...PAIR_SHAPES.flat()];
const [T_SHAPE] = SOLO_SHAPES;

function createPose(posture: Posture) {
  return projectPosture(posture, PLACEMENT);
}

/** Returns the worst part that exceeds its tolerance, or null when `pose` fits `shape`. */
function findMismatchedPart(pose: Pose, shape: Posture, sideOffset = 0) {
  const figurePose = projectPosture(shape, { x: 0, floorY: 0, bodyHeight: 1 });
  const fit = measureFit(
    pose,
    { ...PLACEMENT, sideOffset },
    { posture: shape, pose: figurePose, x: 0, homeX: 0 },
  );
  const part = findWorstPart(fit);
  return fit[part] > 1 ? part : null;
}

function createWalls(playerCount: number) {
  const random = createRandom(1);
  const walls: Wall[] = [];
  while (walls.length < 100) walls.push(createWall(walls.at(-1) ?? null, 0, playerCount, random));
  return walls;
}

function playGame(...bots: Bot<PoseWallState>[]) {
  return simulateSession({
    settings: createSettings('pose-wall', {
      target: 20,
      playerMode: bots.length === 1 ? 'solo' : 'cooperative',
    }),
    rules: POSE_WALL_RULES,
    createBot: (playerIndex) => bots[playerIndex],
  }).session.players;
}

describe('measureFit', () => {
  it('accepts each shape itself and rejects a standing player', () => {
    for (const shape of SHAPES) {
      expect(findMismatchedPart(createPose(shape), shape)).toBeNull();
      expect(findMismatchedPart(createPose(STANDING_POSTURE), shape)).not.toBeNull();
    }
  });

  it('identifies the part that does not fit', () => {
    expect(findMismatchedPart(createPose({ ...T_SHAPE, leftHand: STANDING_POSTURE.leftHand }), T_SHAPE)).toBe(
      'leftArm',
    );
    expect(findMismatchedPart(createPose({ ...T_SHAPE, rightFoot: [0.35, 0.2, 0] }), T_SHAPE)).toBe(
      'rightLeg',
    );
    expect(findMismatchedPart(createPose({ ...T_SHAPE, rollDeg: 25 }), T_SHAPE)).toBe('trunk');
    expect(findMismatchedPart(createPose(T_SHAPE), T_SHAPE, 0.2)).toBe('position');
  });

  it('judges an arm by its elbow when the wrist is outside the image', () => {
    const hideWrist = (pose: Pose) =>
      pose.map((keypoint, index) => (index === KEYPOINT.leftWrist ? { x: 0, y: 0, score: 0.1 } : keypoint));
    const loweredArm = { ...T_SHAPE, leftHand: STANDING_POSTURE.leftHand };
    expect(findMismatchedPart(hideWrist(createPose(T_SHAPE)), T_SHAPE)).toBeNull();
    expect(findMismatchedPart(hideWrist(createPose(loweredArm)), T_SHAPE)).toBe('leftArm');
  });
});

describe('createWall', () => {
  it('uses no shape that triggers the hands-free pause', () => {
    expect(SHAPES.filter((shape) => getControlDirection(createPose(shape)))).toEqual([]);
  });

  it.each([1, 2])('never repeats a shape consecutively for %i player(s)', (playerCount) => {
    const shapeIndices = createWalls(playerCount).map(({ shapeIndex }) => shapeIndex);
    expect(shapeIndices.filter((shapeIndex, index) => shapeIndex === shapeIndices[index - 1])).toEqual([]);
  });

  it('shortens the approach to 2 s, and moves cut-outs off centre from level 3', () => {
    const walls = createWalls(1);
    expect([walls[0].arrivalMs, walls[99].arrivalMs]).toEqual([3900, 2000]);
    expect(walls.findIndex(({ figures }) => figures[0].x !== 0)).toBeGreaterThanOrEqual(8);
  });
});

describe('pose wall rules', () => {
  it('counts a shape only if it is held until the wall arrives', () => {
    const skilledBot = POSE_WALL_PLAYER.createBot();
    const earlyBot: Bot<PoseWallState> = (view) =>
      view.actionTimeMs < view.session.state.wall.arrivalMs - 800 ? skilledBot(view) : STANDING_POSTURE;
    expect(playGame(skilledBot)).toMatchObject([{ count: 4, missCount: 0 }]);
    expect(playGame(earlyBot)).toMatchObject([{ count: 0, missCount: 4 }]);
  });

  it('passes or fails two players together', () => {
    const skilledBot = POSE_WALL_PLAYER.createBot();
    expect(playGame(skilledBot, skilledBot)).toMatchObject(Array(2).fill({ count: 4, missCount: 0 }));
    expect(playGame(skilledBot, () => STANDING_POSTURE)).toMatchObject(
      Array(2).fill({ count: 0, missCount: 4 }),
    );
  });
});
