import type { Framing } from '@/core/pose/types';
import type { ItemResult, TestItem } from '@/core/schemas/fitnessTest';

export interface ItemProtocol {
  /** A `count` item lasts `TIMED_ITEM_DURATION_SEC`; a `cm` item takes the best of its attempts. */
  unit: ItemResult['unit'];
  decimalCount: number;
  attemptCount: number;
  framing: Framing;
  met: number;
  /** The rest that follows the item. */
  restSec: number;
}

export const TIMED_ITEM_DURATION_SEC = 60;

export const ITEM_PROTOCOLS: Record<TestItem, ItemProtocol> = {
  rope: { unit: 'count', decimalCount: 0, attemptCount: 1, framing: 'full-body', met: 11, restSec: 60 },
  'sit-up': { unit: 'count', decimalCount: 0, attemptCount: 1, framing: 'floor', met: 3.8, restSec: 45 },
  'long-jump': { unit: 'cm', decimalCount: 0, attemptCount: 3, framing: 'full-body', met: 3.8, restSec: 20 },
  'sit-and-reach': { unit: 'cm', decimalCount: 1, attemptCount: 2, framing: 'floor', met: 2.3, restSec: 20 },
};

export function isTimedItem(item: TestItem): boolean {
  return ITEM_PROTOCOLS[item].unit === 'count';
}
