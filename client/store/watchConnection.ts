import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { API_URL } from '@/lib/apiUrl';
import { serviceApi } from '@shared/contract/service';

import type { AppStore } from '.';
import { api, call } from './api';
import { connectionChanged, selectIsOnline } from './connection';

const PROBE_EVERY_MS = 3000;

const { health } = api.injectEndpoints({
  endpoints: (build) => ({ health: build.query<unknown, void>({ query: () => call(serviceApi.health, {}) }) }),
}).endpoints;

// NetInfo would otherwise ping a third party, and spend mobile data on what our own calls already show.
NetInfo.configure({ reachabilityUrl: API_URL + serviceApi.health.path, reachabilityShouldRun: () => false });

/** NetInfo can say that the connection is gone; only an answer from the API says that it is back. */
export function watchConnection(store: AppStore): () => void {
  const { onOnline, onFocus, onFocusLost } = api.internalActions;
  let wasOnline = true;

  const probe = (): void => {
    if (!wasOnline) void store.dispatch(health.initiate(undefined, { forceRefetch: true, subscribe: false }));
  };
  const timer = setInterval(probe, PROBE_EVERY_MS);
  const stopWatchingStore = store.subscribe(() => {
    const isOnline = selectIsOnline(store.getState());
    const cameBack = isOnline && !wasOnline;
    wasOnline = isOnline;
    if (cameBack) store.dispatch(onOnline());
  });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) store.dispatch(connectionChanged(false));
    else probe();
  });
  const focus = AppState.addEventListener('change', (state) =>
    store.dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );

  return () => {
    clearInterval(timer);
    stopWatchingStore();
    stopWatchingNetwork();
    focus.remove();
  };
}
