import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import { notifications } from '@/lib/notifications';
import { tokenVault } from '@/lib/tokenVault';

import { api } from './api';
import { cacheConfig } from './cache';
import { passengerChanged, rootReducer, type RootState } from './rootReducer';
import { sessionRestored, signedIn, signedOut } from './session';

export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

export interface AppStore extends Omit<Store<RootState>, 'dispatch'> {
  dispatch: AppDispatch;
  /** Resolves once the cache and the token have been read. */
  restored: Promise<void>;
  /** Resolves once everything persisted so far is on disk. */
  flush: Persistor['flush'];
}

function keepTokenInVault(): Middleware {
  const listener = createListenerMiddleware();
  listener.startListening({
    matcher: passengerChanged,
    effect: (action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      notifications.clear();
      return signedIn.match(action) ? tokenVault.write(action.payload) : tokenVault.clear();
    },
  });
  return listener.middleware;
}

export function createAppStore(): AppStore {
  const store = configureStore({
    reducer: persistReducer(cacheConfig, rootReducer),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(keepTokenInVault(), api.middleware),
  });
  let flush: AppStore['flush'];
  const rehydrated = new Promise<void>((resolve) => ({ flush } = persistStore(store, null, resolve)));
  // A token that the keystore can no longer open, as after a restore to another phone, means signing in again.
  const restored = Promise.all([tokenVault.read().catch(() => null), rehydrated]).then(([token]) => {
    store.dispatch(token ? sessionRestored(token) : signedOut());
  });
  return { ...(store as unknown as AppStore), restored, flush: () => flush() };
}
