import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AvatarThumbnail } from '@/components/avatar/AvatarThumbnail';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Grid } from '@/components/ui/Grid';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { PLAYER_COLORS, SPACING } from '@/constants/theme';
import type { PkTarget } from '@/core/competition/pk';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useProfile } from '@/hooks/profile/useProfile';
import { formatNumber } from '@/lib/format';

export function PkComparison({ record, target }: { record: SessionRecord; target: PkTarget }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const isOwnTarget = target.player.userId === useAuthUser()?.uid;
  const sides = [
    {
      name: t('compete.you'),
      avatar: profile.avatar,
      value: getRankingValue(record),
      testID: 'result-value',
    },
    {
      name: isOwnTarget ? t('pk.ownRecord') : target.player.nickname,
      avatar: target.player.avatar,
      value: target.value,
      testID: 'result-rival',
    },
  ];

  return (
    <Grid columnCount={2}>
      {sides.map(({ name, avatar, value, testID }, index) => (
        <Card key={testID} accessible tint={PLAYER_COLORS[index]} style={styles.side}>
          <Row gap="sm" justify="center">
            <AvatarThumbnail avatar={avatar} size={32} />
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </Row>
          <FittedText variant="hero" align="center" text={formatNumber(value)} testID={testID} />
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  side: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
