import type { Handler } from '../context';
import { runOwnerTransaction, writeTeam } from './teamTransaction';

export const updateTeam: Handler<'updateTeam'> = async (context, { teamId, settings }) => {
  await runOwnerTransaction(context, teamId, (teamContext, team) =>
    writeTeam(teamContext, { ...team, ...settings }),
  );
  return {};
};
