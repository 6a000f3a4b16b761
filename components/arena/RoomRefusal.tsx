import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { describeApiError } from '@/lib/api/describeApiError';

export function RoomRefusal({ error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ban"
      title={t('arena.unavailable')}
      message={describeApiError(error, 'arena')}
      action={{
        label: t('arena.findRoom'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Compete', params: { segment: 'arena' } }, { pop: true }),
      }}
    />
  );
}
