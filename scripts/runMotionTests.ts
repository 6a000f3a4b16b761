import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const USAGE_EXIT_CODE = 2;

/** Runs every check on recorded movement, one at a time because the browser tests need real-time speed. */
function runMotionTests(directoryArgument: string | undefined): number {
  if (!directoryArgument) {
    console.error('Usage: npm run test:motion -- <data_directory>');
    return USAGE_EXIT_CODE;
  }
  // npm runs scripts in the project's root, and passes the caller's directory in INIT_CWD.
  const dataDirectory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const scorerPath = join(dataDirectory, 'scoreDetectors.mjs');
  if (!existsSync(scorerPath)) {
    console.error(`data_directory ${dataDirectory} does not contain scoreDetectors.mjs`);
    return USAGE_EXIT_CODE;
  }

  const commands = [
    ['node', scorerPath],
    ['vitest', 'run', '--config', 'vitest.motion.config.mts'],
    ['playwright', 'test', '--project', 'motion'],
  ];
  const env = { ...process.env, MOTION_DATA_DIRECTORY: dataDirectory };
  const failedCommands = commands.filter(([program, ...programArguments]) => {
    const { status, error } = spawnSync(program, programArguments, { stdio: 'inherit', env });
    if (error) throw error;
    return status !== 0;
  });
  for (const command of failedCommands) console.error(`Failed: ${command.join(' ')}`);
  return failedCommands.length > 0 ? 1 : 0;
}

process.exitCode = runMotionTests(process.argv[2]);
