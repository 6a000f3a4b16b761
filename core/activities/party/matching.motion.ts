import { expect, test } from 'vitest';

import type { PoseFrame } from '@/core/pose/types';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { createSessionRunner } from '@/core/session/sessionRunner';
import { readLabeledTraces } from '@/dev/testing/recordedMotion';

import { measureMoveError } from './matching';
import { createMove, type MoveName } from './moves';
import { PARTY_RULES } from './rules';

/** Counts how often the recorded person reaches the move after being clearly away from it. */
function countMatches(frames: PoseFrame[], moveName: MoveName): number {
  const session = createSession(createSettings('party'), PARTY_RULES);
  const runner = createSessionRunner(session, frames[0].timestampMs);
  const [player] = session.players;
  const move = createMove(moveName, false);
  let matchCount = 0;
  let isMatched = false;
  runner.dispatchInput({ type: 'start', countdownMs: 0 });
  for (const frame of frames) {
    runner.processFrame(frame, frame.timestampMs);
    const { anchor } = session.state.dancers[0];
    const { pose, body } = player;
    if (!pose || !body || !anchor) continue;
    const moveError = measureMoveError(move, { ...player, pose, body }, anchor);
    if (moveError <= 1 && !isMatched) matchCount += 1;
    isMatched = moveError <= (isMatched ? 2 : 1);
  }
  return matchCount;
}

test.each(readLabeledTraces(/^jumping-jack$/))(
  'the arms in $id pass through the high targets in each repetition',
  ({ frames, expectedCounts }) => {
    expect(countMatches(frames, 'highs')).toBeGreaterThanOrEqual(expectedCounts[0]);
  },
);

test.each(readLabeledTraces(/./).filter(({ id }) => id.startsWith('idle')))(
  'standing in $id matches no raised-arm move',
  ({ frames }) => {
    for (const moveName of ['high', 'highs', 'sides', 'clap', 'wings', 'cheer', 'flex', 'star'] as const)
      expect(countMatches(frames, moveName), moveName).toBe(0);
  },
);
