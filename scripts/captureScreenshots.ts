import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'boolean' } },
});
const [outputDirectory, ...specPaths] = positionals;

if (outputDirectory) {
  const env = {
    ...process.env,
    SCREENSHOT_DIRECTORY: resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    SCREENSHOT_VARIANTS: values.variants ? '1' : '',
  };
  process.exitCode =
    spawnSync('playwright', ['test', '--project=app', ...specPaths], { stdio: 'inherit', env }).status ?? 1;
} else {
  console.error('Usage: npm run screenshots -- <output_directory> [--variants] [spec files]');
  process.exitCode = 2;
}
