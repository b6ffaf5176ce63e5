import { z } from 'zod';

import { queryNumber } from '@shared/contract/fields';
import { placesApi } from '@shared/contract/places';

import { parseInput } from '../middleware/parseInput';
import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

const MAX_ZOOM = 24;
const upTo = (max: number): z.ZodType<number> => queryNumber(z.number().int().min(0).max(max));
const tileAddress = z.object({ z: upTo(MAX_ZOOM), x: upTo(2 ** MAX_ZOOM), y: upTo(2 ** MAX_ZOOM) });

export function placeRoutes({ places }: Services): Route[] {
  return [
    route(placesApi.search, ({ query }) => ({ places: places.search(query.q, query) })),
    route(placesApi.reverse, ({ query }) => places.reverse(query)),
    route(placesApi.tile, ({ params, response }) => {
      const address = parseInput(tileAddress, params);
      const tile = places.tile(address.z, address.x, address.y);
      // The map asks with the tiles' version in the query, so a new city is never drawn from an old cache.
      response.setHeader('Cache-Control', 'public, max-age=604800');
      if (tile) response.setHeader('Content-Encoding', 'gzip');
      return tile;
    }),
  ];
}
