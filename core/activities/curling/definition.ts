import { defineCourse } from '../defineActivity';

export const CURLING_DEFINITION = defineCourse({
  textKey: 'sportsShow.curling',
  rulesVersion: 2,
  met: 4,
  orientation: 'landscape',
  cameraView: 'inset',
});
