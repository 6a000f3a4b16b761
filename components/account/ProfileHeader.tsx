import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarThumbnail } from '@/components/avatar/AvatarThumbnail';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING, TINTS } from '@/constants/theme';
import { useAppearance } from '@/hooks/activity/useAppearance';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useProfile } from '@/hooks/profile/useProfile';
import { useLevelProgress } from '@/hooks/progress/useLevelProgress';
import { formatNumber } from '@/lib/format';

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useProfile();
  const appearance = useAppearance();
  const user = useAuthUser();
  const progress = useLevelProgress().data;

  return (
    <Card tint={TINTS.red}>
      <Row gap="lg">
        <AvatarThumbnail {...appearance} size={64} />
        <View style={styles.names}>
          <Text variant="number" numberOfLines={2}>
            {nickname}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {user?.email ?? user?.phoneNumber}
          </Text>
        </View>
      </Row>
      {progress && (
        <>
          <Row justify="space-between" style={styles.level}>
            <Text variant="label">{t('common.level', { level: progress.level })}</Text>
            <Text variant="labelSmall" color="textSecondary">
              {t('account.xpProgress', {
                xp: formatNumber(progress.xp),
                remaining: progress.nextLevelXp - progress.xp,
              })}
            </Text>
          </Row>
          <ProgressBar
            label={t('account.levelProgress')}
            progress={progress.fraction}
            color={COLORS.success}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  level: { marginTop: SPACING.sm },
});
