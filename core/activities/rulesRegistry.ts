import type { ActivityId } from './ids';
import type { ActivityRules } from './types';

export const RULES_LOADERS: Record<ActivityId, () => Promise<ActivityRules>> = {
  rope: async () => (await import('./rope/rules')).ROPE_RULES,
  'fruit-slice': async () => (await import('./fruitSlice/rules')).FRUIT_SLICE_RULES,
  'maze-chase': async () => (await import('./mazeChase/rules')).MAZE_CHASE_RULES,
  party: async () => (await import('./party/rules')).PARTY_RULES,
  badminton: async () => (await import('./badminton/rules')).BADMINTON_RULES,
  'table-tennis': async () => (await import('./tableTennis/rules')).TABLE_TENNIS_RULES,
  'hurdle-run': async () => (await import('./hurdleRun/rules')).HURDLE_RUN_RULES,
  goalkeeper: async () => (await import('./goalkeeper/rules')).GOALKEEPER_RULES,
  'pose-wall': async () => (await import('./poseWall/rules')).POSE_WALL_RULES,
  basketball: async () => (await import('./basketball/rules')).BASKETBALL_RULES,
  'penalty-kick': async () => (await import('./penaltyKick/rules')).PENALTY_KICK_RULES,
  'speed-skating': async () => (await import('./speedSkating/rules')).SPEED_SKATING_RULES,
  curling: async () => (await import('./curling/rules')).CURLING_RULES,
  swimming: async () => (await import('./swimming/rules')).SWIMMING_RULES,
  kayak: async () => (await import('./kayak/rules')).KAYAK_RULES,
  golf: async () => (await import('./golf/rules')).GOLF_RULES,
  workout: async () => (await import('./workout/rules')).WORKOUT_RULES,
  'run-in-place': async () => (await import('./runInPlace/rules')).RUN_IN_PLACE_RULES,
  'outdoor-run': async () => (await import('./outdoorRun/rules')).OUTDOOR_RUN_RULES,
  'fitness-test': async () => (await import('./fitnessTest/rules')).FITNESS_TEST_RULES,
};
