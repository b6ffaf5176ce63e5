import { and, asc, eq, gt, inArray, notExists, type SQL, sql } from 'drizzle-orm';

import type { LatLng } from '@shared/geo';
import { RULES } from '@shared/rules';

import { addSeconds } from '../../clock';
import type { Db } from '../../db/database';
import { drivers } from '../../db/schema/fleet';
import { offerIsOpen, offers, trips } from '../../db/schema/trips';
import { inBatches } from '../batches';
import type { Context } from '../context';
import { readAvailableTaxis } from '../fleet/availableTaxis';
import { closeDeadOffers } from './offers';

export interface Dispatcher {
  /** Gives each searching trip that has no standing offer a new one, oldest trip first. Never rejects. */
  makeOffers(): Promise<void>;
}

interface WaitingTrip {
  id: string;
  taxiTypeId: string;
  pickup: LatLng;
  requestedAt: Date;
  askedDriverIds: string[];
}

function noOpenOffer(db: Db, match: SQL): SQL {
  return notExists(db.select({ tripId: offers.tripId }).from(offers).where(and(match, offerIsOpen)));
}

function readWaitingTrips(db: Db, now: Date): Promise<WaitingTrip[]> {
  const { id, taxiTypeId, pickup, requestedAt } = trips;
  const ofThisTrip = eq(offers.tripId, id);
  const askedDriverIds = sql<string[]>`array(select ${offers.driverId} from ${offers} where ${ofThisTrip})`;
  return db
    .select({ id, taxiTypeId, pickup, requestedAt, askedDriverIds })
    .from(trips)
    .where(
      and(
        eq(trips.status, 'requested'),
        gt(requestedAt, addSeconds(now, -RULES.searchSec)),
        noOpenOffer(db, ofThisTrip),
      ),
    )
    .orderBy(asc(requestedAt), asc(id));
}

async function offerToNearest(db: Db, waiting: WaitingTrip[], now: Date): Promise<void> {
  const wantedTypes = inArray(drivers.taxiTypeId, [...new Set(waiting.map((trip) => trip.taxiTypeId))]);
  // One statement judges offers and trips together, so a driver who accepts meanwhile is never seen as free.
  const free = await readAvailableTaxis(db, now, and(wantedTypes, noOpenOffer(db, eq(offers.driverId, drivers.id))));
  const chosen = new Map<string, typeof offers.$inferInsert>();

  for (const trip of waiting) {
    const [taxi] =
      free
        .get(trip.taxiTypeId)
        ?.nearest(trip.pickup, 1, ({ id }) => !chosen.has(id) && !trip.askedDriverIds.includes(id)) ?? [];
    if (!taxi) continue;
    const lapses = addSeconds(now, RULES.offerSec);
    const searchEnds = addSeconds(trip.requestedAt, RULES.searchSec);
    chosen.set(taxi.id, { tripId: trip.id, driverId: taxi.id, expiresAt: lapses < searchEnds ? lapses : searchEnds });
  }
  if (chosen.size > 0) await db.insert(offers).values([...chosen.values()]);
}

export function createDispatcher({ db, clock, logger }: Context): Dispatcher {
  const round = inBatches<void, void>(() =>
    db.transaction(async (transaction) => {
      // Rounds take turns across all processes.
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('dispatch'))`);
      const now = clock.now();
      await closeDeadOffers(transaction, now);
      const waiting = await readWaitingTrips(transaction, now);
      if (waiting.length > 0) await offerToNearest(transaction, waiting, now);
    }),
  );

  // What called for the round is already committed, and the next round makes up for a failed one.
  return { makeOffers: () => round().catch((error: unknown) => logger.error({ error }, 'A dispatch round failed')) };
}
