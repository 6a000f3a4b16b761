import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/health/EntryRow';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import type { MealEntry } from '@/core/schemas/meal';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { formatNumber } from '@/lib/format';
import { readDietDay } from '@/lib/health/dietQueries';

import { EnergyBalance } from './EnergyBalance';
import { MealSheet } from './MealSheet';

export function DietLog({
  date,
  buttonVariant,
}: {
  date: string;
  buttonVariant?: ButtonVariant;
}): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ meal?: MealEntry }>();
  const query = useLocalQuery(['dietDay', date], (executor) => readDietDay(executor, date), {
    keepsPreviousData: true,
  });
  return (
    <>
      <QueryState query={query}>
        {({ meals, ...energy }) => (
          <>
            <EnergyBalance {...energy} />
            {meals.length === 0 ? (
              <Card>
                <EmptyState
                  icon="restaurant"
                  title={t('health.diet.emptyTitle')}
                  message={t('health.diet.emptyMessage')}
                />
              </Card>
            ) : (
              <ListGroup>
                {meals.map((meal) => (
                  <EntryRow
                    key={meal.id}
                    title={meal.name}
                    value={t('common.kilocalories', { value: formatNumber(meal.kcal) })}
                    syncState={meal.syncState}
                    onPress={() => setSheet({ meal })}
                    testID="meal-row"
                  />
                ))}
              </ListGroup>
            )}
          </>
        )}
      </QueryState>
      <Button
        label={t('health.diet.addMeal')}
        icon="add"
        variant={buttonVariant}
        onPress={() => setSheet({})}
      />
      {sheet && <MealSheet date={date} meal={sheet.meal} onClose={() => setSheet(undefined)} />}
    </>
  );
}
