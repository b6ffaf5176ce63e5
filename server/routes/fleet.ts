import { z } from 'zod';

import { fleetApi, taxiTypeId } from '@shared/contract/fleet';

import { parseInput } from '../middleware/parseInput';
import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

const taxiTypeAddress = z.object({ id: taxiTypeId });

export function fleetRoutes({ taxiTypes, drivers, positions, nearby }: Services): Route[] {
  return [
    route(fleetApi.reportPosition, ({ callerId, body }) => positions.report(callerId, body)),
    route(fleetApi.nearby, ({ query }) => nearby.around(query, query.taxiTypeId)),
    route(fleetApi.listTaxiTypes, async () => ({ taxiTypes: await taxiTypes.listActive() })),
    route(fleetApi.putTaxiType, ({ params, body }) =>
      taxiTypes.put({ ...parseInput(taxiTypeAddress, params), ...body }),
    ),
    route(fleetApi.addDriver, ({ body }) => drivers.add(body)),
    route(fleetApi.listDrivers, async () => ({ drivers: await drivers.list() })),
    route(fleetApi.replaceDriverToken, ({ params }) => drivers.replaceToken(params.id)),
    route(fleetApi.retireDriver, ({ params }) => drivers.retire(params.id)),
  ];
}
