import { initializeApp } from 'firebase-admin/app';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { ENDPOINT_NAMES } from '@/core/api/endpoints';
import { SIGN_IN_ENDPOINTS } from '@/core/api/signInEndpoints';

import { createServerContext, type ServerContext } from './context';
import { createCallable } from './createCallable';
import type { ServerDependencies } from './dependencies';
import { SCHEDULED_JOBS } from './scheduledJobs';

const JOB_OPTIONS = { timeoutSeconds: 540, retryCount: 3, minBackoffSeconds: 60, maxInstances: 1 };

/**
 * Returns every deployable function by name. `createDependencies` runs at the first invocation,
 * because deployment parameters have no value while the CLI loads the code.
 */
export function createFunctions(
  createDependencies: () => ServerDependencies,
  signInSecrets: CallableOptions['secrets'] = [],
): Record<string, HttpsFunction> {
  let context: ServerContext | undefined;
  const getContext = (): ServerContext =>
    (context ??= createServerContext(initializeApp(), createDependencies()));

  const functions: Record<string, HttpsFunction> = {};
  for (const name of ENDPOINT_NAMES) {
    const secrets = name in SIGN_IN_ENDPOINTS ? signInSecrets : [];
    functions[name] = createCallable(name, { secrets }, getContext);
  }
  for (const [name, { schedule, runJob }] of Object.entries(SCHEDULED_JOBS)) {
    functions[name] = onSchedule({ ...JOB_OPTIONS, schedule }, () => runJob(getContext()));
  }
  return functions;
}
