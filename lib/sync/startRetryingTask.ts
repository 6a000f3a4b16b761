import { focusManager, onlineManager } from '@tanstack/react-query';

import { isApiError } from '@/core/api/errors';

const INITIAL_DELAY_MS = 1000;
/** A connection can return without a network event. This plus one request timeout stays under 30 s. */
const MAX_OFFLINE_DELAY_MS = 10_000;
const MAX_SERVER_FAULT_DELAY_MS = 300_000;

export interface RetryingTask {
  /** Runs the task now, or once more after the run in progress. */
  requestRun(): void;
  stop(): void;
}

function getRetryDelayMs(error: unknown, failureCount: number): number {
  const maxDelayMs = isApiError(error, 'needs-connection') ? MAX_OFFLINE_DELAY_MS : MAX_SERVER_FAULT_DELAY_MS;
  const jitterFactor = 1 - Math.random() / 4;
  return Math.min(maxDelayMs, INITIAL_DELAY_MS * 2 ** failureCount) * jitterFactor;
}

/** Runs `task` now, on reconnection, on foregrounding, and with exponential backoff after it rejects. */
export function startRetryingTask(task: () => Promise<void>): RetryingTask {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRequests(): Promise<void> {
    isRunning = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        if (!isStopped) retryTimer = setTimeout(requestRun, getRetryDelayMs(error, failureCount++));
      }
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning) void runRequests();
  }

  const unsubscribers = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => {
      if (!isActive) return;
      // The first request on a new network often fails, and must not wait out the old backoff.
      failureCount = 0;
      requestRun();
    }),
  );
  requestRun();
  return {
    requestRun,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
