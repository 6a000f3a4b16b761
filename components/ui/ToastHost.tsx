import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';
import type { ToastTone } from '@/lib/ui/toast';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

function createToastRenderer(icon: IconName, color: string): ToastConfig[string] {
  return function renderToast({ text1, isVisible }) {
    return isVisible ? (
      <Row role="status" gap="sm" style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text variant="labelSmall" style={styles.message}>
          {text1}
        </Text>
      </Row>
    ) : null;
  };
}

const TOAST_CONFIG: Record<ToastTone, ToastConfig[string]> = {
  success: createToastRenderer('checkmark-circle', COLORS.success),
  error: createToastRenderer('alert-circle', COLORS.danger),
  info: createToastRenderer('information-circle', COLORS.secondPlayer),
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.md} />;
}

const styles = StyleSheet.create({
  toast: {
    backgroundColor: COLORS.cardRaised,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${COLORS.scrim}`,
    // Leaves the header's buttons uncovered.
    marginHorizontal: LAYOUT.gutter + LAYOUT.touchTarget,
    maxWidth: LAYOUT.maxContentWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  message: { flexShrink: 1 },
});
