import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { PLAZA } from '../../demo/testing/actors';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROMIUM`, or the first Chromium on the PATH. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM ||
    NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find((file) => existsSync(file))
  );
}

export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  // A real browser blocks a window opened long after the tap, so the tests must too.
  ignoreDefaultArgs: ['--disable-popup-blocking'],
  // The last two draw WebGL in software.
  args: ['--disable-quic', '--disable-sync', '--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
};

/** A phone at Plaza Independencia. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Montevideo',
  geolocation: { latitude: PLAZA.lat, longitude: PLAZA.lng },
  permissions: ['geolocation'],
} satisfies BrowserContextOptions;
