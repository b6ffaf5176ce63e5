import { createSlice } from '@reduxjs/toolkit';

import type { ResponseOf } from '@shared/contract/endpoint';
import { fleetApi, type TaxiType } from '@shared/contract/fleet';
import { type Config, serviceApi } from '@shared/contract/service';

import { api, call } from './api';

export const catalogueApi = api.injectEndpoints({
  endpoints: (build) => ({
    config: build.query<Config, void>({ query: () => call(serviceApi.config, {}) }),
    taxiTypes: build.query<ResponseOf<typeof fleetApi.listTaxiTypes>, void>({
      query: () => call(fleetApi.listTaxiTypes, {}),
    }),
  }),
});

interface CatalogueState {
  config: Config | null;
  taxiTypes: TaxiType[] | null;
}

const initialState: CatalogueState = { config: null, taxiTypes: null };

/** What the firm offers, as last heard. */
export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(catalogueApi.endpoints.config.matchFulfilled, (catalogue, { payload }) => {
        catalogue.config = payload;
      })
      .addMatcher(catalogueApi.endpoints.taxiTypes.matchFulfilled, (catalogue, { payload }) => {
        catalogue.taxiTypes = payload.taxiTypes;
      }),
});
