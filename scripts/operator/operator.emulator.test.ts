import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { createTestServer } from '@/dev/testing/createTestServer';
import { getOutcome } from '@/dev/testing/getOutcome';
import { decodePublishedCatalog, getCatalogReference } from '@/functions/content/publishedCatalog';
import { requireMembership } from '@/functions/membership/requireMembership';

import { findUserId, grantPeriod, revokeMembership } from './membershipCommands';
import { publishContent } from './publishContent';

const server = createTestServer();
const { firestore, auth } = server.context;

const createFile = (type, entries) => ({ path: `${type}.json`, type, entries });
const readPublishedCatalog = async () => decodePublishedCatalog(await getCatalogReference(firestore).get());
const runOperator = (...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/operator.ts', '--emulator', ...args]);

test('a publication writes all of its files or none, and keeps the other types', async () => {
  await publishContent(firestore, [createFile('events', [])]);

  expect(await publishContent(firestore, [createFile('teamTasks', [])], { isDryRun: true })).toContain(
    'teamTasks: - rope-week',
  );
  await expect(
    publishContent(firestore, [createFile('teamTasks', []), createFile('plans', [{}])]),
  ).rejects.toThrow('plans.json: [0].id');
  expect(await readPublishedCatalog()).toEqual({ events: [] });

  await publishContent(firestore, [createFile('teamTasks', [])]);
  expect(await readPublishedCatalog()).toEqual({ events: [], teamTasks: [] });
});

test('an account is found by its id or its e-mail address as typed', async () => {
  const { userId, email } = await server.createUser();

  for (const account of [`${userId}\n`, ` ${email.toUpperCase()} `])
    expect(await findUserId(auth, account)).toBe(userId);
});

test('a grant extends an active membership, and starts anew after a revocation', async () => {
  const { userId } = await server.createUser();
  const nowMs = (server.clock.nowMs = Date.parse('2027-03-15T12:00Z'));
  const checkMembership = () => getOutcome(requireMembership({ ...server.context, userId }));

  expect(await revokeMembership(firestore, userId, nowMs)).toContain('has no active membership');
  expect(await grantPeriod(firestore, userId, 'month', nowMs)).toContain('2027-04-15');
  expect(await grantPeriod(firestore, userId, 'year', nowMs + 1)).toContain('2028-04-15');
  expect(await checkMembership()).toBe('accepted');

  await revokeMembership(firestore, userId, nowMs + 2);
  expect(await checkMembership()).toBe('membership-required');
  expect(await grantPeriod(firestore, userId, 'quarter', nowMs + 3)).toContain('2027-06-15');
});

test('the command reports success on stdout, and a failure on stderr with exit code 1', async () => {
  expect((await runOperator('publish', 'content', '--dry-run')).stdout).toContain(
    'Valid; nothing was published.',
  );
  await expect(runOperator('revoke', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the id or e-mail address "nobody@example.com"'),
  });
});
