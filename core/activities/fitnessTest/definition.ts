import { defineCourse } from '../defineActivity';

export const FITNESS_TEST_DEFINITION = defineCourse({
  textKey: 'fitnessTest',
  rulesVersion: 2,
  met: 3.8,
  // One placement of the phone must show a lying body and a whole long jump.
  orientation: 'landscape',
  standardMode: null,
  rankingField: 'count',
  maxScorePerSec: 0,
});
