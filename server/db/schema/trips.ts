import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Place } from '@shared/contract/fields';
import type { Trip } from '@shared/contract/trips';
import { type FareLine, NO_CHARGE, type Rates } from '@shared/fare';
import type { LatLng } from '@shared/geo';
import { LIVE_STATUSES, type TripLeg, type TripStatus } from '@shared/tripStatus';

import { users } from './accounts';
import { money, newestFirst, time } from './columns';
import { drivers, taxiTypes } from './fleet';

/** Literals rather than parameters, so that the planner can match the partial indexes below. */
export const tripIsLive = sql.raw(`"trips"."status" in (${LIVE_STATUSES.map((status) => `'${status}'`).join(', ')})`);
export const tripIsOwed = sql.raw('"trips"."amount_due" > 0');

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    version: integer().notNull().default(1),
    passengerId: uuid()
      .notNull()
      .references(() => users.id),
    driverId: uuid().references(() => drivers.id),
    taxiTypeId: text()
      .notNull()
      .references(() => taxiTypes.id),
    taxiTypeName: text().notNull(),
    pickup: jsonb().$type<Place>().notNull(),
    drop: jsonb().$type<Place>().notNull(),
    roundTrip: boolean().notNull(),
    waitMinutes: integer().notNull(),
    route: text().notNull(),
    returnRoute: text(),
    approachRoute: text(),
    /** Minutes by road along each of the three routes. */
    routeMin: doublePrecision(),
    returnMin: doublePrecision(),
    approachMin: doublePrecision(),
    /** Where the taxi was when its approach was last routed. */
    approachFrom: jsonb().$type<LatLng>(),

    idempotencyKey: text(),
    /** Tells a retry from another booking sent with the same key. */
    bookingHash: text(),

    currency: text().notNull(),
    rates: jsonb().$type<Rates>().notNull(),
    estDistanceKm: doublePrecision().notNull(),
    estDurationMin: doublePrecision().notNull(),
    estFare: money().notNull(),
    finalDistanceKm: doublePrecision(),
    finalWaitMinutes: doublePrecision(),
    finalFare: money(),
    fareLines: jsonb().$type<FareLine[]>().notNull(),

    paymentMethod: text().$type<Trip['paymentMethod']>().notNull(),
    paymentStatus: text().$type<Trip['paymentStatus']>().notNull().default('pending'),
    paymentRef: text(),
    amountDue: money().notNull().default(NO_CHARGE),

    status: text().$type<TripStatus>().notNull().default('requested'),
    leg: text().$type<TripLeg>(),
    cancelledBy: text().$type<NonNullable<Trip['cancelledBy']>>(),
    cancelReason: text(),
    cancelFee: money().notNull().default(NO_CHARGE),

    requestedAt: time().notNull(),
    acceptedAt: time(),
    arrivedAt: time(),
    startedAt: time(),
    waitStartedAt: time(),
    returnStartedAt: time(),
    completedAt: time(),
    endedAt: time(),
  },
  (table) => [
    uniqueIndex('one_live_trip_per_passenger').on(table.passengerId).where(tripIsLive),
    uniqueIndex('one_live_trip_per_driver').on(table.driverId).where(tripIsLive),
    uniqueIndex('one_trip_per_idempotency_key').on(table.passengerId, table.idempotencyKey),
    index('trip_history').on(table.passengerId, newestFirst(table.requestedAt), newestFirst(table.id)),
    index('trips_newest_first').on(newestFirst(table.requestedAt), newestFirst(table.id)),
    index('trips_owed_by_passenger').on(table.passengerId).where(tripIsOwed),
    index('trips_owed_to_driver').on(table.driverId).where(tripIsOwed),
  ],
);

export type TripRow = typeof trips.$inferSelect;

export const offerIsOpen = sql.raw('"offers"."closed_at" is null');

/** Closed offers stay, so that no driver is asked twice about a trip. */
export const offers = pgTable(
  'offers',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    expiresAt: time().notNull(),
    closedAt: time(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.driverId] }),
    uniqueIndex('one_open_offer_per_trip').on(table.tripId).where(offerIsOpen),
    uniqueIndex('one_open_offer_per_driver').on(table.driverId).where(offerIsOpen),
  ],
);

export const shareLinks = pgTable(
  'share_links',
  {
    tokenHash: text().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
  },
  (table) => [index().on(table.tripId)],
);
