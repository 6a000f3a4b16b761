import { defineCourse } from '../defineActivity';

export const CURLING_DEFINITION = defineCourse({
  textKey: 'sportsShow.curling',
  met: 4,
  orientation: 'landscape',
  cameraView: 'inset',
});
