import { defineActivity } from '../defineActivity';

export const MAZE_CHASE_DEFINITION = defineActivity({
  textKey: 'mazeChase',
  rulesVersion: 2,
  met: 5,
  cameraView: 'inset',
  playerModes: ['solo', 'cooperative', 'competitive'],
  maxCountPerSec: 12,
});
