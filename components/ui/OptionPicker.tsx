import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import type { OptionValue, SingleChoiceProps } from './types';

interface OptionPickerProps<Value extends OptionValue>
  extends SingleChoiceProps<Value>, Pick<ListRowProps, 'icon' | 'tint'> {
  /** The control that shows the selection and opens the sheet of options. */
  variant?: 'chip' | 'row';
}

export function OptionPicker<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  variant = 'chip',
  ...rowProps
}: OptionPickerProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      {variant === 'row' ? (
        <ListRow title={label} value={selectedLabel} onPress={() => setIsOpen(true)} {...rowProps} />
      ) : (
        <Chip
          label={selectedLabel ?? label}
          aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
          trailingIcon="caret-down"
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              >
                <ListRow
                  title={option.label}
                  subtitle={option.description}
                  trailing={
                    <Icon
                      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                      size={24}
                      color={isSelected ? COLORS.accent : COLORS.textPlaceholder}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
