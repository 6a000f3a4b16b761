import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import type { ModeSelection } from '@/core/activities/types';

import type { SessionSettings } from './types';

export function getDefaultMode(activityId: ActivityId): ModeSelection {
  const { standardMode, modes } = ACTIVITY_DEFINITIONS[activityId];
  return standardMode ?? { mode: modes[0], target: 0, variant: '' };
}

/** Returns the settings of one average adult in the activity's default mode, with `overrides` applied. */
export function createSettings(
  activityId: ActivityId,
  overrides: Partial<SessionSettings> = {},
): SessionSettings {
  return {
    activityId,
    ...getDefaultMode(activityId),
    playerMode: 'solo',
    seed: 1,
    heightCm: 170,
    weightKg: 65,
    audioOffsetMs: 0,
    ...overrides,
  };
}
