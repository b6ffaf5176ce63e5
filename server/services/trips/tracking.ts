import { distanceKm, encodeRoute, type LatLng } from '@shared/geo';
import { RouteLine } from '@shared/routeLine';

import type { City } from '../../city/city';
import type { TripRow } from '../../db/schema/trips';
import { wholeMinutes } from '../fleet/nearby';
import type { TripChanges } from './endings';

/** Beyond GPS error, and about the next street over. */
const OFF_ROUTE_KM = 0.08;

export type TrackedTrip = Pick<
  TripRow,
  | 'status'
  | 'leg'
  | 'route'
  | 'routeMin'
  | 'returnRoute'
  | 'returnMin'
  | 'approachRoute'
  | 'approachMin'
  | 'approachFrom'
>;

export interface Tracking {
  etaMin: number | null;
  /** The taxi has clearly left its way to the pickup, which should be routed again. */
  strayed: boolean;
}

export function routeApproach(city: City, { lat, lng }: LatLng, pickup: LatLng): TripChanges {
  const approachFrom = { lat, lng };
  const route = city.route(approachFrom, pickup);
  return typeof route === 'string'
    ? { approachFrom, approachRoute: null, approachMin: null }
    : { approachFrom, approachRoute: encodeRoute(route.points), approachMin: route.durationMin };
}

function wayAhead(trip: TrackedTrip): [route: string | null, minutes: number | null] {
  if (trip.status === 'accepted') return [trip.approachRoute, trip.approachMin];
  if (trip.status !== 'in_progress' || trip.leg === 'waiting') return [null, null];
  return trip.leg === 'return' ? [trip.returnRoute, trip.returnMin] : [trip.route, trip.routeMin];
}

/** Measures the taxi against the stored route, so a poll needs no routing. */
export function track(trip: TrackedTrip, taxi: LatLng | null): Tracking {
  if (trip.status === 'arriving') return { etaMin: 0, strayed: false };
  if (!taxi) return { etaMin: null, strayed: false };

  // A taxi that stands away from any road is off every route, and routing it again would change nothing.
  const canStray =
    trip.status === 'accepted' && (!trip.approachFrom || distanceKm(trip.approachFrom, taxi) > OFF_ROUTE_KM);
  const [route, minutes] = wayAhead(trip);
  if (route === null || minutes === null) return { etaMin: null, strayed: canStray };

  const line = new RouteLine(route);
  const { alongKm, offKm } = line.locate(taxi);
  const strayed = canStray && offKm > OFF_ROUTE_KM;
  // Nothing is routed again once the ride has begun, so there the way back onto the route counts too.
  const leftKm = line.lengthKm - alongKm + (trip.status === 'in_progress' && offKm > OFF_ROUTE_KM ? offKm : 0);
  return { etaMin: wholeMinutes(line.lengthKm > 0 ? (minutes * leftKm) / line.lengthKm : 0), strayed };
}
