import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BADGE_OUTLINES, BADGE_TONES, createBadgeFrame } from '@/assets/art/badges/frames';
import { Artwork } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';

const FRAME_ART = createBadgeFrame(BADGE_OUTLINES.rosette, BADGE_TONES.gold);

export function LevelEmblem({ level, size }: { level: number; size: number }): ReactElement {
  const fontSize = size / (1 + String(level).length);
  return (
    <View aria-hidden style={[styles.emblem, { height: size, width: size }]}>
      <Artwork art={FRAME_ART} size={size} style={StyleSheet.absoluteFill} />
      <Text variant="hero" maxFontSizeMultiplier={1} style={{ fontSize }}>
        {level}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', justifyContent: 'center' } });
