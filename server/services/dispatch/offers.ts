import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { LatLng } from '@shared/geo';

import type { Db } from '../../db/database';
import { perConnection } from '../../db/perConnection';
import { driverPositions, drivers } from '../../db/schema/fleet';
import { offerIsOpen, offers, trips } from '../../db/schema/trips';

const now = sql.placeholder('now');

/** An offer can be taken while it is open and in time, its trip still searching and its driver still working. */
export const offerStands = sql`(${offerIsOpen} and ${offers.expiresAt} > ${now}
  and (select ${trips.status} = 'requested' from ${trips} where ${trips.id} = ${offers.tripId})
  and (select ${driverPositions.online} from ${driverPositions} where ${driverPositions.driverId} = ${offers.driverId})
  and (select ${drivers.retiredAt} is null from ${drivers} where ${drivers.id} = ${offers.driverId}))`;

export function noOpenOffer(match: SQL): SQL {
  return sql`not exists (select from ${offers} where ${match} and ${offerIsOpen})`;
}

const thisOffer = and(eq(offers.tripId, sql.placeholder('tripId')), eq(offers.driverId, sql.placeholder('driverId')));

const queries = perConnection((db) => ({
  find: db.select({ tripId: offers.tripId }).from(offers).where(thisOffer).prepare('find_offer'),
  holdDriver: db
    .select({ lat: driverPositions.lat, lng: driverPositions.lng })
    .from(drivers)
    .innerJoin(driverPositions, eq(driverPositions.driverId, drivers.id))
    .where(eq(drivers.id, sql.placeholder('driverId')))
    .for('share', { of: drivers })
    .prepare('hold_driver'),
  close: db
    .update(offers)
    .set({ closedAt: sql`${now}` })
    .where(and(thisOffer, offerStands))
    .returning({ tripId: offers.tripId })
    .prepare('close_offer'),
  closeDead: db
    .update(offers)
    .set({ closedAt: sql`${now}` })
    .where(sql`${offerIsOpen} and not ${offerStands}`)
    .prepare('close_dead_offers'),
}));

export async function wasOffered(db: Db, driverId: string, tripId: string): Promise<boolean> {
  return (await queries(db).find.execute({ driverId, tripId })).length > 0;
}

/** Closes the offer on its driver's yes or no, and returns where the taxi is. Nothing if it no longer stood. */
export async function answerOffer(
  transaction: Db,
  driverId: string,
  tripId: string,
  at: Date,
): Promise<LatLng | undefined> {
  const { holdDriver, close } = queries(transaction);
  // Holds off the driver's retirement until this transaction ends.
  const [taxi] = await holdDriver.execute({ driverId });
  return (await close.execute({ driverId, tripId, now: at })).length > 0 ? taxi : undefined;
}

export async function closeDeadOffers(db: Db, at: Date): Promise<void> {
  await queries(db).closeDead.execute({ now: at });
}
