import { expect, test } from 'vitest';

import { countCrowns, countStars, getStageRewards, hasCrown, isStageUnlocked } from './progress';
import { STAGE_IDS } from './stages';

const createProgress = (...starCounts) => starCounts.map((stars, index) => ({ id: STAGE_IDS[index], stars }));

test('one star unlocks the next stage, also across tiers', () => {
  const listUnlocked = (progress) => STAGE_IDS.filter((stageId) => isStageUnlocked(progress, stageId));
  expect(listUnlocked([])).toEqual(['1-1']);
  expect(listUnlocked(createProgress(3, 0))).toEqual(['1-1', '1-2']);
  expect(listUnlocked(createProgress(1, 1, 1, 1)).at(-1)).toBe('2-1');
});

test('a crown needs three stars on every stage of one tier', () => {
  expect(hasCrown(createProgress(2, 3, 3, 3, 3, 3, 3, 2))).toBe(false);
  expect(hasCrown(createProgress(1, 1, 1, 1, 3, 3, 3, 3))).toBe(true);
  expect(countCrowns(createProgress(...STAGE_IDS.map(() => 3)))).toBe(3);
});

test('stars of unknown stages are not counted', () => {
  expect(countStars([...createProgress(3, 2), { id: '9-9', stars: 3 }])).toBe(5);
});

test.each([
  ['a failed stage', [], '1-1', 0, { hasWonCrown: false }],
  ['a first star', [], '1-1', 1, { nextStageId: '1-2', unlockedStageId: '1-2', hasWonCrown: false }],
  ['the star that completes a tier', [3, 2, 3, 3], '1-2', 3, { nextStageId: '1-3', hasWonCrown: true }],
  ['a replay in a crowned tier', [3, 3, 3, 3], '1-2', 3, { nextStageId: '1-3', hasWonCrown: false }],
  ['the last stage', [], '3-4', 2, { hasWonCrown: false }],
])('the rewards of %s', (_, starCounts, stageId, stars, expected) => {
  expect(getStageRewards(createProgress(...starCounts), stageId, stars)).toEqual(expected);
});
