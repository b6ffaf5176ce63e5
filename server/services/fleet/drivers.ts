import { and, asc, eq, isNull, sql } from 'drizzle-orm';

import type { Driver, DriverDetails, DriverToken } from '@shared/contract/fleet';

import type { Db } from '../../db/database';
import { driverPositions, drivers, taxiTypes } from '../../db/schema/fleet';
import { tripIsLive, trips } from '../../db/schema/trips';
import { found, Refusal } from '../../refusal';
import { batchedLookup } from '../batches';
import type { Context } from '../context';
import { recordId } from '../ids';
import { hashToken, newToken } from '../tokens';
import { freshSince } from './positions';
import { unknownTaxiType } from './taxiTypes';

export interface Drivers {
  driverIdOf(token: string): Promise<string | null>;
  add(details: DriverDetails): Promise<DriverToken>;
  list(): Promise<Driver[]>;
  replaceToken(id: string): Promise<DriverToken>;
  retire(id: string): Promise<void>;
}

/** Null until the first rating. */
export const driverRatingAvg = sql<
  number | null
>`round(${drivers.ratingSum}::numeric / nullif(${drivers.ratingCount}, 0), 2)::float8`;

function driverOnTrip(tripId: string): Refusal {
  const wording = {
    en: 'This driver has a live trip. Close it first.',
    es: 'Este conductor tiene un viaje en curso. Ciérralo primero.',
  };
  return new Refusal(409, 'driver_on_trip', wording, { tripId });
}

async function changeDriver(db: Db, id: string, changes: Partial<typeof drivers.$inferInsert>): Promise<string> {
  const [driver] = await db
    .update(drivers)
    .set(changes)
    .where(and(eq(drivers.id, recordId(id)), isNull(drivers.retiredAt)))
    .returning({ id: drivers.id });
  return found(driver).id;
}

export function createDrivers({ db, clock }: Context): Drivers {
  const holders = db
    .select({ key: drivers.tokenHash, id: drivers.id })
    .from(drivers)
    .where(sql`${drivers.tokenHash} = any(${sql.placeholder('keys')})`)
    .prepare('driver_token_holders');
  const holderOf = batchedLookup((keys) => holders.execute({ keys }));

  return {
    driverIdOf: async (token) => (await holderOf(hashToken(token)))?.id ?? null,

    async add(details) {
      if (!(await db.$count(taxiTypes, eq(taxiTypes.id, details.taxiTypeId)))) throw unknownTaxiType();
      const token = newToken();
      const [driver] = await db
        .insert(drivers)
        .values({ ...details, tokenHash: hashToken(token) })
        .returning({ id: drivers.id });
      return { id: found(driver).id, token };
    },

    async list() {
      const { id, name, photoUrl, plate, vehicleModel, taxiTypeId } = drivers;
      const { online, lat, lng, heading, updatedAt } = driverPositions;
      const status = sql<Driver['status']>`case
        when ${trips.id} is not null then 'busy'
        when ${online} and ${updatedAt} >= ${freshSince(clock.now())} then 'available'
        else 'offline' end`;
      const details = { id, name, photoUrl, plate, vehicleModel, taxiTypeId, ratingAvg: driverRatingAvg };
      const rows = await db
        .select({ ...details, status, lat, lng, heading, updatedAt })
        .from(drivers)
        .leftJoin(driverPositions, eq(driverPositions.driverId, id))
        .leftJoin(trips, and(eq(trips.driverId, id), tripIsLive))
        .where(isNull(drivers.retiredAt))
        .orderBy(asc(name), asc(id));
      return rows.map((row) => ({ ...row, updatedAt: row.updatedAt?.toISOString() ?? null }));
    },

    async replaceToken(id) {
      const token = newToken();
      return { id: await changeDriver(db, id, { tokenHash: hashToken(token) }), token };
    },

    retire: (id) =>
      db.transaction(async (transaction) => {
        // The write comes first: its lock waits for an accept in flight, which the check below then sees.
        const driverId = await changeDriver(transaction, id, { tokenHash: null, retiredAt: clock.now() });
        const [live] = await transaction
          .select({ id: trips.id })
          .from(trips)
          .where(and(eq(trips.driverId, driverId), tripIsLive));
        if (live) throw driverOnTrip(live.id);
      }),
  };
}
