import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { RunningId } from '@/core/activities/ids';
import { useLifetimeSteps } from '@/hooks/running/useLifetimeSteps';
import { formatNumber } from '@/lib/format';

import { RunIllustration } from './RunIllustration';

interface RunModeCardProps {
  activityId: RunningId;
  tint: string;
  onPress(): void;
}

export function RunModeCard({ activityId, tint, onPress }: RunModeCardProps): ReactElement {
  const { t } = useTranslation();
  const stepCount = useLifetimeSteps([activityId]);
  const { textKey } = ACTIVITY_DEFINITIONS[activityId];
  return (
    <Card tint={tint} style={styles.card} testID={`run-mode-${activityId}`} onPress={onPress}>
      <View style={styles.texts}>
        <Text variant="heading">{t(`${textKey}.title`)}</Text>
        <Text variant="caption">{t(`${textKey}.tagline`)}</Text>
        {stepCount !== undefined && (
          <Pill
            size="small"
            icon="footsteps"
            label={t(stepCount ? 'running.totalSteps' : 'running.noRuns', {
              value: formatNumber(stepCount),
              count: stepCount,
            })}
          />
        )}
      </View>
      <RunIllustration activityId={activityId} size={120} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  texts: { alignItems: 'flex-start', flex: 1, gap: SPACING.sm },
});
