import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PACKAGE_ROOT } from '../../server/paths';

const PROGRAMS = {
  launch: 'scripts/launch.mjs',
  tsx: 'node_modules/tsx/dist/cli.mjs',
  expo: 'node_modules/expo/bin/cli',
  vitest: 'node_modules/vitest/vitest.mjs',
  jest: 'node_modules/jest/bin/jest.js',
  playwright: 'node_modules/@playwright/test/cli.js',
};

export type Program = keyof typeof PROGRAMS;

/** Runs one of the project's programs on this Node, with no shell. It ends if this process does. True on success. */
export async function runProgram(program: Program, args: string[], options: SpawnOptions = {}): Promise<boolean> {
  const child = spawn(process.execPath, [path.join(PACKAGE_ROOT, PROGRAMS[program]), ...args], {
    cwd: PACKAGE_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...options.env },
  });
  const end = (): boolean => child.kill();
  process.once('exit', end);
  const [code] = (await once(child, 'exit')) as [number | null];
  process.off('exit', end);
  return code === 0;
}
