import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Easing, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { COLORS, CONFETTI_COLORS, SPACING } from '@/constants/theme';

import { LevelEmblem } from './LevelEmblem';

const ANIMATION_DURATION_MS = 2400;
const GOLDEN_ANGLE_DEG = 137.5;
const CONFETTI = Array.from({ length: 40 }, (_, index) => ({
  angleDeg: index * GOLDEN_ANGLE_DEG,
  distance: 60 + index * 6,
  color: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
}));

/** Needs no dismissal, because the player is out of reach of the screen. */
export function LevelUpCelebration({ level }: { level: number }): ReactElement {
  const { t } = useTranslation();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
    return () => progress.stopAnimation();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.9, 1], outputRange: [1, 1, 0] });
  const scale = progress.interpolate({ inputRange: [0, 0.35, 0.6, 1], outputRange: [0.3, 1.25, 1, 1] });
  return (
    <Card tint={COLORS.highlight} role="alert" style={styles.card} testID="level-up">
      <View style={styles.emblem}>
        {CONFETTI.map(({ angleDeg, distance, color }) => (
          <Animated.View
            key={angleDeg}
            style={[
              styles.confetti,
              {
                backgroundColor: color,
                opacity,
                transform: [
                  { rotate: `${angleDeg}deg` },
                  { translateX: Animated.multiply(progress, distance) },
                ],
              },
            ]}
          />
        ))}
        <Animated.View style={{ transform: [{ scale }] }}>
          <LevelEmblem level={level} size={60} />
        </Animated.View>
      </View>
      <View style={styles.text}>
        <Text variant="title" color="highlight">
          {t('progress.levelUp')}
        </Text>
        <Text variant="label">{t('progress.levelReached', { level })}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.sm,
  },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  confetti: { borderRadius: 2, height: 6, position: 'absolute', width: 12 },
  text: { flexShrink: 1 },
});
