import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import type { SessionRecord } from '@/core/schemas/session';
import { formatClock } from '@/core/session/formatClock';
import { speakText } from '@/lib/audio/speech';

/** Result's large number for a workout that has no counted repetitions. */
export function TimedWorkoutHeadline({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => void speakText(t('fitness.result.spoken')), [t]);
  return (
    <View>
      <FittedText variant="display" align="center" text={formatClock(record.durationSec)} />
      <Text variant="labelSmall" color="textSecondary" align="center">
        {t('fitness.result.spoken')}
      </Text>
    </View>
  );
}
