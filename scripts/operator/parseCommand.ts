import { parseArgs } from 'node:util';

import { MEMBERSHIP_PERIODS, type MembershipPeriod } from '@/core/membership/entitlement';

export const USAGE = `Usage: npm run operator -- <command> (--project <id> | --emulator)

  publish <file or directory> [--dry-run]   Validate content, show the changes and publish them
  grant <account id or e-mail> --period <${MEMBERSHIP_PERIODS.join('|')}>
  revoke <account id or e-mail>

--dry-run writes nothing, and needs no project. --emulator selects the backend of npm run dev.`;

const OPTIONS = {
  project: { type: 'string' },
  emulator: { type: 'boolean', default: false },
  'dry-run': { type: 'boolean', default: false },
  period: { type: 'string' },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

export type ProjectTarget = { projectId: string } | 'emulator';

export type ProjectCommand = { target: ProjectTarget } & (
  | { name: 'publish'; path: string; isDryRun: boolean }
  | { name: 'grant'; account: string; period: MembershipPeriod }
  | { name: 'revoke'; account: string }
);

type Command = ProjectCommand | { name: 'validate'; path: string } | { name: 'help' };

export function parseCommand(args: string[]): Command {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { project: projectId, emulator: isEmulator, 'dry-run': isDryRun } = values;
  const [name, operand] = positionals;
  if (values.help) return { name: 'help' };
  if (positionals.length !== 2 || !['publish', 'grant', 'revoke'].includes(name)) throw new Error(USAGE);
  if (isDryRun && name !== 'publish') throw new Error('--dry-run applies only to publish');
  if (values.period !== undefined && name !== 'grant') throw new Error('--period applies only to grant');
  if (isDryRun && !projectId && !isEmulator) return { name: 'validate', path: operand };

  if (Boolean(projectId) === isEmulator) throw new Error(`${name} needs either --project <id> or --emulator`);
  const target = projectId ? { projectId } : 'emulator';
  if (name === 'publish') return { name, path: operand, isDryRun, target };
  if (name === 'revoke') return { name, account: operand, target };
  const period = MEMBERSHIP_PERIODS.find((value) => value === values.period?.toLowerCase());
  if (!period) throw new Error(`grant needs --period with one of ${MEMBERSHIP_PERIODS.join(', ')}`);
  return { name: 'grant', account: operand, period, target };
}
