import { type ExtraConfigColumn, numeric, timestamp } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives each row's type from these */

/** Millisecond precision, as in JavaScript, so that a time read back compares equal in a page cursor. */
export const time = () => timestamp({ withTimezone: true, precision: 3 });

export const money = () => numeric({ precision: 16, scale: 2 });

/** Matches a plain `ORDER BY ... DESC`, which Drizzle's index default of NULLS LAST would not serve. */
export const newestFirst = (column: ExtraConfigColumn) => column.desc().nullsFirst();
