import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledControl } from '@/components/profile/LabeledControl';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import type { MealEntry } from '@/core/schemas/meal';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { formatNumber } from '@/lib/format';
import { readRecentMeals } from '@/lib/health/dietQueries';

export function RecentMeals({ onSelect }: { onSelect(meal: MealEntry): void }): ReactElement | null {
  const { t } = useTranslation();
  const meals = useLocalQuery(['recentMeals'], readRecentMeals).data ?? [];
  if (meals.length === 0) return null;
  return (
    <LabeledControl label={t('health.diet.recentMeals')}>
      <View style={styles.chips}>
        {meals.map((meal) => (
          <View key={meal.id} style={styles.chip}>
            <Chip label={`${meal.name} · ${formatNumber(meal.kcal)}`} onPress={() => onSelect(meal)} />
          </View>
        ))}
      </View>
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  chip: { maxWidth: '100%' },
});
