import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { SupportTicket } from '@shared/contract/support';

import { users } from './accounts';
import { newestFirst, time } from './columns';
import { drivers } from './fleet';
import { trips } from './trips';

export const ratings = pgTable(
  'ratings',
  {
    tripId: uuid()
      .primaryKey()
      .references(() => trips.id),
    passengerId: uuid()
      .notNull()
      .references(() => users.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    stars: integer().notNull(),
    tags: jsonb().$type<string[]>().notNull(),
    comment: text(),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.passengerId)],
);

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    passengerId: uuid()
      .notNull()
      .references(() => users.id),
    subject: text().$type<SupportTicket['subject']>().notNull(),
    message: text().notNull(),
    tripId: uuid().references(() => trips.id),
    status: text().$type<SupportTicket['status']>().notNull().default('open'),
    replies: jsonb().$type<SupportTicket['replies']>().notNull().default([]),
    createdAt: time().notNull(),
  },
  (table) => [
    index('tickets_by_passenger').on(table.passengerId, newestFirst(table.createdAt), newestFirst(table.id)),
    index('tickets_newest_first').on(newestFirst(table.createdAt), newestFirst(table.id)),
  ],
);
