import type { ResponseOf } from '@shared/contract/endpoint';
import { placesApi } from '@shared/contract/places';
import { type Journey, type Quote, tripsApi } from '@shared/contract/trips';
import type { LatLng } from '@shared/geo';

import { api, call } from './api';
import { catalogueApi } from './catalogue';

/** Options for a one-off read that must not come from the cache. */
export const AFRESH = { forceRefetch: true, subscribe: false };

/** Each answer is kept under its own question, so a slow one can never take the place of a newer one. */
export const journeyQueries = api.injectEndpoints({
  endpoints: (build) => ({
    placeSearch: build.query<ResponseOf<typeof placesApi.search>, { q: string } & Partial<LatLng>>({
      query: (query) => call(placesApi.search, { query }),
    }),
    address: build.query<ResponseOf<typeof placesApi.reverse>, LatLng>({
      query: (query) => call(placesApi.reverse, { query }),
    }),
    quote: build.query<Quote, Journey>({
      query: (body) => call(tripsApi.quote, { body }),
      keepUnusedDataFor: 0,
      // The rates shown beside a fare must be the ones that made it.
      onQueryStarted: (_journey, { dispatch }) =>
        void dispatch(catalogueApi.endpoints.taxiTypes.initiate(undefined, AFRESH)),
    }),
  }),
});
