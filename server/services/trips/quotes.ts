import type { Journey, Quote } from '@shared/contract/trips';
import { priceRide, roundKm } from '@shared/fare';
import { distanceKm, encodeRoute, type LatLng } from '@shared/geo';
import { RULES } from '@shared/rules';

import type { City, Route } from '../../city/city';
import type { TripRow } from '../../db/schema/trips';
import type { Context } from '../context';
import { type NearbyTaxis, wholeMinutes } from '../fleet/nearby';
import type { TaxiTypes } from '../fleet/taxiTypes';
import { outsideArea } from '../places';
import { noRoute, tooClose, tooFar } from './refusals';

export interface Quotes {
  quote(journey: Journey): Promise<Quote>;
}

type Plan = Pick<
  TripRow,
  'route' | 'routeMin' | 'returnRoute' | 'returnMin' | 'estDistanceKm' | 'estDurationMin' | 'waitMinutes'
>;

function routeLeg(city: City, from: LatLng, to: LatLng): Route {
  const route = city.route(from, to);
  if (route === 'outside_area') throw outsideArea();
  if (route === 'no_route') throw noRoute();
  if (roundKm(route.distanceKm) > RULES.maxLegKm) throw tooFar();
  return route;
}

/** Routes a journey, or refuses it. A quote and the booking that follows both go by this. */
export function planJourney(city: City, { pickup, drop, roundTrip, waitMinutes }: Journey): Plan {
  if (distanceKm(pickup, drop) < RULES.minTripKm) throw tooClose();
  const out = routeLeg(city, pickup, drop);
  const back = roundTrip ? routeLeg(city, drop, pickup) : null;
  return {
    route: encodeRoute(out.points),
    routeMin: out.durationMin,
    returnRoute: back && encodeRoute(back.points),
    returnMin: back && back.durationMin,
    estDistanceKm: roundKm(out.distanceKm + (back?.distanceKm ?? 0)),
    estDurationMin: wholeMinutes(out.durationMin + (back?.durationMin ?? 0)),
    waitMinutes: roundTrip ? waitMinutes : 0,
  };
}

export function createQuotes({ city }: Context, taxiTypes: TaxiTypes, nearby: NearbyTaxis): Quotes {
  return {
    async quote(journey) {
      const plan = planJourney(city, journey);
      const [types, near] = await Promise.all([taxiTypes.listActive(), nearby.around(journey.pickup)]);
      return {
        distanceKm: plan.estDistanceKm,
        durationMin: plan.estDurationMin,
        route: plan.route,
        returnRoute: plan.returnRoute,
        options: types.map((type) => ({
          taxiTypeId: type.id,
          estFare: priceRide(type, plan.estDistanceKm, plan.waitMinutes).total,
          etaMin: near.types.find(({ taxiTypeId }) => taxiTypeId === type.id)?.etaMin ?? null,
        })),
      };
    },
  };
}
