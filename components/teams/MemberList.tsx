import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { PlayerSection } from '@/components/compete/PlayerSection';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { COLORS } from '@/constants/theme';
import type { TeamDetails, TeamMember } from '@/core/teams/team';

import { MemberSheet } from './MemberSheet';

export function MemberList({ team, isOwner }: { team: TeamDetails; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = team.members.find((member) => member.userId === selectedId);
  const members = [...team.members].sort((first, second) => second.streakDays - first.streakDays);

  function describeMember({ userId, level, streakDays }: TeamMember): string {
    const role = userId === team.ownerId ? t('teams.owner') : t('common.level', { level });
    return streakDays > 1 ? `${role} · ${t('teams.checkIn.streak', { value: streakDays })}` : role;
  }

  return (
    <PlayerSection title={t('teams.members')}>
      {members.map((member) => {
        const isManageable = isOwner && member.userId !== team.ownerId;
        return (
          <PlayerRow
            key={member.userId}
            player={member}
            subtitle={describeMember(member)}
            testID="member-row"
            onPress={isManageable ? () => setSelectedId(member.userId) : undefined}
            trailing={
              <>
                {member.streakDays > 0 && (
                  <Pill size="small" tone="success" icon="checkmark" label={t('teams.checkIn.done')} />
                )}
                {isManageable && <Icon name="ellipsis-horizontal" size={18} color={COLORS.textSecondary} />}
              </>
            }
          />
        );
      })}
      {isOwner && selectedMember && (
        <MemberSheet teamId={team.id} member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </PlayerSection>
  );
}
