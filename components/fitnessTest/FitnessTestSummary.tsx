import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFitnessTests } from '@/hooks/fitnessTest/useFitnessTests';

import { FitnessTestCard } from './FitnessTestCard';
import { NoTestsState } from './NoTestsState';

/** An item's previous result can lie several tests back, because items can be skipped. */
const COMPARED_TEST_COUNT = 10;

/** A section with the latest test, which leads to the history. */
export function FitnessTestSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFitnessTests(COMPARED_TEST_COUNT);
  const historyAction = {
    label: t('fitnessTest.history.title'),
    onPress: () => navigation.navigate('FitnessTestHistory'),
  };
  return (
    <>
      <SectionHeader title={t('fitnessTest.title')} action={query.data?.length ? historyAction : undefined} />
      <QueryState query={query}>
        {([latestEntry]) =>
          latestEntry ? (
            <FitnessTestCard {...latestEntry} />
          ) : (
            <Card>
              <NoTestsState />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
