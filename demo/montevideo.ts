import path from 'node:path';

import type { CitySource } from '../server/city/cityCache';
import { PACKAGE_ROOT } from '../server/paths';

/** The city that ships with the demo. */
export const MONTEVIDEO: CitySource = {
  file: path.join(PACKAGE_ROOT, 'data', 'montevideo.osm.pbf'),
  cacheDir: path.join(PACKAGE_ROOT, '.cache', 'city'),
};
