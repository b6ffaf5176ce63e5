import { systemClock } from '../server/clock';
import { claimDatabase } from '../server/db/purpose';
import { cityFrom, httpOptionsFrom } from '../server/fromSettings';
import type { OnStop } from '../server/lifecycle';
import { listen } from '../server/listen';
import { createLogger } from '../server/logger';
import { newToken } from '../server/services/tokens';
import { openDemoDatabase } from './database';
import { serveDemo } from './demoServer';
import { startFleet } from './fleet/fleet';
import type { DemoSettings } from './settings';
import { straightLineCity } from './straightLineCity';
import { reachableUrl, welcome } from './welcome';

/** Starts the whole demo and returns its address. Whatever can refuse does so before the slow `buildWeb`. */
export async function startDemo(
  settings: DemoSettings,
  buildWeb: () => Promise<void>,
  onStop: OnStop,
): Promise<string> {
  const logger = createLogger(settings.LOG_LEVEL);
  const listener = await listen(settings.HOST, settings.PORT);
  const { db, close } = await openDemoDatabase(settings, logger);
  onStop(close);
  await claimDatabase(db, 'demo');
  const city =
    settings.ROUTING === 'city' ? await cityFrom(settings, (step) => console.log(`City: ${step}`)) : straightLineCity;
  if (settings.WEB === 'on') await buildWeb();

  const adminToken = settings.ADMIN_TOKEN ?? newToken();
  const publicUrl = settings.PUBLIC_URL ?? reachableUrl(listener);
  const context = { db, clock: systemClock, city, logger, adminToken, publicUrl };
  const chores = await serveDemo(listener, { ...context, ...httpOptionsFrom(settings) });
  onStop(chores.stop);
  onStop(listener.close);

  const { DEMO_TAXIS: taxis, DEMO_SPEED: speed } = settings;
  const fleet = await startFleet({ url: listener.url, adminToken, city, logger, taxis, speed });
  onStop(fleet.stop);

  console.log(welcome(settings, listener.address, context));
  return publicUrl;
}
