import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getLocalDate } from '@/core/time/localDate';

const DATE_CHECK_INTERVAL_MS = 30_000;

function subscribeToDate(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, DATE_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromFocus();
  };
}

/** Returns the local date as YYYY-MM-DD, and follows midnight and time zone changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, () => getLocalDate(Date.now()));
}
