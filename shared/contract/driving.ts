import { z } from 'zod';

import { endpoint } from './endpoint';
import { place, timestamp } from './fields';
import { trip } from './trips';

export const driverTrip = trip.pick({
  id: true,
  pickup: true,
  drop: true,
  status: true,
  leg: true,
  roundTrip: true,
  waitMinutes: true,
  paymentMethod: true,
  paymentStatus: true,
  amountDue: true,
  currency: true,
});
export type DriverTrip = z.output<typeof driverTrip>;

export const driverJob = z.object({
  offer: z.object({ tripId: z.string(), pickup: place, drop: place, expiresAt: timestamp }).nullable(),
  trip: driverTrip.nullable(),
  cashDue: z.array(driverTrip),
});
export type DriverJob = z.output<typeof driverJob>;

const meterReading = z.object({ distanceKm: z.number().min(0).nullish(), waitMinutes: z.number().min(0).nullish() });
export type MeterReading = z.output<typeof meterReading>;

const step = { method: 'POST', role: 'driver', response: driverTrip } as const;

export const drivingApi = {
  job: endpoint({
    method: 'GET',
    path: '/driver/job',
    role: 'driver',
    summary: "The driver's offer, live trip and cash to collect",
    response: driverJob,
  }),
  decline: endpoint({ method: 'POST', path: '/driver/trips/:id/decline', role: 'driver', summary: 'Pass an offer on' }),
  accept: endpoint({ ...step, path: '/driver/trips/:id/accept', summary: 'Take an offer' }),
  arrive: endpoint({ ...step, path: '/driver/trips/:id/arriving', summary: 'The taxi has reached the pickup' }),
  start: endpoint({ ...step, path: '/driver/trips/:id/start', summary: 'The passenger is aboard' }),
  cancel: endpoint({ ...step, path: '/driver/trips/:id/cancel', summary: 'Give a trip up, free for the passenger' }),
  changeLeg: endpoint({
    ...step,
    path: '/driver/trips/:id/leg',
    summary: 'Begin the wait or the way back of a round trip',
    body: z.object({ leg: z.enum(['waiting', 'return']) }),
  }),
  complete: endpoint({
    ...step,
    path: '/driver/trips/:id/complete',
    summary: 'End the ride. Without a distance, the estimate is the fare',
    body: meterReading,
  }),
};
