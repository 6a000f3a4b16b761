import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { NoRecordCard } from '@/components/leaderboard/NoRecordCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ActivityId } from '@/core/activities/ids';
import type { EndpointOutput } from '@/core/api/endpoints';
import type { PlayerRecord } from '@/core/competition/leaderboard';

export function OpponentLists({
  activity,
  ownBest,
  ...records
}: EndpointOutput<'getPkOpponents'> & { activity: ActivityId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const renderRecord = ({ player, value, targetId }: PlayerRecord, group: string): ReactElement => (
    <PlayerRow
      key={targetId}
      player={player}
      subtitle={t('common.level', { level: player.level })}
      value={value}
      trailing={<Pill tone="accent" icon="flash" label={t('compete.segments.pk')} />}
      onPress={() => navigation.navigate('Pk', { targetId })}
      testID={`${group}-record`}
    />
  );

  return (
    <>
      <View style={styles.group}>
        <Text variant="overline">{t('pk.groups.own')}</Text>
        {ownBest ? renderRecord(ownBest, 'own') : <NoRecordCard activity={activity} />}
      </View>
      {(['friends', 'nearby'] as const).map((group) => (
        <View key={group} style={styles.group}>
          <Text variant="overline">{t(`pk.groups.${group}`)}</Text>
          {records[group].map((record) => renderRecord(record, group))}
          {records[group].length === 0 && <Text variant="caption">{t(`pk.emptyGroups.${group}`)}</Text>}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
