import { defineCourse } from '../defineActivity';

export const SPEED_SKATING_DEFINITION = defineCourse({
  textKey: 'sportsShow.speedSkating',
  met: 7.5,
  orientation: 'landscape',
  cameraView: 'inset',
});
