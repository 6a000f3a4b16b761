import Papa from 'papaparse';

import { RECORD_TYPE_NAMES, RECORD_TYPES, type RecordOf, type RecordType } from '@/core/sync/recordTypes';
import { getLocalDate } from '@/core/time/localDate';
import type { SqlExecutor } from '@/lib/db/accountDatabase';
import { readProfile } from '@/lib/db/profileStore';
import { readRecords } from '@/lib/db/recordQueries';

import type { ExportFile } from './types';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Text that a spreadsheet would evaluate, in ASCII or full-width form. */
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

const CSV_COLUMNS = {
  session: [
    'localDate',
    'startedAt',
    'activity',
    'mode',
    'target',
    'variant',
    'players',
    'durationSec',
    'count',
    'score',
    'calories',
    'maxCombo',
    'missCount',
    'id',
  ],
  weight: ['date', 'weightKg', 'id'],
  meal: ['date', 'name', 'kcal', 'id'],
} satisfies { [Type in RecordType]?: (keyof RecordOf<Type>)[] };

type CsvRecordType = keyof typeof CSV_COLUMNS;
export type ExportScope = 'everything' | CsvRecordType;

export const EXPORT_SCOPES = ['everything', ...Object.keys(CSV_COLUMNS)] as ExportScope[];

async function createJson(executor: SqlExecutor, now: Date): Promise<string> {
  const content: Record<string, unknown> = {
    exportedAt: now.toISOString(),
    profile: await readProfile(executor),
  };
  for (const type of RECORD_TYPE_NAMES)
    content[RECORD_TYPES[type].collection] = await readRecords(executor, type);
  return JSON.stringify(content);
}

async function createCsv(executor: SqlExecutor, type: CsvRecordType): Promise<string> {
  const table = { fields: CSV_COLUMNS[type], data: await readRecords(executor, type) };
  // Quotes keep text in one cell where the spreadsheet's locale separates at semicolons.
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN, quotes: (value) => typeof value === 'string' })
  );
}

export async function createExport(
  executor: SqlExecutor,
  scope: ExportScope,
  now: Date,
): Promise<ExportFile> {
  const date = getLocalDate(now);
  if (scope === 'everything') {
    return {
      name: `hopcade-${date}.json`,
      mimeType: 'application/json',
      text: await createJson(executor, now),
    };
  }
  const name = `hopcade-${RECORD_TYPES[scope].collection}-${date}.csv`;
  return { name, mimeType: 'text/csv', text: await createCsv(executor, scope) };
}
