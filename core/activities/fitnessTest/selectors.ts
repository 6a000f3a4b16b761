import { ITEM_PROTOCOLS, TIMED_ITEM_DURATION_SEC } from '@/core/fitnessTest/protocols';
import { TEST_ITEMS, type TestItem } from '@/core/schemas/fitnessTest';
import { COUNTDOWN_DURATION_MS, TICKS_PER_SEC } from '@/core/session/timing';

import type { FitnessTestState } from './types';

export function getCurrentItem({ itemIndex }: FitnessTestState): TestItem {
  return TEST_ITEMS[itemIndex];
}

export function getNextItem({ itemIndex }: FitnessTestState): TestItem | undefined {
  return TEST_ITEMS.at(itemIndex + 1);
}

/** Applies to a countdown, a rest and the measurement of a timed item. */
export function getRemainingSec(state: FitnessTestState): number {
  const elapsedSec = state.phaseTickCount / TICKS_PER_SEC;
  if (state.phase === 'rest') return ITEM_PROTOCOLS[getCurrentItem(state)].restSec - elapsedSec;
  return (state.phase === 'countdown' ? COUNTDOWN_DURATION_MS / 1000 : TIMED_ITEM_DURATION_SEC) - elapsedSec;
}

export function canRetake({ phase }: FitnessTestState): boolean {
  return phase === 'measuring' || phase === 'rest';
}

/** Returns the translation key that says what the `advance` command does now. */
export function getAdvanceLabelKey(state: FitnessTestState): string {
  if (!state.results[getCurrentItem(state)]) return 'fitnessTest.controls.skip';
  return getNextItem(state) ? 'fitnessTest.controls.next' : 'fitnessTest.controls.finish';
}
