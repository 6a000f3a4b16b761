import { deleteApp } from 'firebase-admin/app';

import { createEmulatorApp } from '@/dev/createEmulatorApp';
import { DEV_PROJECT_ID } from '@/dev/firebaseSettings';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { createServerContext, type ServerContext } from '@/functions/context';

import { seedContent } from './seedContent';
import { seedSamplePlayers } from './seedSamplePlayers';
import { seedSampleTeams } from './seedSampleTeams';
import { seedTestLogins } from './seedTestLogins';

/** They run at every start, over the data of earlier runs, so each must be idempotent. */
const SEED_STEPS: ((context: ServerContext) => Promise<void>)[] = [
  seedTestLogins,
  seedContent,
  seedSamplePlayers,
  seedSampleTeams,
];

export async function seedBackend(): Promise<void> {
  const app = createEmulatorApp(DEV_PROJECT_ID);
  const context = createServerContext(app, createDevDependencies());
  try {
    for (const runStep of SEED_STEPS) await runStep(context);
  } finally {
    await deleteApp(app);
  }
}
