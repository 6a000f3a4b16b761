import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';
import { MAX_CURRENT_TASK_COUNT, type TaskGoal, type TeamTask } from '@/core/teams/teamTask';
import { shiftLocalDate } from '@/core/time/dayIndex';
import { getZonedTimeRange } from '@/core/time/getZonedTimeRange';

import { readContent } from '../content/readContent';
import type { Handler, ServerContext } from '../context';
import { getZonedDate } from './getZonedDate';
import { getTasks, queryTeamTasks } from './teamDocuments';
import { runOwnerTransaction } from './teamTransaction';

const TASK_RETENTION_MS = 90 * millisecondsInDay;

async function resolveGoal(
  context: ServerContext,
  goal: TaskGoal | { templateId: string },
): Promise<TaskGoal & Pick<TeamTask, 'name'>> {
  if (!('templateId' in goal)) return { ...goal, name: null };
  const template = (await readContent(context, 'teamTasks')).find(({ id }) => id === goal.templateId);
  if (!template) throw new ApiError('not-found', `Task template ${goal.templateId} is not published.`);
  return template;
}

export const createTeamTask: Handler<'createTeamTask'> = async (context, { teamId, requestId, goal }) => {
  const { firestore, timeZone } = context;
  const nowMs = context.getNowMs();
  const { name, activity, targetCount, durationDays } = await resolveGoal(context, goal);
  const dueDate = shiftLocalDate(getZonedDate(nowMs, timeZone), durationDays - 1);
  const { endMs } = getZonedTimeRange(dueDate, dueDate, timeZone);
  const reference = getTasks(firestore).doc(`${teamId}-${requestId}`);

  await runOwnerTransaction(context, teamId, async ({ transaction }) => {
    const previous = (await transaction.get(reference)).data();
    if (previous && previous.progress > 0) return;
    const currentTasks = await transaction.get(
      queryTeamTasks(firestore, [teamId]).where('endMs', '>', nowMs),
    );
    if (!previous && currentTasks.size >= MAX_CURRENT_TASK_COUNT) {
      throw new ApiError('too-many-tasks', `Team ${teamId} has ${currentTasks.size} current tasks.`);
    }
    transaction.set(reference, {
      id: reference.id,
      teamId,
      name,
      activity,
      targetCount,
      progress: 0,
      startMs: nowMs,
      endMs,
      dueDate,
      contributions: {},
      contributorIds: [],
      deleteAt: Timestamp.fromMillis(endMs + TASK_RETENTION_MS),
    });
  });
  return { taskId: reference.id };
};
