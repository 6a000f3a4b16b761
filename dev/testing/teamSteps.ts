import { randomUUID } from 'node:crypto';

import type { TaskGoal } from '@/core/teams/teamTask';

import type { TestUser } from './createInProcessServer';

/** Returns the id of a new listed team that `members` joined in order. */
export async function createTestTeam(owner: TestUser, ...members: TestUser[]): Promise<string> {
  const settings = { name: 'Test team', isListed: true };
  const { teamId } = await owner.call('createTeam', { requestId: randomUUID(), settings });
  for (const member of members) await member.call('joinTeam', { teamId });
  return teamId;
}

/** Returns the id of a new task: 100 jumps in seven days, unless `overrides` differ. */
export async function createTestTask(
  owner: TestUser,
  teamId: string,
  overrides: Partial<TaskGoal> = {},
): Promise<string> {
  const goal: TaskGoal = { activity: 'rope', targetCount: 100, durationDays: 7, ...overrides };
  return (await owner.call('createTeamTask', { teamId, requestId: randomUUID(), goal })).taskId;
}
