import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Row({ gap = 'md', align = 'center', justify, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[{ flexDirection: 'row', gap: SPACING[gap], alignItems: align, justifyContent: justify }, style]}
      {...props}
    />
  );
}
