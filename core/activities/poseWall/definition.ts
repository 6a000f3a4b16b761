import { defineActivity } from '../defineActivity';

export const POSE_WALL_DEFINITION = defineActivity({
  textKey: 'funSports.poseWall',
  met: 4,
  cameraView: 'inset',
  playerModes: ['solo', 'cooperative'],
});
