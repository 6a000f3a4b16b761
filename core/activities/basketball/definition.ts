import { defineCourse } from '../defineActivity';

export const BASKETBALL_DEFINITION = defineCourse({
  textKey: 'sportsShow.basketball',
  met: 5,
  orientation: 'landscape',
  cameraView: 'inset',
});
