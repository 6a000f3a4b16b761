import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle', color: COLORS.secondPlayer },
  success: { icon: 'checkmark-circle', color: COLORS.success },
  warning: { icon: 'warning', color: COLORS.warning },
  error: { icon: 'alert-circle', color: COLORS.danger },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
}

/** An inline message, such as the refusal of a form. */
export function Notice({ message, tone = 'info' }: NoticeProps): ReactElement {
  const { icon, color } = TONES[tone];

  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      gap="sm"
      style={[
        styles.notice,
        { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.3) },
      ]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color="text" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.control, borderWidth: 1, padding: SPACING.md },
  message: { flex: 1 },
});
