import type { Handler } from '../context';
import { readTeamByCode } from './teamCodes';

export const getTeamInvitation: Handler<'getTeamInvitation'> = async (context, { code }) => {
  const team = await readTeamByCode(context, code);
  return { ...team, isMember: team.memberIds.includes(context.userId) };
};
