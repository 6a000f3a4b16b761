import { defineActivity } from '../defineActivity';

export const RUN_IN_PLACE_DEFINITION = defineActivity({
  textKey: 'running.runInPlace',
  rulesVersion: 2,
  met: 4.8,
  cameraView: 'inset',
  rankingField: 'count',
  maxScorePerSec: 0,
});
