import { getTaskState, MAX_CURRENT_TASK_COUNT } from '@/core/teams/teamTask';

import { readPublicPlayers } from '../competition/readPublicPlayers';
import type { Handler } from '../context';
import { requireTeamMember } from './requireTeamMember';
import { getCheckIns, queryTeamTasks } from './teamDocuments';

const MAX_LISTED_TASK_COUNT = 2 * MAX_CURRENT_TASK_COUNT;

export const getTeam: Handler<'getTeam'> = async (context, { teamId }) => {
  const { firestore } = context;
  const nowMs = context.getNowMs();
  const team = await requireTeamMember(context, teamId);
  const [players, checkInSnapshot, taskSnapshot] = await Promise.all([
    readPublicPlayers(firestore, team.memberIds),
    getCheckIns(firestore).where('teamId', '==', teamId).where('dayEndMs', '>', nowMs).get(),
    queryTeamTasks(firestore, [teamId]).limit(MAX_LISTED_TASK_COUNT).get(),
  ]);
  const checkIns = checkInSnapshot.docs.map((document) => document.data());

  const members = [...players.values()].map((player) => ({
    ...player,
    streakDays: checkIns.find((checkIn) => checkIn.userId === player.userId)?.streakDays ?? 0,
  }));
  const tasks = taskSnapshot.docs.map((document) => {
    const task = document.data();
    const contributions = Object.fromEntries(
      members.map(({ userId }) => [userId, task.contributions[userId] ?? 0]),
    );
    return { ...task, contributions, state: getTaskState(task, nowMs) };
  });
  return { ...team, members, tasks };
};
