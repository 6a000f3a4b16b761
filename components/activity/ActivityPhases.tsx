import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ResultPhase } from '@/components/result/ResultPhase';
import { RecordingBadge } from '@/components/videos/RecordingBadge';
import { COLORS } from '@/constants/theme';
import { getOrientation } from '@/core/session/stage';
import { useActivityEnvironment } from '@/hooks/activity/useActivityEnvironment';
import { useScreenAwake } from '@/hooks/activity/useScreenAwake';
import { useSessionController } from '@/hooks/activity/useSessionController';
import { useSessionRecording } from '@/hooks/videos/useSessionRecording';
import type { CameraStatus } from '@/lib/camera/types';
import type { LoadedActivity } from '@/lib/session/loadActivity';
import { NO_INSETS } from '@/overlays/viewport';

import { ActivityStage } from './ActivityStage';
import { CameraErrorView } from './CameraErrorView';
import { SessionControls } from './SessionControls';
import { SetupControls } from './SetupControls';
import type { ActivityFlowProps } from './types';

const LOADING_STATUS: CameraStatus = { state: 'loading', progress: 0 };

export function ActivityPhases({
  activity,
  ...props
}: Omit<ActivityFlowProps, 'activityId'> & { activity: LoadedActivity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { controller, restartSession, changeChoices } = useSessionController(activity, props);
  const phase = useStore(controller.snapshotStore, (snapshot) => snapshot.phase);
  const isIdle = useStore(controller.snapshotStore, (snapshot) => snapshot.isIdle);
  const [cameraStatus, setCameraStatus] = useState(LOADING_STATUS);
  const [panelInsets, setPanelInsets] = useState(NO_INSETS);
  const { definition } = activity;
  const title = props.title ?? t(`${definition.textKey}.title`);
  const orientation = isFocused
    ? getOrientation(definition, controller.session.settings.playerMode)
    : 'portrait';
  useActivityEnvironment(orientation, t(`${definition.textKey}.howTo`));
  useSessionRecording(activity, controller);
  useScreenAwake(isFocused && !isIdle, phase);

  function handleCameraStatus(status: CameraStatus): void {
    setCameraStatus(status);
    if (status.state === 'error') controller.dispatchInput({ type: 'pause', reason: 'bodyLost' });
  }

  function renderControls(): ReactElement {
    if (phase === 'finished') {
      const primaryAction = props.primaryAction ?? {
        label: t('activity.result.again'),
        onPress: restartSession,
      };
      return <ResultPhase {...props} controller={controller} title={title} primaryAction={primaryAction} />;
    }
    if (cameraStatus.state === 'error') {
      return (
        <CameraErrorView
          title={title}
          reason={cameraStatus.reason}
          onRetry={() => setCameraStatus(LOADING_STATUS)}
          onBack={() =>
            phase === 'setup' ? navigation.goBack() : controller.dispatchInput({ type: 'finish' })
          }
        />
      );
    }
    if (phase !== 'setup') {
      return (
        <SessionControls
          controller={controller}
          isPaused={phase === 'paused'}
          extraButton={props.renderSessionButton?.(controller)}
        />
      );
    }
    return (
      <SetupControls
        controller={controller}
        title={title}
        cameraStatus={cameraStatus}
        fixedSettings={props.fixedSettings ?? {}}
        content={props.renderSetupContent?.(controller)}
        onChange={changeChoices}
        onPanelLayout={setPanelInsets}
      />
    );
  }

  return (
    <View style={styles.root} testID={`activity-${phase}`}>
      {isFocused && cameraStatus.state !== 'error' && (
        <ActivityStage
          activity={activity}
          controller={controller}
          reservedInsets={phase === 'setup' ? panelInsets : NO_INSETS}
          onCameraStatusChange={handleCameraStatus}
        />
      )}
      {props.renderSessionLayer?.(controller)}
      {renderControls()}
      {phase !== 'paused' && <RecordingBadge sessionId={controller.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: COLORS.background, flex: 1, overflow: 'hidden' },
});
