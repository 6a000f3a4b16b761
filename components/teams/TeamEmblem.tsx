import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { applyOpacity, TINTS } from '@/constants/theme';

const ICON_NAMES: IconName[] = [
  'flame',
  'flash',
  'paw',
  'rocket',
  'planet',
  'shield',
  'star',
  'leaf',
  'diamond',
  'sunny',
  'moon',
];
const HUES = Object.values(TINTS);

/** The icon and hue derive from the hexadecimal `teamId`, so they survive a rename. */
export function TeamEmblem({ teamId, size }: { teamId: string; size: number }): ReactElement {
  const key = Number.parseInt(teamId.slice(0, 6), 16);
  const hue = HUES[key % HUES.length];
  const surface = { backgroundColor: applyOpacity(hue, 0.16), borderColor: applyOpacity(hue, 0.4) };

  return (
    <View style={[styles.emblem, surface, { borderRadius: size * 0.3, height: size, width: size }]}>
      <Icon name={ICON_NAMES[key % ICON_NAMES.length]} size={size / 2} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', borderWidth: 1, justifyContent: 'center' },
});
