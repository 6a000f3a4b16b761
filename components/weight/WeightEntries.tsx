import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/health/EntryRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { WeightEntry } from '@/core/schemas/weight';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { useWeightChangeFormat } from '@/hooks/health/useWeightChangeFormat';
import { useUnit } from '@/hooks/settings/useUnit';
import { readRecords } from '@/lib/db/recordQueries';
import { formatRelativeDate } from '@/lib/format';

import { WeightSheet } from './WeightSheet';

const PAGE_SIZE = 20;

export function WeightEntries(): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useUnit('weight');
  const formatChange = useWeightChangeFormat();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [editedEntry, setEditedEntry] = useState<WeightEntry>();
  // One extra entry gives the last row its change, and shows that there is another page.
  const query = useLocalQuery(
    ['weightEntries', rowCount],
    (executor) => readRecords(executor, 'weight', { isNewestFirst: true, limit: rowCount + 1 }),
    { keepsPreviousData: true },
  );

  return (
    <>
      <QueryState query={query}>
        {(entries) =>
          entries.length > 0 && (
            <>
              <SectionHeader title={t('health.weight.history')} />
              <ListGroup>
                {entries.slice(0, rowCount).map((entry, index) => (
                  <EntryRow
                    key={entry.id}
                    title={formatRelativeDate(entry.date)}
                    subtitle={
                      entries[index + 1] && formatChange(entry.weightKg - entries[index + 1].weightKg)
                    }
                    value={formatValue(entry.weightKg)}
                    syncState={entry.syncState}
                    onPress={() => setEditedEntry(entry)}
                    testID="weight-row"
                  />
                ))}
              </ListGroup>
              {entries.length > rowCount && (
                <Button
                  label={t('health.showMore')}
                  variant="secondary"
                  onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                />
              )}
            </>
          )
        }
      </QueryState>
      {editedEntry && <WeightSheet entry={editedEntry} onClose={() => setEditedEntry(undefined)} />}
    </>
  );
}
