import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: 'text',
  accent: 'danger',
  success: 'success',
  warning: 'warning',
  gold: 'highlight',
  info: 'secondPlayer',
} as const;

export type PillTone = keyof typeof TONE_COLORS;

interface PillProps {
  label: string;
  tone?: PillTone;
  icon?: IconName;
  /** `small` is a badge for rows and tiles. */
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, size = 'regular', style }: PillProps): ReactElement {
  const color = TONE_COLORS[tone];
  const surface = {
    backgroundColor: applyOpacity(COLORS[color], tone === 'neutral' ? 0.07 : 0.12),
    borderColor: applyOpacity(COLORS[color], tone === 'neutral' ? 0.16 : 0.5),
  };

  return (
    <View style={[styles.pill, styles[size], surface, style]}>
      {icon && <Icon name={icon} size={size === 'small' ? 11 : 14} color={COLORS[color]} />}
      <Text
        variant="labelSmall"
        color={color}
        numberOfLines={1}
        style={[styles.label, size === 'small' && styles.smallLabel]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  regular: { paddingHorizontal: SPACING.md, paddingVertical: 7 },
  small: { paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 11, lineHeight: 16 },
});
