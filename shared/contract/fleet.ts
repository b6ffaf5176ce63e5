import { z } from 'zod';

import { endpoint } from './endpoint';
import { label, latLng, latLngQuery, money, moneyInput, timestamp } from './fields';

export const taxiTypeId = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_-]{1,40}$/);

export const rates = z.object({ baseFare: money, perKm: money, minFare: money, waitPerMin: money });

export const taxiType = rates.extend({
  id: z.string(),
  name: z.string(),
  seats: z.number().int(),
  currency: z.string(),
  active: z.boolean(),
});
export type TaxiType = z.output<typeof taxiType>;

export const position = latLng.extend({ heading: z.number(), updatedAt: timestamp });
export type Position = z.output<typeof position>;

export const nearbyTaxi = latLng.extend({
  id: z.string(),
  taxiTypeId: z.string(),
  heading: z.number(),
  distanceKm: z.number(),
});
export type NearbyTaxi = z.output<typeof nearbyTaxi>;

export const nearby = z.object({
  drivers: z.array(nearbyTaxi),
  types: z.array(z.object({ taxiTypeId: z.string(), etaMin: z.number().nullable() })),
});
export type Nearby = z.output<typeof nearby>;

const driverDetails = z.object({
  name: label,
  photoUrl: z
    .string()
    .trim()
    .regex(/^[\x21-\x7e]{0,2048}$/),
  plate: label,
  vehicleModel: label,
  taxiTypeId,
});
export type DriverDetails = z.output<typeof driverDetails>;

export const driver = driverDetails.extend({
  id: z.string(),
  status: z.enum(['offline', 'available', 'busy']),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  heading: z.number().nullable(),
  updatedAt: timestamp.nullable(),
  ratingAvg: z.number().nullable(),
});
export type Driver = z.output<typeof driver>;

const driverToken = z.object({ id: z.string(), token: z.string() });
export type DriverToken = z.output<typeof driverToken>;

export const fleetApi = {
  listTaxiTypes: endpoint({
    method: 'GET',
    path: '/taxi-types',
    role: 'passenger',
    summary: 'The taxi types that can be booked, cheapest first',
    response: z.object({ taxiTypes: z.array(taxiType) }),
  }),
  nearby: endpoint({
    method: 'GET',
    path: '/drivers/nearby',
    role: 'passenger',
    summary: 'Available taxis within 5 km, nearest first, and the road ETA of each type',
    query: latLngQuery.extend({ taxiTypeId: taxiTypeId.optional() }),
    response: nearby,
  }),
  reportPosition: endpoint({
    method: 'PUT',
    path: '/driver/position',
    role: 'driver',
    summary: 'Report where the taxi is and whether its driver is working',
    body: latLng.extend({ heading: z.number().min(0).max(360), online: z.boolean() }),
  }),
  putTaxiType: endpoint({
    method: 'PUT',
    path: '/admin/taxi-types/:id',
    role: 'admin',
    summary: 'Create or replace a taxi type',
    body: z.object({
      name: label,
      seats: z.number().int().min(1).max(99),
      baseFare: moneyInput,
      perKm: moneyInput,
      minFare: moneyInput,
      waitPerMin: moneyInput,
      currency: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^[A-Z]{3}$/),
      active: z.boolean().default(true),
    }),
    response: taxiType,
  }),
  addDriver: endpoint({
    method: 'POST',
    path: '/admin/drivers',
    role: 'admin',
    summary: 'Add a driver. The token is shown only here',
    body: driverDetails,
    response: driverToken,
  }),
  listDrivers: endpoint({
    method: 'GET',
    path: '/admin/drivers',
    role: 'admin',
    summary: 'Every driver who is not retired',
    response: z.object({ drivers: z.array(driver) }),
  }),
  replaceDriverToken: endpoint({
    method: 'POST',
    path: '/admin/drivers/:id/token',
    role: 'admin',
    summary: "Replace a driver's token",
    response: driverToken,
  }),
  retireDriver: endpoint({
    method: 'DELETE',
    path: '/admin/drivers/:id',
    role: 'admin',
    summary: 'Retire a driver who has no live trip',
  }),
};
