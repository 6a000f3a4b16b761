import { defineCourse } from '../defineActivity';

export const TABLE_TENNIS_DEFINITION = defineCourse({
  textKey: 'funSports.tableTennis',
  rulesVersion: 2,
  met: 4,
  cameraView: 'inset',
  playerModes: ['solo', 'competitive'],
  variants: ['easy', 'medium', 'hard'],
  standardMode: { mode: 'course', target: 0, variant: 'medium' },
});
