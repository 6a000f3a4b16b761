import { addMonths } from 'date-fns/addMonths';

import { type MembershipPeriod, PERIOD_MONTH_COUNTS } from './entitlement';

/** Returns the ISO timestamp one `period` after `startMs`. */
export function addPeriod(startMs: number, period: MembershipPeriod): string {
  return addMonths(startMs, PERIOD_MONTH_COUNTS[period]).toISOString();
}
