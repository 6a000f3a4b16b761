import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DietLog } from '@/components/diet/DietLog';
import { DayPager } from '@/components/health/DayPager';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/time/useToday';

export function DietScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Undefined follows today across midnight.
  const [pastDate, setPastDate] = useState<string>();
  const date = pastDate ?? today;
  return (
    <Screen
      title={t('health.diet.title')}
      headerRight={
        date !== today && <Chip label={t('common.today')} onPress={() => setPastDate(undefined)} />
      }
    >
      <DayPager date={date} onChange={(nextDate) => setPastDate(nextDate < today ? nextDate : undefined)} />
      <DietLog date={date} />
      <Text variant="caption" align="center">
        {t('health.diet.burnedNote')}
      </Text>
    </Screen>
  );
}
