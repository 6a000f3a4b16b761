import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { CameraErrorReason } from '@/lib/camera/types';
import { openPermissionSettings } from '@/lib/device/openPermissionSettings';
import { toggleCameraFacing } from '@/lib/session/setupOptions';

interface CameraErrorViewProps {
  title: string;
  reason: CameraErrorReason;
  onRetry(): void;
  onBack?(): void;
}

export function CameraErrorView({ title, reason, onRetry, onBack }: CameraErrorViewProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    let hasLeftApp = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && hasLeftApp) onRetry();
      hasLeftApp ||= appState === 'background';
    });
    return () => subscription.remove();
  }, [onRetry]);

  function retryWithOtherCamera(): void {
    toggleCameraFacing();
    onRetry();
  }

  const footer = (
    <>
      {reason === 'denied' && (
        <Button label={t('activity.openSettings')} onPress={() => void openPermissionSettings()} />
      )}
      <Button
        label={t('common.retry')}
        variant={reason === 'denied' ? 'secondary' : 'primary'}
        onPress={onRetry}
      />
      {reason === 'absent' && (
        <Button label={t('activity.setup.switchCamera')} variant="secondary" onPress={retryWithOtherCamera} />
      )}
    </>
  );
  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      <EmptyState
        icon="videocam-off"
        title={t(`activity.cameraError.${reason}.title`)}
        message={t(`activity.cameraError.${reason}.message`)}
      />
    </Screen>
  );
}
