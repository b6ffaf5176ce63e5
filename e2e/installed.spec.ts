import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { tripsApi } from '@shared/contract/trips';

import { actorsAt } from '../demo/testing/actors';
import { launch } from '../demo/testing/launch';
import { book } from '../demo/testing/rides';
import { PACKAGE_ROOT } from '../server/paths';
import { expect, test } from './support/test';

const run = promisify(execFile);

let folder: string;
test.beforeEach(async () => void (folder = await mkdtemp(path.join(os.tmpdir(), 'taxi-installed-'))));
test.afterEach(() => rm(folder, { recursive: true }));

/** Lays the tarball out as npm would, with links in place of downloads, and returns the package's command. */
async function install(): Promise<string> {
  await run('npm', ['pack', '--pack-destination', folder], { cwd: PACKAGE_ROOT });
  const [tarball] = await readdir(folder);
  const modules = path.join(folder, 'node_modules');
  await mkdir(modules);
  await run('tar', ['-xzf', path.join(folder, tarball!), '-C', modules]);

  const { name, bin, dependencies } = JSON.parse(await readFile(path.join(modules, 'package/package.json'), 'utf8'));
  for (const dependency of Object.keys(dependencies)) {
    await mkdir(path.dirname(path.join(modules, dependency)), { recursive: true });
    await symlink(path.join(PACKAGE_ROOT, 'node_modules', dependency), path.join(modules, dependency));
  }
  return path.join(modules, 'package', bin[name]);
}

test('the packed package, with only its own dependencies, serves the app and a ride', async ({ page }) => {
  await using demo = launch('start', { WEB: 'on', DATA_DIR: 'memory', DEMO_SPEED: '1000' }, await install());
  const url = await demo.ready;
  const passenger = await actorsAt(url, '').addPassenger();
  const params = await book(passenger);

  await page.goto(url);
  await expect(page.getByRole('button', { name: 'Continue with Facebook' })).toBeVisible();
  await page.close();

  await expect
    .poll(() => passenger.call(tripsApi.get, { params }), { timeout: 90_000 })
    .toMatchObject({ status: 'completed', paymentStatus: 'cash_collected' });
});
