import { loadCity } from '../../server/city/loadCity';
import { openPostgres } from '../../server/db/postgres';
import { listen } from '../../server/listen';
import { createLogger } from '../../server/logger';
import { httpCheckout } from '../../server/providers/checkout';
import { serveDemo } from '../demoServer';
import { straightLineCity } from '../straightLineCity';
import type { ServerProcessOptions } from './serverProcess';
import { ADMIN_TOKEN } from './testServer';

const { databaseUrl, port = 0, frozenAt, city, checkout }: ServerProcessOptions = JSON.parse(process.argv[2] ?? '');

process.on('disconnect', () => process.exit());
process.on('message', () => process.send?.(process.resourceUsage()));

const logger = createLogger('error');
const listener = await listen('127.0.0.1', port);
await serveDemo(listener, {
  db: (await openPostgres(databaseUrl, logger)).db,
  clock: { now: () => new Date(frozenAt ?? Date.now()) },
  city: city ? await loadCity(city) : straightLineCity,
  logger,
  adminToken: ADMIN_TOKEN,
  publicUrl: listener.url,
  ...(checkout && { checkout: httpCheckout(checkout) }),
});
process.send?.(listener.url);
