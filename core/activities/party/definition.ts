import { defineCourse } from '../defineActivity';
import { STAGE_IDS } from './stages';

/** Stages are not listed as `variants`, because Setup must not offer a locked one. */
export const PARTY_DEFINITION = defineCourse({
  textKey: 'party',
  rulesVersion: 2,
  met: 6.5,
  playerModes: ['solo', 'cooperative', 'competitive'],
  standardMode: { mode: 'course', target: 0, variant: STAGE_IDS[0] },
  maxCountPerSec: 3,
  maxScorePerSec: 300,
});
