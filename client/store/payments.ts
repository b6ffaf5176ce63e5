import type { ResponseOf } from '@shared/contract/endpoint';
import { paymentsApi } from '@shared/contract/payments';
import type { Trip } from '@shared/contract/trips';

import { api, call } from './api';
import { keepingTrips } from './tripQueries';

export const paymentCalls = api.injectEndpoints({
  endpoints: (build) => ({
    openCheckout: build.mutation<ResponseOf<typeof paymentsApi.pay>, string>({
      query: (id) => call(paymentsApi.pay, { params: { id } }),
    }),
    switchToCash: build.mutation<Trip, string>({
      queryFn: keepingTrips((id) => call(paymentsApi.switchToCash, { params: { id }, body: { method: 'cash' } })),
    }),
  }),
});
