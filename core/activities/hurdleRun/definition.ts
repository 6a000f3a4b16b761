import { defineActivity } from '../defineActivity';

export const HURDLE_RUN_DEFINITION = defineActivity({
  textKey: 'funSports.hurdleRun',
  rulesVersion: 2,
  met: 7.5,
  cameraView: 'inset',
});
