import { type App, deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { findUserId, grantPeriod, revokeMembership } from './operator/membershipCommands';
import { mergeContentFiles } from './operator/mergeContentFiles';
import { parseCommand, type ProjectCommand, type ProjectTarget, USAGE } from './operator/parseCommand';
import { publishContent } from './operator/publishContent';
import { readContentFiles } from './operator/readContentFiles';

/** dev/ loads only for the emulator, so the command works in a checkout without it. */
async function createApp(target: ProjectTarget): Promise<App> {
  if (target !== 'emulator') return initializeApp(target);
  const { createEmulatorApp } = await import('@/dev/createEmulatorApp');
  const { DEV_PROJECT_ID } = await import('@/dev/firebaseSettings');
  return createEmulatorApp(DEV_PROJECT_ID);
}

async function runProjectCommand(app: App, command: ProjectCommand): Promise<string> {
  const firestore = getFirestore(app);
  if (command.name === 'publish') {
    const changes = await publishContent(firestore, readContentFiles(command.path), command);
    const summary = command.isDryRun
      ? 'Valid; nothing was published.'
      : `Published to ${app.options.projectId}.`;
    return `${changes.join('\n') || 'No changes.'}\n${summary}`;
  }
  const userId = await findUserId(getAuth(app), command.account);
  return command.name === 'grant'
    ? grantPeriod(firestore, userId, command.period, Date.now())
    : revokeMembership(firestore, userId, Date.now());
}

async function runOperator(args: string[]): Promise<string> {
  const command = parseCommand(args);
  if (command.name === 'help') return USAGE;
  if (command.name === 'validate') {
    const files = readContentFiles(command.path);
    mergeContentFiles({}, files);
    return files.map(({ type, entries }) => `${type}: ${entries.length} valid`).join('\n');
  }
  const app = await createApp(command.target);
  return runProjectCommand(app, command).finally(() => deleteApp(app));
}

runOperator(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
