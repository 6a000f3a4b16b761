import { waitForDuration } from '@/lib/waitForDuration';

const POLL_INTERVAL_MS = 4;

/** Resolves to false when `timeoutMs` passes first. Skia's video has no events. */
export async function pollUntil(isDone: () => boolean, timeoutMs: number): Promise<boolean> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!isDone()) {
    if (performance.now() >= deadlineMs) return false;
    await waitForDuration(POLL_INTERVAL_MS);
  }
  return true;
}
