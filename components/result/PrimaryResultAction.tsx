import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CONTROL_POSE_ART } from '@/assets/art/controlPose';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/types';
import { COLORS, SPACING } from '@/constants/theme';
import type { SessionController } from '@/lib/session/sessionController';

/** Result's main button, which the held control pose presses too. */
export function PrimaryResultAction({
  controller,
  action,
}: {
  controller: SessionController;
  action: Action;
}): ReactElement {
  const { t } = useTranslation();
  const progress = useStore(controller.snapshotStore, (snapshot) => snapshot.againProgress);
  const runAction = useEffectEvent(() => action.onPress());
  useEffect(() => {
    if (progress === 1) runAction();
  }, [progress]);

  const button = <Button label={action.label} onPress={() => action.onPress()} />;
  if (controller.session.definition.inputSource !== 'camera') return button;
  return (
    <Row>
      <ProgressRing
        label={t('activity.result.poseHint')}
        progress={progress}
        size={76}
        strokeWidth={9}
        color={COLORS.success}
      >
        <Artwork art={CONTROL_POSE_ART} size={44} />
      </ProgressRing>
      <View style={styles.action}>
        {button}
        <Text variant="caption" align="center">
          {t('activity.result.poseHint')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, gap: SPACING.xs },
});
