import { expect, it } from 'vitest';

import type { PoseFrame } from '@/core/pose/types';
import { createSettings } from '@/core/session/createSettings';
import { replayFrames } from '@/core/session/replayFrames';
import { limitPoseRate, readLabeledTraces } from '@/dev/testing/recordedMotion';

const GAME_DURATION_MS = 30_000;

const traces = readLabeledTraces(/./);
const getTraces = (idPattern: RegExp) => traces.filter(({ id }) => idPattern.test(id));

/** Plays `frames` forwards and backwards in turn, because a jump to the first frame would be a fast stroke. */
function extendFrames(frames: PoseFrame[]): PoseFrame[] {
  const durationMs = frames.at(-1)!.timestampMs;
  const reversedFrames = frames
    .map((frame) => ({ ...frame, timestampMs: durationMs - frame.timestampMs }))
    .reverse();
  return Array.from({ length: Math.ceil(GAME_DURATION_MS / durationMs) }, (_, passIndex) =>
    (passIndex % 2 === 0 ? frames : reversedFrames)
      .slice(1)
      .map((frame) => ({ ...frame, timestampMs: frame.timestampMs + passIndex * durationMs })),
  ).flat();
}

function playGame(frames: PoseFrame[]) {
  return replayFrames(createSettings('fruit-slice'), frames).players[0];
}

it.each(getTraces(/^(idle|negative-01)/))('the idle person in $id scores 0', ({ frames }) => {
  expect(playGame(extendFrames(frames))).toMatchObject({ count: 0, score: 0 });
});

it.each(getTraces(/^(sword-swing|jumping-jack)/))(
  'the strokes of $id cut fruit, within 20% at 15 poses per second',
  ({ frames }) => {
    const { count } = playGame(extendFrames(frames));
    const { count: lowRateCount } = playGame(limitPoseRate(extendFrames(frames), 15, 1));
    expect(count).toBeGreaterThanOrEqual(10);
    expect(Math.abs(lowRateCount - count) / count).toBeLessThanOrEqual(0.2);
  },
);
