import { randomUUID } from 'node:crypto';

import type { ServerContext } from '@/functions/context';
import { checkInToTeam } from '@/functions/teams/checkInToTeam';
import { createTeam } from '@/functions/teams/createTeam';
import { createTeamTask } from '@/functions/teams/createTeamTask';
import { getTeam } from '@/functions/teams/getTeam';
import { joinTeam } from '@/functions/teams/joinTeam';

import { SAMPLE_PLAYERS } from './samplePlayers';
import { storeSampleSessions } from './storeSampleSessions';

/** The first player of each team is its owner. */
const SAMPLE_TEAMS = [
  { name: 'Double Unders', players: SAMPLE_PLAYERS.slice(0, 8), targetCount: 2000 },
  { name: '晨练小队', players: SAMPLE_PLAYERS.slice(11, 16), targetCount: 1000 },
  { name: 'Sofa Escapees', players: SAMPLE_PLAYERS.slice(17, 20), targetCount: 500 },
];
/** A constant idempotency key makes each owner's `createTeam` return the same team at every start. */
const TEAM_REQUEST_ID = '00000000-0000-4000-8000-000000000000';

/** Keeps each sample team supplied with a current task, and checks in every other member once a day. */
export async function seedSampleTeams(context: ServerContext): Promise<void> {
  for (const { name, players, targetCount } of SAMPLE_TEAMS) {
    const ownerContext = { ...context, userId: players[0].userId };
    const { teamId } = await createTeam(ownerContext, {
      requestId: TEAM_REQUEST_ID,
      settings: { name, isListed: true },
    });
    for (const { userId } of players.slice(1)) await joinTeam({ ...context, userId }, { teamId });

    const { members, tasks } = await getTeam(ownerContext, { teamId });
    if (!tasks.some((task) => task.endMs > context.getNowMs())) {
      await createTeamTask(ownerContext, {
        teamId,
        requestId: randomUUID(),
        goal: { activity: 'rope', targetCount, durationDays: 7 },
      });
    }
    for (const [index, { userId }] of players.entries()) {
      const hasCheckedIn = members.some((member) => member.userId === userId && member.streakDays > 0);
      if (index % 2 === 1 || hasCheckedIn) continue;
      await storeSampleSessions({ ...context, userId }, [
        { mode: 'free', target: 0, count: 90 + 11 * index },
      ]);
      await checkInToTeam({ ...context, userId }, { teamId, timeZone: context.timeZone });
    }
  }
}
