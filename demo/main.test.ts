import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { accountsApi } from '@shared/contract/accounts';
import { fleetApi } from '@shared/contract/fleet';
import { tripsApi } from '@shared/contract/trips';
import { RULES } from '@shared/rules';

import { listen } from '../server/listen';
import { DEMO_CODE } from './demoCode';
import { readDemoSettings } from './settings';
import { straightLineCity } from './straightLineCity';
import { DEMO_TAXI_TYPES } from './taxiTypes';
import { actorsAt, callerAt, refusalOf } from './testing/actors';
import { launch } from './testing/launch';
import { book } from './testing/rides';
import { welcome } from './welcome';

it('has its folder to itself even while suspended, and loses nothing to kill -9', async () => {
  const DATA_DIR = await mkdtemp(path.join(os.tmpdir(), 'taxi demo '));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const settings = { DATA_DIR, ROUTING: 'straight-line', DEMO_TAXIS: '3' };
  const guess = (url: string, code: string) =>
    refusalOf(callerAt(url).call(accountsApi.verifyCode, { body: { phone: '+59899123456', code } }));

  await using first = launch('start', settings);
  const before = actorsAt(await first.ready, /Admin token: +(\S+)/.exec(first.output())![1]!);
  const passenger = await before.addPassenger();
  const { id } = await book(passenger);
  const dearer = { ...DEMO_TAXI_TYPES[0]!, perKm: '1.75' };
  await before.admin.call(fleetApi.putTaxiType, { params: dearer, body: dearer });
  for (let tries = 0; tries < RULES.codeAttempts; tries++) await guess(await first.ready, '000000');

  first.signal('SIGSTOP');
  await using intruder = launch('start', settings);
  await expect(intruder.ready).rejects.toThrow(`Exit 1: ${DATA_DIR} is in use by another demo.`);
  await first.end('SIGKILL');

  await using second = launch('start', settings);
  const after = callerAt(await second.ready, passenger.token);
  expect(await after.call(tripsApi.list, { query: {} })).toMatchObject({ trips: [{ id }] });
  expect((await after.call(fleetApi.listTaxiTypes, {})).taxiTypes).toContainEqual(dearer);
  expect(await guess(await second.ready, DEMO_CODE)).toMatchObject({ status: 429 });
  expect(await second.end('SIGINT')).toBe(0);
}, 120_000);

it('says plainly that its port is taken', async () => {
  const taken = await listen('127.0.0.1', 0);
  onTestFinished(taken.close);
  const PORT = new URL(taken.url).port;
  await expect(launch('start', { PORT }).ready).rejects.toThrow(
    new Error(`Exit 1: Port ${PORT} is already in use. Stop what is using it, or set PORT to another.\n`),
  );
});

it('stays on loopback by default, and says what any other address opens', () => {
  const settings = readDemoSettings({});
  const context = { city: straightLineCity, publicUrl: '', adminToken: '' };
  expect(welcome(settings, settings.HOST, context)).not.toContain('open to your network');
  expect(welcome(settings, '0.0.0.0', context)).toContain('open to your network');
});
