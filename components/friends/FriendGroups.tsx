import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerSection } from '@/components/compete/PlayerSection';
import { EmptyState } from '@/components/ui/EmptyState';
import { type Relation, RELATIONS } from '@/core/competition/friends';
import type { PublicPlayer } from '@/core/competition/publicPlayer';

import { FriendRow } from './FriendRow';
import { PlayerSheet } from './PlayerSheet';

export function FriendGroups({ players }: { players: Record<Relation, PublicPlayer[]> }): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ player: PublicPlayer; canRemove: boolean } | null>(null);
  const relations = RELATIONS.filter((relation) => players[relation].length > 0);
  if (relations.length === 0) {
    return <EmptyState icon="people" title={t('friends.emptyTitle')} message={t('friends.emptyMessage')} />;
  }

  return (
    <>
      {relations.map((relation) => (
        <PlayerSection key={relation} title={t(`friends.groups.${relation}`)}>
          {players[relation].map((player) => (
            <FriendRow
              key={player.userId}
              player={player}
              relation={relation}
              onOpenOptions={() => setSelection({ player, canRemove: relation === 'friends' })}
            />
          ))}
        </PlayerSection>
      ))}
      {selection && <PlayerSheet {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
