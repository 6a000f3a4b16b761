import { expect, it } from 'vitest';

import { ROPE_RULES } from '@/core/activities/rope/rules';
import { sampleAnimation } from '@/core/animation/animation';
import { ROPE_ANIMATION } from '@/core/animation/movements/rope';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { createRandom } from '@/core/math/random';
import { capturePose, getCameraAspectRatio, getPlacement } from '@/dev/simulation/simulatedCamera';
import { SAMPLE_IDENTITY } from '@/dev/simulation/simulateSession';

import { createRecord } from './createRecord';
import { createSession } from './createSession';
import { createSettings } from './createSettings';
import { getUnrankedReason } from './ranking';
import { createSessionRunner } from './sessionRunner';
import { getStatusMessage } from './statusMessage';

function startMatch(countdownMs) {
  const session = createSession(createSettings('rope', { arenaRoomId: 'room' }), ROPE_RULES);
  const { stage } = session;
  const runner = createSessionRunner(session, 0);
  const random = createRandom(1);
  let nowMs = 0;
  const createPose = (posture = STANDING_POSTURE, placement = {}) =>
    capturePose(posture, { ...getPlacement(stage, 0, 1, 170), ...placement }, stage, random);

  function playPoses(durationMs, getPoses) {
    for (let timeMs = 25; timeMs <= durationMs; timeMs += 25) {
      nowMs += 25;
      runner.processFrame(
        { timestampMs: nowMs, aspectRatio: getCameraAspectRatio(stage), poses: getPoses(timeMs) },
        nowMs,
      );
    }
  }

  function playJumps(jumpCount, otherPoses = []) {
    playPoses(jumpCount * ROPE_ANIMATION.durationMs, (timeMs) => [
      ...otherPoses,
      createPose(sampleAnimation(ROPE_ANIMATION, timeMs)),
    ]);
    playPoses(500, () => [...otherPoses, createPose()]);
  }

  runner.dispatchInput({ type: 'start', countdownMs });
  return { session, runner, createPose, playPoses, playJumps };
}

it('never pauses', () => {
  const { session, runner, playPoses } = startMatch(0);
  for (const reason of ['user', 'background']) runner.dispatchInput({ type: 'pause', reason });
  playPoses(10_000, () => []);
  expect(session).toMatchObject({ phase: 'running', elapsedMs: 10_000 });
});

it('follows a host who walks in beside a bystander during the countdown', () => {
  const { session, createPose, playPoses, playJumps } = startMatch(15_000);
  const bystander = createPose(STANDING_POSTURE, { x: 70, bodyHeight: 300 });
  playPoses(1000, () => []);
  expect(getStatusMessage(session)).toEqual({ key: 'activity.framing.nobody' });
  playPoses(4000, () => [bystander]);
  playPoses(10_500, () => [bystander, createPose()]);
  playJumps(10, [bystander]);
  expect(session.players[0].count).toBe(10);
});

it('records only the time and calories after a return', () => {
  const { session, createPose, playPoses, playJumps } = startMatch(-40_300);
  playPoses(1000, () => [createPose()]);
  playJumps(10);
  playPoses(20_000, () => [createPose()]);
  const record = createRecord(session, SAMPLE_IDENTITY);
  expect(record).toMatchObject({ count: 10, durationSec: 20, calories: 3.97, isCompleted: true });
  expect(getUnrankedReason(record)).toBeNull();
});
