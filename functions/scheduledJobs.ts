import { purgeDeletedAccounts } from './account/purgeDeletedAccounts';
import type { ServerContext } from './context';
import { recheckSubscriptions } from './membership/recheckSubscriptions';

interface ScheduledJob {
  /** In Cloud Scheduler's syntax. */
  schedule: string;
  /** Must be idempotent: a run that throws is retried. */
  runJob(context: ServerContext): Promise<void>;
}

export const SCHEDULED_JOBS = {
  purgeDeletedAccounts: { schedule: 'every 15 minutes', runJob: purgeDeletedAccounts },
  recheckSubscriptions: { schedule: 'every 15 minutes', runJob: recheckSubscriptions },
} satisfies Record<string, ScheduledJob>;
