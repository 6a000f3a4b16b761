import { describe, expect, it } from 'vitest';

import type { PoseFrame } from '@/core/pose/types';
import { createSettings } from '@/core/session/createSettings';
import { replayFrames } from '@/core/session/replayFrames';
import { readLabeledTraces } from '@/dev/testing/recordedMotion';

import { CENTER_LANE_INDEX } from './hurdleRun/course';
import type { HurdleRunState } from './hurdleRun/rules';
import type { FunSportId } from './ids';
import { AUTOMATIC_SERVE_DELAY_MS } from './rally/transitions';
import type { RallyState } from './rally/types';

function replayState<State>(activityId: FunSportId, frames: readonly PoseFrame[]) {
  return replayFrames(createSettings(activityId), frames).state as State;
}

describe.each(['badminton', 'table-tennis'] as const)('%s', (activityId) => {
  function hasServedBySwing(frames: readonly PoseFrame[]) {
    const endMs = frames[0].timestampMs + AUTOMATIC_SERVE_DELAY_MS - 100;
    const state = replayState<RallyState>(
      activityId,
      frames.filter(({ timestampMs }) => timestampMs < endMs),
    );
    return state.shotCount > 0;
  }

  it.each(readLabeledTraces(/^(bat-swing|sword-swing|throw)$/))('serves on $id', ({ frames }) => {
    expect(hasServedBySwing(frames)).toBe(true);
  });

  it.each(readLabeledTraces(/^none$/).filter(({ id }) => /^(idle|walk)/.test(id)))(
    'does not serve on $id',
    ({ frames }) => {
      expect(hasServedBySwing(frames)).toBe(false);
    },
  );
});

describe('hurdle-run', () => {
  const replayRunner = (frames: readonly PoseFrame[]) =>
    replayState<HurdleRunState>('hurdle-run', frames).runner;

  it.each(readLabeledTraces(/^(run-in-place|high-knees)$/))('runs on $id', ({ frames }) => {
    expect(replayRunner(frames).distanceM).toBeGreaterThan(3);
  });

  it.each(readLabeledTraces(/^(jump|jump-in-place)$/))('jumps on $id', ({ frames }) => {
    expect(replayRunner(frames).jumpMs).toBeGreaterThan(0);
  });

  it.each(readLabeledTraces(/^side-step$/))('changes lane on $id', ({ frames }) => {
    expect(replayRunner(frames).laneIndex).not.toBe(CENTER_LANE_INDEX);
  });
});
