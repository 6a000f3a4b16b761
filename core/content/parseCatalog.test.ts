import { expect, test } from 'vitest';

import { findContentIssues } from './findContentIssues';
import { parseCatalog } from './parseCatalog';

const { catalog: defaults, issues: defaultIssues } = parseCatalog({});
const [event] = defaults.events;

test('the bundled catalogue is valid, and every type has entries', () => {
  expect(defaultIssues).toEqual([]);
  for (const entries of Object.values(defaults)) expect(entries.length).toBeGreaterThan(0);
});

test('a published type replaces its defaults, and an unknown type is ignored', () => {
  expect(parseCatalog({ events: [], badges: [{}] })).toEqual({
    catalog: { ...defaults, events: [] },
    issues: [],
  });
});

test.each([
  [{ activity: 'archery' }, ['activity']],
  [{ id: event.id }, ['id']],
  [{ id: 'Not an id' }, ['id']],
  [{ startDate: '2027-02-30' }, ['startDate']],
  [{ endDate: '2000-01-01' }, ['endDate']],
  [{ name: { en: 'English only' } }, ['name', 'zh-CN']],
  [{ tiers: { bronze: 3, silver: 2, gold: 1 } }, ['tiers']],
])('an entry with %j is skipped, and the others are kept', (fields, path) => {
  const { catalog, issues } = parseCatalog({ events: [event, { ...event, id: 'other', ...fields }] });

  expect(catalog.events).toEqual([event]);
  expect(issues).toMatchObject([{ type: 'events', path: [1, ...path] }]);
});

test('a missing move removes its routines, and then their plans', () => {
  const [plan] = defaults.plans;
  const routines = defaults.routines.map((routine) => ({
    ...routine,
    moves: [...routine.moves.slice(0, 1), { moveId: 'unknown', seconds: 30 }],
  }));

  const { catalog, issues } = parseCatalog({ routines, plans: [plan] });

  expect(catalog).toMatchObject({ moves: defaults.moves, routines: [], plans: [] });
  expect(issues[0]).toMatchObject({ type: 'routines', path: [0, 'moves', 1, 'moveId'] });
  expect(issues.at(-1)).toMatchObject({ type: 'plans' });
});

test('an unknown field is dropped on devices, and reported to the operator', () => {
  const events = [{ ...event, tiers: { ...event.tiers, platinum: 1 } }];

  expect(parseCatalog({ events }).catalog.events).toEqual([event]);
  expect(findContentIssues({ events })).toEqual([
    { type: 'events', path: [0, 'tiers', 'platinum'], message: 'Unknown field' },
  ]);
});
