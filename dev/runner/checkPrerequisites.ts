import { spawnSync } from 'node:child_process';

const PREREQUISITES = [
  { command: 'java', name: 'Java', advice: 'Install JDK 21 or newer; the Firestore emulator runs on it.' },
  {
    command: 'firebase',
    name: 'The Firebase CLI',
    advice: 'Install it with `npm install -g firebase-tools`.',
  },
];

/** Throws an error that names every missing program. */
export function checkPrerequisites(): void {
  const env = { ...process.env, NO_UPDATE_NOTIFIER: '1' };
  const errorMessages = PREREQUISITES.filter(
    ({ command }) => spawnSync(command, ['--version'], { env }).status !== 0,
  ).map(({ command, name, advice }) => `${name} is missing: \`${command} --version\` failed. ${advice}`);
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
}
