import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CountryCode } from 'libphonenumber-js/min';

import { API_URL } from '@/lib/apiUrl';
import { deviceCountry } from '@/lib/countries';
import { callApi } from '@shared/apiClient';
import { accountsApi, type Session } from '@shared/contract/accounts';
import type { ResponseOf } from '@shared/contract/endpoint';

import type { AppThunk } from '.';
import { api, call } from './api';
import { selectToken, signedIn, signedOut } from './session';

export const signInApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<ResponseOf<typeof accountsApi.requestCode>, string>({
      query: (phone) => call(accountsApi.requestCode, { body: { phone } }),
    }),
    verifyCode: build.mutation<Session, { phone: string; code: string }>({
      query: (body) => call(accountsApi.verifyCode, { body }),
    }),
    signInWithFacebook: build.mutation<Session, string>({
      query: (accessToken) => call(accountsApi.signInWithFacebook, { body: { accessToken } }),
    }),
  }),
});

interface SignInState {
  /** Null follows the device's region. */
  country: CountryCode | null;
  /** The number that a code was last asked for. */
  phone: string | null;
  /** Both in milliseconds, by the server's clock. */
  resendAt: number | null;
  lockedUntil: number | null;
}

const initialState: SignInState = { country: null, phone: null, resendAt: null, lockedUntil: null };

/** A sign-in under way. It is saved, so that the resend timer and the lock outlast a restart. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInProgressed: (state, { payload }: PayloadAction<Partial<SignInState>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => initialState),
  selectors: { selectCountry: (signIn) => signIn.country ?? deviceCountry() },
});

export const { signInProgressed } = signInSlice.actions;
export const { selectCountry } = signInSlice.selectors;

/** The device forgets the passenger at once, whether or not the server can be reached to revoke the token. */
export const signOut = (): AppThunk => (dispatch, getState) => {
  const token = selectToken(getState());
  dispatch(signedOut());
  callApi(API_URL, accountsApi.signOut, { token }).catch(() => undefined);
};
