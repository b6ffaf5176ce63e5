import { accountsApi } from './accounts';
import { drivingApi } from './driving';
import type { Endpoint } from './endpoint';
import { fleetApi } from './fleet';
import { paymentsApi } from './payments';
import { placesApi } from './places';
import { ratingsApi } from './ratings';
import { serviceApi } from './service';
import { supportApi } from './support';
import { tripsApi } from './trips';

export const ENDPOINTS_BY_RESOURCE: Record<string, Record<string, Endpoint>> = {
  service: serviceApi,
  accounts: accountsApi,
  places: placesApi,
  fleet: fleetApi,
  trips: tripsApi,
  driving: drivingApi,
  payments: paymentsApi,
  ratings: ratingsApi,
  support: supportApi,
};
