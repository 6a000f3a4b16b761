import type { ReactElement } from 'react';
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
  onPress(): void;
  testID?: string;
}

export function Tile({ title, subtitle, tint, art, onPress, testID }: TileProps): ReactElement {
  return (
    <Card tint={tint} onPress={onPress} style={styles.tile} testID={testID}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      <View style={styles.footer}>
        <Artwork art={art} size={66} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingBottom: SPACING.sm, paddingHorizontal: 14, paddingTop: SPACING.md },
  title: { fontSize: 17, lineHeight: 22 },
  footer: { alignItems: 'flex-end', flexGrow: 1, justifyContent: 'flex-end', marginRight: -SPACING.xs },
});
