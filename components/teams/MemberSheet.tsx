import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { TeamMember } from '@/core/teams/team';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { confirmTeamAction } from '@/lib/teams/confirmTeamAction';

interface MemberSheetProps {
  teamId: string;
  member: TeamMember;
  onClose(): void;
}

export function MemberSheet({ teamId, member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = { feature: 'teams', isErrorInline: true, onSuccess: onClose };
  const mutations = {
    transfer: useServerMutation('transferTeam', options),
    remove: useServerMutation('removeTeamMember', options),
  };
  const errorMessage = mutations.transfer.errorMessage ?? mutations.remove.errorMessage;

  async function runAction(action: keyof typeof mutations): Promise<void> {
    if (await confirmTeamAction(action, member.nickname))
      mutations[action].mutate({ teamId, memberId: member.userId });
  }

  return (
    <Sheet isVisible title={member.nickname} onClose={onClose}>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {(['transfer', 'remove'] as const).map((action) => (
        <Button
          key={action}
          label={t(`teams.actions.${action}.label`)}
          variant={action === 'remove' ? 'danger' : 'secondary'}
          isLoading={mutations[action].isPending}
          onPress={() => void runAction(action)}
        />
      ))}
    </Sheet>
  );
}
