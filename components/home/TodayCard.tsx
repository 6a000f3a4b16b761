import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { useTodayTotals } from '@/hooks/history/useTodayTotals';
import { useProfile } from '@/hooks/profile/useProfile';
import type { Totals } from '@/lib/db/totalQueries';
import { formatNumber } from '@/lib/format';

/** A longer "minutes/goal" label fits the ring only in smaller type. */
const MAX_LARGE_LABEL_LENGTH = 5;

function TodayProgress({ durationSec, calories }: Totals): ReactElement {
  const { t } = useTranslation();
  const { dailyGoalMin } = useProfile();
  const activeMin = Math.floor(durationSec / 60);
  const isGoalReached = activeMin >= dailyGoalMin;
  const ringLabel = `${activeMin}/${dailyGoalMin}`;

  return (
    <>
      <ProgressRing
        label={t('home.goalProgress', { minutes: activeMin, goal: dailyGoalMin })}
        progress={durationSec / 60 / dailyGoalMin}
        color={isGoalReached ? COLORS.success : COLORS.accent}
        size={112}
      >
        <Text
          variant={ringLabel.length > MAX_LARGE_LABEL_LENGTH ? 'heading' : 'number'}
          maxFontSizeMultiplier={1}
        >
          {ringLabel}
        </Text>
        <Text variant="labelSmall" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('home.minutesUnit')}
        </Text>
      </ProgressRing>
      <View style={styles.figures}>
        <Text variant="overline">{t('common.today')}</Text>
        <Text variant="title">{t('common.kilocalories', { value: formatNumber(calories) })}</Text>
        <Text variant="caption" color={isGoalReached ? 'success' : 'textSecondary'}>
          {isGoalReached
            ? t('home.goalReached')
            : t('home.goalRemaining', { count: dailyGoalMin - activeMin })}
        </Text>
      </View>
    </>
  );
}

export function TodayCard(): ReactElement {
  return (
    <Card style={styles.card} testID="today-card">
      <QueryState query={useTodayTotals()}>{(totals) => <TodayProgress {...totals} />}</QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, minHeight: 146 },
  figures: { flex: 1 },
});
