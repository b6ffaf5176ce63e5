import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { driverPositions, drivers } from '../../db/schema/fleet';
import { offerIsOpen, offers, trips } from '../../db/schema/trips';

/** An offer can be taken while it is open and in time, its trip still searching and its driver still working. */
export function offerStands(now: Date | Placeholder): SQL {
  return sql`(${offerIsOpen} and ${offers.expiresAt} > ${now}
    and (select ${trips.status} = 'requested' from ${trips} where ${trips.id} = ${offers.tripId})
    and (select ${driverPositions.online} from ${driverPositions} where ${driverPositions.driverId} = ${offers.driverId})
    and (select ${drivers.retiredAt} is null from ${drivers} where ${drivers.id} = ${offers.driverId}))`;
}

const offerTo = (driverId: string, tripId: string): SQL | undefined =>
  and(eq(offers.tripId, tripId), eq(offers.driverId, driverId));

export async function wasOffered(db: Db, driverId: string, tripId: string): Promise<boolean> {
  return (await db.$count(offers, offerTo(driverId, tripId))) > 0;
}

/** Closes the offer on its driver's yes or no. False if it no longer stood. */
export async function answerOffer(transaction: Db, driverId: string, tripId: string, now: Date): Promise<boolean> {
  // Holds off the driver's retirement until this transaction ends.
  await transaction.select({ id: drivers.id }).from(drivers).where(eq(drivers.id, driverId)).for('share');
  const closed = await transaction
    .update(offers)
    .set({ closedAt: now })
    .where(and(offerTo(driverId, tripId), offerStands(now)))
    .returning({ tripId: offers.tripId });
  return closed.length > 0;
}

export async function closeDeadOffers(db: Db, now: Date): Promise<void> {
  await db
    .update(offers)
    .set({ closedAt: now })
    .where(sql`${offerIsOpen} and not ${offerStands(now)}`);
}
