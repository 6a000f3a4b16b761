import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { PLAYER_COLORS } from '@/constants/theme';
import type { SessionRecord } from '@/core/schemas/session';
import { getContestField } from '@/core/session/winner';
import { useProfile } from '@/hooks/profile/useProfile';
import { formatNumber } from '@/lib/format';

export function PlayerComparison({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const names = [useProfile().nickname, t('activity.result.guest')];
  return (
    <Grid columnCount={2}>
      {record.playerResults.map((result, index) => (
        <Card key={index} accessible tint={PLAYER_COLORS[index]}>
          <Text variant="label" align="center" numberOfLines={1}>
            {names[index]}
          </Text>
          <FittedText
            variant="hero"
            align="center"
            color={index === 0 ? 'accent' : 'secondPlayer'}
            text={formatNumber(result[getContestField(record)])}
            testID={`result-player-${index}`}
          />
          <Text variant="caption" align="center">
            {t('activity.result.playerDetails', {
              combo: formatNumber(result.maxCombo),
              misses: formatNumber(result.missCount),
            })}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}
