import { isStageId } from '@/core/activities/party/stages';
import type { SessionRecord } from '@/core/schemas/session';
import { saveRecord } from '@/lib/db/recordStore';

/** Stores the stars of a Party session; the stage keeps its maximum. It ignores other activities. */
export async function saveStageStars({
  activity,
  variant,
  statistics: { stars },
}: SessionRecord): Promise<void> {
  if (activity === 'party' && isStageId(variant) && stars > 0)
    await saveRecord('partyProgress', { id: variant, stars });
}
