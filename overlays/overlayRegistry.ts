import type { CameraActivityId } from '@/core/activities/ids';

import type { ActivityOverlay } from './types';

export const OVERLAY_LOADERS: Record<CameraActivityId, () => Promise<ActivityOverlay>> = {
  rope: async () => (await import('./rope/overlay')).ROPE_OVERLAY,
  'fruit-slice': async () => (await import('./fruitSlice/overlay')).FRUIT_SLICE_OVERLAY,
  'maze-chase': async () => (await import('./mazeChase/overlay')).MAZE_CHASE_OVERLAY,
  party: async () => (await import('./party/overlay')).PARTY_OVERLAY,
  badminton: async () => (await import('./badminton/overlay')).BADMINTON_OVERLAY,
  'table-tennis': async () => (await import('./tableTennis/overlay')).TABLE_TENNIS_OVERLAY,
  'hurdle-run': async () => (await import('./hurdleRun/overlay')).HURDLE_RUN_OVERLAY,
  goalkeeper: async () => (await import('./goalkeeper/overlay')).GOALKEEPER_OVERLAY,
  'pose-wall': async () => (await import('./poseWall/overlay')).POSE_WALL_OVERLAY,
  basketball: async () => (await import('./basketball/overlay')).BASKETBALL_OVERLAY,
  'penalty-kick': async () => (await import('./penaltyKick/overlay')).PENALTY_KICK_OVERLAY,
  'speed-skating': async () => (await import('./speedSkating/overlay')).SPEED_SKATING_OVERLAY,
  curling: async () => (await import('./curling/overlay')).CURLING_OVERLAY,
  swimming: async () => (await import('./swimming/overlay')).SWIMMING_OVERLAY,
  kayak: async () => (await import('./kayak/overlay')).KAYAK_OVERLAY,
  golf: async () => (await import('./golf/overlay')).GOLF_OVERLAY,
  workout: async () => (await import('./workout/overlay')).WORKOUT_OVERLAY,
  'run-in-place': async () => (await import('./runInPlace/overlay')).RUN_IN_PLACE_OVERLAY,
  'fitness-test': async () => (await import('./fitnessTest/overlay')).FITNESS_TEST_OVERLAY,
};
