import { describe, expect, it } from 'vitest';

import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import { getMidpoint } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';
import { projectPoint } from '@/core/physics/perspective';
import { KEYPOINT } from '@/core/pose/keypoints';
import { createSettings } from '@/core/session/createSettings';
import { GOALKEEPER_PLAYER } from '@/dev/bots/goalkeeper';
import { shiftPosture } from '@/dev/bots/movementPlayer';
import { createSlowPipeline } from '@/dev/simulation/createSlowPipeline';
import { simulateSession } from '@/dev/simulation/simulateSession';
import type { Bot } from '@/dev/simulation/types';

import { findBlockingPart } from './findBlockingPart';
import { BALL_RADIUS_M, getKeeperPlacement, GOAL_CAMERA, GOAL_HALF_WIDTH_M, GOAL_HEIGHT_M } from './goal';
import { GOALKEEPER_RULES, type GoalkeeperState } from './rules';
import { createShot, getShotBall } from './shots';

const PLACEMENT = getKeeperPlacement(0);
const STAR_POSTURE = createPosture({ leftHand: [-0.3, 0.12, 0], rightHand: [0.3, 0.12, 0] });

function playGame(bot: Bot<GoalkeeperState>) {
  const attempts = new Set<GoalkeeperState['attempt']>();
  const { record } = simulateSession({
    settings: createSettings('goalkeeper'),
    rules: GOALKEEPER_RULES,
    createBot: () => bot,
    onFrame: ({ state }) => attempts.add(state.attempt),
  });
  return { record, attempts: [...attempts] };
}

describe('createShot', () => {
  const random = createRandom(1);
  const shots = Array.from({ length: 500 }, (_, index) => createShot(index, 0, random));

  it('stops every ball on the goal line, inside the goal', () => {
    for (const shot of shots) {
      const [x, y, z] = getShotBall(shot, shot.arrivalMs + 500).position;
      expect(Math.abs(x)).toBeLessThan(GOAL_HALF_WIDTH_M - BALL_RADIUS_M);
      expect(y).toBeGreaterThan(BALL_RADIUS_M);
      expect(y).toBeLessThan(GOAL_HEIGHT_M - BALL_RADIUS_M);
      expect(z).toBeCloseTo(0);
    }
  });

  it('never aims at a keeper who stands in the centre', () => {
    const pose = projectPosture(STANDING_POSTURE, PLACEMENT);
    for (const { target } of shots)
      expect(
        findBlockingPart(pose, pose, PLACEMENT.bodyHeight, projectPoint(GOAL_CAMERA, target)),
      ).toBeNull();
  });

  it('starts with placed shots and adds three more kinds', () => {
    expect(new Set(shots.slice(0, 5).map(({ kind }) => kind))).toEqual(new Set(['placed']));
    expect(new Set(shots.map(({ kind }) => kind)).size).toBe(4);
  });
});

describe('findBlockingPart', () => {
  it.each([
    ['hand', KEYPOINT.rightWrist],
    ['foot', KEYPOINT.leftAnkle],
    ['body', KEYPOINT.nose],
  ])('blocks with the %s', (part, keypointIndex) => {
    const pose = projectPosture(STAR_POSTURE, PLACEMENT);
    expect(findBlockingPart(pose, pose, PLACEMENT.bodyHeight, pose[keypointIndex])).toBe(part);
  });

  it('blocks a ball that a hand crosses between two poses', () => {
    const [previousPose, pose] = [0, 1.5].map((offsetX) =>
      projectPosture(shiftPosture(createPosture({ rightHand: [0, 0.33, 0] }), offsetX), PLACEMENT),
    );
    const ball = getMidpoint(previousPose[KEYPOINT.rightWrist], pose[KEYPOINT.rightWrist]);
    expect(findBlockingPart(pose, previousPose, PLACEMENT.bodyHeight, ball)).toBe('hand');
    expect(findBlockingPart(pose, pose, PLACEMENT.bodyHeight, ball)).toBeNull();
  });
});

describe('goalkeeper rules', () => {
  it('counts saves as hits and goals as misses, with the same shots for every keeper', () => {
    const skilled = playGame(GOALKEEPER_PLAYER.createBot());
    const motionless = playGame(() => STANDING_POSTURE);
    expect(skilled.attempts.map(({ shot }) => shot)).toEqual(motionless.attempts.map(({ shot }) => shot));
    expect(skilled.record.count).toBe(skilled.attempts.filter(({ outcome }) => outcome === 'saved').length);
    expect(skilled.record.count).toBeGreaterThanOrEqual(15);
    expect(motionless.record).toMatchObject({
      count: 0,
      missCount: motionless.attempts.filter(({ outcome }) => outcome).length,
    });
  });

  it('gives no points for a block by a keeper who has not moved', () => {
    const { record, attempts } = playGame(() => shiftPosture(STAR_POSTURE, 0.3));
    const savedAttempts = attempts.filter(({ outcome }) => outcome === 'saved');
    expect(savedAttempts.length).toBeGreaterThan(3);
    // The keeper moves into the posture during the first attempt.
    expect(record.count).toBe(savedAttempts.filter(({ shot }) => shot.index === 0).length);
  });
});

it('waits for a block that a slow device delivers late', () => {
  const { record } = simulateSession({
    settings: createSettings('goalkeeper', { seed: 11 }),
    rules: GOALKEEPER_RULES,
    createBot: GOALKEEPER_PLAYER.createBot,
    transformFrame: createSlowPipeline(10, 11),
  });
  expect(record.count).toBeGreaterThanOrEqual(15);
  expect(record.missCount).toBe(0);
});
