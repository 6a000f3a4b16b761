import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';

/** For a landscape stage in a portrait window: browsers and some tablets ignore the orientation lock. */
export function RotateHint({ top }: { top: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center" style={[styles.hint, { top }]}>
      <Icon name="phone-landscape-outline" size={28} color={COLORS.warning} />
      <Text variant="heading" color="warning" style={styles.text}>
        {t('activity.rotateHint')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { backgroundColor: COLORS.scrim, left: 0, padding: SPACING.sm, position: 'absolute', right: 0 },
  text: { flexShrink: 1 },
});
