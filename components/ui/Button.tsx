import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, COLORS, type ColorName, LAYOUT, RADII, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'text',
  secondary: 'text',
  danger: 'danger',
  plain: 'textSecondary',
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={COLORS[color]} />}
      <Text
        variant={size === 'small' ? 'labelSmall' : 'label'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: LAYOUT.buttonHeight },
  small: { minHeight: LAYOUT.touchTarget },
  primary: { backgroundColor: COLORS.accentStrong },
  secondary: { backgroundColor: COLORS.cardRaised, borderColor: COLORS.border, borderWidth: 1 },
  danger: {
    backgroundColor: applyOpacity(COLORS.accent, 0.1),
    borderColor: applyOpacity(COLORS.accent, 0.4),
    borderWidth: 1,
  },
  plain: { minHeight: LAYOUT.touchTarget },
});
