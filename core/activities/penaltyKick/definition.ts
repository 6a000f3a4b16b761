import { defineCourse } from '../defineActivity';

export const PENALTY_KICK_DEFINITION = defineCourse({
  textKey: 'sportsShow.penaltyKick',
  met: 4,
  orientation: 'landscape',
  cameraView: 'inset',
});
