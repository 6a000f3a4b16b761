import { defineCourse } from '../defineActivity';

export const PENALTY_KICK_DEFINITION = defineCourse({
  textKey: 'sportsShow.penaltyKick',
  rulesVersion: 2,
  met: 4,
  orientation: 'landscape',
  cameraView: 'inset',
});
