import { describe, expect, it } from 'vitest';

import { DUCK_ANIMATION } from '@/core/animation/movements/duck';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { replayDetector } from '@/core/detectors/replayDetector';
import { createRopeDetector } from '@/core/detectors/rope/ropeDetector';
import { getFraction, interpolate } from '@/core/math/scalar';
import { createWalkingPosture } from '@/dev/testing/createWalkingPosture';
import { changeSpeed, createAnimationFrames } from '@/dev/testing/detectorRuns';
import {
  CENTER_X,
  createFrames,
  createJumpingPose,
  createPose,
  setScores,
} from '@/dev/testing/syntheticMotion';

import { createPlayerAssigner } from './playerAssigner';
import type { Pose, PoseFrame } from './types';

const [LEFT_X, RIGHT_X] = [0.45, 1.33];

const createStandingPose = (x: number, bodyHeight = 0.6) => createPose(STANDING_POSTURE, { x, bodyHeight });

function countJumps(frames: PoseFrame[], playerCount: 1 | 2) {
  return replayDetector(createRopeDetector, frames, playerCount).map(({ length }) => length);
}

/** Returns the assignment in the last frame; the players are locked from `lockTimeMs` on. */
function getFinalPlayers(playerCount: 1 | 2, frames: PoseFrame[], lockTimeMs = 500) {
  const assigner = createPlayerAssigner(playerCount);
  return frames.map((frame) => assigner.assignPlayers(frame, frame.timestampMs >= lockTimeMs)).at(-1);
}

describe('before the players are locked', () => {
  const selectPlayers = (playerCount: 1 | 2, poses: Pose[]) =>
    getFinalPlayers(
      playerCount,
      createFrames(300, () => poses),
      Infinity,
    );

  it('selects nobody in an empty image or among invalid poses', () => {
    const pose = createPose();
    expect(selectPlayers(2, [])).toEqual([null, null]);
    expect(selectPlayers(1, [[], pose.slice(0, 10), setScores(pose, 0, 0), setScores(pose, 3, NaN)])).toEqual(
      [null],
    );
  });

  it('prefers a child in the centre to an adult at the side', () => {
    const child = createStandingPose(CENTER_X, 0.4);
    expect(selectPlayers(1, [createStandingPose(0.15, 0.75), child])).toEqual([child]);
  });

  it('prefers the nearer of two central people', () => {
    const nearer = createStandingPose(CENTER_X + 0.15, 0.7);
    expect(selectPlayers(1, [createStandingPose(CENTER_X - 0.15, 0.35), nearer])).toEqual([nearer]);
  });

  it('replaces a person at the side with one who enters the centre', () => {
    const [bystander, player] = [createStandingPose(0.2), createStandingPose(CENTER_X)];
    const frames = createFrames(2000, (timeMs) => (timeMs < 1000 ? [bystander] : [bystander, player]));
    expect(getFinalPlayers(1, frames, Infinity)).toEqual([player]);
  });

  it("makes the person on the image's right the host, also beside a larger guest", () => {
    const [guest, host] = [createStandingPose(LEFT_X, 0.75), createStandingPose(RIGHT_X, 0.4)];
    expect(selectPlayers(2, [guest, host])).toEqual([host, guest]);
  });

  it('leaves a player missing while two people share one half', () => {
    const guest = createStandingPose(LEFT_X);
    expect(selectPlayers(2, [createStandingPose(0.1), guest])).toEqual([null, guest]);
  });
});

describe('with locked players', () => {
  it('never replaces an absent player with a bystander', () => {
    const bystander = createStandingPose(RIGHT_X);
    expect(
      getFinalPlayers(
        1,
        createFrames(12_000, (timeMs) => (timeMs < 2000 ? [bystander, createPose()] : [bystander])),
      ),
    ).toEqual([null]);
  });

  it('accepts a player who returns at another position', () => {
    const returnedPose = createStandingPose(LEFT_X, 0.5);
    const frames = createFrames(8000, (timeMs) =>
      timeMs < 2000 ? [createPose()] : timeMs < 7000 ? [] : [returnedPose],
    );
    expect(getFinalPlayers(1, frames)).toEqual([returnedPose]);
  });

  it("keeps the guest's index when the host leaves and the guest takes their position", () => {
    const frames = createFrames(6000, (timeMs) => [
      createStandingPose(interpolate(LEFT_X, RIGHT_X, getFraction(timeMs, 2000, 4000))),
      ...(timeMs < 1000 ? [createStandingPose(RIGHT_X)] : []),
    ]);
    expect(getFinalPlayers(2, frames)).toEqual([null, frames.at(-1)!.poses[0]]);
  });

  it.each([0.4, 0.6])(
    'follows a host of height 0.6 and a guest of height %f who exchange sides',
    (guestHeight) => {
      const frames = createFrames(4000, (timeMs) => {
        const fraction = getFraction(timeMs, 1000, 3000);
        return [
          createStandingPose(interpolate(RIGHT_X, LEFT_X, fraction)),
          createStandingPose(interpolate(LEFT_X, RIGHT_X, fraction), guestHeight),
        ];
      });
      expect(getFinalPlayers(2, frames)).toEqual(frames.at(-1)!.poses);
    },
  );
});

describe.each([10, 15, 30])('rope counts at %i poses per second', (poseRateHz) => {
  const options = { poseRateHz, noise: 0.001 };
  const series = { count: 20, height: 0.07 };

  it('gives 20 while a larger person crosses the frame and is listed first', () => {
    const frames = createFrames(
      12_500,
      (timeMs) => {
        const walker = createPose(createWalkingPosture(timeMs, 90), {
          x: (timeMs - 3000) / 2000,
          bodyHeight: 0.85,
          floorY: 0.98,
        });
        return [...(timeMs > 3000 && timeMs < 6500 ? [walker] : []), createJumpingPose(timeMs, series)];
      },
      options,
    );
    expect(countJumps(frames, 1)).toEqual([20]);
  });

  it('gives the left player 10 and the right player 4 while the pose order reverses every frame', () => {
    const frames = createFrames(
      7500,
      (timeMs, frameIndex) => {
        const poses = [
          createJumpingPose(timeMs, { ...series, count: 10 }, { x: LEFT_X }),
          createJumpingPose(timeMs, { ...series, count: 4 }, { x: RIGHT_X }),
        ];
        return frameIndex % 2 === 0 ? poses : poses.reverse();
      },
      options,
    );
    expect(countJumps(frames, 2)).toEqual([4, 10]);
  });

  it('gives 20 ± 2 when a person of the same size hides the player for 1 s and then jumps alongside', () => {
    const frames = createFrames(
      20_000,
      (timeMs) => {
        const x = CENTER_X + Math.min(0.4, (timeMs - 4500) / 5000);
        const bystander = createJumpingPose(
          timeMs,
          { count: 30, height: 0.07, periodMs: 420, startMs: 6500 },
          { x },
        );
        const isHidden = timeMs > 4000 && timeMs < 5000;
        return [
          ...(timeMs > 1500 ? [bystander] : []),
          ...(isHidden ? [] : [createJumpingPose(timeMs, series)]),
        ];
      },
      options,
    );
    expect(Math.abs(countJumps(frames, 1)[0] - 20)).toBeLessThanOrEqual(2);
  });
});

it.each([10, 15, 30])('keeps a player who ducks quickly at %i poses per second', (poseRateHz) => {
  const assigner = createPlayerAssigner(1);
  const frames = createAnimationFrames(changeSpeed(DUCK_ANIMATION, 1.7), { loopCount: 20, poseRateHz });
  expect(frames.filter((frame) => !assigner.assignPlayers(frame, true)[0])).toHaveLength(0);
});
