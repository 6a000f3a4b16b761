import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';

const HOLD_DURATION_MS = 1500;

/** Needs a long press, which a pocket rarely makes. A screen reader activates it directly. */
export function UnlockButton({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { t } = useTranslation();
  const [progress] = useState(() => new Animated.Value(0));
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });

  return (
    <Touchable
      aria-label={t('running.outdoorRun.unlock')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onUnlock}
      onPressIn={() =>
        Animated.timing(progress, {
          toValue: 1,
          duration: HOLD_DURATION_MS,
          easing: Easing.linear,
          useNativeDriver: false,
        }).start()
      }
      onPressOut={() => progress.setValue(0)}
      style={styles.button}
    >
      <Animated.View style={[styles.progress, { width }]} />
      <Icon name="lock-closed" size={20} color={COLORS.text} />
      <Text variant="label" selectable={false}>
        {t('running.outdoorRun.unlock')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: LAYOUT.buttonHeight,
    overflow: 'hidden',
  },
  progress: { backgroundColor: COLORS.accentStrong, bottom: 0, left: 0, position: 'absolute', top: 0 },
});
