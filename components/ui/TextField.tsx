import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { COLORS, FONTS, LAYOUT, RADII, SPACING } from '@/constants/theme';

import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A unit shown after the value, such as "kg". */
  suffix?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="labelSmall" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          keyboardAppearance="dark"
          placeholderTextColor={COLORS.textPlaceholder}
          selectionColor={COLORS.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...props}
        />
        {suffix ? (
          <Text variant="labelSmall" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    alignItems: 'center',
    backgroundColor: COLORS.cardRaised,
    borderColor: COLORS.border,
    borderRadius: RADII.control,
    borderWidth: 1,
    flexDirection: 'row',
  },
  focused: { borderColor: COLORS.text },
  invalid: { borderColor: COLORS.accent },
  input: {
    color: COLORS.text,
    flex: 1,
    fontFamily: FONTS[500],
    fontSize: 16,
    minHeight: LAYOUT.buttonHeight - 2,
    minWidth: 0,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACING.lg,
  },
  suffix: { paddingRight: SPACING.lg },
});
