import type { SessionRecord } from '@/core/schemas/session';

const MIN_IDLE_DURATION_SEC = 10;

/** A short session in which nothing was counted is discarded. */
export function isEmptyRecord(record: SessionRecord): boolean {
  return record.count === 0 && record.durationSec < MIN_IDLE_DURATION_SEC;
}
