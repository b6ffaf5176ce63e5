import CheapRuler from 'cheap-ruler';

import { type Bounds, distanceKm, type LatLng } from '@shared/geo';

import type { City } from '../../server/city/city';

/** Successive turns by this angle never line up. */
const GOLDEN_ANGLE = 137.5;
const GRID_SIDE = 16;
/** With a cruise of a kilometre, a taxi stays within the 5 km in which passengers see it. */
const COVER_KM = 3.8;
const TRIES = 12;

/** A kerb about `km` from `from` that a taxi can drive to. Each `turn` looks another way. */
export function kerbAround(city: City, from: LatLng, km: number, turn: number): LatLng {
  for (let attempt = 0; attempt < TRIES; attempt++) {
    const bearing = turn * GOLDEN_ANGLE + (attempt * 5 * 360) / TRIES;
    const [lng, lat] = new CheapRuler(from.lat).destination([from.lng, from.lat], km, bearing);
    const kerb = reachableKerb(city, from, { lat, lng });
    if (kerb) return kerb;
  }
  return from;
}

function reachableKerb(city: City, from: LatLng, to: LatLng): LatLng | undefined {
  const route = city.route(from, to);
  return typeof route === 'string' ? undefined : route.points.at(-1);
}

function gridOver({ south, west, north, east }: Bounds): LatLng[] {
  return Array.from({ length: GRID_SIDE ** 2 }, (_, cell) => ({
    lat: south + ((north - south) * (Math.floor(cell / GRID_SIDE) + 0.5)) / GRID_SIDE,
    lng: west + ((east - west) * ((cell % GRID_SIDE) + 0.5)) / GRID_SIDE,
  }));
}

/** Few spots that leave no part of the city far from one, those that serve the most first. */
function suburbanStands(city: City): LatLng[] {
  const { centre, bounds } = city.info;
  const spots = (bounds ? gridOver(bounds) : []).flatMap((point) => reachableKerb(city, centre, point) ?? []);
  const farFrom = (stand: LatLng, among: LatLng[]): LatLng[] =>
    among.filter((spot) => distanceKm(stand, spot) > COVER_KM);

  const stands: LatLng[] = [];
  let unserved = farFrom(centre, spots);
  while (unserved.length > 0) {
    const best = spots
      .map((stand) => ({ stand, left: farFrom(stand, unserved) }))
      .reduce((leader, rival) => (rival.left.length < leader.left.length ? rival : leader));
    stands.push(best.stand);
    unserved = best.left;
  }
  return stands;
}

/** Where taxis wait for work: in turn one near the centre and, while any is left, one in the suburbs. */
export function planStands(city: City, count: number): LatLng[] {
  const suburbs = suburbanStands(city);
  let central = 0;
  return Array.from(
    { length: count },
    (_, index) =>
      (index % 2 === 1 ? suburbs.shift() : undefined) ??
      kerbAround(city, city.info.centre, 0.3 + 1.1 * Math.sqrt(central % 12), central++),
  );
}
