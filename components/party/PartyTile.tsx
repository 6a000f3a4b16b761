import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/home/HomeTile';
import { countStars } from '@/core/activities/party/progress';
import { useRecords } from '@/hooks/data/useRecords';

export function PartyTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countStars(useRecords('partyProgress').data ?? []);
  return (
    <HomeTile
      id="party"
      summary={count > 0 ? t('party.starCount', { count }) : undefined}
      onPress={() => navigation.navigate('Party')}
    />
  );
}
