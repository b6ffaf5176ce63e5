import { z } from 'zod';

import { fleetApi, taxiTypeId } from '@shared/contract/fleet';

import { parseInput } from '../middleware/parseInput';
import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

const taxiTypeAddress = z.object({ id: taxiTypeId });

export function fleetRoutes({ taxiTypes }: Services): Route[] {
  return [
    route(fleetApi.listTaxiTypes, async () => ({ taxiTypes: await taxiTypes.listActive() })),
    route(fleetApi.putTaxiType, ({ params, body }) =>
      taxiTypes.put({ ...parseInput(taxiTypeAddress, params), ...body }),
    ),
  ];
}
