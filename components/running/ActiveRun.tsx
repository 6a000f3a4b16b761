import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useScreenAwake } from '@/hooks/activity/useScreenAwake';
import type { OutdoorRun } from '@/hooks/running/useOutdoorRun';
import { useTouchLock } from '@/hooks/running/useTouchLock';
import { useUnloadGuard } from '@/hooks/ui/useUnloadGuard';

import { RunDashboard } from './RunDashboard';
import { UnlockButton } from './UnlockButton';

export function ActiveRun({ run, needsScreenOn }: { run: OutdoorRun; needsScreenOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { controller } = run;
  const phase = useStore(controller.snapshotStore, (snapshot) => snapshot.phase);
  const isPaused = phase === 'paused';
  const { isLocked, unlockScreen } = useTouchLock(needsScreenOn && phase === 'running');
  useScreenAwake(needsScreenOn && !isPaused);
  useUnloadGuard(true);
  usePreventRemove(true, () => {
    if (!isLocked) void run.pauseRun();
  });

  function renderControls(): ReactElement {
    if (isLocked) return <UnlockButton onUnlock={unlockScreen} />;
    if (!isPaused)
      return <Button icon="pause" label={t('activity.pause')} onPress={() => void run.pauseRun()} />;
    return (
      <Row>
        <Button
          icon="stop"
          variant="secondary"
          label={t('activity.finish')}
          style={styles.button}
          onPress={() => controller.dispatchInput({ type: 'finish' })}
        />
        <Button
          icon="play"
          label={t('activity.resume')}
          style={styles.button}
          onPress={() => void run.resumeRun()}
        />
      </Row>
    );
  }

  const runningNoteKey = needsScreenOn
    ? 'running.outdoorRun.keepOpenNote'
    : 'running.outdoorRun.backgroundNote';
  return (
    <Screen footer={renderControls()}>
      <RunDashboard controller={controller} />
      <Text variant="caption" align="center" style={styles.note}>
        {t(isPaused ? 'running.outdoorRun.pausedNote' : runningNoteKey)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  note: { minHeight: 36 },
});
