import { beforeEach, expect, test, vi } from 'vitest';

import { ROPE_RULES } from '@/core/activities/rope/rules';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { createSessionRunner } from '@/core/session/sessionRunner';
import { speakText } from '@/lib/audio/speech';

import { createStatusSpeaker } from './sessionAudio';
import { createSnapshot } from './sessionSnapshot';

vi.mock('@/lib/audio/soundEffects', () => ({}));
vi.mock('@/lib/audio/speech', () => ({ speakText: vi.fn() }));
vi.mock('./translateMessage', () => ({ translateMessage: ({ key }) => key }));

/** Returns the keys that are spoken during a minute of Setup in an empty room. */
function getSpokenKeys({ hasCamera }) {
  const session = createSession(createSettings('rope'), ROPE_RULES);
  const runner = createSessionRunner(session, 0);
  const speakStatus = createStatusSpeaker(session);
  for (let timestampMs = 0; timestampMs < 60_000; timestampMs += 100) {
    if (hasCamera) runner.processFrame({ timestampMs, aspectRatio: 0.75, poses: [] }, timestampMs);
    else runner.advanceTo(timestampMs);
    speakStatus(createSnapshot(session));
  }
  return vi.mocked(speakText).mock.calls.flat();
}

beforeEach(() => void vi.clearAllMocks());

test('a hint that lasts is spoken, followed by placement advice, and repeated once', () => {
  expect(getSpokenKeys({ hasCamera: true })).toEqual([
    'activity.framing.nobody',
    'activity.setup.placementAdvice',
    'activity.framing.nobody',
  ]);
});

test('no hint is spoken while the camera is loading or denied', () => {
  expect(getSpokenKeys({ hasCamera: false })).toEqual([]);
});
