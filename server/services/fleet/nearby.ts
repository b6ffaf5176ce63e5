import type { Nearby, NearbyTaxi } from '@shared/contract/fleet';
import { distanceKm, type LatLng } from '@shared/geo';
import { RULES } from '@shared/rules';

import type { Context } from '../context';
import { createFleetSnapshots } from './fleetSnapshot';
import { freshSince } from './positions';
import type { TaxiTypes } from './taxiTypes';

export interface NearbyTaxis {
  around(point: LatLng, onlyTypeId?: string): Promise<Nearby>;
}

/** Rounded up, and never 0 for a taxi that has yet to arrive. */
export function wholeMinutes(minutes: number): number {
  return Math.max(1, Math.ceil(minutes));
}

export function createNearbyTaxis(context: Context, taxiTypes: TaxiTypes): NearbyTaxis {
  const { city, clock } = context;
  const readFleet = createFleetSnapshots(context, taxiTypes);

  /** For each group, the ETA of its first taxi that has a way to `point`. */
  function etasTo(point: LatLng, groups: NearbyTaxi[][]): (number | null)[] {
    const firsts = groups.flatMap((taxis) => taxis.slice(0, 1));
    const minutes = firsts.length > 0 ? city.minutesTo(point, firsts) : [];
    return groups.map(([first, ...others]) => {
      if (!first) return null;
      const eta = minutes[firsts.indexOf(first)] ?? city.minutesTo(point, others).find((other) => other !== null);
      return eta === undefined ? null : wholeMinutes(eta);
    });
  }

  return {
    async around(point, onlyTypeId) {
      const types = (await readFleet()).filter(({ taxiTypeId }) => !onlyTypeId || taxiTypeId === onlyTypeId);
      const freshSinceMs = freshSince(clock.now()).getTime();
      const groups = types.map(({ taxiTypeId, taxis }) =>
        (taxis?.nearest(point, RULES.nearbyPerType, (taxi) => taxi.reportedAtMs >= freshSinceMs) ?? []).map(
          ({ id, lat, lng, heading }) => {
            const metres = Math.round(distanceKm(point, { lat, lng }) * 1000);
            return { id, taxiTypeId, lat, lng, heading, distanceKm: metres / 1000 };
          },
        ),
      );
      const etas = etasTo(point, groups);
      return {
        drivers: groups.flat().sort((left, right) => left.distanceKm - right.distanceKm),
        types: types.map(({ taxiTypeId }, index) => ({ taxiTypeId, etaMin: etas[index] ?? null })),
      };
    },
  };
}
