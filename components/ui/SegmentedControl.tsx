import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { OptionValue, SingleChoiceProps } from './types';

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="labelSmall" color={isSelected ? 'textInverse' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: COLORS.cardRaised,
    borderRadius: RADII.control,
    flexDirection: 'row',
    padding: 3,
  },
  segment: {
    borderRadius: RADII.control - 3,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: LAYOUT.touchTarget,
    minWidth: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
  selected: { backgroundColor: COLORS.text },
});
