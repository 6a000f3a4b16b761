import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.state} testID="loading-state">
      <ActivityIndicator aria-label={t('common.loading')} color={COLORS.accent} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xxl,
  },
});
