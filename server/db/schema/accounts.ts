import { customType, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { PaymentMethod } from '@shared/contract/fields';

import { time } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  version: integer().notNull().default(1),
  phone: text().unique(),
  facebookId: text().unique(),
  name: text().notNull().default(''),
  suggestedName: text(),
  email: text(),
  photoId: text(),
  defaultPayment: text().$type<PaymentMethod>().notNull().default('cash'),
  pushToken: text(),
  createdAt: time().notNull(),
  deletedAt: time(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.userId)],
);

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const photos = pgTable('photos', {
  id: text().primaryKey(),
  userId: uuid()
    .notNull()
    .unique()
    .references(() => users.id),
  jpeg: bytes().notNull(),
});

/** One row for each number that is signing in. Neither the number nor its code is stored in the clear. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phoneHash: text().primaryKey(),
    codeHash: text(),
    expiresAt: time(),
    resendAt: time(),
    failures: integer().notNull().default(0),
    lockedUntil: time(),
    touchedAt: time().notNull(),
  },
  (table) => [index().on(table.touchedAt)],
);

/** Messages sent in the current hour to one number, for one address, or in all. */
export const smsCounts = pgTable('sms_counts', {
  key: text().primaryKey(),
  sent: integer().notNull(),
  resetAt: time().notNull(),
});
