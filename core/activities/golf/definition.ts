import { defineCourse } from '../defineActivity';

export const GOLF_DEFINITION = defineCourse({
  textKey: 'sportsShow.golf',
  met: 3,
  orientation: 'landscape',
  cameraView: 'inset',
});
