import { describe, expect, it } from 'vitest';

import { readLabeledTraces } from '@/dev/testing/recordedMotion';

import { getFramingHint } from './framingHint';
import type { Framing } from './types';

const MIN_ACCEPTED_FRACTION = 0.97;

describe.each<[Framing, RegExp]>([
  ['full-body', /^(rope|jumping-jack|high-knees|run-in-place|squat|lunge|side-.*|golf-.*)$/],
  ['upper-body', /^(punch|sword-swing|basketball-shot)$/],
  ['floor', /^(sit-up|push-up)$/],
])('%s framing', (framing, movementPattern) => {
  it.each(readLabeledTraces(movementPattern))('accepts the person in $id', ({ frames }) => {
    const hints = frames.flatMap(({ poses, aspectRatio }) =>
      poses.map((pose) => getFramingHint(pose, aspectRatio, framing)),
    );
    expect(hints.filter((hint) => hint === null).length / hints.length).toBeGreaterThanOrEqual(
      MIN_ACCEPTED_FRACTION,
    );
  });
});

it.each(readLabeledTraces(/^(rope|jumping-jack)$/))(
  'floor framing asks the standing person in $id to lie down',
  ({ frames }) => {
    const hints = frames.flatMap(({ poses, aspectRatio }) =>
      poses.map((pose) => getFramingHint(pose, aspectRatio, 'floor')),
    );
    expect([...new Set(hints)]).toEqual(['lieDown']);
  },
);
