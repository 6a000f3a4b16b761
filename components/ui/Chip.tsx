import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps): ReactElement {
  const color = isSelected ? 'textInverse' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="labelSmall" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={13} color={COLORS[color]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: LAYOUT.touchTarget, minWidth: LAYOUT.touchTarget },
  chip: {
    alignItems: 'center',
    backgroundColor: COLORS.card,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: COLORS.text, borderColor: COLORS.text },
});
