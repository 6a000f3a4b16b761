import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ActivityId } from '@/core/activities/ids';
import type { Measurement, SessionMode } from '@/core/schemas/session';
import type { RecordOf, RecordType } from '@/core/sync/recordTypes';

/** A `rejected` record stays on the device, and is uploaded again at the next start. */
export type SyncState = 'pending' | 'synced' | 'rejected';

/** Every synced record. Its pending rows are the upload queue. */
export const records = sqliteTable(
  'records',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    /** Null in a tombstone. */
    sortKey: text(),
    /** Increases with each of this device's edits of the record. */
    revision: integer().notNull(),
    syncState: text().$type<SyncState>().notNull(),
    rejectionCode: text(),
    /** Null in a tombstone. */
    data: text({ mode: 'json' }).$type<RecordOf<RecordType>>(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('recordsBySortKey').on(table.type, table.sortKey),
    index('recordsBySyncState').on(table.syncState),
  ],
);

/** One row per session record. Rows are inserted and deleted, never updated: triggers keep the totals. */
export const sessionSummaries = sqliteTable(
  'sessionSummaries',
  {
    id: text().primaryKey(),
    activity: text().$type<ActivityId>().notNull(),
    mode: text().$type<SessionMode>().notNull(),
    target: integer().notNull(),
    variant: text().notNull(),
    players: integer().$type<1 | 2>().notNull(),
    startedAt: text().notNull(),
    localDate: text().notNull(),
    durationSec: integer().notNull(),
    count: integer().notNull(),
    ownCount: integer().notNull(),
    score: integer().notNull(),
    maxCombo: integer().notNull(),
    calories: real().notNull(),
    measurement: text({ mode: 'json' }).$type<Measurement>(),
    recordValue: real(),
  },
  (table) => [
    index('sessionsByStart').on(table.startedAt, table.id),
    index('sessionsByActivity').on(table.activity, table.startedAt, table.id),
    index('sessionsByRecordValue').on(
      table.activity,
      table.mode,
      table.target,
      table.variant,
      table.players,
      table.recordValue,
    ),
  ],
);

const totalColumns = {
  sessionCount: integer().notNull(),
  durationSec: integer().notNull(),
  /** The account holder's own count. */
  count: integer().notNull(),
  calories: real().notNull(),
};

export const dailyTotals = sqliteTable(
  'dailyTotals',
  { localDate: text().notNull(), activity: text().$type<ActivityId>().notNull(), ...totalColumns },
  (table) => [primaryKey({ columns: [table.localDate, table.activity] })],
);

export const lifetimeTotals = sqliteTable('lifetimeTotals', {
  activity: text().$type<ActivityId>().primaryKey(),
  ...totalColumns,
});

/** Single values of one account: the profile, the download cursor, a session checkpoint, caches. */
export const localValues = sqliteTable('localValues', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
