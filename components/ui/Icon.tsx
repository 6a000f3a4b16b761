import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { COLORS } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = COLORS.text }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
