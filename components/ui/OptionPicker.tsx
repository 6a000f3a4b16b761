import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import type { OptionValue, SingleChoiceProps } from './types';

const ROW_COUNT_ABOVE_SELECTION = 3;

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
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSelection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - ROW_COUNT_ABOVE_SELECTION * layout.height);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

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
      <Sheet isVisible={isOpen} title={label} scrollViewRef={scrollViewRef} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onLayout={isSelected ? scrollToSelection : undefined}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              >
                <ListRow
                  title={option.label}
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
