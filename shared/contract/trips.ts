import { z } from 'zod';

import { FARE_LINE_KINDS } from '../fare';
import { RULES } from '../rules';
import { TRIP_LEGS, TRIP_STATUSES } from '../tripStatus';
import { endpoint } from './endpoint';
import { money, moneyInput, pageQuery, paymentMethod, place, queryFlag, text, timestamp } from './fields';
import { position, rates, taxiTypeId } from './fleet';
import { rating } from './ratings';

export const journey = z.object({
  pickup: place,
  drop: place,
  roundTrip: z.boolean().default(false),
  waitMinutes: z.number().int().min(0).max(RULES.maxWaitMinutes).default(0),
});
export type Journey = z.output<typeof journey>;

export const quote = z.object({
  /** Both legs of a round trip. */
  distanceKm: z.number(),
  durationMin: z.number(),
  route: z.string(),
  returnRoute: z.string().nullable(),
  options: z.array(z.object({ taxiTypeId: z.string(), estFare: money, etaMin: z.number().nullable() })),
});
export type Quote = z.output<typeof quote>;

export const booking = journey.extend({ taxiTypeId, paymentMethod, expectedFare: moneyInput.optional() });
export type Booking = z.output<typeof booking>;

export const trip = z.object({
  id: z.string(),
  /** Grows with every change other than the taxi's position and ETA. */
  version: z.number().int(),
  passengerId: z.string(),
  driverId: z.string().nullable(),
  taxiTypeId: z.string(),
  taxiTypeName: z.string(),
  pickup: place,
  drop: place,
  roundTrip: z.boolean(),
  waitMinutes: z.number().int(),
  /** Pickup to drop. */
  route: z.string(),
  /** Drop back to pickup, on a round trip. */
  returnRoute: z.string().nullable(),
  /** Taxi to pickup. */
  approachRoute: z.string().nullable(),

  currency: z.string(),
  rates,
  estDistanceKm: z.number(),
  estDurationMin: z.number(),
  estFare: money,
  /** Null on a completed trip too, if the driver reported none and the estimate stands. */
  finalDistanceKm: z.number().nullable(),
  finalWaitMinutes: z.number().nullable(),
  finalFare: money.nullable(),
  fareLines: z.array(z.object({ kind: z.enum(FARE_LINE_KINDS), amount: money })),

  paymentMethod,
  paymentStatus: z.enum(['pending', 'paid', 'failed', 'cash_collected']),
  paymentRef: z.string().nullable(),
  amountDue: money,

  status: z.enum(TRIP_STATUSES),
  leg: z.enum(TRIP_LEGS).nullable(),
  cancelledBy: z.enum(['passenger', 'driver', 'system']).nullable(),
  cancelReason: z.string().nullable(),
  cancelFee: money,
  freeCancelUntil: timestamp.nullable(),

  requestedAt: timestamp,
  acceptedAt: timestamp.nullable(),
  arrivedAt: timestamp.nullable(),
  startedAt: timestamp.nullable(),
  completedAt: timestamp.nullable(),
  /** When the trip stopped being live, however it ended. */
  endedAt: timestamp.nullable(),

  /** To the pickup until the ride starts, then to the end of the current leg. */
  etaMin: z.number().nullable(),
  rating: rating.nullable(),
  driver: z
    .object({
      name: z.string(),
      photoUrl: z.string(),
      plate: z.string(),
      vehicleModel: z.string(),
      ratingAvg: z.number().nullable(),
      position: position.nullable(),
    })
    .nullable(),
});
export type Trip = z.output<typeof trip>;

export const tripProgress = trip.pick({ version: true, etaMin: true }).extend({ position: position.nullable() });
export type TripProgress = z.output<typeof tripProgress>;

/** Once the trip ends, only `status` is left. */
export const sharedTrip = trip
  .pick({ leg: true, etaMin: true, route: true, returnRoute: true, approachRoute: true, taxiTypeId: true })
  .extend({ position: position.nullable(), plate: z.string().nullable(), vehicleModel: z.string().nullable() })
  .partial()
  .extend({ status: trip.shape.status });
export type SharedTrip = z.output<typeof sharedTrip>;

export const cancelReasonInput = text(1, 200, 'reason');

/** `cancelReason` when the passenger did not cancel: a code for the app to translate. */
export const CANCEL_CODES = ['driver_cancelled', 'driver_silent', 'closed_by_office'] as const;
export type CancelCode = (typeof CANCEL_CODES)[number];

const cancellation = z.object({ reason: cancelReasonInput, expectedFee: moneyInput.optional() });
export type Cancellation = z.output<typeof cancellation>;

export const bookingHeaders = z.object({ 'Idempotency-Key': z.string().min(1).max(255).optional() });

const tripPage = z.object({ trips: z.array(trip), nextCursor: z.string().nullable() });
export type TripPage = z.output<typeof tripPage>;

export const tripsApi = {
  quote: endpoint({
    method: 'POST',
    path: '/quote',
    role: 'passenger',
    summary: "A journey's road route and its fare in each taxi type",
    body: journey,
    response: quote,
  }),
  book: endpoint({
    method: 'POST',
    path: '/trips',
    role: 'passenger',
    summary: 'Request a taxi. The same Idempotency-Key header returns the same trip',
    body: booking,
    response: trip,
  }),
  active: endpoint({
    method: 'GET',
    path: '/trips/active',
    role: 'passenger',
    summary: 'The live trip and the unpaid card trip, if any',
    response: z.object({ trip: trip.nullable(), unpaidTrip: trip.nullable() }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/trips',
    role: 'passenger',
    summary: 'Trip history, newest first',
    query: pageQuery,
    response: tripPage,
  }),
  get: endpoint({ method: 'GET', path: '/trips/:id', role: 'passenger', summary: 'One trip', response: trip }),
  progress: endpoint({
    method: 'GET',
    path: '/trips/:id/progress',
    role: 'passenger',
    summary: 'The small poll of a live trip. Read the trip again when its version has grown',
    response: tripProgress,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/trips/:id/cancel',
    role: 'passenger',
    summary: 'Cancel before the ride starts',
    body: cancellation,
    response: trip,
  }),
  share: endpoint({
    method: 'POST',
    path: '/trips/:id/share',
    role: 'passenger',
    summary: 'Make a link that lets anyone follow the taxi',
    response: z.object({ url: z.string(), token: z.string() }),
  }),
  follow: endpoint({
    method: 'GET',
    path: '/shared-trips/:token',
    role: 'anyone',
    summary: 'What a share link shows',
    response: sharedTrip,
  }),
  listForOffice: endpoint({
    method: 'GET',
    path: '/admin/trips',
    role: 'admin',
    summary: 'All trips, or only those that are live or have an amount due',
    query: pageQuery.extend({ live: queryFlag.optional(), unpaid: queryFlag.optional() }),
    response: tripPage,
  }),
  close: endpoint({
    method: 'POST',
    path: '/admin/trips/:id/close',
    role: 'admin',
    summary: 'End a stuck trip: cancelled free before the ride starts, else completed at the estimate or waived',
    body: z.object({ waive: z.boolean().default(false) }),
    response: trip,
  }),
};
