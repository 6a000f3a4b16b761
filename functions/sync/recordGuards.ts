import type { RecordOf, RecordType } from '@/core/sync/recordTypes';

import type { RecordContext } from './recordTransaction';
import { checkEnrollmentAccess, checkRoutineAccess } from './trainingGuards';

/**
 * Throws an `ApiError` to reject one uploaded record, which keeps the error's code as its `rejectionCode`.
 * `stored` is undefined for a new record. A guard may read through `context.transaction`, and must not write.
 */
export type RecordGuard<Type extends RecordType> = (
  context: RecordContext,
  incoming: RecordOf<Type>,
  stored: RecordOf<Type> | undefined,
) => Promise<void>;

/** Checks beyond a type's schema. */
export const RECORD_GUARDS: { [Type in RecordType]?: RecordGuard<Type> } = {
  routine: checkRoutineAccess,
  enrollment: checkEnrollmentAccess,
};
