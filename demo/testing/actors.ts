import { ApiRefusal, callApi, type CallOptions } from '@shared/apiClient';
import { accountsApi } from '@shared/contract/accounts';
import type { Endpoint, RequestOf, ResponseOf } from '@shared/contract/endpoint';
import type { RefusalBody } from '@shared/contract/fields';
import { fleetApi } from '@shared/contract/fleet';
import type { LatLng } from '@shared/geo';

import { DEMO_CODE } from '../demoCode';

export const PLAZA = { label: 'Plaza Independencia, Ciudad Vieja', lat: -34.9065, lng: -56.1998 };
export const TERMINAL = { label: 'Terminal Tres Cruces, Tres Cruces', lat: -34.8938, lng: -56.1663 };

const KM_PER_DEGREE = (6371 * Math.PI) / 180;

export function northOf<Point extends LatLng>(point: Point, km: number): Point {
  return { ...point, lat: point.lat + km / KM_PER_DEGREE };
}

/** Somebody with a token, or without. Every answer they get is checked against the contract. */
export interface Caller {
  token: string;
  call<E extends Endpoint>(endpoint: E, request: RequestOf<E> & CallOptions): Promise<ResponseOf<E>>;
}

export type Passenger = Caller & { id: string; phone: string };
export type Driver = Caller & { id: string; moveTo(point: LatLng, online?: boolean): Promise<void> };

export function callerAt(url: string, token = ''): Caller {
  return {
    token,
    async call(endpoint, request) {
      const answer = await callApi(url, endpoint, { token, ...request });
      endpoint.response?.parse(answer);
      return answer;
    },
  };
}

/** The refusal that a call ends in. Fails if it succeeds. */
export async function refusalOf(call: Promise<unknown>): Promise<RefusalBody & { status: number }> {
  const outcome = await call.catch((error: unknown) => error);
  if (outcome instanceof ApiRefusal) return { ...outcome.body, status: outcome.status };
  throw new Error('Expected a refusal', { cause: outcome });
}

export interface Actors {
  nobody: Caller;
  admin: Caller;
  /** A new passenger, signed in and named. */
  addPassenger(name?: string): Promise<Passenger>;
  /** A new driver, online at `at`. */
  addDriver(at: LatLng, details?: Partial<RequestOf<typeof fleetApi.addDriver>['body']>): Promise<Driver>;
}

// Test files that share a server must not share numbers.
let nextPhone = 15_550_000_000 + Math.floor(Math.random() * 9_000_000);

export function actorsAt(url: string, adminToken: string): Actors {
  const nobody = callerAt(url);
  const admin = callerAt(url, adminToken);
  return {
    nobody,
    admin,
    async addPassenger(name = 'Test Passenger') {
      const phone = `+${nextPhone++}`;
      await nobody.call(accountsApi.requestCode, { body: { phone } });
      const { token } = await nobody.call(accountsApi.verifyCode, { body: { phone, code: DEMO_CODE } });
      const passenger = callerAt(url, token);
      const { id } = await passenger.call(accountsApi.updateProfile, { body: { name } });
      return { ...passenger, id, phone };
    },
    async addDriver(at, details) {
      const body = { name: 'Test Driver', photoUrl: '', plate: 'STX 1234', vehicleModel: 'Toyota Corolla' };
      const { id, token } = await admin.call(fleetApi.addDriver, {
        body: { ...body, taxiTypeId: 'standard', ...details },
      });
      const driver = callerAt(url, token);
      const moveTo = async ({ lat, lng }: LatLng, online = true): Promise<void> =>
        driver.call(fleetApi.reportPosition, { body: { lat, lng, heading: 0, online } });
      await moveTo(at);
      return { ...driver, id, moveTo };
    },
  };
}
