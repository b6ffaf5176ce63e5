import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { distanceKm, type LatLng } from '@shared/geo';

import type { City } from '../city';
import type { TypedQuery } from './typedQueries';

export interface ReferenceRoute {
  from: LatLng;
  to: LatLng;
  km: number;
  /** On empty roads. */
  minutes: number;
}

function rowsOf(file: string): Record<string, string>[] {
  return parse(readFileSync(file), { columns: true });
}

export function referenceRoutes(file = 'server/city/testing/montevideo-routes.csv'): ReferenceRoute[] {
  return rowsOf(file).map((row) => ({
    from: { lat: Number(row.from_lat), lng: Number(row.from_lng) },
    to: { lat: Number(row.to_lat), lng: Number(row.to_lng) },
    km: Number(row.metres) / 1000,
    minutes: Number(row.seconds) / 60,
  }));
}

export function referenceSearches(): TypedQuery[] {
  return rowsOf('server/city/testing/montevideo-searches.csv').map((row) => ({
    kind: row.kind!,
    query: row.query!,
    spots: [{ lat: Number(row.lat), lng: Number(row.lng) }],
    withinMetres: Number(row.within_metres),
  }));
}

/** How far each route's length is from the reference's, in percent. A failed route's is infinite. */
export function routeErrors(city: City, routes: readonly ReferenceRoute[]): number[] {
  return routes.map(({ from, to, km }) => {
    const route = city.route(from, to);
    return typeof route === 'string' ? Infinity : Math.abs(route.distanceKm / km - 1) * 100;
  });
}

/** The queries whose first hit is not the right spot. */
export function searchMisses(city: City, queries: readonly TypedQuery[]): TypedQuery[] {
  return queries.filter(({ query, spots, withinMetres }) => {
    const [first] = city.search(query);
    return !first || spots.every((spot) => distanceKm(spot, first) * 1000 > withinMetres);
  });
}

export function percentile(values: readonly number[], percent: number): number {
  return values.toSorted((a, b) => a - b)[Math.max(0, Math.ceil((values.length * percent) / 100) - 1)]!;
}
