import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BADGE_OUTLINES, BADGE_TONES, createBadgeFrame } from '@/assets/art/badges/frames';
import { Artwork } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';

const EMBLEM_SIZE = 88;
const FRAME_ART = createBadgeFrame(BADGE_OUTLINES.rosette, BADGE_TONES.gold);

export function LevelEmblem({ level }: { level: number }): ReactElement {
  return (
    <View aria-hidden style={styles.emblem}>
      <Artwork art={FRAME_ART} size={EMBLEM_SIZE} style={StyleSheet.absoluteFill} />
      <Text variant={level < 10 ? 'hero' : 'title'} maxFontSizeMultiplier={1}>
        {level}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', height: EMBLEM_SIZE, justifyContent: 'center', width: EMBLEM_SIZE },
});
