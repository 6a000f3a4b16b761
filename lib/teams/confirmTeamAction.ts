import { confirmAction } from '@/lib/ui/confirmAction';

type TeamAction = 'leave' | 'leaveAsOwner' | 'disband' | 'remove' | 'transfer' | 'deleteTask';

/** `name` is that of the team or the member that the question mentions. */
export function confirmTeamAction(action: TeamAction, name?: string): Promise<boolean> {
  return confirmAction(`teams.actions.${action}`, { name, isDestructive: action !== 'transfer' });
}
