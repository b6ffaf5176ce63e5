import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { time } from './columns';

/** One row, written by the first server to use the database. */
export const installation = pgTable('installation', {
  onlyRow: boolean().primaryKey().default(true),
  purpose: text().$type<'demo' | 'production'>().notNull(),
});

/** Only a caller who is busy enough to near a limit has a row. */
export const requestCounts = pgTable(
  'request_counts',
  { minuteEndsAt: time().notNull(), keyHash: text().notNull(), total: integer().notNull() },
  (table) => [primaryKey({ columns: [table.minuteEndsAt, table.keyHash] })],
);
