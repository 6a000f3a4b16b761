import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';
import { recordingStore } from '@/lib/recording/recordingStore';

/** A view above the scene, so it never appears in the video. */
export function RecordingBadge({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { top, right } = useSafeAreaInsets();
  const isRecording = useStore(recordingStore, (statuses) => statuses[sessionId]?.step === 'recording');
  if (!isRecording) return null;

  return (
    <View accessible role="img" aria-label={t('videos.badge.label')} style={[styles.badge, { top, right }]}>
      <View style={styles.dot} />
      <Text variant="overline" allowFontScaling={false} style={styles.text}>
        {t('videos.badge.text')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: COLORS.scrim,
    borderColor: COLORS.accent,
    borderRadius: RADII.pill,
    borderWidth: 2,
    height: LAYOUT.touchTarget,
    justifyContent: 'center',
    margin: SPACING.md,
    position: 'absolute',
    width: LAYOUT.touchTarget,
  },
  dot: { backgroundColor: COLORS.accent, borderRadius: RADII.pill, height: 13, width: 13 },
  text: { color: COLORS.text, letterSpacing: 0 },
});
