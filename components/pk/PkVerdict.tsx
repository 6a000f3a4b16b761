import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { decidePkOutcome, type PkTarget } from '@/core/competition/pk';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';
import { speakText } from '@/lib/audio/speech';
import { formatNumber } from '@/lib/format';

const VERDICT_COLORS = { win: 'success', draw: 'text', loss: 'warning', undecided: 'textSecondary' } as const;

interface PkVerdictProps {
  record: SessionRecord;
  target: PkTarget;
  isNewRecord: boolean;
}

/** Applies the server's rule on the device, so the verdict needs no connection. */
export function PkVerdict({ record, target, isNewRecord }: PkVerdictProps): ReactElement {
  const { t } = useTranslation();
  const verdict = decidePkOutcome(record, target) ?? 'undecided';
  const title = t(`pk.verdicts.${verdict}`);
  const details = t(`pk.verdictDetails.${verdict}`, {
    difference: formatNumber(Math.abs(getRankingValue(record) - target.value)),
  });
  useEffect(() => void speakText(`${title}\n${details}`), [title, details]);

  return (
    <>
      {isNewRecord && <Pill tone="gold" label={t('activity.result.newRecord')} style={styles.pill} />}
      <Text role="heading" variant="hero" align="center" color={VERDICT_COLORS[verdict]}>
        {title}
      </Text>
      <Text variant="labelSmall" color="textSecondary" align="center">
        {details}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});
