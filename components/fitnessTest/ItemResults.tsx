import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TEST_ITEMS, type FitnessTest } from '@/core/schemas/fitnessTest';
import { useFitnessTests } from '@/hooks/fitnessTest/useFitnessTests';

import { ItemResultCard } from './ItemResultCard';

/** Every item of `test`, with its change since the previous result. */
export function ItemResults({ test }: { test: FitnessTest }): ReactElement[] {
  const { t } = useTranslation();
  const changes = useFitnessTests().data?.find((entry) => entry.test.id === test.id)?.changes;
  return TEST_ITEMS.map((item) => {
    const result = test.items.find((candidate) => candidate.item === item);
    const title = t(`fitnessTest.items.${item}.title`);
    return result ? (
      <ItemResultCard
        key={item}
        title={`${title} · ${t(`fitnessTest.items.${item}.format`)}`}
        result={result}
        change={changes?.[item]}
      />
    ) : (
      <ListGroup key={item}>
        <ListRow title={title} value={t('fitnessTest.notMeasured')} testID={`test-item-${item}`} />
      </ListGroup>
    );
  });
}
