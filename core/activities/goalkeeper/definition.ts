import { defineActivity } from '../defineActivity';

export const GOALKEEPER_DEFINITION = defineActivity({
  textKey: 'funSports.goalkeeper',
  rulesVersion: 2,
  met: 5,
  orientation: 'landscape',
  cameraView: 'inset',
});
