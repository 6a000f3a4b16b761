import { defineCourse } from '../defineActivity';

/** Ends the current move or rest. */
export const SKIP_COMMAND = 'skip';

export const WORKOUT_DEFINITION = defineCourse({
  textKey: 'fitness.workout',
  rulesVersion: 2,
  met: 3.8,
  // One placement of the phone must show a standing and a lying body, with the demonstration beside them.
  orientation: 'landscape',
  standardMode: null,
  rankingField: 'count',
});
