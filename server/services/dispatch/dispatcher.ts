import { and, asc, eq, gt, sql } from 'drizzle-orm';

import { RULES } from '@shared/rules';

import { addSeconds } from '../../clock';
import { perConnection } from '../../db/perConnection';
import { offers, tripIsLive, trips } from '../../db/schema/trips';
import { inBatches } from '../batches';
import type { Context } from '../context';
import { createMatcher, type WaitingTrip } from './matching';
import { closeDeadOffers, noOpenOffer } from './offers';

export interface Dispatcher {
  /** Gives each searching trip that has no standing offer a new one, oldest trip first. Never rejects. */
  makeOffers(): Promise<void>;
}

const waitingTrips = perConnection((db) => {
  const { id, taxiTypeId, pickup, requestedAt } = trips;
  const ofThisTrip = eq(offers.tripId, id);
  const askedDriverIds = sql<string[]>`array(select ${offers.driverId} from ${offers} where ${ofThisTrip})`;
  const isSearching = and(tripIsLive, eq(trips.status, 'requested'), gt(requestedAt, sql.placeholder('since')));
  return db
    .select({ id, taxiTypeId, pickup, requestedAt, askedDriverIds })
    .from(trips)
    .where(and(isSearching, noOpenOffer(ofThisTrip)))
    .orderBy(asc(requestedAt), asc(id))
    .prepare('waiting_trips');
});

function offerExpiry({ requestedAt }: WaitingTrip, now: Date): Date {
  const lapses = addSeconds(now, RULES.offerSec);
  const searchEnds = addSeconds(requestedAt, RULES.searchSec);
  return lapses < searchEnds ? lapses : searchEnds;
}

export function createDispatcher({ db, clock, logger }: Context): Dispatcher {
  const match = createMatcher();
  const round = inBatches<void, void>(() =>
    db.transaction(async (transaction) => {
      // Rounds take turns across all processes.
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('dispatch'))`);
      const now = clock.now();
      await closeDeadOffers(transaction, now);
      const waiting = await waitingTrips(transaction).execute({ since: addSeconds(now, -RULES.searchSec) });
      if (waiting.length === 0) return;
      const made = [...(await match(transaction, waiting, now))].map(([trip, { driverId }]) => ({
        tripId: trip.id,
        driverId,
        expiresAt: offerExpiry(trip, now),
      }));
      if (made.length > 0) await transaction.insert(offers).values(made);
    }),
  );

  // What called for the round is already committed, and the next round makes up for a failed one.
  return { makeOffers: () => round().catch((error: unknown) => logger.error({ error }, 'A dispatch round failed')) };
}
