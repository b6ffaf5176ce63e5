import { and, asc, eq, or, sql } from 'drizzle-orm';

import type { DriverJob } from '@shared/contract/driving';
import { isLive } from '@shared/tripStatus';

import { driverPositions } from '../../db/schema/fleet';
import { offers, tripIsLive, tripIsOwed, trips } from '../../db/schema/trips';
import { inBatches } from '../batches';
import type { Context } from '../context';
import { offerStands } from '../dispatch/offers';
import { hasPassed, lockTrip, positionOfDriver, tripDeadline } from './tripStore';
import { toDriverTrip } from './tripViews';

export interface DriverJobs {
  of(driverId: string): Promise<DriverJob>;
}

export function createDriverJobs({ db, clock }: Context): DriverJobs {
  const ids = sql.placeholder('ids');
  const standingOffers = db
    .select({
      driverId: offers.driverId,
      tripId: trips.id,
      pickup: trips.pickup,
      drop: trips.drop,
      expiresAt: offers.expiresAt,
    })
    .from(offers)
    .innerJoin(trips, eq(trips.id, offers.tripId))
    .where(and(sql`${offers.driverId} = any(${ids})`, offerStands))
    .prepare('standing_offers');
  const cashIsDue = and(tripIsOwed, eq(trips.status, 'completed'), eq(trips.paymentMethod, 'cash'));
  const heldTrips = db
    .select({ trip: trips, deadline: tripDeadline })
    .from(trips)
    .leftJoin(driverPositions, positionOfDriver)
    .where(and(sql`${trips.driverId} = any(${ids})`, or(tripIsLive, cashIsDue)))
    .orderBy(asc(trips.requestedAt))
    .prepare('held_trips');

  const read = inBatches(async (driverIds: string[]) => {
    const now = clock.now();
    const offered = await standingOffers.execute({ ids: driverIds, now });
    return { now, offered, held: await heldTrips.execute({ ids: driverIds }) };
  });

  return {
    async of(driverId) {
      const { now, offered, held } = await read(driverId);
      const mine = held.filter(({ trip }) => trip.driverId === driverId);
      const live = mine.find(({ trip }) => isLive(trip.status));
      const trip =
        live && hasPassed(live.deadline, now)
          ? await db.transaction((transaction) => lockTrip(transaction, live.trip.id, now))
          : live?.trip;
      const offer = live ? undefined : offered.find((standing) => standing.driverId === driverId);
      return {
        offer: offer
          ? { tripId: offer.tripId, pickup: offer.pickup, drop: offer.drop, expiresAt: offer.expiresAt.toISOString() }
          : null,
        trip: trip && isLive(trip.status) ? toDriverTrip(trip) : null,
        cashDue: mine.filter((row) => row !== live).map((row) => toDriverTrip(row.trip)),
      };
    },
  };
}
