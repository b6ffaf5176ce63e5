import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { PaymentMethod } from '@shared/contract/fields';

import { time } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().unique(),
  facebookId: text().unique(),
  name: text().notNull().default(''),
  suggestedName: text(),
  email: text(),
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
