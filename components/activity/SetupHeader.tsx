import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { START_HOLD_DURATION_MS } from '@/hooks/activity/useSessionController';
import type { SessionController } from '@/lib/session/sessionController';
import { toggleCameraFacing } from '@/lib/session/setupOptions';

export function SetupHeader({
  title,
  controller,
}: {
  title: string;
  controller: SessionController;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function switchCamera(): void {
    controller.dispatchInput({ type: 'holdStart', durationMs: START_HOLD_DURATION_MS });
    toggleCameraFacing();
  }

  return (
    <Row justify="space-between" style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        variant="overlay"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
      </View>
      <IconButton
        icon="camera-reverse"
        label={t('activity.setup.switchCamera')}
        variant="overlay"
        onPress={switchCamera}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.md },
  title: {
    backgroundColor: COLORS.scrim,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
});
