import { defineCourse } from '../defineActivity';

export const BADMINTON_DEFINITION = defineCourse({
  textKey: 'funSports.badminton',
  rulesVersion: 2,
  met: 5,
  orientation: 'landscape',
  cameraView: 'inset',
  playerModes: ['solo', 'competitive'],
  variants: ['easy', 'medium', 'hard'],
  standardMode: { mode: 'course', target: 0, variant: 'medium' },
});
