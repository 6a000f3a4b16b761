import type { ItemResult, TestItem } from '@/core/schemas/fitnessTest';
import type { Message } from '@/core/session/types';
import { getUnit, toDisplayValue, type UnitSystem } from '@/core/units/units';

import { getNextGrade } from './grading';
import { isTimedItem } from './protocols';

/** A millimetre would otherwise be shown as a gap of 0 inches. */
const MIN_DISPLAYED_GAP = 0.1;

/** `unit` is a key under `fitnessTest.values` and `fitnessTest.unitNames`. */
export function getDisplayQuantity(
  item: TestItem,
  value: number,
  unitSystem: UnitSystem = 'metric',
): { count: number; unit: string } {
  if (isTimedItem(item)) return { count: value, unit: item };
  const unit = getUnit('length', unitSystem);
  return { count: toDisplayValue(value, unit), unit: unit.symbol };
}

export function getValueMessage(item: TestItem, value: number, unitSystem?: UnitSystem): Message {
  const { count, unit } = getDisplayQuantity(item, value, unitSystem);
  return { key: `fitnessTest.values.${unit}`, values: { count } };
}

export function getNextGradeMessage(result: ItemResult, unitSystem?: UnitSystem): Message {
  const nextGrade = getNextGrade(result);
  if (!nextGrade) return { key: 'fitnessTest.topGrade' };
  const { count, unit } = getDisplayQuantity(result.item, nextGrade.gap, unitSystem);
  return {
    key: `fitnessTest.nextGrade.${isTimedItem(result.item) ? 'count' : unit}`,
    values: { gap: Math.max(MIN_DISPLAYED_GAP, count), grade: nextGrade.grade },
  };
}
