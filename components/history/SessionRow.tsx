import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSessionTitle } from '@/hooks/history/useSessionTitle';
import type { SessionListItem } from '@/lib/db/sessionQueries';
import { formatRelativeDate } from '@/lib/format';
import { formatMainFigure } from '@/lib/history/formatMainFigure';

import { ActivityArtwork } from './ActivityArtwork';
import { SyncStateLabel } from './SyncStateLabel';

export function SessionRow({ session }: { session: SessionListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useSessionTitle(session);
  const { value, unit } = formatMainFigure(session);
  // Beside a date, "1:00" would read as a time of day.
  const durationText =
    session.durationSec < 2 * secondsInMinute
      ? t('common.seconds', { value: session.durationSec })
      : t('common.minutes', { value: Math.floor(session.durationSec / secondsInMinute) });
  return (
    <ListRow
      testID="session-row"
      leading={<ActivityArtwork activityId={session.activity} size={36} />}
      title={title}
      subtitle={`${formatRelativeDate(session.localDate)} · ${durationText}`}
      trailing={
        <View style={styles.result}>
          <Text variant="label">
            {value} <Text variant="caption">{unit}</Text>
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
