import type { RequestOf } from '@shared/contract/endpoint';
import { type Rating, ratingsApi } from '@shared/contract/ratings';

import { api, call } from './api';

export const ratingApi = api.injectEndpoints({
  endpoints: (build) => ({
    rate: build.mutation<Rating, RequestOf<typeof ratingsApi.rate>>({
      query: (request) => call(ratingsApi.rate, request),
    }),
  }),
});
