import type { SessionRecord } from '@/core/schemas/session';

type FilterField = 'activity' | 'mode' | 'target' | 'variant' | 'players' | 'isCompleted';

export interface SessionFilter {
  /** The accepted values of each field. */
  where?: { [Field in FilterField]?: readonly SessionRecord[Field][] };
  minimumStatistics?: SessionRecord['statistics'];
  requiredField?: 'pkTargetId' | 'arenaRoomId';
}

/** `count` and `maxCombo` are the account holder's own. */
export type SessionQuantity =
  'sessionCount' | 'durationSec' | 'calories' | 'count' | 'maxCombo' | { statistic: string };

/** Reduces the sessions that pass a filter to one number. */
export type Measure = SessionFilter &
  (
    | { sum: SessionQuantity }
    /** Values are rounded down to a multiple of `bucketSize`, which defaults to 1. */
    | { max: SessionQuantity; bucketSize?: number }
    | { distinct: 'activity' | 'variant' }
  );
