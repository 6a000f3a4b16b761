import { t } from 'i18next';

import { requestConfirmation } from '@/lib/ui/confirmation';

type TeamAction = 'leave' | 'leaveAsOwner' | 'disband' | 'remove' | 'transfer' | 'deleteTask';

/** `name` is that of the team or the member that the question mentions. */
export function confirmTeamAction(action: TeamAction, name?: string): Promise<boolean> {
  const textKey = `teams.actions.${action}`;
  return requestConfirmation({
    title: t(`${textKey}.title`, { name }),
    message: t(`${textKey}.message`, { name }),
    confirmLabel: t(`${textKey}.confirm`),
    isDestructive: action !== 'transfer',
  });
}
