import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { useFitnessTests } from '@/hooks/fitnessTest/useFitnessTests';

import { FitnessTestCard } from './FitnessTestCard';
import { NoTestsState } from './NoTestsState';

const PAGE_SIZE = 12;

/** Every test, newest first, as children of a scrolling screen. */
export function FitnessTestHistory(): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <QueryState query={useFitnessTests()}>
      {(entries) => (
        <>
          {entries.length === 0 && <NoTestsState />}
          {entries.slice(0, visibleCount).map((entry) => (
            <FitnessTestCard key={entry.test.id} {...entry} />
          ))}
          {entries.length > visibleCount && (
            <Button
              variant="secondary"
              label={t('fitnessTest.history.showEarlier')}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
