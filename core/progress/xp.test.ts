import { expect, test } from 'vitest';

import { computeLevel, computeXp, getLevelProgress } from './xp';

test('XP is whole minutes plus 10 per achievement', () => {
  expect([computeXp(59, 0), computeXp(60, 0), computeXp(179, 3)]).toEqual([0, 1, 32]);
});

test('accounts start at level 1, and level N needs 100 × N XP', () => {
  expect([0, 100, 199, 200, 299, 1000].map(computeLevel)).toEqual([1, 1, 1, 2, 2, 10]);
});

test('progress runs from the start of the level to the next', () => {
  expect(getLevelProgress(50)).toMatchObject({ levelStartXp: 0, nextLevelXp: 200, fraction: 0.25 });
  expect(getLevelProgress(200)).toMatchObject({ levelStartXp: 200, nextLevelXp: 300, fraction: 0 });
});
