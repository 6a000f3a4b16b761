import { expect, it } from 'vitest';

import { selectLiveRows } from './selectors';

const room = {
  participants: Object.entries({ a: 50, b: 40, c: 30, d: 20, own: 0 }).map(([userId, total]) => ({
    player: { userId },
    total,
  })),
};

it.each([
  [60, 3, '1 own, 2 a, 3 b'],
  [40, 3, '1 a, 2 b, 2 own'],
  [25, 3, '1 a, 3 c, 4 own'],
  [5, 3, '1 a, 4 d, 5 own'],
  [5, 2, '1 a, 5 own'],
  [45, 8, '1 a, 2 own, 3 b, 4 c, 5 d'],
])('shows a total of %i in %i rows as %s', (ownTotal, rowCount, expected) => {
  const rows = selectLiveRows(room, 'own', ownTotal, rowCount);
  expect(rows.map(({ rank, player }) => `${rank} ${player.userId}`).join(', ')).toBe(expected);
});
