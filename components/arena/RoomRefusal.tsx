import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { ApiError } from '@/core/api/errors';
import { describeApiError } from '@/lib/api/describeApiError';

export function RoomRefusal({ error }: { error: ApiError }): ReactElement {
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
