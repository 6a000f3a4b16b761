import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** A `#rrggbb` hue for the gradient and the border. */
  tint?: string;
  onPress?(): void;
}

export function Card({ tint, onPress, style, children, ...props }: CardProps): ReactElement {
  const cardStyle = [styles.card, tint !== undefined && { borderColor: applyOpacity(tint, 0.3) }, style];
  const content = (
    <>
      {tint !== undefined && (
        <LinearGradient
          colors={[applyOpacity(tint, 0.24), applyOpacity(tint, 0)]}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.7, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    gap: SPACING.sm,
    overflow: 'hidden',
    padding: SPACING.lg,
  },
});
