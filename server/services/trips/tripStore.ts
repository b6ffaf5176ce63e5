import { and, eq, lte, sql } from 'drizzle-orm';

import { RULES } from '@shared/rules';

import type { Db } from '../../db/database';
import { perConnection } from '../../db/perConnection';
import { driverPositions } from '../../db/schema/fleet';
import { tripIsLive, type TripRow, trips } from '../../db/schema/trips';
import { found, notFound } from '../../refusal';
import { recordId } from '../ids';
import { cancelledFor, type TripChanges } from './endings';

export type TripOwner = { passengerId: string } | { driverId: string };

const seconds = (count: number): string => `interval '${count} seconds'`;

/** Joins a trip to where its driver last was. */
export const positionOfDriver = eq(driverPositions.driverId, trips.driverId);

/** When the trip ends by itself unless something happens first, or null. Needs the `positionOfDriver` join. */
export const tripDeadline = sql`case
  when ${trips.status} = 'requested' then ${trips.requestedAt} + ${sql.raw(seconds(RULES.searchSec))}
  when ${trips.status} in ('accepted', 'arriving')
    then greatest(${trips.acceptedAt}, ${trips.arrivedAt}, ${driverPositions.updatedAt})
      + ${sql.raw(seconds(RULES.driverSilenceSec))}
  end`.mapWith((time: string): Date | null => new Date(time));

export function hasPassed(deadline: Date | null, now: Date): deadline is Date {
  return deadline !== null && deadline <= now;
}

/** The one way to change a trip, so that its version always grows. Hold `lockTrip` first. */
export async function updateTrip(transaction: Db, id: string, changes: TripChanges): Promise<void> {
  await transaction
    .update(trips)
    .set({ ...changes, version: sql`${trips.version} + 1` })
    .where(eq(trips.id, id));
}

/** Updates a locked trip if there are any changes, and returns it as it then stands. */
export async function applyChanges(transaction: Db, trip: TripRow, changes: TripChanges | null): Promise<TripRow> {
  if (!changes) return trip;
  await updateTrip(transaction, trip.id, changes);
  return { ...trip, ...changes, version: trip.version + 1 };
}

const lockedTrip = perConnection((db) =>
  db
    .select({ trip: trips, deadline: tripDeadline })
    .from(trips)
    .leftJoin(driverPositions, positionOfDriver)
    .where(eq(trips.id, sql.placeholder('id')))
    // Weaker than FOR UPDATE, so that dispatch can still insert an offer that refers to the trip.
    .for('no key update', { of: trips })
    .prepare('lock_trip'),
);

/**
 * Locks a trip until the transaction ends, and returns it as it stands at `now`: past its deadline, it is ended first.
 * An unknown id, or a trip that is not `owner`'s, is not found.
 */
export async function lockTrip(transaction: Db, id: string, now: Date, owner?: TripOwner): Promise<TripRow> {
  const [row] = await lockedTrip(transaction).execute({ id: recordId(id) });
  const { trip, deadline } = found(row);
  if (owner && ('driverId' in owner ? owner.driverId !== trip.driverId : owner.passengerId !== trip.passengerId)) {
    throw notFound();
  }
  if (!hasPassed(deadline, now)) return trip;
  const ending: TripChanges =
    trip.status === 'requested' ? { status: 'no_driver', endedAt: deadline } : cancelledFor('driver_silent', deadline);
  return applyChanges(transaction, trip, ending);
}

export async function endOverdueTrips(db: Db, now: Date): Promise<void> {
  const overdue = await db
    .select({ id: trips.id })
    .from(trips)
    .leftJoin(driverPositions, positionOfDriver)
    .where(and(tripIsLive, lte(tripDeadline, now)));
  for (const { id } of overdue) await db.transaction((transaction) => lockTrip(transaction, id, now));
}
