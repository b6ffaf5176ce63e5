import type { Route } from '../middleware/route';
import type { Services } from '../services';
import { accountRoutes } from './accounts';
import { drivingRoutes } from './driving';
import { fleetRoutes } from './fleet';
import { paymentRoutes } from './payments';
import { placeRoutes } from './places';
import { ratingRoutes } from './ratings';
import { serviceRoutes } from './service';
import { supportRoutes } from './support';
import { tripRoutes } from './trips';

export function allRoutes(services: Services): Route[] {
  return [
    // Express tries these in order, so the busiest come first.
    ...fleetRoutes(services),
    ...tripRoutes(services),
    ...drivingRoutes(services),
    ...placeRoutes(services),
    ...accountRoutes(services),
    ...serviceRoutes(services),
    ...paymentRoutes(services),
    ...ratingRoutes(services),
    ...supportRoutes(services),
  ];
}
