import { describe, expect, it } from 'vitest';

import type { PoseFrame } from '@/core/pose/types';
import { createSettings } from '@/core/session/createSettings';
import { replayFrames } from '@/core/session/replayFrames';
import { limitPoseRate, readLabeledTraces } from '@/dev/testing/recordedMotion';

import type { GolfGame } from '../golf/types';
import { SPORTS_SHOW_IDS, type SportsShowId } from '../ids';
import type { SwimmingGame } from '../swimming/rules';
import type { ShowState } from './types';

describe.each([
  ['as recorded', (frames: PoseFrame[]) => frames],
  ['at 15 poses a second', (frames: PoseFrame[]) => limitPoseRate(frames, 15, 1)],
])('recorded movement %s', (_, prepareFrames) => {
  async function replayEvent<Game>(eventId: SportsShowId, frames: PoseFrame[]) {
    const { state, players } = replayFrames(createSettings(eventId), prepareFrames(frames));
    return { game: (state as ShowState<Game>).game, count: players[0].count, score: players[0].score };
  }

  it.each(readLabeledTraces(/^basketball-shot$/))('$id shoots one ball', async ({ frames }) => {
    expect((await replayEvent('basketball', frames)).count).toBe(1);
  });

  // A further kick or lunge is ignored while the previous ball or stone is under way.
  it.each(readLabeledTraces(/^kick$/))('$id takes a penalty', async ({ frames, expectedCounts }) => {
    const { count } = await replayEvent('penalty-kick', frames);
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThanOrEqual(expectedCounts[0]);
  });

  it.each(readLabeledTraces(/^lunge$/))('$id delivers a stone', async ({ frames, expectedCounts }) => {
    const { count } = await replayEvent('curling', frames);
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThanOrEqual(expectedCounts[0]);
  });

  it.each(readLabeledTraces(/^golf-swing$/))('$id plays one stroke', async ({ frames }) => {
    expect((await replayEvent<GolfGame>('golf', frames)).game.strokeCount).toBe(1);
  });

  it.each(readLabeledTraces(/^golf-putt$/))('$id is a practice swing on the tee', async ({ frames }) => {
    expect((await replayEvent<GolfGame>('golf', frames)).game).toMatchObject({
      hasPracticed: true,
      strokeCount: 0,
    });
  });

  it.each(readLabeledTraces(/^swim-freestyle$/))('$id swims', async ({ frames, expectedCounts }) => {
    const { game, count } = await replayEvent<SwimmingGame>('swimming', frames);
    expect(Math.abs(count - expectedCounts[0])).toBeLessThanOrEqual(1);
    expect(game.race.distanceM).toBeGreaterThan(1);
  });

  describe.each(readLabeledTraces(/^none$/).filter(({ id }) => id.startsWith('idle')))(
    '$id',
    ({ frames }) => {
      it.each(SPORTS_SHOW_IDS)('does nothing in %s', async (eventId) => {
        expect(await replayEvent(eventId, frames)).toMatchObject({ count: 0, score: 0 });
      });
    },
  );
});
