import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { CameraErrorView } from '@/components/activity/CameraErrorView';
import { CameraLoadingCard } from '@/components/activity/CameraLoadingCard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useCameraMonitor } from '@/hooks/activity/useCameraMonitor';
import { useOrientationLock } from '@/hooks/activity/useOrientationLock';
import { useScreenAwake } from '@/hooks/activity/useScreenAwake';
import { useScreenSize } from '@/hooks/ui/useScreenSize';
import type { CameraStatus, PoseSource } from '@/lib/camera/types';
import { setupOptionsStore, toggleCameraFacing } from '@/lib/session/setupOptions';

import { CameraFigures } from './CameraFigures';
import { SkeletonPreview } from './SkeletonPreview';

const LOADING_STATUS: CameraStatus = { state: 'loading', progress: 0 };

export function CameraCheck({ poseSource }: { poseSource: PoseSource }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const facing = useStore(setupOptionsStore, (options) => options.facing);
  const [status, setStatus] = useState(LOADING_STATUS);
  const { reading, getLiveReading } = useCameraMonitor(poseSource);
  const { width, height } = useScreenSize();
  const isLandscape = width > height;
  useOrientationLock(isFocused ? 'any' : 'portrait');
  useScreenAwake(isFocused);

  if (status.state === 'error') {
    return (
      <CameraErrorView
        title={t('camera.title')}
        reason={status.reason}
        onRetry={() => setStatus(LOADING_STATUS)}
      />
    );
  }
  return (
    <Screen
      title={t('camera.title')}
      headerRight={
        <IconButton
          icon="camera-reverse"
          label={t('activity.setup.switchCamera')}
          onPress={toggleCameraFacing}
        />
      }
      isScrollable={false}
      contentStyle={isLandscape && styles.landscape}
    >
      <SkeletonPreview
        aspectRatio={reading?.frame.aspectRatio ?? (isLandscape ? 4 / 3 : 3 / 4)}
        getPose={() => getLiveReading()?.frame.poses[0]}
      >
        {isFocused && (
          <poseSource.PreviewComponent
            facing={facing}
            playerCount={1}
            framing="full-body"
            onStatusChange={setStatus}
          />
        )}
      </SkeletonPreview>
      <ScrollView
        style={[styles.panel, isLandscape && styles.sidePanel]}
        contentContainerStyle={styles.figures}
      >
        {status.state === 'loading' ? (
          <CameraLoadingCard progress={status.progress} />
        ) : (
          <CameraFigures reading={reading} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row', maxWidth: 900 },
  panel: { flexGrow: 0 },
  sidePanel: { width: 280 },
  figures: { flexGrow: 1, gap: SPACING.md, justifyContent: 'center' },
});
