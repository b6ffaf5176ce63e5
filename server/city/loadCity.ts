import { deserialize } from 'node:v8';

import type { CityData } from './buildCity';
import type { City } from './city';
import { cachedCity, type CitySource } from './cityCache';
import { createMappedCity } from './mappedCity';

export { CityFileError } from './cityFileError';

export interface CityOptions extends CitySource {
  /** How many times longer a drive takes than on empty roads. */
  trafficFactor?: number;
  /** By default, the name of the extract's chief town. */
  name?: string;
}

const DEFAULT_TRAFFIC_FACTOR = 1.6;

/** Builds the extract's cache, unless a sound and current one is there. Safe to run in many processes at once. */
export async function prepareCity(source: CitySource): Promise<void> {
  await cachedCity(source);
}

export async function loadCity({
  trafficFactor = DEFAULT_TRAFFIC_FACTOR,
  name,
  ...source
}: CityOptions): Promise<City> {
  const { bytes, version } = await cachedCity(source);
  const data = deserialize(bytes) as CityData;
  return createMappedCity({ ...data, name: name ?? data.name }, version, trafficFactor);
}
