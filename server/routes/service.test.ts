import { afterAll, beforeAll, expect, it } from 'vitest';

import { fleetApi } from '@shared/contract/fleet';
import { serviceApi } from '@shared/contract/service';

import { DEMO_TAXI_TYPES } from '../../demo/taxiTypes';
import { refusalOf } from '../../demo/testing/actors';
import { startTestServer, type TestServer } from '../../demo/testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it('is healthy, and dates its answers by its own clock', async () => {
  await server.advance(3600);
  const response = await fetch(`${server.url}/health`);
  expect(await response.json()).toEqual({ ok: true });
  expect(response.headers.get('date')).toBe(server.clock.now().toUTCString());
});

it('describes the city and the demo', async () => {
  expect(await server.nobody.call(serviceApi.config, {})).toMatchObject({ city: { name: 'Montevideo' }, demo: true });
});

it.each([
  ['en-GB', { perKm: '1.505' }, 'perKm: Enter an amount with at most two decimals, such as 18.00.'],
  ['es-UY', { perKm: '' }, 'perKm: Introduce un importe con dos decimales como máximo, por ejemplo 18.00.'],
  ['es', { seats: 0 }, expect.stringMatching(/^seats: Demasiado pequeño/)],
])('names the faulty field in %s', async (language, fault, message) => {
  const request = {
    params: { id: 'x' },
    body: { ...DEMO_TAXI_TYPES[0]!, ...fault },
    headers: { 'Accept-Language': language },
  };
  expect(await refusalOf(server.admin.call(fleetApi.putTaxiType, request))).toMatchObject({ status: 400, message });
});
