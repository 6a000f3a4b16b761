import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LAYOUT, SPACING } from '@/constants/theme';
import type { SessionSettings } from '@/core/session/types';
import { formatMode } from '@/lib/session/formatSession';

export function ResultHeader({
  title,
  settings,
}: {
  title: string;
  settings: SessionSettings;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      <Text role="heading" variant="overline" align="center" numberOfLines={2} style={styles.title}>
        {[title, formatMode({ ...settings, activity: settings.activityId })].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACING.sm, paddingTop: SPACING.sm },
  title: { flex: 1, marginRight: LAYOUT.touchTarget + SPACING.sm },
});
