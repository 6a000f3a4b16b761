import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { OptionValue, SingleChoiceProps } from './types';

interface ChipRowProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** Other controls that scroll with the chips, such as an `OptionPicker`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ChipRow<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  leading,
  trailing,
}: ChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {leading}
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {trailing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
