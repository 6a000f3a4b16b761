import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

export function CameraLoadingCard({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="label" align="center">
        {t('activity.setup.loading')}
      </Text>
      <ProgressBar label={t('activity.setup.loading')} progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginVertical: 'auto', width: 260 },
});
