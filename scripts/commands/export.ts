import path from 'node:path';

import { exitWith, StartupError } from '../../server/startupError';
import { expoExport } from '../lib/expoExport';
import { ensureWebBuild } from '../lib/webBuild';

const PLATFORMS = ['web', 'android', 'ios'];

/** Hermes's compiler has no build for Linux on Arm. */
const PHONE_FLAGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const asked = process.argv.slice(2);
if (asked.some((name) => !PLATFORMS.includes(name))) {
  exitWith(new StartupError(`The platforms are: ${PLATFORMS.join(', ')}.`));
}

for (const platform of asked.length > 0 ? asked : PLATFORMS) {
  const folder = path.join('dist', platform);
  await (platform === 'web' ? ensureWebBuild() : expoExport(platform, folder, PHONE_FLAGS)).catch(exitWith);
  console.log(`${folder} is up to date.`);
}
