import { defineActivity } from '../defineActivity';

export const OUTDOOR_RUN_DEFINITION = defineActivity({
  textKey: 'running.outdoorRun',
  rulesVersion: 2,
  met: 7.5,
  inputSource: 'pedometer',
  modes: ['free'],
  standardMode: null,
  rankingField: 'count',
  maxScorePerSec: 0,
});
