import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/constants/theme';
import { shiftLocalDate } from '@/core/time/dayIndex';
import { useToday } from '@/hooks/time/useToday';
import { formatDate, formatRelativeDate } from '@/lib/format';

import { Pager } from './Pager';

/** Steps through the days up to today. */
export function DayPager({ date, onChange }: { date: string; onChange(date: string): void }): ReactElement {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <Pager
        unit="day"
        label={`${formatRelativeDate(date)} · ${formatDate(date, 'weekday')}`}
        hasNext={date < today}
        onMove={(step) => onChange(shiftLocalDate(date, step))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.sheet, padding: SPACING.xs },
});
