import { ACTIVITY_IDS, type ActivityId } from '@/core/activities/ids';

/** False for what a user of a later release made with an activity that this release lacks. */
export function hasKnownActivity({ activity }: { activity: ActivityId }): boolean {
  return ACTIVITY_IDS.includes(activity);
}
