import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { ignoreRepeatedTaps } from '@/lib/ui/ignoreRepeatedTaps';

import { ListRow, type ListRowProps } from './ListRow';
import { Row } from './Row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** react-native-web reads `activeThumbColor` while the switch is on. */
const THUMB_COLORS = { thumbColor: COLORS.text, activeThumbColor: COLORS.text };

export function SwitchRow({ value, disabled, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={ignoreRepeatedTaps(() => onChange(!value))}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.label}>
        <ListRow {...rowProps} />
      </View>
      <Switch
        aria-label={rowProps.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: COLORS.borderStrong, true: COLORS.success }}
        style={styles.switch}
        {...THUMB_COLORS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Presses pass through to the target that covers the whole row.
  label: { flex: 1, pointerEvents: 'none' },
  switch: { alignSelf: 'center', height: 28 },
});
