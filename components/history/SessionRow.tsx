import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionListItem } from '@/lib/db/sessionQueries';
import { formatNumber, formatRelativeDate } from '@/lib/format';

import { ActivityArtwork } from './ActivityArtwork';
import { SyncStateLabel } from './SyncStateLabel';

export function SessionRow({ session }: { session: SessionListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { textKey, rankingField } = ACTIVITY_DEFINITIONS[session.activity];
  // Beside a date, "1:00" would read as a time of day.
  const durationText =
    session.durationSec < 2 * secondsInMinute
      ? t('common.seconds', { value: session.durationSec })
      : t('common.minutes', { value: Math.floor(session.durationSec / secondsInMinute) });
  return (
    <ListRow
      testID="session-row"
      leading={<ActivityArtwork activityId={session.activity} size={36} />}
      title={t(`${textKey}.title`)}
      subtitle={`${formatRelativeDate(session.localDate)} · ${durationText}`}
      trailing={
        <View style={styles.result}>
          <Text variant="label">
            {formatNumber(session[rankingField])} <Text variant="caption">{t(`${textKey}.unit`)}</Text>
          </Text>
          <SyncStateLabel syncState={session.syncState} />
        </View>
      }
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: 2 },
});
