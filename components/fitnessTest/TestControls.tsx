import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { COLORS } from '@/constants/theme';
import { canRetake, getAdvanceLabelKey } from '@/core/activities/fitnessTest/selectors';
import type { FitnessTestState, TestCommand } from '@/core/activities/fitnessTest/types';
import { useSessionValue } from '@/hooks/activity/useSessionValue';
import type { SessionController } from '@/lib/session/sessionController';

export function TestControls({
  controller,
}: {
  controller: SessionController<FitnessTestState>;
}): ReactElement | null {
  const { t } = useTranslation();
  const isRunning = useSessionValue(controller, ({ phase }) => phase === 'running');
  const isRetakeEnabled = useSessionValue(controller, ({ state }) => canRetake(state));
  const advanceLabelKey = useSessionValue(controller, ({ state }) => getAdvanceLabelKey(state));
  if (!isRunning) return null;

  const renderButton = (name: TestCommand, labelKey: string): ReactElement => (
    <Button
      variant="secondary"
      size="small"
      label={t(labelKey)}
      style={styles.button}
      onPress={() => controller.dispatchInput({ type: 'command', name, value: 0 })}
    />
  );
  return (
    <Row justify={isRetakeEnabled ? 'space-between' : 'flex-end'}>
      {isRetakeEnabled && renderButton('retake', 'fitnessTest.controls.retake')}
      {renderButton('advance', advanceLabelKey)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: COLORS.scrim },
});
