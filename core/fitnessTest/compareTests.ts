import { roundToDecimals } from '@/core/math/scalar';
import type { FitnessTest } from '@/core/schemas/fitnessTest';

import type { ItemValues } from './createFitnessTest';

export interface ComparedTest<Test extends FitnessTest = FitnessTest> {
  test: Test;
  /** Each value minus that of the latest earlier test that measured the item. */
  changes: ItemValues;
}

/** `tests` are oldest first; the result is newest first. */
export function compareTests<Test extends FitnessTest>(tests: readonly Test[]): ComparedTest<Test>[] {
  const latestValues: ItemValues = {};
  const comparedTests = tests.map((test) => {
    const changes: ItemValues = {};
    for (const { item, value } of test.items) {
      const previousValue = latestValues[item];
      if (previousValue !== undefined) changes[item] = roundToDecimals(value - previousValue, 1);
      latestValues[item] = value;
    }
    return { test, changes };
  });
  return comparedTests.reverse();
}
