import { defineCourse } from '../defineActivity';

export const KAYAK_DEFINITION = defineCourse({
  textKey: 'sportsShow.kayak',
  met: 5,
  orientation: 'landscape',
  cameraView: 'inset',
});
