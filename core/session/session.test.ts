import { describe, expect, it } from 'vitest';

import { ROPE_RULES } from '@/core/activities/rope/rules';
import { sampleAnimation } from '@/core/animation/animation';
import { ROPE_ANIMATION } from '@/core/animation/movements/rope';
import { createPosture, interpolatePosture, mirrorPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { createRandom } from '@/core/math/random';
import { capturePose, getCameraAspectRatio, getPlacement } from '@/dev/simulation/simulatedCamera';
import { SAMPLE_IDENTITY } from '@/dev/simulation/simulateSession';

import { CONTROL_POSTURE, getControlChoice } from './controlGesture';
import { createRecord } from './createRecord';
import { isEmptyRecord } from './isEmptyRecord';
import { createSession } from './createSession';
import { createSettings } from './createSettings';
import { getUnrankedReason } from './ranking';
import { createSessionRunner } from './sessionRunner';
import { getStatusMessage } from './statusMessage';

const JUMP_MS = ROPE_ANIMATION.durationMs;
const getJumpPosture = (timeMs) => sampleAnimation(ROPE_ANIMATION, timeMs);

function createTestSession(overrides = {}) {
  const session = createSession(createSettings('rope', overrides), ROPE_RULES);
  const runner = createSessionRunner(session, 0);
  const random = createRandom(1);
  let nowMs = 0;
  const createPose = (posture, index = 0, placement = {}) =>
    capturePose(
      posture,
      { ...getPlacement(session.stage, index, session.players.length, 170), ...placement },
      session.stage,
      random,
    );

  function playPoses(durationMs, getPoses, posesPerSec = 30) {
    const frameCount = Math.round((durationMs * posesPerSec) / 1000);
    for (let index = 1; index <= frameCount; index++) {
      nowMs += 1000 / posesPerSec;
      const poses = getPoses((index * 1000) / posesPerSec);
      runner.processFrame(
        { timestampMs: nowMs, aspectRatio: getCameraAspectRatio(session.stage), poses },
        nowMs,
      );
    }
  }
  const holdPosture = (durationMs, posture = STANDING_POSTURE) =>
    playPoses(durationMs, () => session.players.map(({ index }) => createPose(posture, index)));

  return {
    session,
    createPose,
    playPoses,
    holdPosture,
    dispatchInput: runner.dispatchInput,
    playJumps: (jumpCount, heightRatio = 1) =>
      playPoses(jumpCount * JUMP_MS, (timeMs) => [
        createPose(interpolatePosture(STANDING_POSTURE, getJumpPosture(timeMs), heightRatio)),
      ]),
    advanceWithoutFrames: (durationMs) => runner.advanceTo((nowMs += durationMs)),
    getRecord: () => createRecord(session, SAMPLE_IDENTITY),
  };
}

function createRunningSession(overrides) {
  const test = createTestSession(overrides);
  test.holdPosture(5200);
  expect(test.session.phase).toBe('running');
  return test;
}

describe('Setup', () => {
  it('starts the countdown after 2 s with a full body', () => {
    const { session, holdPosture } = createTestSession();
    holdPosture(1900);
    expect(session.phase).toBe('setup');
    holdPosture(200);
    expect(session.phase).toBe('countdown');
  });

  it('asks a player whose ankles are confidently below the image to step back', () => {
    const { session, playPoses, createPose } = createTestSession();
    const placement = { floorY: 1.19 * 960, bodyHeight: 960 };
    playPoses(3000, () => [
      createPose(STANDING_POSTURE, 0, placement).map((keypoint) => ({ ...keypoint, score: 0.99 })),
    ]);
    expect(session.phase).toBe('setup');
    expect(getStatusMessage(session).key).toMatch(/tooClose|feetHidden/);
  });

  it('holds the automatic start after an option changes', () => {
    const { session, holdPosture, dispatchInput } = createTestSession();
    holdPosture(1500);
    dispatchInput({ type: 'holdStart', durationMs: 3000 });
    holdPosture(4800);
    expect(session.phase).toBe('setup');
    holdPosture(300);
    expect(session.phase).toBe('countdown');
  });

  it('does not start on the last frame of a stalled camera', () => {
    const { session, holdPosture, advanceWithoutFrames } = createTestSession();
    holdPosture(200);
    advanceWithoutFrames(4000);
    expect(session.phase).toBe('setup');
  });

  it('does not start in the background', () => {
    const { session, holdPosture, dispatchInput, advanceWithoutFrames } = createTestSession();
    holdPosture(1800);
    dispatchInput({ type: 'pause', reason: 'background' });
    advanceWithoutFrames(60_000);
    expect(session.phase).toBe('setup');
  });
});

describe('counting', () => {
  it('ignores jumps during the countdown and a walk up to the phone', () => {
    const { session, holdPosture, playJumps, playPoses, createPose } = createTestSession();
    holdPosture(5050 - 3 * JUMP_MS);
    playJumps(13);
    holdPosture(500);
    playPoses(2500, (timeMs) => {
      const [progress, stride] = [timeMs / 2500, Math.sin((2 * Math.PI * timeMs) / 1100)];
      const posture = createPosture({
        hip: [0, 0.505 + 0.015 * Math.abs(stride), 0],
        leftFoot: [-0.06, 0.04 + 0.05 * Math.max(0, stride), 0],
        rightFoot: [0.06, 0.04 + 0.05 * Math.max(0, -stride), 0],
      });
      return [createPose(posture, 0, { bodyHeight: 593 + 700 * progress, floorY: 883 + 400 * progress })];
    });
    expect(session.players[0].count).toBe(10);
  });

  it('resets the combo and adds a miss after a gap of more than 2 s', () => {
    const { holdPosture, playJumps, getRecord } = createRunningSession();
    playJumps(6);
    holdPosture(1000);
    playJumps(2);
    holdPosture(2100);
    playJumps(3);
    expect(getRecord()).toMatchObject({ count: 11, maxCombo: 8, missCount: 1 });
  });

  it('keeps the combo across a 1.5 s gap between low jumps, which count only once they form a rhythm', () => {
    const { holdPosture, playJumps, getRecord } = createRunningSession();
    playJumps(10, 0.4);
    holdPosture(1000);
    playJumps(10, 0.4);
    expect(getRecord()).toMatchObject({ count: 20, maxCombo: 20, missCount: 0 });
  });

  it.each([
    [{ mode: 'free', target: 0 }, 0],
    [{ mode: 'timed', target: 30 }, 1],
  ])('takes the final stop of %o as %i miss(es)', (mode, missCount) => {
    const { session, holdPosture, playJumps, dispatchInput, getRecord } = createRunningSession(mode);
    playJumps(6);
    holdPosture(2100);
    expect(session.players[0].combo).toBe(0);
    holdPosture(25_000);
    dispatchInput({ type: 'finish' });
    expect(getRecord()).toMatchObject({ count: 6, missCount });
  });

  it('lasts 60 s at 3 poses per second, with a slow-camera hint', () => {
    const { session, playPoses, createPose, getRecord } = createRunningSession({ weightKg: 60 });
    playPoses(59_000, () => [createPose(STANDING_POSTURE)], 3);
    expect(getStatusMessage(session).key).toBe('activity.slowCamera');
    playPoses(1000, () => [createPose(STANDING_POSTURE)], 3);
    expect(getRecord()).toMatchObject({ durationSec: 60, isCompleted: true, calories: 11 });
  });

  it('ends at a count target and measures the time', () => {
    const { playJumps, getRecord } = createRunningSession({ mode: 'count', target: 10 });
    playJumps(14);
    expect(getRecord()).toMatchObject({
      count: 10,
      isCompleted: true,
      measurement: { value: expect.closeTo(5, 0), unit: 'seconds' },
    });
  });

  it('discards a session without a count only while it is shorter than 10 s', () => {
    const { holdPosture, getRecord } = createRunningSession();
    holdPosture(8000);
    expect(isEmptyRecord(getRecord())).toBe(true);
    holdPosture(2000);
    expect(isEmptyRecord(getRecord())).toBe(false);
  });
});

describe('pauses', () => {
  it('tolerates a 2 s absence of one of two players, pauses on 6 s, and resumes by itself', () => {
    const { session, playPoses, createPose, holdPosture } = createRunningSession({
      playerMode: 'competitive',
    });
    const getHostPoses = () => [createPose(STANDING_POSTURE, 0)];
    playPoses(10 * JUMP_MS, (timeMs) => [
      createPose(getJumpPosture(timeMs), 0),
      createPose(getJumpPosture(Math.min(timeMs, 4 * JUMP_MS)), 1),
    ]);
    playPoses(2000, getHostPoses);
    expect(getStatusMessage(session).key).toBe('activity.playerFraming.right');
    holdPosture(1000);
    expect(session.pauseCount).toBe(0);
    playPoses(6000, getHostPoses);
    expect(session.phase).toBe('paused');
    holdPosture(6000);
    expect(session.phase).toBe('running');
    expect(session.players.map((player) => player.count)).toEqual([10, 4]);
  });

  it.each(['user', 'background'])('waits after a %s pause, which is left out of the duration', (reason) => {
    const { session, holdPosture, playJumps, dispatchInput, getRecord } = createRunningSession({
      target: 30,
    });
    dispatchInput({ type: 'pause', reason });
    playJumps(40);
    expect(session.phase).toBe('paused');
    dispatchInput({ type: 'resume' });
    holdPosture(34_000);
    expect(getRecord()).toMatchObject({ durationSec: 30, count: 0 });
    expect(getUnrankedReason(getRecord())).toBe('paused');
  });

  it('never pauses a live match, and joins one that has started', () => {
    const { session, holdPosture, dispatchInput, playPoses } = createTestSession({ arenaRoomId: 'room' });
    holdPosture(6000);
    expect(session.phase).toBe('setup');
    dispatchInput({ type: 'start', countdownMs: -20_000 });
    dispatchInput({ type: 'pause', reason: 'user' });
    playPoses(10_000, () => []);
    expect(session).toMatchObject({ phase: 'running', elapsedMs: 30_000 });
  });
});

describe('held control poses', () => {
  function createPausedSession() {
    const test = createRunningSession();
    test.dispatchInput({ type: 'pause', reason: 'user' });
    test.holdPosture(300);
    return test;
  }

  it.each([
    ['countdown', CONTROL_POSTURE],
    ['finished', mirrorPosture(CONTROL_POSTURE)],
  ])('lead from a pause to %s', (expectedPhase, posture) => {
    const { session, holdPosture } = createPausedSession();
    holdPosture(1700, posture);
    expect(session.phase).toBe(expectedPhase);
  });

  it.each([
    ['a cheer', { leftHand: [-0.12, 0.3, 0], rightHand: [0.12, 0.3, 0] }],
    ['a raised fist', { rightHand: [0, 0.33, 0] }],
    ['spread arms', { leftHand: [-0.33, 0, 0], rightHand: [0.33, 0, 0] }],
    ['a side stretch', { rollDeg: 20, leftHand: [0.12, 0.3, 0], rightHand: [0.3, -0.12, 0] }],
  ])('do not match %s', (_name, overrides) => {
    const { session, holdPosture } = createPausedSession();
    holdPosture(5000, createPosture(overrides));
    expect(session.phase).toBe('paused');
  });

  it('do not choose Again when the arms only pass through the pose', () => {
    const { session, holdPosture, dispatchInput } = createRunningSession();
    dispatchInput({ type: 'finish' });
    for (let passIndex = 0; passIndex < 12; passIndex++) {
      holdPosture(300);
      holdPosture(200, CONTROL_POSTURE);
      expect(getControlChoice(session.controlGesture)).toBeNull();
    }
    holdPosture(1500, CONTROL_POSTURE);
    expect(getControlChoice(session.controlGesture)).toBe('right');
  });

  it('do not choose again after one noisy frame', () => {
    const { session, holdPosture, dispatchInput } = createRunningSession();
    dispatchInput({ type: 'finish' });
    holdPosture(300);
    holdPosture(1700, CONTROL_POSTURE);
    holdPosture(33);
    holdPosture(1000, CONTROL_POSTURE);
    expect(getControlChoice(session.controlGesture)).toBeNull();
  });

  it('pause a free session without also making the next choice', () => {
    const { session, holdPosture } = createRunningSession({ mode: 'free', target: 0 });
    holdPosture(6000, mirrorPosture(CONTROL_POSTURE));
    expect(session.phase).toBe('paused');
  });

  it('of a bystander neither pause a free session nor choose Again', () => {
    const { session, playPoses, createPose, dispatchInput } = createRunningSession({
      mode: 'free',
      target: 0,
    });
    const playBystanderHold = () =>
      playPoses(4000, (timeMs) => [
        createPose(timeMs < 500 ? STANDING_POSTURE : CONTROL_POSTURE, 0, { x: 80 }),
        createPose(STANDING_POSTURE),
      ]);
    playBystanderHold();
    expect(session.pauseCount).toBe(0);
    dispatchInput({ type: 'finish' });
    playBystanderHold();
    expect(getControlChoice(session.controlGesture)).toBeNull();
  });

  it('are ignored when a bystander holds them', () => {
    const { session, playPoses, createPose } = createPausedSession();
    playPoses(4000, () => [
      createPose(mirrorPosture(CONTROL_POSTURE), 0, { x: 480 }),
      createPose(STANDING_POSTURE),
    ]);
    expect(session.phase).toBe('paused');
  });
});
