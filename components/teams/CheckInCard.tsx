import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { isApiError } from '@/core/api/errors';
import type { TeamDetails } from '@/core/teams/team';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useCheckIn } from '@/hooks/teams/useCheckIn';
import { describeApiError } from '@/lib/api/describeApiError';

export function CheckInCard({ team: { id, members } }: { team: TeamDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAuthUser()?.uid;
  const { mutate, isPending, error } = useCheckIn(id);
  const streakDays = members.find((member) => member.userId === userId)?.streakDays ?? 0;
  const hasCheckedIn = streakDays > 0;
  const checkInCount = members.filter((member) => member.streakDays > 0).length;

  return (
    <Card tint={hasCheckedIn ? COLORS.success : undefined} testID="check-in-card">
      <Row gap="lg">
        <ProgressRing
          label={t('teams.checkIn.title')}
          progress={checkInCount / members.length}
          size={88}
          strokeWidth={9}
          color={COLORS.success}
        >
          <Text variant="label" testID="check-in-count">{`${checkInCount}/${members.length}`}</Text>
        </ProgressRing>
        <View style={styles.summary}>
          <Text variant="overline">{t('teams.checkIn.title')}</Text>
          <Text variant="heading" aria-live="polite">
            {t(hasCheckedIn ? 'teams.checkIn.doneTitle' : 'teams.checkIn.dueTitle')}
          </Text>
          <Text variant="caption">
            {hasCheckedIn ? t('teams.checkIn.doneHint', { value: streakDays }) : t('teams.checkIn.dueHint')}
          </Text>
        </View>
      </Row>
      {/* It stays enabled, because only the server knows whether the next day has begun. */}
      <Button
        label={t('teams.checkIn.submit')}
        variant={hasCheckedIn ? 'secondary' : 'primary'}
        icon={hasCheckedIn ? 'checkmark-circle' : undefined}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {error && <Notice tone="warning" message={describeApiError(error, 'teams')} />}
      {isApiError(error, 'session-required') && (
        <Button
          label={t('teams.checkIn.play')}
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
