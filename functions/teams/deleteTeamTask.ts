import { readDocument } from '../competition/readDocument';
import type { Handler } from '../context';
import { getTasks } from './teamDocuments';
import { runOwnerTransaction } from './teamTransaction';

export const deleteTeamTask: Handler<'deleteTeamTask'> = async (context, { teamId, taskId }) => {
  const reference = getTasks(context.firestore).doc(taskId);
  await runOwnerTransaction(context, teamId, async (teamContext) => {
    const task = await readDocument(teamContext, reference);
    if (task?.teamId === teamId) teamContext.transaction.delete(reference);
  });
  return {};
};
