import path from 'node:path';

import { z } from 'zod';

import { PACKAGE_ROOT } from '../paths';
import { commaList, numberBetween, oneOf, origin, wholeNumberUpTo } from './fields';

export const databaseUrl = z
  .string('must be a PostgreSQL address, such as postgres://user:password@host/taxi')
  .regex(/^postgres(ql)?:\/\//);

export const publicUrl = origin('must be the address that passengers use, with no path, such as https://taxi.example');

export const requestsPerMinute = wholeNumberUpTo(1_000_000_000);

const PROXY_RULE = 'must be the number of proxies in front of the server, or their addresses, separated by commas';
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const isProxy = (entry: string): boolean => proxyAddress.safeParse(entry).success && !entry.endsWith('/0');

const proxies = commaList
  .transform((entries) => (/^\d$/.test(entries.join()) ? Number(entries[0]) : entries))
  .refine((trusted) => typeof trusted === 'number' || trusted.every(isProxy), PROXY_RULE);

/** What the demo and production both read. */
export const commonSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumberUpTo(65_535).default(8080),
  WEB: oneOf('on', 'off').default('on'),
  CITY_NAME: z.string().optional(),
  TRAFFIC_FACTOR: numberBetween(0.5, 10).optional(),
  CACHE_DIR: z.string().default(path.join(PACKAGE_ROOT, '.cache')),
  CORS_ORIGINS: commaList
    .pipe(z.array(origin('must be origins such as https://office.example, separated by commas')))
    .default([]),
  TRUST_PROXY: proxies.default(0),
  RATE_LIMIT_PER_CALLER: requestsPerMinute.default(1200),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
});
export type CommonSettings = z.output<typeof commonSettings>;
