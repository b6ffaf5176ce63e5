import { hash } from 'node:crypto';

import { and, eq, or, sql } from 'drizzle-orm';

import { rates, type TaxiType } from '@shared/contract/fleet';
import type { Booking, Trip } from '@shared/contract/trips';
import { compareMoney, priceRide } from '@shared/fare';
import { blocksBooking } from '@shared/tripRules';
import { isLive } from '@shared/tripStatus';

import type { Db } from '../../db/database';
import { perConnection } from '../../db/perConnection';
import { tripIsLive, tripIsOwed, trips } from '../../db/schema/trips';
import { found } from '../../refusal';
import { lockUser } from '../accounts/lockUser';
import type { Context } from '../context';
import type { Dispatcher } from '../dispatch/dispatcher';
import { type TaxiTypes, unknownTaxiType } from '../fleet/taxiTypes';
import { planJourney } from './quotes';
import { activeTrip, cashOnly, fareChanged, keyReused, nameRequired, unpaidTrip } from './refusals';
import type { TripReader } from './tripReader';
import { lockTrip } from './tripStore';

export interface Bookings {
  book(passengerId: string, booking: Booking, idempotencyKey: string | undefined): Promise<Trip>;
}

const queries = perConnection((db) => {
  const { id, bookingHash, status, paymentMethod, amountDue } = trips;
  const isOwn = eq(trips.passengerId, sql.placeholder('passengerId'));
  return {
    withKey: db
      .select({ id, bookingHash })
      .from(trips)
      .where(and(isOwn, eq(trips.idempotencyKey, sql.placeholder('key'))))
      .prepare('trip_with_key'),
    unsettled: db
      .select({ id, status, paymentMethod, amountDue })
      .from(trips)
      .where(and(isOwn, or(tripIsLive, tripIsOwed)))
      .prepare('trips_in_the_way'),
  };
});

async function findRetried(
  transaction: Db,
  passengerId: string,
  key: string,
  bookingHash: string,
): Promise<string | undefined> {
  const [earlier] = await queries(transaction).withKey.execute({ passengerId, key });
  if (earlier && earlier.bookingHash !== bookingHash) throw keyReused();
  return earlier?.id;
}

/** Refuses a passenger who has a live trip or an unpaid card trip. */
export async function requireNoOpenTrip(transaction: Db, passengerId: string, now: Date): Promise<void> {
  for (const seen of await queries(transaction).unsettled.execute({ passengerId })) {
    const trip = isLive(seen.status) ? await lockTrip(transaction, seen.id, now) : seen;
    if (isLive(trip.status)) throw activeTrip(trip.id);
    if (blocksBooking(trip)) throw unpaidTrip(trip.id);
  }
}

export function createBookings(
  context: Context,
  taxiTypes: TaxiTypes,
  dispatcher: Dispatcher,
  reader: TripReader,
): Bookings {
  const { db, clock, city } = context;

  async function place(
    transaction: Db,
    passengerId: string,
    booking: Booking,
    type: TaxiType | undefined,
    idempotencyKey?: string,
  ): Promise<string> {
    const { name } = await lockUser(transaction, passengerId);
    if (!name) throw nameRequired();
    const bookingHash = hash('sha256', JSON.stringify(booking), 'base64url');
    const retried = idempotencyKey && (await findRetried(transaction, passengerId, idempotencyKey, bookingHash));
    if (retried) return retried;

    const now = clock.now();
    await requireNoOpenTrip(transaction, passengerId, now);
    const { expectedFare, ...wanted } = booking;
    if (!type) throw unknownTaxiType();
    if (wanted.paymentMethod === 'card' && !context.checkout) throw cashOnly();

    const plan = planJourney(city, wanted);
    const fare = priceRide(type, plan.estDistanceKm, plan.waitMinutes);
    if (expectedFare && compareMoney(expectedFare, fare.total) !== 0) throw fareChanged(fare.total, type.currency);

    const [trip] = await transaction
      .insert(trips)
      .values({
        ...wanted,
        ...plan,
        passengerId,
        taxiTypeName: type.name,
        currency: type.currency,
        rates: rates.parse(type),
        estFare: fare.total,
        fareLines: fare.lines,
        idempotencyKey,
        bookingHash,
        requestedAt: now,
      })
      .returning({ id: trips.id });
    return found(trip).id;
  }

  return {
    async book(passengerId, booking, idempotencyKey) {
      const type = (await taxiTypes.listActive()).find((active) => active.id === booking.taxiTypeId);
      const id = await db.transaction((transaction) => place(transaction, passengerId, booking, type, idempotencyKey));
      // Read before any driver can answer, so that a new booking always comes back as `requested`.
      const trip = await reader.get(id);
      await dispatcher.makeOffers();
      return trip;
    },
  };
}
