import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { accountsApi } from '@shared/contract/accounts';
import { fleetApi } from '@shared/contract/fleet';
import { serviceApi } from '@shared/contract/service';
import { tripsApi } from '@shared/contract/trips';

import { DEMO_CODE } from '../demo/demoCode';
import { DEMO_TAXI_TYPES } from '../demo/taxiTypes';
import { type Actors, actorsAt, callerAt, type Passenger, PLAZA, refusalOf } from '../demo/testing/actors';
import { launch, type Launched, productionSettings } from '../demo/testing/launch';
import { createDatabase, type Postgres, startPostgres } from '../demo/testing/postgres';
import { book, rideTo } from '../demo/testing/rides';
import { ADMIN_TOKEN, HAS_POSTGRES } from '../demo/testing/testServer';
import { listen, type Listener } from './listen';
import { PACKAGE_ROOT } from './paths';

const PATIENTLY = { timeout: 30_000 };

it('names all that is missing at once, and holds nothing of the demo', async () => {
  await expect(launch('server', {}).ready).rejects.toThrow(
    /^Exit 1: Cannot start:.*DATABASE_URL.*CITY_FILE.*SMS_GATEWAY_URL.*ADMIN_TOKEN.*PUBLIC_URL/s,
  );
  const bundle = await readFile(path.join(PACKAGE_ROOT, 'build/server.mjs'), 'utf8');
  const folders = new Set(bundle.match(/(?<=^\/\/ )\w+(?=\/\S+\.ts$)/gm));
  expect([...folders].sort()).toEqual(['scripts', 'server', 'shared']);
});

// These follow one process through its life, in order.
describe.runIf(HAS_POSTGRES)('a production server', () => {
  let postgres: Postgres, gateway: Listener, server: Launched, url: string, api: Actors, passenger: Passenger;
  let sentCode = '';
  const tokens = [ADMIN_TOKEN];
  const phone = '+59899123457';

  beforeAll(async () => {
    postgres = await startPostgres(['fsync=off']);
    gateway = await listen('127.0.0.1', 0);
    gateway.serve((message, response) => {
      sentCode = /text=(\d{6})/.exec(message.url!)![1]!;
      response.end();
    });
    server = launch('server', { ...productionSettings(postgres.url, gateway.url), LOG_LEVEL: 'debug' });
    url = await server.ready;
    api = actorsAt(url, ADMIN_TOKEN);
  });
  afterAll(() => Promise.all([server.end('SIGKILL'), gateway.close(), postgres.stop()]));

  it("takes the code that it sent, and not the demo's", async () => {
    await api.nobody.call(accountsApi.requestCode, { body: { phone } });
    const verify = (code: string) => api.nobody.call(accountsApi.verifyCode, { body: { phone, code } });
    expect(await refusalOf(verify(DEMO_CODE))).toMatchObject({ status: 400 });
    const caller = callerAt(url, (await verify(sentCode)).token);
    const { id } = await caller.call(accountsApi.updateProfile, { body: { name: 'Test Passenger' } });
    passenger = { ...caller, id, phone };
  });

  it('has no stand-ins and no demo rates', async () => {
    const config = await api.nobody.call(serviceApi.config, {});
    expect(config).toMatchObject({ demo: false, demoCode: null, card: false, facebook: false });
    expect((await fetch(`${url}/demo/sms/send?to=1&text=1`)).status).toBe(404);
    expect(await passenger.call(fleetApi.listTaxiTypes, {})).toEqual({ taxiTypes: [] });
  });

  it('serves a ride, and stores none of its tokens', async () => {
    await api.admin.call(fleetApi.putTaxiType, { params: { id: 'standard' }, body: DEMO_TAXI_TYPES[0]! });
    await passenger.call(fleetApi.nearby, { query: PLAZA });
    const { driver, params } = await rideTo(api, 'in_progress', { passenger });
    const { token } = await passenger.call(tripsApi.share, { params });
    await api.nobody.call(tripsApi.follow, { params: { token } });
    await api.admin.call(tripsApi.close, { params, body: {} });
    tokens.push(passenger.token, driver.token, token);

    const client = new pg.Client(postgres.url);
    await client.connect();
    const { rows } = await client.query(`select schema_to_xml('public', true, false, '') as dump`);
    await client.end();
    expect(rows[0].dump).toContain(params.id);
    for (const secret of tokens) expect(rows[0].dump).not.toContain(secret);
  });

  it('answers 503 without its database, and carries on when that is back', async () => {
    await postgres.restart(async () => {
      for (const call of [() => api.nobody.call(serviceApi.health, {}), () => book(passenger)]) {
        expect(await refusalOf(call())).toMatchObject({ status: 503, code: 'unavailable' });
      }
      const signIn = api.nobody.call(accountsApi.verifyCode, { body: { phone, code: sentCode } });
      expect(await refusalOf(signIn)).toMatchObject({ status: 503 });
    });
    expect(await api.nobody.call(serviceApi.health, {})).toEqual({ ok: true });
    expect(await book(passenger)).toMatchObject({ status: 'requested' });
  });

  it("keeps the demo off its database, and itself off the demo's", async () => {
    await expect(launch('start', { DATABASE_URL: postgres.url }).ready).rejects.toThrow('a production database');

    const DATABASE_URL = await createDatabase(postgres.url);
    await using demo = launch('start', { DATABASE_URL, ROUTING: 'straight-line', DEMO_TAXIS: '0' });
    await demo.ready;
    await using second = launch('server', productionSettings(DATABASE_URL, gateway.url));
    await expect(second.ready).rejects.toThrow('a demo database');
  });

  it('answers the request in flight at SIGTERM, takes no other, and exits cleanly', async () => {
    const headers = { Authorization: `Bearer ${passenger.token}`, Expect: '100-continue' };
    const slow = request(`${url}/me`, { method: 'PATCH', headers });
    await once(slow, 'continue');
    const exitCode = server.end('SIGTERM');
    await expect.poll(server.output, PATIENTLY).toContain('Stopping');
    await expect(once(request(url, { agent: false }).end(), 'response')).rejects.toThrow(/ECONN/);

    const [answer] = await once(slow.end('{"name":"Last Request"}'), 'response');
    expect(answer.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('has logged every request and failure, and no token, code, phone number or position', () => {
    const log = server.output().replace(/"(time|pid)":\d+/g, '');
    expect(log).toMatch(/"route":"\/shared-trips\/:token".*A request failed/s);
    for (const secret of [...tokens, sentCode, phone.slice(4), `${PLAZA.lat}`, `${PLAZA.lng}`]) {
      expect(log).not.toContain(secret);
    }
  });
});
