import { inBatches } from '../batches';
import type { Context } from '../context';
import { readAvailableTaxis, type TaxiIndex } from './availableTaxis';
import type { TaxiTypes } from './taxiTypes';

/** Every active taxi type, cheapest first, with its available taxis if it has any. */
export type FleetSnapshot = { taxiTypeId: string; taxis: TaxiIndex | undefined }[];

/** A smaller fleet is cheap to read, so it is never served stale. */
export const LARGE_FLEET = 200;
const REFRESH_AFTER_MS = 1000;
const MAX_AGE_MS = 2000;

/** Reads the fleet, at most 2 s stale. It comes from the database, so every process sees the others' writes. */
export function createFleetSnapshots(
  { db, clock, logger }: Context,
  taxiTypes: TaxiTypes,
): () => Promise<FleetSnapshot> {
  let kept: { snapshot: FleetSnapshot; takenAt: Date; takenAtTick: number; refreshing: boolean } | null = null;

  const take = inBatches<void, FleetSnapshot>(async () => {
    const takenAt = clock.now();
    const takenAtTick = performance.now();
    const [types, available] = await Promise.all([taxiTypes.listActive(), readAvailableTaxis(db, takenAt)]);
    const snapshot = types.map(({ id }) => ({ taxiTypeId: id, taxis: available.get(id) }));
    const size = snapshot.reduce((sum, { taxis }) => sum + (taxis?.size ?? 0), 0);
    kept = size >= LARGE_FLEET ? { snapshot, takenAt, takenAtTick, refreshing: false } : null;
    return snapshot;
  });

  return async () => {
    if (!kept) return take();
    // By both measures, since the clock can stand still or jump.
    const ageMs = Math.max(
      performance.now() - kept.takenAtTick,
      Math.abs(clock.now().getTime() - kept.takenAt.getTime()),
    );
    if (ageMs >= MAX_AGE_MS) return take();
    if (ageMs >= REFRESH_AFTER_MS && !kept.refreshing) {
      kept.refreshing = true;
      take().catch((error: unknown) => logger.warn({ error }, 'Could not refresh the nearby taxis'));
    }
    return kept.snapshot;
  };
}
