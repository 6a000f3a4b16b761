export const CAMERA_GAME_IDS = ['fruit-slice', 'maze-chase', 'party'] as const;
export const FUN_SPORT_IDS = ['badminton', 'table-tennis', 'hurdle-run', 'goalkeeper', 'pose-wall'] as const;
export const SPORTS_SHOW_IDS = [
  'basketball',
  'penalty-kick',
  'speed-skating',
  'curling',
  'swimming',
  'kayak',
  'golf',
] as const;
export const RUNNING_IDS = ['run-in-place', 'outdoor-run'] as const;

export const ACTIVITY_IDS = [
  'rope',
  ...CAMERA_GAME_IDS,
  ...FUN_SPORT_IDS,
  ...SPORTS_SHOW_IDS,
  ...RUNNING_IDS,
  'workout',
  'fitness-test',
] as const;

export type CameraGameId = (typeof CAMERA_GAME_IDS)[number];
export type FunSportId = (typeof FUN_SPORT_IDS)[number];
export type SportsShowId = (typeof SPORTS_SHOW_IDS)[number];
export type RunningId = (typeof RUNNING_IDS)[number];
export type ActivityId = (typeof ACTIVITY_IDS)[number];
export type CameraActivityId = Exclude<ActivityId, 'outdoor-run'>;
