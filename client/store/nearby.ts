import { fleetApi, type Nearby } from '@shared/contract/fleet';
import type { LatLng } from '@shared/geo';

import { api, call } from './api';

export const { nearby: nearbyQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    nearby: build.query<Nearby, LatLng>({ query: (query) => call(fleetApi.nearby, { query }) }),
  }),
}).endpoints;
