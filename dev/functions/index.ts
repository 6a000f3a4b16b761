import { join } from 'node:path';

import { onCall, onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { handleFakeStoreRequest } from '@/dev/billing/fakeStore';
import type { FakeStoreRequest } from '@/dev/billing/fakeStoreProtocol';
import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { createFakeMediaRemover } from '@/dev/media/createFakeMediaRemover';
import { createFunctions } from '@/functions/createFunctions';
import { SCHEDULED_JOBS } from '@/functions/scheduledJobs';

import { createDevDependencies } from './devDependencies';

// This runs as dev/functions/dist/index.js, where the constants of dev/paths.ts would be wrong.
const mediaRemover = createFakeMediaRemover(join(__dirname, '../../.data/media'));
const appFunctions = createFunctions(() => ({ ...createDevDependencies(), mediaRemover }));

/** Stands in for Cloud Scheduler, which the emulators lack. */
const runScheduledJobs = onRequest(async (_request, response) => {
  for (const name of Object.keys(SCHEDULED_JOBS)) {
    await (appFunctions[name] as ScheduleFunction).run({ scheduleTime: new Date().toISOString() });
  }
  response.json({ jobs: Object.keys(SCHEDULED_JOBS) });
});

/** Stands in for the servers of an app store. */
const fakeStore = onCall<FakeStoreRequest>(({ data }) =>
  handleFakeStoreRequest(getAdminFirestore(), data, Date.now()),
);

export const functions = { ...appFunctions, fakeStore, runScheduledJobs };
