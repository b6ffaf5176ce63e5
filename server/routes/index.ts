import type { Route } from '../middleware/route';
import type { Services } from '../services';
import { fleetRoutes } from './fleet';
import { placeRoutes } from './places';
import { serviceRoutes } from './service';

export function allRoutes(services: Services): Route[] {
  return [
    // Express tries these in order, so the busiest come first.
    ...fleetRoutes(services),
    ...placeRoutes(services),
    ...serviceRoutes(services),
  ];
}
