import CheapRuler from 'cheap-ruler';

import type { LatLng } from '@shared/geo';

import type { Subject } from './camera';

/** Close enough to read the streets' names. */
const CLOSEST_KM = 0.4;
/** Beyond the nearest taxi, the view widens for a few more, but not far. */
const COMPANY = { taxis: 3, withinKm: 0.8 };

/** How far the map must reach to show the nearest taxis, given their distances, nearest first. */
export function reachFor(distancesKm: readonly number[]): number {
  const company = distancesKm.slice(0, COMPANY.taxis).filter((km) => km <= COMPANY.withinKm);
  return Math.max(CLOSEST_KM, distancesKm[0] ?? 0, ...company);
}

/** Taxis move at every refresh. The map zooms again only once it shows none, or is far too wide. */
export function stillServes(reachKm: number, distancesKm: readonly number[]): boolean {
  const [nearestKm] = distancesKm;
  return nearestKm === undefined || (nearestKm <= reachKm * 1.25 && reachFor(distancesKm) >= reachKm / 2);
}

export function around({ lat, lng }: LatLng, reachKm: number): Subject {
  const [west, south, east, north] = new CheapRuler(lat).bufferPoint([lng, lat], reachKm);
  return {
    fit: [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ],
  };
}
