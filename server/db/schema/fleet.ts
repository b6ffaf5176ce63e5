import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { money, time } from './columns';

export const taxiTypes = pgTable('taxi_types', {
  id: text().primaryKey(),
  name: text().notNull(),
  seats: integer().notNull(),
  baseFare: money().notNull(),
  perKm: money().notNull(),
  minFare: money().notNull(),
  waitPerMin: money().notNull(),
  currency: text().notNull(),
  active: boolean().notNull(),
});

export const drivers = pgTable('drivers', {
  id: uuid().primaryKey().defaultRandom(),
  tokenHash: text().unique(),
  name: text().notNull(),
  photoUrl: text().notNull(),
  plate: text().notNull(),
  vehicleModel: text().notNull(),
  taxiTypeId: text()
    .notNull()
    .references(() => taxiTypes.id),
  ratingSum: integer().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  retiredAt: time(),
});

/** Apart from `drivers`, so that the stream of reports rewrites narrow rows and never waits on a dispatch lock. */
export const driverPositions = pgTable('driver_positions', {
  driverId: uuid()
    .primaryKey()
    .references(() => drivers.id),
  online: boolean().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  heading: doublePrecision().notNull(),
  updatedAt: time().notNull(),
});
