import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/home/HomeTile';
import { useRecords } from '@/hooks/data/useRecords';

export function FitnessTestTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestTest = useRecords('fitnessTest', { isNewestFirst: true, limit: 1 }).data?.at(0);
  return (
    <HomeTile
      id="fitnessTest"
      summary={latestTest && t('fitnessTest.grade', { grade: latestTest.overallGrade })}
      onPress={() => navigation.navigate('FitnessTest')}
    />
  );
}
