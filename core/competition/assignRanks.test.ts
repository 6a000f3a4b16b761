import { expect, test } from 'vitest';

import { assignRanks } from './assignRanks';

test.each([
  [[], []],
  [
    [5, 9, 7, 7],
    [1, 2, 2, 4],
  ],
  [
    [0, 0, 0],
    [1, 1, 1],
  ],
  [
    [9, 100, 100],
    [1, 1, 3],
  ],
])('values %j have ranks %j', (values, expectedRanks) => {
  const items = assignRanks(
    values.map((value) => ({ value })),
    (item) => item.value,
  );
  expect(items.map((item) => item.rank)).toEqual(expectedRanks);
});

test('equal values keep their order, and the input is unchanged', () => {
  const items = [
    { id: 'a', value: 1 },
    { id: 'b', value: 2 },
    { id: 'c', value: 1 },
  ];

  expect(assignRanks(items, (item) => item.value).map((item) => item.id)).toEqual(['b', 'a', 'c']);
  expect(items[0]).toEqual({ id: 'a', value: 1 });
});
