import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ResultPhase } from '@/components/result/ResultPhase';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useActivityEnvironment } from '@/hooks/activity/useActivityEnvironment';
import { useOutdoorRun } from '@/hooks/running/useOutdoorRun';
import type { StepSource } from '@/lib/running/stepSource';

import { ActiveRun } from './ActiveRun';
import { RunIllustration } from './RunIllustration';

export function OutdoorRunFlow({
  stepSource,
  onRestart,
}: {
  stepSource: StepSource;
  onRestart(): void;
}): ReactElement {
  const { t } = useTranslation();
  const run = useOutdoorRun(stepSource);
  const phase = useStore(run.controller.snapshotStore, (snapshot) => snapshot.phase);
  const title = t('running.outdoorRun.title');
  useActivityEnvironment('portrait', t('running.outdoorRun.howTo'));

  if (phase === 'finished') {
    return (
      <ResultPhase
        controller={run.controller}
        title={title}
        primaryAction={{ label: t('activity.result.again'), onPress: onRestart }}
      />
    );
  }
  if (phase !== 'setup') return <ActiveRun run={run} needsScreenOn={!stepSource.countsInBackground} />;
  return (
    <Screen
      title={title}
      footer={<Button icon="play" label={t('running.outdoorRun.start')} onPress={run.startRun} />}
    >
      <View style={styles.introduction}>
        <RunIllustration activityId="outdoor-run" size={240} />
        <Text variant="heading" align="center">
          {t('running.outdoorRun.howTo')}
        </Text>
      </View>
      <Notice
        message={t(
          stepSource.countsInBackground
            ? 'running.outdoorRun.backgroundNote'
            : 'running.outdoorRun.foregroundNote',
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', flexGrow: 1, gap: SPACING.xl, justifyContent: 'center' },
});
