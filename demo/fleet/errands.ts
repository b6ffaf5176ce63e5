import { type DriverTrip, drivingApi } from '@shared/contract/driving';
import type { Endpoint, RequestOf, ResponseOf } from '@shared/contract/endpoint';
import { paymentsApi } from '@shared/contract/payments';
import type { LatLng } from '@shared/geo';

import type { City } from '../../server/city/city';

export type DriverCall = <E extends Endpoint>(endpoint: E, request: RequestOf<E>) => Promise<ResponseOf<E>>;

/** A driver's next piece of work: stand for a while, drive somewhere, then tell the server. */
export interface Errand {
  standSec: number;
  to?: LatLng;
  report?(call: DriverCall): Promise<unknown>;
}

const SETTING_OFF_SEC = 30;
const BOARDING_SEC = 70;
const PAYING_SEC = 80;

function drivenKm(city: City, from: LatLng, to: LatLng): number {
  const route = city.route(from, to);
  return typeof route === 'string' ? 0 : route.distanceKm;
}

/** Decided by the trip alone, so that a restarted driver carries on where the trip stands. */
export function errandFor(trip: DriverTrip, city: City): Errand {
  const { id, status, leg, pickup, drop, roundTrip, waitMinutes } = trip;
  const params = { id };
  if (status === 'accepted') {
    return { standSec: SETTING_OFF_SEC, to: pickup, report: (call) => call(drivingApi.arrive, { params }) };
  }
  if (status === 'arriving') return { standSec: BOARDING_SEC, report: (call) => call(drivingApi.start, { params }) };
  if (status === 'completed') {
    return { standSec: PAYING_SEC, report: (call) => call(paymentsApi.collectCash, { params }) };
  }

  const begin = (next: 'waiting' | 'return') => (call: DriverCall) =>
    call(drivingApi.changeLeg, { params, body: { leg: next } });
  if (leg === 'outbound') return { standSec: 0, to: drop, report: begin('waiting') };
  if (leg === 'waiting') return { standSec: waitMinutes * 60, report: begin('return') };

  const distanceKm = drivenKm(city, pickup, drop) + (roundTrip ? drivenKm(city, drop, pickup) : 0);
  return {
    standSec: 0,
    to: roundTrip ? pickup : drop,
    report: (call) => call(drivingApi.complete, { params, body: { distanceKm: distanceKm || null, waitMinutes } }),
  };
}
