import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';
import type { VectorArt } from '@/types/vectorArt';

import { Artwork } from './Artwork';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  art?: VectorArt;
  action?: Action;
  testID?: string;
}

export function EmptyState({ title, message, icon, art, action, testID }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state} testID={testID}>
      {art && <Artwork art={art} size={80} />}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={28} color={COLORS.textSecondary} />
        </View>
      )}
      <Text variant="label" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          label={action.label}
          onPress={() => action.onPress()}
          variant="secondary"
          size="small"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  icon: {
    alignItems: 'center',
    backgroundColor: COLORS.cardRaised,
    borderRadius: RADII.pill,
    height: 64,
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    width: 64,
  },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
