import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import type { ResponseOf } from '@shared/contract/endpoint';
import type { Trip, TripPage, TripProgress, tripsApi } from '@shared/contract/trips';
import { blocksBooking } from '@shared/tripRules';
import { isLive } from '@shared/tripStatus';

import { driverPositions } from '../../db/schema/fleet';
import { tripIsLive, tripIsOwed, trips } from '../../db/schema/trips';
import { found, notFound } from '../../refusal';
import { batchedLookup } from '../batches';
import type { Context } from '../context';
import { recordId } from '../ids';
import { type PageRequest, readPage } from '../paging';
import { routeApproach, track } from './tracking';
import { hasPassed, lockTrip, positionOfDriver, tripDeadline, updateTrip } from './tripStore';
import { positionColumns, readTrip, selectTripRecords, toTrip, type TripRecord, visiblePosition } from './tripViews';

/** Every read shows a trip as it stands by the clock, whether or not the sweep has been by. */
export interface TripReader {
  /** Without `passengerId`, anybody's trip. */
  get(id: string, passengerId?: string): Promise<Trip>;
  progress(id: string, passengerId: string): Promise<TripProgress>;
  active(passengerId: string): Promise<ResponseOf<typeof tripsApi.active>>;
  history(passengerId: string, page: PageRequest): Promise<TripPage>;
  listForOffice(request: PageRequest & { live?: boolean; unpaid?: boolean }): Promise<TripPage>;
}

export function createTripReader({ db, clock, city }: Context): TripReader {
  const anyKey = sql`${trips.id} = any(${sql.placeholder('keys')})`;
  const records = selectTripRecords(db, anyKey).prepare('trip_records');
  const recordOf = batchedLookup(async (keys) =>
    (await records.execute({ keys })).map((record) => ({ key: record.trip.id, ...record })),
  );

  const { passengerId: owner, version, status, leg, route, routeMin, returnRoute, returnMin } = trips;
  const { approachRoute, approachMin, approachFrom } = trips;
  const tracked = { status, leg, route, routeMin, returnRoute, returnMin, approachRoute, approachMin, approachFrom };
  const polled = db
    .select({ key: trips.id, owner, version, ...tracked, deadline: tripDeadline, position: positionColumns })
    .from(trips)
    .leftJoin(driverPositions, positionOfDriver)
    .where(anyKey)
    .prepare('trip_progress');
  const progressOf = batchedLookup((keys) => polled.execute({ keys }));

  const unsettled = selectTripRecords(
    db,
    and(eq(owner, sql.placeholder('passengerId')), or(tripIsLive, tripIsOwed)),
  ).prepare('unsettled_trips');

  async function upToDate(record: TripRecord): Promise<Trip> {
    const { trip, deadline, position } = record;
    const now = clock.now();
    const strayed = trip.status === 'accepted' && track(trip, position).strayed;
    if (!strayed && !hasPassed(deadline, now)) return toTrip(record);
    return db.transaction(async (transaction) => {
      const locked = await lockTrip(transaction, trip.id, now);
      if (strayed && position && locked.version === trip.version) {
        await updateTrip(transaction, trip.id, routeApproach(city, position, trip.pickup));
      }
      return readTrip(transaction, trip.id);
    });
  }

  async function get(id: string, passengerId?: string): Promise<Trip> {
    const record = found(await recordOf(recordId(id)));
    if (passengerId !== undefined && record.trip.passengerId !== passengerId) throw notFound();
    return upToDate(record);
  }

  async function page(request: PageRequest, filter: SQL | undefined): Promise<TripPage> {
    const { rows, nextCursor } = await readPage<TripRecord>(
      request,
      { time: trips.requestedAt, id: trips.id, of: ({ trip }) => [trip.requestedAt, trip.id] },
      ({ where, orderBy, limit }) =>
        selectTripRecords(db, and(filter, where))
          .orderBy(...orderBy)
          .limit(limit),
    );
    return { trips: await Promise.all(rows.map(upToDate)), nextCursor };
  }

  return {
    get,

    async progress(id, passengerId) {
      const row = await progressOf(recordId(id));
      if (row?.owner !== passengerId) throw notFound();
      const { etaMin, strayed } = track(row, row.position);
      if (!strayed && !hasPassed(row.deadline, clock.now())) {
        return { version: row.version, etaMin, position: visiblePosition(row.status, row.position) };
      }
      const trip = await get(id);
      return { version: trip.version, etaMin: trip.etaMin, position: trip.driver?.position ?? null };
    },

    async active(passengerId) {
      const current = await Promise.all((await unsettled.execute({ passengerId })).map(upToDate));
      return {
        trip: current.find((trip) => isLive(trip.status)) ?? null,
        unpaidTrip: current.find(blocksBooking) ?? null,
      };
    },

    history: (passengerId, request) => page(request, eq(owner, passengerId)),

    listForOffice: ({ live, unpaid, ...request }) =>
      page(request, and(live ? tripIsLive : undefined, unpaid ? tripIsOwed : undefined)),
  };
}
