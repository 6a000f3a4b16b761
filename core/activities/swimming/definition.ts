import { defineCourse } from '../defineActivity';

export const SWIMMING_DEFINITION = defineCourse({
  textKey: 'sportsShow.swimming',
  met: 5,
  orientation: 'landscape',
  cameraView: 'inset',
});
