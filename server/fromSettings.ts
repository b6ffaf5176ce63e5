import path from 'node:path';

import type { HttpOptions } from './api';
import type { City } from './city/city';
import { CityFileError, loadCity } from './city/loadCity';
import { WEB_ROOT } from './paths';
import type { CommonSettings } from './settings/common';
import { StartupError } from './startupError';

type Settings = CommonSettings & { CITY_FILE: string; RATE_LIMIT_PER_ADDRESS: number };

export function cityFrom(settings: Settings, onProgress: (step: string) => void): Promise<City> {
  return loadCity({
    file: settings.CITY_FILE,
    cacheDir: path.join(settings.CACHE_DIR, 'city'),
    name: settings.CITY_NAME,
    trafficFactor: settings.TRAFFIC_FACTOR,
    onProgress,
  }).catch((error: unknown) => {
    throw error instanceof CityFileError ? new StartupError(error.message) : error;
  });
}

export function httpOptionsFrom(settings: Settings): HttpOptions {
  return {
    webRoot: settings.WEB === 'on' ? WEB_ROOT : undefined,
    corsOrigins: settings.CORS_ORIGINS,
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: { caller: settings.RATE_LIMIT_PER_CALLER, address: settings.RATE_LIMIT_PER_ADDRESS },
  };
}
