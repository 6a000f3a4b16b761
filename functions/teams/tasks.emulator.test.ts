import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { MAX_CURRENT_TASK_COUNT } from '@/core/teams/teamTask';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { deleteSessions, uploadSessions } from '@/dev/testing/competitionSteps';
import { createTestServer } from '@/dev/testing/createTestServer';
import { publishTestContent } from '@/dev/testing/publishTestContent';
import { createTestTask, createTestTeam } from '@/dev/testing/teamSteps';

const server = createTestServer({ timeZone: 'Asia/Shanghai' });
const setTime = (time) => (server.clock.nowMs = Date.parse(time));

// 02:00 on 2 June in the operator's time zone.
beforeEach(() => void setTime('2026-06-01T18:00Z'));

async function createTeam() {
  const [owner, member] = await Promise.all([server.createUser(), server.createUser()]);
  const teamId = await createTestTeam(owner, member);
  const readTasks = async () => (await owner.call('getTeam', { teamId })).tasks;
  return { owner, member, teamId, readTasks };
}

test("a task totals each member's count, and is done at its target", async () => {
  const { owner, member, teamId, readTasks } = await createTeam();
  await createTestTask(owner, teamId);

  await uploadSessions(server, owner, { count: 30 }, { count: 20 });
  await uploadSessions(server, member, { count: 49 });
  await uploadSessions(server, await server.createUser(), { count: 70 });
  expect(await readTasks()).toMatchObject([
    { state: 'open', progress: 99, contributions: { [owner.userId]: 50, [member.userId]: 49 } },
  ]);

  await uploadSessions(server, member, { count: 1 });
  setTime('2026-07-01T00:00Z');
  expect(await readTasks()).toMatchObject([{ state: 'done', progress: 100 }]);
});

test("a task takes the account holder's own plausible count of its activity and period", async () => {
  const { owner, teamId, readTasks } = await createTeam();
  await createTestTask(owner, teamId);
  const createResult = (count) => ({ count, score: count, maxCombo: count, missCount: 0 });

  await uploadSessions(
    server,
    owner,
    { count: 1, pauseCount: 2 },
    { count: 42, players: 2, playerMode: 'cooperative', playerResults: [createResult(2), createResult(40)] },
    { count: 4, activity: 'fruit-slice' },
    { count: 8, startedAt: '2026-06-01T17:59:00.000Z' },
    { count: 900 },
  );

  expect(await readTasks()).toMatchObject([{ progress: 3 }]);
});

test("a task expires at the operator's midnight, and takes sessions that sync within seven days", async () => {
  const { owner, member, teamId, readTasks } = await createTeam();
  await createTestTask(owner, teamId, { durationDays: 2 });

  setTime('2026-06-03T15:59:59.999Z');
  expect(await readTasks()).toMatchObject([{ state: 'open', dueDate: '2026-06-03' }]);
  setTime('2026-06-03T16:00Z');
  await uploadSessions(server, member, { count: 100 });
  expect(await readTasks()).toMatchObject([{ state: 'expired', progress: 0 }]);

  setTime('2026-06-10T10:00Z');
  await uploadSessions(
    server,
    member,
    { count: 7, startedAt: '2026-06-03T09:00:00.000Z' },
    { count: 100, startedAt: '2026-06-03T11:00:00.000Z' },
  );
  expect(await readTasks()).toMatchObject([{ state: 'done', progress: 100 }]);
});

test('a session counts in every team of its player', async () => {
  const [first, second] = [await createTeam(), await createTeam()];
  await first.member.call('joinTeam', { teamId: second.teamId });
  for (const { owner, teamId } of [first, second]) await createTestTask(owner, teamId);

  await uploadSessions(server, first.member, { count: 50 });

  for (const { readTasks } of [first, second]) expect(await readTasks()).toMatchObject([{ progress: 50 }]);
});

test('a session uploaded twice at once, and again after a lost response, counts once', async () => {
  const { owner, teamId, readTasks } = await createTeam();
  await createTestTask(owner, teamId);
  const sentAt = new Date(server.clock.nowMs).toISOString();
  const data = createSampleSession({ count: 50, startedAt: sentAt });
  const changes = [{ type: 'session', id: data.id, revision: 1, data }];
  const input = { ownerId: owner.userId, deviceId: randomUUID(), sentAt, changes };

  await Promise.all([owner.call('uploadChanges', input), owner.call('uploadChanges', input)]);
  await owner.call('uploadChanges', input);
  await owner.call('uploadChanges', { ...input, deviceId: randomUUID() });

  expect(await readTasks()).toMatchObject([{ progress: 50, contributions: { [owner.userId]: 50 } }]);
});

test('concurrent uploads of teammates all count', async () => {
  const { owner, teamId, readTasks } = await createTeam();
  const members = await Promise.all(Array.from({ length: 12 }, () => server.createUser()));
  for (const member of members) await member.call('joinTeam', { teamId });
  await createTestTask(owner, teamId);

  await Promise.all(
    members.map((member) => uploadSessions(server, member, { count: 5, mode: 'free', target: 0 })),
  );

  expect(await readTasks()).toMatchObject([{ progress: 60 }]);
});

test('deleting a session subtracts only what it added, and never reopens a task', async () => {
  const { owner, teamId, readTasks } = await createTeam();
  await createTestTask(owner, teamId);
  const newcomer = await server.createUser();
  const earlierSessions = await uploadSessions(server, newcomer, { count: 10 });
  await newcomer.call('joinTeam', { teamId });
  const [first, second] = await uploadSessions(server, newcomer, { count: 20 }, { count: 40 });

  await deleteSessions(server, newcomer, ...earlierSessions, first);
  expect(await readTasks()).toMatchObject([{ progress: 40, contributions: { [newcomer.userId]: 40 } }]);

  await uploadSessions(server, owner, { count: 60 });
  await deleteSessions(server, newcomer, second);
  expect(await readTasks()).toMatchObject([{ state: 'done', progress: 100 }]);
});

test("a former member's count stays in the total, without their id", async () => {
  const { owner, member, teamId, readTasks } = await createTeam();
  await createTestTask(owner, teamId);
  await uploadSessions(server, member, { count: 30 });

  await member.call('leaveTeam', { teamId });
  await uploadSessions(server, member, { count: 5 });

  const [task] = await readTasks();
  expect([task.progress, task.contributions]).toEqual([30, { [owner.userId]: 0 }]);
});

test("only its own team's owner deletes a task, and its sessions can still be deleted", async () => {
  const { owner, member, teamId, readTasks } = await createTeam();
  const taskId = await createTestTask(owner, teamId);
  const sessions = await uploadSessions(server, member, {});

  await member.call('deleteTeamTask', { teamId: await createTestTeam(member), taskId });
  expect(await readTasks()).toHaveLength(1);

  await owner.call('deleteTeamTask', { teamId, taskId });
  await deleteSessions(server, member, ...sessions);
  expect(await readTasks()).toEqual([]);
});

test('goals out of range and tasks beyond the limit are refused', async () => {
  const { owner, teamId, readTasks } = await createTeam();
  for (const overrides of [
    { targetCount: 0 },
    { targetCount: 10.5 },
    { durationDays: 0 },
    { durationDays: 91 },
  ]) {
    await expect(createTestTask(owner, teamId, overrides)).rejects.toMatchObject({ code: 'invalid-input' });
  }

  for (let count = 0; count < MAX_CURRENT_TASK_COUNT; count++) await createTestTask(owner, teamId);
  await expect(createTestTask(owner, teamId)).rejects.toMatchObject({ code: 'too-many-tasks' });

  setTime('2026-07-01T00:00Z');
  await createTestTask(owner, teamId);
  expect(await readTasks()).toHaveLength(MAX_CURRENT_TASK_COUNT + 1);
});

test('a repeated request applies an edited goal, also at the task limit, until a session has counted', async () => {
  const { owner, teamId, readTasks } = await createTeam();
  for (let count = 1; count < MAX_CURRENT_TASK_COUNT; count++) await createTestTask(owner, teamId);
  const requestId = randomUUID();
  const sendRequest = (activity) =>
    owner.call('createTeamTask', {
      teamId,
      requestId,
      goal: { activity, targetCount: 500, durationDays: 30 },
    });

  await sendRequest('kayak');
  await sendRequest('rope');
  await uploadSessions(server, owner, { count: 30 });
  await sendRequest('golf');

  const tasks = await readTasks();
  expect(tasks).toHaveLength(MAX_CURRENT_TASK_COUNT);
  expect(tasks.filter(({ targetCount }) => targetCount === 500)).toMatchObject([
    { activity: 'rope', progress: 30 },
  ]);
});

test("a task is copied once from the operator's template, and outlives it", async () => {
  // Later than every other test, whose content cache must have expired.
  setTime('2026-08-01T18:00Z');
  const { owner, teamId, readTasks } = await createTeam();
  const fields = { name: { en: 'Regatta', 'zh-CN': '赛艇会' }, activity: 'kayak', targetCount: 500 };
  await publishTestContent(server, 'teamTasks', [{ ...fields, id: 'regatta', durationDays: 3 }]);
  const input = { teamId, requestId: randomUUID(), goal: { templateId: 'regatta' } };

  await owner.call('createTeamTask', input);
  await owner.call('createTeamTask', input);
  await publishTestContent(server, 'teamTasks', []);

  expect(await readTasks()).toMatchObject([{ ...fields, dueDate: '2026-08-04' }]);
  await expect(owner.call('createTeamTask', { ...input, requestId: randomUUID() })).rejects.toMatchObject({
    code: 'not-found',
  });
});
