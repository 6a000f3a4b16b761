import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A `#rrggbb` hue for `icon`. */
  tint?: string;
  leading?: ReactNode;
  /** Secondary text at the row's end. */
  value?: string;
  /** Replaces the chevron. It must not hold a control when the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive = false,
  tint = isDestructive ? COLORS.danger : COLORS.text,
  leading,
  value,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.icon, { backgroundColor: applyOpacity(tint, 0.12) }]}>
          <Icon name={icon} size={18} color={tint} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color={COLORS.textPlaceholder} />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: 58, paddingVertical: 10 },
  icon: { alignItems: 'center', borderRadius: RADII.small, height: 36, justifyContent: 'center', width: 36 },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
