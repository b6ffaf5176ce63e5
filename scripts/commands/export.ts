import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWith, StartupError } from '../../server/startupError';
import { expoExport } from '../lib/expoExport';
import { ensureWebBuild } from '../lib/webBuild';

const PLATFORMS = ['web', 'android', 'ios'];

/** Hermes's compiler has no build for Linux on Arm. */
const PHONE_FLAGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** A name that is reserved never to resolve. */
const NO_SERVER = 'https://taxi.invalid';

const asked = process.argv.slice(2);
if (asked.some((name) => !PLATFORMS.includes(name))) {
  exitWith(new StartupError(`The platforms are: ${PLATFORMS.join(', ')}.`));
}

async function exportForPhone(platform: string, folder: string): Promise<void> {
  // Expo reads this file too, but the fallback below would outrank it.
  if (existsSync('.env')) process.loadEnvFile();
  process.env.EXPO_PUBLIC_API_URL ||= NO_SERVER;
  await expoExport(platform, folder, PHONE_FLAGS);
  if (process.env.EXPO_PUBLIC_API_URL === NO_SERVER) {
    console.warn(`*** ${folder} reaches no server. Set EXPO_PUBLIC_API_URL to yours before you ship it. ***`);
  }
}

for (const platform of asked.length > 0 ? asked : PLATFORMS) {
  const folder = path.join('dist', platform);
  await (platform === 'web' ? ensureWebBuild() : exportForPhone(platform, folder)).catch(exitWith);
  console.log(`${folder} is up to date.`);
}
