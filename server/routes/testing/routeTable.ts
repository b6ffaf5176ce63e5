import { ENDPOINTS_BY_RESOURCE } from '@shared/contract/allEndpoints';
import type { Endpoint, Role } from '@shared/contract/endpoint';
import type { TripStatus } from '@shared/tripStatus';

import { DEMO_TAXI_TYPES } from '../../../demo/taxiTypes';
import { PLAZA } from '../../../demo/testing/actors';
import { BOOKING } from '../../../demo/testing/rides';

export interface Row {
  /** Stated here again, so that a slip in the contract fails a test. */
  who: Role;
  /** What `:id` names. A passenger's or a driver's is theirs alone. */
  id?: 'trip' | 'ticket' | 'driver';
  /** The status of the scene's trip. */
  when?: TripStatus;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

const point = { lat: PLAZA.lat, lng: PLAZA.lng };
const page = { cursor: undefined, limit: 5 };
const journey = { ...BOOKING, roundTrip: true, waitMinutes: 5 };
const phone = '+59899123456';
const reply = { text: 'Thank you.' };
const car = { name: 'Test Driver', photoUrl: '', plate: 'STX 1', vehicleModel: 'Onix', taxiTypeId: 'van' };

/** Every route, who may call it, and a sound request. */
// prettier-ignore
export const ROUTE_TABLE: Record<string, Row> = {
  'GET /health': { who: 'anyone' },
  'GET /config': { who: 'anyone' },
  'POST /auth/otp/request': { who: 'anyone', body: { phone } },
  'POST /auth/otp/verify': { who: 'anyone', body: { phone, code: '123456' } },
  'POST /auth/facebook': { who: 'anyone', body: { accessToken: 'unknown' } },
  'GET /photos/:id': { who: 'anyone' },
  'GET /tiles/:z/:x/:y': { who: 'anyone' },
  'GET /shared-trips/:token': { who: 'anyone' },
  'POST /payments/webhook': { who: 'anyone' },
  'GET /payments/return/:reference': { who: 'anyone', query: { to: 'app', language: 'es' } },

  'POST /auth/sign-out': { who: 'passenger' },
  'GET /me': { who: 'passenger' },
  'PATCH /me': { who: 'passenger', body: { name: 'New Name', email: 'a@taxi.example', defaultPayment: 'card', pushToken: 'p' } },
  'DELETE /me': { who: 'passenger' },
  'PUT /me/photo': { who: 'passenger' },
  'DELETE /me/photo': { who: 'passenger' },
  'GET /taxi-types': { who: 'passenger' },
  'GET /drivers/nearby': { who: 'passenger', query: { ...point, taxiTypeId: 'van' } },
  'GET /places/search': { who: 'passenger', query: { ...point, q: 'plaza' } },
  'GET /places/reverse': { who: 'passenger', query: point },
  'POST /quote': { who: 'passenger', body: journey },
  'POST /trips': { who: 'passenger', when: 'cancelled', body: { ...journey, expectedFare: undefined } },
  'GET /trips/active': { who: 'passenger' },
  'GET /trips': { who: 'passenger', query: page },
  'GET /trips/:id': { who: 'passenger', id: 'trip' },
  'GET /trips/:id/progress': { who: 'passenger', id: 'trip' },
  'POST /trips/:id/cancel': { who: 'passenger', id: 'trip', when: 'accepted', body: { reason: 'Too late', expectedFee: '3.00' } },
  'POST /trips/:id/share': { who: 'passenger', id: 'trip' },
  'POST /trips/:id/pay': { who: 'passenger', id: 'trip', when: 'completed' },
  'POST /trips/:id/payment-method': { who: 'passenger', id: 'trip', when: 'completed', body: { method: 'cash' } },
  'POST /trips/:id/rating': { who: 'passenger', id: 'trip', when: 'completed', body: { stars: 4, tags: ['clean'], comment: 'Fine' } },
  'POST /tickets': { who: 'passenger', body: { subject: 'trip', message: 'I left a bag behind.', tripId: undefined } },
  'GET /tickets': { who: 'passenger', query: page },
  'POST /tickets/:id/replies': { who: 'passenger', id: 'ticket', body: reply },

  'PUT /driver/position': { who: 'driver', body: { ...point, heading: 90, online: false } },
  'GET /driver/job': { who: 'driver' },
  'POST /driver/trips/:id/decline': { who: 'driver', id: 'trip', when: 'requested' },
  'POST /driver/trips/:id/accept': { who: 'driver', id: 'trip', when: 'requested' },
  'POST /driver/trips/:id/arriving': { who: 'driver', id: 'trip' },
  'POST /driver/trips/:id/cancel': { who: 'driver', id: 'trip' },
  'POST /driver/trips/:id/start': { who: 'driver', id: 'trip', when: 'arriving' },
  'POST /driver/trips/:id/leg': { who: 'driver', id: 'trip', when: 'in_progress', body: { leg: 'waiting' } },
  'POST /driver/trips/:id/complete': { who: 'driver', id: 'trip', when: 'in_progress', body: { distanceKm: 10, waitMinutes: 1 } },
  'POST /driver/trips/:id/cash-collected': { who: 'driver', id: 'trip', when: 'completed' },

  'PUT /admin/taxi-types/:id': { who: 'admin', body: DEMO_TAXI_TYPES[0] },
  'POST /admin/drivers': { who: 'admin', body: car },
  'GET /admin/drivers': { who: 'admin' },
  'POST /admin/drivers/:id/token': { who: 'admin', id: 'driver' },
  'DELETE /admin/drivers/:id': { who: 'admin', id: 'driver' },
  'GET /admin/trips': { who: 'admin', query: { ...page, live: true, unpaid: false } },
  'POST /admin/trips/:id/close': { who: 'admin', id: 'trip', when: 'in_progress', body: { waive: true } },
  'POST /admin/trips/:id/settle': { who: 'admin', id: 'trip', when: 'completed' },
  'GET /admin/tickets': { who: 'admin', query: { ...page, status: 'open' } },
  'POST /admin/tickets/:id/replies': { who: 'admin', id: 'ticket', body: reply },
  'POST /admin/tickets/:id/close': { who: 'admin', id: 'ticket' },
};

export const nameOf = ({ method, path }: Endpoint): string => `${method} ${path}`;

export const ENDPOINTS = Object.values(ENDPOINTS_BY_RESOURCE).flatMap((resource) => Object.values(resource));
