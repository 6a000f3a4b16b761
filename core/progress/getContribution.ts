import { clamp } from '@/core/math/scalar';
import type { SessionRecord } from '@/core/schemas/session';

import type { Measure, SessionFilter, SessionQuantity } from './types';

/** A maximum is kept as a histogram, so that a deletion can lower it. This bounds the histogram's size. */
export const MAX_BUCKET_INDEX = 500;
/** The schema does not bound a statistic, and sums must stay exact integers. */
const MAX_QUANTITY = 100_000_000;

interface Contribution {
  bucket: string | number;
  amount: number;
}

function matchesFilter(
  session: SessionRecord,
  { where = {}, minimumStatistics = {}, requiredField }: SessionFilter,
): boolean {
  return (
    Object.entries<readonly unknown[]>(where).every(([field, values]) =>
      values.includes(session[field as keyof typeof where]),
    ) &&
    Object.entries(minimumStatistics).every(([name, minimum]) => session.statistics[name] >= minimum) &&
    (requiredField === undefined || session[requiredField] !== undefined)
  );
}

function getQuantity(session: SessionRecord, quantity: SessionQuantity): number {
  if (quantity === 'sessionCount') return 1;
  if (quantity === 'count' || quantity === 'maxCombo') return session.playerResults[0][quantity];
  const value =
    typeof quantity === 'string' ? session[quantity] : (session.statistics[quantity.statistic] ?? 0);
  return clamp(Math.round(value), 0, MAX_QUANTITY);
}

/** Returns what `session` adds to the counter of `measure`, or null when the measure's filter excludes it. */
export function getContribution(session: SessionRecord, measure: Measure): Contribution | null {
  if (!matchesFilter(session, measure)) return null;
  if ('sum' in measure) return { bucket: 'total', amount: getQuantity(session, measure.sum) };
  if ('distinct' in measure) return { bucket: session[measure.distinct], amount: 1 };
  const { max: quantity, bucketSize = 1 } = measure;
  const bucketIndex = Math.min(MAX_BUCKET_INDEX, Math.floor(getQuantity(session, quantity) / bucketSize));
  return { bucket: bucketIndex * bucketSize, amount: 1 };
}
