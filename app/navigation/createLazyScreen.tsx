import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { type ComponentType, useEffect, useRef } from 'react';
import { create } from 'zustand';

import { LoadingState } from '@/components/ui/LoadingState';
import { OfflineState } from '@/components/ui/OfflineState';
import { Screen } from '@/components/ui/Screen';
import { ApiError } from '@/core/api/errors';
import { type RetryingTask, startRetryingTask } from '@/lib/sync/startRetryingTask';

interface LoadState<Props> {
  LoadedScreen?: ComponentType<Props>;
  failure?: { error: unknown; needsConnection: boolean };
}

/** A download also fails while the browser still reports a connection. Expo names that error in release builds. */
function isDownloadFailure(error: unknown): boolean {
  return !onlineManager.isOnline() || (error instanceof Error && error.name === 'AsyncRequireError');
}

/** Unlike `React.lazy`, this retries a download that failed offline, and has no minimum fallback duration. */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const useLoadState = create<LoadState<Props>>(() => ({}));

  async function attemptLoad(): Promise<void> {
    try {
      useLoadState.setState({ LoadedScreen: await loadScreen() });
    } catch (error) {
      const needsConnection = isDownloadFailure(error);
      useLoadState.setState({ failure: { error, needsConnection } });
      if (needsConnection) throw new ApiError('needs-connection', 'Downloading the screen failed');
    }
  }

  return function LazyScreen(props) {
    const { LoadedScreen, failure } = useLoadState();
    const loadTask = useRef<RetryingTask>(undefined);

    useEffect(() => {
      if (LoadedScreen) return undefined;
      loadTask.current = startRetryingTask(attemptLoad);
      return loadTask.current.stop;
    }, [LoadedScreen]);

    if (LoadedScreen) return <LoadedScreen {...props} />;
    if (!failure) return <LoadingState />;
    if (!failure.needsConnection) throw failure.error;
    return (
      <Screen title={t('common.appName')}>
        <OfflineState onRetry={() => loadTask.current?.requestRun()} />
      </Screen>
    );
  };
}
