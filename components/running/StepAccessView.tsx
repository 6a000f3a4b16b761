import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { openPermissionSettings } from '@/lib/device/openPermissionSettings';

export function StepAccessView({
  access,
  onRetry,
}: {
  access: 'denied' | 'unavailable';
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDenied = access === 'denied';
  const footer = (
    <>
      {isDenied && (
        <Button label={t('activity.openSettings')} onPress={() => void openPermissionSettings()} />
      )}
      {isDenied && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant={isDenied ? 'plain' : 'primary'}
        label={t('running.outdoorRun.runInPlaceInstead')}
        onPress={() => navigation.dispatch(StackActions.replace('Activity', { activityId: 'run-in-place' }))}
      />
    </>
  );
  return (
    <Screen title={t('running.outdoorRun.title')} footer={footer}>
      <EmptyState
        icon="footsteps"
        title={t(`running.outdoorRun.${access}.title`)}
        message={t(`running.outdoorRun.${access}.message`)}
      />
    </Screen>
  );
}
