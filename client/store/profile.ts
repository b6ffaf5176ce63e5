import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { accountsApi, type User } from '@shared/contract/accounts';
import type { RequestOf } from '@shared/contract/endpoint';

import { api, call } from './api';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<User, void>({ query: () => call(accountsApi.getProfile, {}) }),
    updateProfile: build.mutation<User, RequestOf<typeof accountsApi.updateProfile>['body']>({
      query: (body) => call(accountsApi.updateProfile, { body }),
    }),
    /** Null removes the photo. */
    setPhoto: build.mutation<User, Blob | null>({
      query: (upload) => (upload ? call(accountsApi.setPhoto, { upload }) : call(accountsApi.removePhoto, {})),
    }),
    deleteAccount: build.mutation<null, void>({ query: () => call(accountsApi.deleteAccount, {}) }),
  }),
});

const { profile, updateProfile, setPhoto } = profileApi.endpoints;

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as User | null,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(profile.matchFulfilled, updateProfile.matchFulfilled, setPhoto.matchFulfilled),
      (user, { payload }) => (user?.id === payload.id && user.version > payload.version ? user : payload),
    ),
});
