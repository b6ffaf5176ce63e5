import { drivingApi } from '@shared/contract/driving';

import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

export function drivingRoutes({ driving, driverJobs }: Services): Route[] {
  return [
    route(drivingApi.job, ({ callerId }) => driverJobs.of(callerId)),
    route(drivingApi.decline, ({ callerId, params }) => driving.decline(params.id, callerId)),
    route(drivingApi.accept, ({ callerId, params }) => driving.accept(params.id, callerId)),
    route(drivingApi.arrive, ({ callerId, params }) => driving.arrive(params.id, callerId)),
    route(drivingApi.start, ({ callerId, params }) => driving.start(params.id, callerId)),
    route(drivingApi.changeLeg, ({ callerId, params, body }) => driving.changeLeg(params.id, callerId, body.leg)),
    route(drivingApi.complete, ({ callerId, params, body }) => driving.complete(params.id, callerId, body)),
    route(drivingApi.cancel, ({ callerId, params }) => driving.cancel(params.id, callerId)),
  ];
}
