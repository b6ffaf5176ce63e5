import { eq, type SQL, sql } from 'drizzle-orm';

import { type DriverTrip, driverTrip } from '@shared/contract/driving';
import type { Position } from '@shared/contract/fleet';
import type { Trip } from '@shared/contract/trips';
import { freeCancelUntil } from '@shared/fare';
import type { Pose } from '@shared/geo';
import { isLive, type TripStatus } from '@shared/tripStatus';

import type { Db } from '../../db/database';
import { perConnection } from '../../db/perConnection';
import { ratings } from '../../db/schema/feedback';
import { driverPositions, drivers } from '../../db/schema/fleet';
import { type TripRow, trips } from '../../db/schema/trips';
import { found } from '../../refusal';
import { driverRatingAvg } from '../fleet/drivers';
import { track } from './tracking';
import { positionOfDriver, tripDeadline } from './tripStore';

type StoredPosition = Pose & { updatedAt: Date };

/** A trip with all that showing it takes. */
export interface TripRecord {
  trip: TripRow;
  deadline: Date | null;
  position: StoredPosition | null;
  driver: Pick<typeof drivers.$inferSelect, 'name' | 'photoUrl' | 'plate' | 'vehicleModel'> | null;
  ratingAvg: number | null;
  rating: typeof ratings.$inferSelect | null;
}

const { lat, lng, heading, updatedAt } = driverPositions;
export const positionColumns = { lat, lng, heading, updatedAt };

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- a Drizzle builder, whose type it derives
export function selectTripRecords(db: Db, where: SQL | undefined) {
  const { name, photoUrl, plate, vehicleModel } = drivers;
  return db
    .select({
      trip: trips,
      deadline: tripDeadline,
      position: positionColumns,
      driver: { name, photoUrl, plate, vehicleModel },
      ratingAvg: driverRatingAvg,
      rating: ratings,
    })
    .from(trips)
    .leftJoin(drivers, eq(drivers.id, trips.driverId))
    .leftJoin(driverPositions, positionOfDriver)
    .leftJoin(ratings, eq(ratings.tripId, trips.id))
    .where(where);
}

const iso = (time: Date | null): string | null => time?.toISOString() ?? null;

/** A passenger sees where the driver is only while their trip is live. */
export function visiblePosition(status: TripStatus, position: StoredPosition | null): Position | null {
  return position && isLive(status) ? { ...position, updatedAt: position.updatedAt.toISOString() } : null;
}

export function toTrip({ trip, position, driver, ratingAvg, rating }: TripRecord): Trip {
  const {
    routeMin,
    returnMin,
    approachMin,
    approachFrom,
    idempotencyKey,
    bookingHash,
    waitStartedAt,
    returnStartedAt,
    ...shown
  } = trip;
  return {
    ...shown,
    freeCancelUntil: iso(trip.acceptedAt && freeCancelUntil(trip.acceptedAt)),
    requestedAt: trip.requestedAt.toISOString(),
    acceptedAt: iso(trip.acceptedAt),
    arrivedAt: iso(trip.arrivedAt),
    startedAt: iso(trip.startedAt),
    completedAt: iso(trip.completedAt),
    endedAt: iso(trip.endedAt),
    etaMin: track(trip, position).etaMin,
    rating: rating && { ...rating, createdAt: rating.createdAt.toISOString() },
    driver: driver && { ...driver, ratingAvg, position: visiblePosition(trip.status, position) },
  };
}

const oneRecord = perConnection((db) =>
  selectTripRecords(db, eq(trips.id, sql.placeholder('id'))).prepare('trip_record'),
);

/** The passenger's view of a trip that the caller has just locked or changed. It does not check the owner. */
export async function readTrip(db: Db, id: string): Promise<Trip> {
  const [record] = await oneRecord(db).execute({ id });
  return toTrip(found(record));
}

export function toDriverTrip(trip: TripRow): DriverTrip {
  return driverTrip.parse(trip);
}
