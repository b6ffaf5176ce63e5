import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { CheckoutReport } from '@shared/contract/checkoutProvider';

import { money, time } from './columns';
import { trips } from './trips';

/** `voiding` and `refunding` are decided here, and not yet confirmed by the provider. */
export type CheckoutStatus = CheckoutReport['status'] | 'voiding' | 'refunding';

export const checkoutIsOpen = sql.raw(`"checkouts"."status" = 'open'`);

/** A row is written before the provider hears of it, so no charge can go unaccounted for. */
export const checkouts = pgTable(
  'checkouts',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    amount: money().notNull(),
    currency: text().notNull(),
    status: text().$type<CheckoutStatus>().notNull().default('open'),
    chargeId: text(),
    /** When the passenger last asked for it, or its status last changed. */
    activeAt: time().notNull(),
    /** When to talk to the provider next. Null once there is nothing left to learn or do. */
    followUpAt: time(),
  },
  (table) => [
    uniqueIndex('one_open_checkout_per_trip').on(table.tripId).where(checkoutIsOpen),
    index('checkouts_to_follow_up')
      .on(table.followUpAt)
      .where(sql`${table.followUpAt} is not null`),
  ],
);

export type CheckoutRow = typeof checkouts.$inferSelect;
