import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerSheet } from '@/components/friends/PlayerSheet';
import { Button } from '@/components/ui/Button';
import type { ActivityId } from '@/core/activities/ids';
import type { PlayerRecord } from '@/core/competition/leaderboard';
import { formatRankingValue } from '@/lib/competition/formatRankingValue';

interface RecordSheetProps {
  record: PlayerRecord;
  activity: ActivityId;
  onClose(): void;
}

export function RecordSheet({
  record: { player, value, targetId },
  activity,
  onClose,
}: RecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPk(): void {
    onClose();
    navigation.navigate('Pk', { targetId });
  }

  return (
    <PlayerSheet player={player} headline={formatRankingValue(activity, value)} onClose={onClose}>
      <Button label={t('leaderboard.startPk')} icon="flash" onPress={openPk} />
    </PlayerSheet>
  );
}
