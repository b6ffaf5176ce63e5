import { and, eq, gte, isNull, notExists, type SQL, sql } from 'drizzle-orm';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { LatLng, Pose } from '@shared/geo';
import { RULES } from '@shared/rules';

import type { Db } from '../../db/database';
import { driverPositions, drivers } from '../../db/schema/fleet';
import { tripIsLive, trips } from '../../db/schema/trips';
import { freshSince } from './positions';

export interface AvailableTaxi extends Pose {
  id: string;
  reportedAtMs: number;
}

type PackedTaxi = [id: string, lat: number, lng: number, heading: number, reportedAtMs: number];

/** Small leaves suit a search for a handful of neighbours. */
const LEAF_SIZE = 8;
const LEAST_KM_PER_DEGREE = 111;

/** One type's available taxis, searchable by great-circle distance. */
export class TaxiIndex {
  private readonly taxis: AvailableTaxi[];
  private readonly tree: KDBush;

  constructor(packed: readonly PackedTaxi[]) {
    this.taxis = packed.map(([id, lat, lng, heading, reportedAtMs]) => ({ id, lat, lng, heading, reportedAtMs }));
    this.tree = new KDBush(packed.length, LEAF_SIZE);
    for (const { lat, lng } of this.taxis) this.tree.add(lng, lat);
    this.tree.finish();
  }

  get size(): number {
    return this.taxis.length;
  }

  /** Up to `limit` wanted taxis within the nearby radius, nearest first. */
  nearest(point: LatLng, limit: number, wanted: (taxi: AvailableTaxi) => boolean): AvailableTaxi[] {
    const taxiAt = (index: number): AvailableTaxi => this.taxis[index] as AvailableTaxi;
    const indexes = around(this.tree, point.lng, point.lat, limit, RULES.nearbyKm, (index) => wanted(taxiAt(index)));
    return indexes.map(taxiAt);
  }
}

/** A test that is cheap in SQL. Every taxi within `km` of the point passes, also near a pole or the date line. */
export function mayBeWithin({ lat, lng }: LatLng, km: number): SQL {
  const latSpan = km / LEAST_KM_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((Math.min(90, Math.abs(lat) + latSpan) * Math.PI) / 180);
  return sql`(${driverPositions.lat} between ${lat - latSpan} and ${lat + latSpan}
    and abs(${driverPositions.lng} - ${lng}) not between ${lngSpan} and ${360 - lngSpan})`;
}

/** The taxis that are online, freshly located and on no trip, by type. The map and dispatch both go by this. */
export async function readAvailableTaxis(db: Db, now: Date, only?: SQL): Promise<Map<string, TaxiIndex>> {
  const { driverId, online, lat, lng, heading, updatedAt } = driverPositions;
  const liveTrip = db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.driverId, driverId), tripIsLive));
  // One JSON value per type: decoding thousands of rows one by one would stall every other request.
  const taxis = sql<PackedTaxi[]>`json_agg(json_build_array(
    ${driverId}, ${lat}, ${lng}, ${heading}, round(date_part('epoch', ${updatedAt}) * 1000)::bigint))`;
  const types = await db
    .select({ id: drivers.taxiTypeId, taxis })
    .from(driverPositions)
    .innerJoin(drivers, eq(drivers.id, driverId))
    .where(and(eq(online, true), gte(updatedAt, freshSince(now)), isNull(drivers.retiredAt), notExists(liveTrip), only))
    .groupBy(drivers.taxiTypeId);
  return new Map(types.map((type) => [type.id, new TaxiIndex(type.taxis)]));
}
