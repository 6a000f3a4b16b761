import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createTestServer } from '@/dev/testing/createTestServer';
import { grantMembership } from '@/dev/testing/grantMembership';

const server = createTestServer();
const createdAt = '2027-01-01T08:00:00.000Z';
const createMoves = (...moveIds) => moveIds.map((moveId) => ({ moveId, seconds: 30 }));
const createRoutine = (...moveIds) => ({
  id: randomUUID(),
  name: 'Mine',
  category: 'hiit',
  moves: createMoves(...moveIds),
  rounds: 1,
  createdAt,
});
const createEnrollment = (planId) => ({
  id: randomUUID(),
  planId,
  startDate: '2027-01-01',
  completedDays: [],
  state: 'active',
  createdAt,
});
const setMembership = (user, isActive) =>
  grantMembership(
    server.context.firestore,
    user.userId,
    server.clock.nowMs + (isActive ? 1 : -1) * 3_600_000,
  );

/** Returns `applied`, or the rejection code. */
async function uploadRecord(user, type, data) {
  const { results } = await user.call('uploadChanges', {
    ownerId: user.userId,
    deviceId: randomUUID(),
    sentAt: new Date(server.clock.nowMs).toISOString(),
    changes: [{ type, id: data.id, revision: 1, data }],
  });
  return results[0].rejectionCode ?? results[0].status;
}

test('a free user stores only free routines and published free plans', async () => {
  const user = await server.createUser();
  expect(await uploadRecord(user, 'routine', createRoutine('squat'))).toBe('applied');
  expect(await uploadRecord(user, 'routine', createRoutine('squat', 'skater'))).toBe('membership-required');
  expect(await uploadRecord(user, 'enrollment', createEnrollment('first-week'))).toBe('applied');
  expect(await uploadRecord(user, 'enrollment', createEnrollment('strong-core'))).toBe('membership-required');
  expect(await uploadRecord(user, 'enrollment', createEnrollment('unknown'))).toBe('not-found');
});

test('a former member rearranges stored premium moves, but adds none', async () => {
  const user = await server.createUser();
  const routine = createRoutine('squat', 'skater');
  await setMembership(user, true);
  expect(await uploadRecord(user, 'routine', routine)).toBe('applied');
  await setMembership(user, false);
  expect(await uploadRecord(user, 'routine', { ...routine, moves: createMoves('skater', 'rope') })).toBe(
    'applied',
  );
  expect(await uploadRecord(user, 'routine', { ...routine, moves: createMoves('skater', 'boat') })).toBe(
    'membership-required',
  );
});

test('a former member can quit a premium plan, but not advance it under any plan id', async () => {
  const user = await server.createUser();
  const enrollment = { ...createEnrollment('strong-core'), completedDays: [1] };
  await setMembership(user, true);
  expect(await uploadRecord(user, 'enrollment', enrollment)).toBe('applied');
  await setMembership(user, false);
  for (const change of [
    { completedDays: [2] },
    { completedDays: [2], planId: 'first-week' },
    { state: 'completed' },
  ]) {
    expect(await uploadRecord(user, 'enrollment', { ...enrollment, ...change })).toBe('membership-required');
  }
  expect(await uploadRecord(user, 'enrollment', { ...enrollment, state: 'quit' })).toBe('applied');
});
