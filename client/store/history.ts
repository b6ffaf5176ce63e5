import type { ResponseOf } from '@shared/contract/endpoint';
import { tripsApi } from '@shared/contract/trips';
import { RULES } from '@shared/rules';

import { api, call } from './api';
import { BY_CURSOR } from './paging';
import { keepingTrips } from './tripQueries';

type TripPage = ResponseOf<typeof tripsApi.list>;

export const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery<TripPage, void, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      queryFn: keepingTrips(
        ({ pageParam }) =>
          call(tripsApi.list, { query: { cursor: pageParam ?? undefined, limit: RULES.historyPageSize } }),
        (page: TripPage) => page.trips,
      ),
    }),
  }),
});
