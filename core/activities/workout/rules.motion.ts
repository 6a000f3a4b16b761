import { expect, test } from 'vitest';

import { replayFrames } from '@/core/session/replayFrames';
import { createWorkoutSettings } from '@/dev/testing/createWorkoutSettings';
import { readLabeledTraces } from '@/dev/testing/recordedMotion';

test.each(['sit-up', 'squat', 'jumping-jack', 'push-up'])(
  'a workout counts recorded %s sets within their labels',
  async (moveId) => {
    for (const { id, frames, expectedCounts } of readLabeledTraces(new RegExp(`^${moveId}$`))) {
      const { players } = replayFrames(createWorkoutSettings([[moveId, 600]]), frames);
      // A label can be off by one where the recording cuts a repetition short.
      expect.soft(Math.abs(players[0].count - expectedCounts[0]), id).toBeLessThanOrEqual(1);
    }
  },
);
