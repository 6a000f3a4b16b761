import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AvatarThumbnail } from '@/components/avatar/AvatarThumbnail';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { PLAYER_COLORS, SPACING } from '@/constants/theme';
import { decidePkOutcome, type PkTarget } from '@/core/competition/pk';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useProfile } from '@/hooks/profile/useProfile';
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
  const profile = useProfile();
  const isOwnTarget = target.player.userId === useAuthUser()?.uid;
  const verdict = decidePkOutcome(record, target) ?? 'undecided';
  const ownValue = getRankingValue(record);
  const title = t(`pk.verdicts.${verdict}`);
  const details = t(`pk.verdictDetails.${verdict}`, {
    difference: formatNumber(Math.abs(ownValue - target.value)),
  });
  const sides = [
    { name: t('compete.you'), avatar: profile.avatar, value: ownValue, testID: 'result-value' },
    {
      name: isOwnTarget ? t('pk.ownRecord') : target.player.nickname,
      avatar: target.player.avatar,
      value: target.value,
      testID: 'result-rival',
    },
  ];
  useEffect(() => void speakText(`${title}\n${details}`), [title, details]);

  return (
    <>
      {isNewRecord && <Pill tone="gold" label={t('activity.result.newRecord')} style={styles.pill} />}
      <Text role="heading" variant="hero" align="center" color={VERDICT_COLORS[verdict]}>
        {title}
      </Text>
      <Grid columnCount={2}>
        {sides.map(({ name, avatar, value, testID }, index) => (
          <Card key={testID} accessible tint={PLAYER_COLORS[index]} style={styles.side}>
            <Row gap="sm" justify="center">
              <AvatarThumbnail avatar={avatar} size={32} />
              <Text variant="label" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            </Row>
            <Text
              variant={Math.max(ownValue, target.value) < 10_000 ? 'hero' : 'title'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              testID={testID}
            >
              {formatNumber(value)}
            </Text>
          </Card>
        ))}
      </Grid>
      <Text variant="labelSmall" color="textSecondary" align="center">
        {details}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
  name: { flexShrink: 1 },
  side: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
