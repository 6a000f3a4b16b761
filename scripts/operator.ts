import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { findUserId, grantPeriod, revokeMembership } from './operator/membershipCommands';
import { mergeContentFiles } from './operator/mergeContentFiles';
import { parseCommand, USAGE } from './operator/parseCommand';
import { publishContent } from './operator/publishContent';
import { readContentFiles } from './operator/readContentFiles';

async function createApp(target) {
  if (target !== 'emulator') return initializeApp(target);
  const { createEmulatorApp } = await import('@/dev/createEmulatorApp').then((e) => {
    const t = 'default';
    return e[t] && typeof e[t] == 'object' && '__esModule' in e[t] ? e[t] : e;
  });
  const { DEV_PROJECT_ID } = await import('@/dev/firebaseSettings').then((e) => {
    const t = 'default';
    return e[t] && typeof e[t] == 'object' && '__esModule' in e[t] ? e[t] : e;
  });
  return createEmulatorApp(DEV_PROJECT_ID);
}

async function runProjectCommand(app, command) {
  const firestore = getFirestore(app);
  if (command.name === 'publish') {
    const changes = await publishContent(firestore, readContentFiles(command.path), command);
    const summary = command.isDryRun
      ? 'Valid; nothing was published.'
      : `Published to ${app.options.projectId}.`;
    return `${changes.join('\n') || 'No changes.'}
${summary}`;
  }
  const userId = await findUserId(getAuth(app), command.account);
  return command.name === 'grant'
    ? grantPeriod(firestore, userId, command.period, Date.now())
    : revokeMembership(firestore, userId, Date.now());
}

async function runOperator(args) {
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

runOperator(process.argv.slice(2)).then(console.log, (error) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
