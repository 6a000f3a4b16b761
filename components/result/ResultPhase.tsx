import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ActivityFlowProps } from '@/components/activity/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Action } from '@/components/ui/types';
import { getServices } from '@/lib/services';
import type { SessionController } from '@/lib/session/sessionController';
import { requestConfirmation } from '@/lib/ui/confirmation';

import { HeldPoseAction } from './HeldPoseAction';
import { PrimaryResultAction } from './PrimaryResultAction';
import { ResultActions } from './ResultActions';
import { ResultFigures } from './ResultFigures';
import { ResultHeader } from './ResultHeader';
import { ResultLayout } from './ResultLayout';
import { ResultSummary } from './ResultSummary';

interface ResultPhaseProps extends Pick<
  ActivityFlowProps,
  'renderResultHeadline' | 'renderResultSection' | 'renderResultDetails'
> {
  controller: SessionController;
  title: string;
  primaryAction: Action;
}

export function ResultPhase({ controller, title, primaryAction, ...props }: ResultPhaseProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ending = useStore(controller.endingStore) ?? { status: 'saving' };
  const canContinue = ending.status === 'saved' || ending.status === 'discarded';

  // The download waits for the first result, so that it slows neither Home nor the first session.
  useEffect(() => void getServices().cacheAppFiles().catch(console.warn), []);

  usePreventRemove(ending.status === 'failed', async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('activity.result.saveFailedTitle'),
      message: t('activity.result.leaveUnsaved'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    void controller.discardRecord();
    navigation.dispatch(data.action);
  });

  const summary = (
    <>
      <ResultHeader title={title} settings={controller.session.settings} />
      {ending.status === 'saving' && <LoadingState />}
      {ending.status === 'discarded' && (
        <EmptyState
          icon="body"
          title={t('activity.result.emptyTitle')}
          message={t('activity.result.emptyMessage')}
        />
      )}
      {ending.status === 'failed' && (
        <EmptyState
          icon="warning"
          title={t('activity.result.saveFailedTitle')}
          message={t('activity.result.saveFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => void controller.saveRecord() }}
        />
      )}
      {ending.status === 'saved' && (
        <ResultSummary {...ending} headline={props.renderResultHeadline?.(ending.record, ending.outcome)} />
      )}
    </>
  );
  const figures = ending.status === 'saved' && (
    <ResultFigures
      {...ending}
      section={props.renderResultSection?.(ending.record)}
      details={props.renderResultDetails?.(ending.record)}
    />
  );
  const actions = canContinue && (
    <>
      <PrimaryResultAction
        action={primaryAction}
        hasCamera={controller.session.definition.inputSource === 'camera'}
      />
      {ending.status === 'saved' && <ResultActions record={ending.record} />}
    </>
  );
  return (
    <>
      <ResultLayout summary={summary} figures={figures} actions={actions} />
      {canContinue && <HeldPoseAction controller={controller} action={primaryAction} />}
    </>
  );
}
