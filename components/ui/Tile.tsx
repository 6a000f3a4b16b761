import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { VectorArt } from '@/types/vectorArt';

import { Artwork } from './Artwork';
import { Card } from './Card';
import { Text } from './Text';

interface TileProps {
  title: string;
  subtitle?: string;
  /** One of `TINTS`. */
  tint: string;
  art: VectorArt;
  /** Shown in the bottom left corner, such as a small `Pill`. */
  badge?: ReactNode;
  onPress(): void;
  testID?: string;
}

export function Tile({ title, subtitle, tint, art, badge, onPress, testID }: TileProps): ReactElement {
  return (
    <Card tint={tint} onPress={onPress} style={styles.tile} testID={testID}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      <View style={styles.footer}>
        <View style={styles.badge}>{badge}</View>
        <Artwork art={art} size={66} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingBottom: SPACING.sm, paddingHorizontal: 14, paddingTop: SPACING.md },
  title: { fontSize: 17, lineHeight: 22 },
  footer: { alignItems: 'flex-end', flexDirection: 'row', flexGrow: 1, marginRight: -SPACING.xs },
  badge: { alignItems: 'flex-start', flex: 1, paddingBottom: SPACING.xs },
});
