import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.state} testID="loading-state">
      <ActivityIndicator aria-label={message ?? t('common.loading')} color={COLORS.accent} size="large" />
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.xxl,
  },
});
