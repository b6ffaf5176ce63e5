import path from 'node:path';

import sharp from 'sharp';

import { withBrowser } from '../../bench/app/browserRig';
import { startFleet } from '../../demo/fleet/fleet';
import { ADMIN_TOKEN } from '../../demo/testing/testServer';
import { button, choice, requestButton, searchFor } from '../../e2e/support/booking';
import { PHONE } from '../../e2e/support/chromium';
import { createLogger } from '../../server/logger';
import { PACKAGE_ROOT } from '../../server/paths';

const SCALE = 1.5;
const GAP = 36;
const SETTLE_MS = 5000;
const width = PHONE.viewport.width * SCALE;
const height = PHONE.viewport.height * SCALE;

const pictures = await withBrowser(async ({ server, city, newPage }) => {
  const fleet = await startFleet({ url: server.url, adminToken: ADMIN_TOKEN, city, logger: createLogger('warn') });
  const page = await newPage(await server.addPassenger());
  page.setDefaultTimeout(240_000);
  const taken: Buffer[] = [];
  const takeOnceShown = async (text: string): Promise<void> => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    taken.push(await page.screenshot());
  };

  await page.goto('/');
  await takeOnceShown('Where to?');
  await button(page, 'Where to?').click();
  await searchFor(page, 'Drop-off', 'terminal tres cruces');
  await choice(page, 'Card').click();
  await takeOnceShown('Request Standard');
  await page.emulateMedia({ colorScheme: 'dark' });
  await requestButton(page).click();
  await takeOnceShown('Taxi on its way');
  await page.emulateMedia({ colorScheme: 'light' });
  await button(page, /^Pay by card/).click();
  await takeOnceShown('Base fare');
  await fleet.stop();
  return taken;
}, SCALE);

const outline = (paint: string): Buffer =>
  Buffer.from(`<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="44" ${paint}/></svg>`);

const framed = pictures.map(async (picture, index) => ({
  input: await sharp(picture)
    .composite([
      { input: outline('fill="none" stroke="#999" stroke-width="4"') },
      { input: outline(''), blend: 'dest-in' },
    ])
    .toBuffer(),
  left: index * (width + GAP),
  top: 0,
}));

await sharp({ create: { width: pictures.length * (width + GAP) - GAP, height, channels: 4, background: '#0000' } })
  .composite(await Promise.all(framed))
  .png({ palette: true })
  .toFile(path.join(PACKAGE_ROOT, 'docs/screenshots.png'));
