import { defineActivity } from '../defineActivity';

export const GOALKEEPER_DEFINITION = defineActivity({
  textKey: 'funSports.goalkeeper',
  met: 5,
  orientation: 'landscape',
  cameraView: 'inset',
});
