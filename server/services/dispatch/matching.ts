import { and, eq, or, type SQL } from 'drizzle-orm';

import { distanceKm, type LatLng } from '@shared/geo';

import type { Db } from '../../db/database';
import { drivers } from '../../db/schema/fleet';
import { offers } from '../../db/schema/trips';
import { mayBeWithin, readAvailableTaxis, type TaxiIndex } from '../fleet/availableTaxis';
import { noOpenOffer } from './offers';

export interface WaitingTrip {
  id: string;
  taxiTypeId: string;
  pickup: LatLng;
  requestedAt: Date;
  askedDriverIds: string[];
}

type Matches = Map<WaitingTrip, { driverId: string; awayKm: number }>;
type Fleet = Map<string, TaxiIndex>;

/** A pickup's neighbourhood reaches a little past where this many taxis stood when the whole fleet was last read. */
const NEIGHBOURHOOD = { taxis: 10, marginKm: 0.1 };
/** With more trips than this, reading the whole fleet is cheaper than testing each taxi against each of them. */
const MAX_NEIGHBOURHOODS = 64;

/** In the order given, each trip takes the nearest taxi that is left and has not been asked about it. */
function matchNearest(waiting: WaitingTrip[], free: Fleet): Matches {
  const matches: Matches = new Map();
  const taken = new Set<string>();
  for (const trip of waiting) {
    const canAsk = ({ id }: { id: string }): boolean => !taken.has(id) && !trip.askedDriverIds.includes(id);
    const taxi = free.get(trip.taxiTypeId)?.nearest(trip.pickup, 1, canAsk)[0];
    if (!taxi) continue;
    taken.add(taxi.id);
    matches.set(trip, { driverId: taxi.id, awayKm: distanceKm(trip.pickup, taxi) });
  }
  return matches;
}

function readFreeTaxis(db: Db, now: Date, only?: SQL): Promise<Fleet> {
  // One statement judges offers and trips together, so a driver who accepts meanwhile is never seen as free.
  return readAvailableTaxis(db, now, and(only, noOpenOffer(eq(offers.driverId, drivers.id))));
}

/** Null unless every trip finds its taxi in its own neighbourhood, which proves that no unread taxi is nearer. */
async function matchInNeighbourhoods(db: Db, waiting: WaitingTrip[], now: Date, seen: Fleet): Promise<Matches | null> {
  if (waiting.length > MAX_NEIGHBOURHOODS) return null;
  const neighbourhoods = [];
  for (const trip of waiting) {
    const edge = seen
      .get(trip.taxiTypeId)
      ?.nearest(trip.pickup, NEIGHBOURHOOD.taxis, () => true)
      .at(-1);
    if (!edge) return null;
    neighbourhoods.push({ trip, reachKm: distanceKm(trip.pickup, edge) + NEIGHBOURHOOD.marginKm });
  }
  const inAny = or(...neighbourhoods.map(({ trip, reachKm }) => mayBeWithin(trip.pickup, reachKm)));
  const matches = matchNearest(waiting, await readFreeTaxis(db, now, inAny));
  return neighbourhoods.every(({ trip, reachKm }) => (matches.get(trip)?.awayKm ?? Infinity) <= reachKm)
    ? matches
    : null;
}

/** Always gives the matches that the whole fleet would give, but seldom has to read all of it. */
export function createMatcher(): (db: Db, waiting: WaitingTrip[], now: Date) => Promise<Matches> {
  let wholeFleet: Fleet = new Map();
  return async (db, waiting, now) => {
    const matches = await matchInNeighbourhoods(db, waiting, now, wholeFleet);
    if (matches) return matches;
    wholeFleet = await readFreeTaxis(db, now);
    return matchNearest(waiting, wholeFleet);
  };
}
