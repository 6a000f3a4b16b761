import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/types';
import { SPACING } from '@/constants/theme';

import { ControlPoseRing } from './ControlPoseRing';

/** Result's main button, beside the control pose that presses it in front of a camera. */
export function PrimaryResultAction({
  action,
  hasCamera,
}: {
  action: Action;
  hasCamera: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const button = <Button label={action.label} onPress={() => action.onPress()} />;
  if (!hasCamera) return button;
  return (
    <Row>
      <ControlPoseRing size={76} />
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
