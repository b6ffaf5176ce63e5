import path from 'node:path';

import { z } from 'zod';

import { PACKAGE_ROOT } from '../server/paths';
import { commonSettings, databaseUrl, publicUrl, requestsPerMinute } from '../server/settings/common';
import { type Environment, numberBetween, oneOf, readSettings, wholeNumberUpTo } from '../server/settings/fields';

const demoSettings = commonSettings.extend({
  DATABASE_URL: databaseUrl.optional(),
  DATA_DIR: z.string().default('.data'),
  CITY_FILE: z.string().default(path.join(PACKAGE_ROOT, 'data', 'montevideo.osm.pbf')),
  ROUTING: oneOf('city', 'straight-line').default('city'),
  ADMIN_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII, with no spaces')
    .optional(),
  PUBLIC_URL: publicUrl.optional(),
  RATE_LIMIT_PER_ADDRESS: requestsPerMinute.default(0),
  DEMO_TAXIS: wholeNumberUpTo(1000).optional(),
  DEMO_SPEED: numberBetween(0.1, 1000).optional(),
});
export type DemoSettings = z.output<typeof demoSettings>;

export function readDemoSettings(environment: Environment): DemoSettings {
  return readSettings(demoSettings, environment);
}
