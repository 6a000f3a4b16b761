import { expect, it } from 'vitest';

import { runDetector } from '@/dev/testing/detectorRuns';
import { exchangeLegs } from '@/dev/testing/exchangeLegs';
import { readLabeledTraces } from '@/dev/testing/recordedMotion';

it.each(readLabeledTraces(/^run-in-place$/))(
  'counts $id with exchanged legs',
  ({ frames, expectedCounts }) => {
    for (const seed of [1, 2, 3, 4]) {
      expect(runDetector('run-in-place', exchangeLegs(frames, 300, seed)).repetitions).toHaveLength(
        expectedCounts[0],
      );
    }
  },
);
