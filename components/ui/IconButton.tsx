import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, LAYOUT, RADII } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `overlay` is for use over the camera image. */
  variant?: 'filled' | 'plain' | 'overlay' | 'primary';
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: LAYOUT.touchTarget,
    justifyContent: 'center',
    width: LAYOUT.touchTarget,
  },
  filled: { backgroundColor: COLORS.cardRaised, borderColor: COLORS.border, borderWidth: 1 },
  overlay: { backgroundColor: COLORS.scrim, borderColor: COLORS.borderStrong, borderWidth: 1 },
  primary: { backgroundColor: COLORS.accentStrong },
  plain: {},
});
