import type { Place } from '@shared/contract/fields';
import { isInside, type LatLng } from '@shared/geo';

import type { CityData } from './buildCity';
import type { City, Route, RouteFailure } from './city';
import { toLatLng } from './geometry';
import { Addresses } from './places/addresses';
import { PlaceSearch } from './places/placeSearch';
import { Router } from './roads/router';
import { traceDrive } from './roads/traceDrive';
import { ServiceArea } from './serviceArea';
import { MAX_ZOOM, MIN_ZOOM } from './tiles/drawings';
import { findTile } from './tiles/tileData';

/** A city on its real streets. */
export function createMappedCity(data: CityData, version: string, trafficFactor: number): City {
  const { name, centre, bounds, roads, water, places, tiles } = data;
  const area = new ServiceArea(roads, water);
  const router = new Router(roads);
  const addresses = new Addresses(places);
  const placeSearch = new PlaceSearch(places, addresses);
  const toMinutes = (seconds: number): number => (seconds * trafficFactor) / 60;

  return {
    info: { name, centre, bounds, tiles: { minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, version } },

    route(from, to): Route | RouteFailure {
      const start = area.kerbFor(from);
      const end = area.kerbFor(to);
      if (!start || !end) return 'outside_area';
      const drive = router.drive(start, end);
      if (!drive) return 'no_route';
      const { line, metres } = traceDrive(roads, drive, router.lanesOf(drive), [start, end]);
      return { distanceKm: metres / 1000, durationMin: toMinutes(drive.seconds), points: line.map(toLatLng) };
    },

    minutesTo(to, origins): (number | null)[] {
      const end = area.kerbFor(to);
      return origins.map((origin) => {
        const start = end && area.kerbFor(origin);
        const drive = start && router.drive(start, end);
        return drive && toMinutes(drive.seconds);
      });
    },

    // From another town every spot is about as far, which would only count against hits found by their kind.
    search: (query, near) => placeSearch.search(query, near && isInside(bounds, near) ? near : centre),

    reverse({ lat, lng }): (Place & { kerb: LatLng }) | null {
      const kerb = area.kerbFor({ lat, lng });
      if (!kerb) return null;
      const label = addresses.labelAt([lng, lat], () => area.streetNear(kerb)) || name;
      return { label, lat, lng, kerb: { lat: kerb.lat, lng: kerb.lng } };
    },

    tile: (zoom, x, y) => findTile(tiles, zoom, x, y),
  };
}
