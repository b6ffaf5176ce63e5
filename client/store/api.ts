import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { i18n } from '@/i18n';
import { API_URL } from '@/lib/apiUrl';
import type { Failure } from '@/lib/failure';
import { noteServerDate } from '@/lib/serverTime';
import { ApiRefusal, callApi, type CallOptions } from '@shared/apiClient';
import type { Endpoint, RequestOf } from '@shared/contract/endpoint';

import { connectionChanged, selectIsOnline } from './connection';
import { selectToken, signedOut } from './session';

const TIMEOUT_MS = 15_000;

export interface ApiCall {
  endpoint: Endpoint;
  request: Pick<CallOptions, 'headers'>;
}

/** Describes a call for an RTK Query endpoint, checked against the contract. */
export function call<E extends Endpoint>(endpoint: E, request: RequestOf<E> & ApiCall['request']): ApiCall {
  return { endpoint, request };
}

type KnownState = Parameters<typeof selectToken>[0] & Parameters<typeof selectIsOnline>[0];

const UNANSWERED = { error: { kind: 'unanswered' } } as const;
/** Unlike an unanswered call it is never sent again, which would be in the next person's name. */
const ABANDONED = { error: { kind: 'abandoned' } } as const;

const baseQuery: BaseQueryFn<ApiCall, unknown, Failure> = async ({ endpoint, request }, { dispatch, getState }) => {
  const state = (): KnownState => getState() as KnownState;
  const token = selectToken(state());
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);

  const result = await callApi(API_URL, endpoint, {
    ...request,
    token: endpoint.role === 'anyone' ? null : token,
    headers: { 'Accept-Language': i18n.language, ...request.headers },
    signal: timeout.signal,
    onResponse: (response) => noteServerDate(response.headers.get('Date')),
  }).then(
    (data) => ({ data: data ?? null }),
    (error: unknown) =>
      error instanceof ApiRefusal ? { error: { ...error.body, kind: 'refused' as const, status: error.status } } : null,
  );
  clearTimeout(timer);

  const answered = result !== null;
  if (answered !== selectIsOnline(state())) dispatch(connectionChanged(answered));
  // An answer meant for someone who has since signed out must not reach the next person's store.
  if (endpoint.role !== 'anyone' && token !== selectToken(state())) return ABANDONED;
  if (!result) return UNANSWERED;
  if ('error' in result && result.error.status === 401 && token) dispatch(signedOut());
  return result;
};

/** Each area adds its own endpoints. What must outlive the app is copied into plain, persisted slices. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
