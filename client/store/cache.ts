import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, createTransform, type MigrationManifest, type PersistConfig } from 'redux-persist';

import { PERSISTED, type RootState } from './rootReducer';
import { tripsWorthSaving } from './trips';

/** When a persisted slice changes shape, raise this and add the step that upgrades the previous shape. */
const CACHE_VERSION = 1;
const CACHE_MIGRATIONS: MigrationManifest = {};

export const cacheConfig: PersistConfig<RootState> = {
  key: 'taxi',
  storage: AsyncStorage,
  whitelist: PERSISTED,
  transforms: [createTransform(tripsWorthSaving, null, { whitelist: ['trips'] })],
  version: CACHE_VERSION,
  migrate: createMigrate(CACHE_MIGRATIONS),
  // By default a slow read is given up on, and the cache is then overwritten empty.
  timeout: 0,
};
