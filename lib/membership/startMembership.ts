import { replaceEqualDeep } from '@tanstack/react-query';

import { getNextCheckMs } from '@/core/membership/getNextCheckMs';
import { hasActiveMembership } from '@/core/membership/hasActiveMembership';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { retryUploads } from '@/lib/db/recordStore';
import { type RetryingTask, startRetryingTask } from '@/lib/sync/startRetryingTask';

import { membershipStore, NO_MEMBERSHIP } from './membershipStore';
import { readMembership } from './storedMembership';
import { syncMembership } from './syncMembership';

let syncTask: RetryingTask | undefined;

export function requestMembershipSync(): void {
  syncTask?.requestRun();
}

/** Publishes the cached membership, then keeps it synced and follows its expiry until stopped. */
export async function startMembership(database: AccountDatabase): Promise<() => void> {
  let isStopped = false;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;

  async function publishMembership(): Promise<void> {
    const stored = await database.read(readMembership);
    if (isStopped) return;
    const nowMs = Date.now();
    const membership = { ...stored, isActive: hasActiveMembership(stored.entitlement, nowMs) };
    membershipStore.setState((previous) => replaceEqualDeep(previous, membership));

    clearTimeout(checkTimer);
    const nextCheckMs = stored.entitlement && getNextCheckMs(stored.entitlement, nowMs);
    if (nextCheckMs !== null) checkTimer = setTimeout(requestMembershipSync, nextCheckMs - nowMs);
  }

  await publishMembership();
  const task = startRetryingTask(async () => {
    // Expiry takes effect without a connection too.
    await publishMembership();
    await syncMembership(database);
  });
  syncTask = task;
  const unsubscribeFromWrites = database.subscribeToWrites((kind) => {
    if (kind === 'refresh') void publishMembership();
  });
  const unsubscribeFromStore = membershipStore.subscribe(({ isActive }, previous) => {
    if (isActive && !previous.isActive) void retryUploads(database);
  });

  return () => {
    isStopped = true;
    task.stop();
    clearTimeout(checkTimer);
    unsubscribeFromWrites();
    unsubscribeFromStore();
    membershipStore.setState(NO_MEMBERSHIP);
  };
}
