import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ignoreRepeatedTaps } from '@/lib/ui/ignoreRepeatedTaps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Accepts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

/** The base of every control: a button role with the pressed and disabled states. */
export function Touchable({ style, isRepeatable, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={onPress && !isRepeatable ? ignoreRepeatedTaps(onPress) : onPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
