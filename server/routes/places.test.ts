import { gunzipSync } from 'node:zlib';

import { beforeAll, describe, expect, it } from 'vitest';

import { placesApi } from '@shared/contract/places';
import { distanceKm } from '@shared/geo';

import { MONTEVIDEO } from '../../demo/montevideo';
import { type Passenger, PLAZA, refusalOf, TERMINAL } from '../../demo/testing/actors';
import { sharedServer } from '../../demo/testing/sharedServer';
import { loadCity } from '../city/loadCity';
import { tileAddressOf } from '../city/testing/readTiles';

const city = await loadCity(MONTEVIDEO);
const server = sharedServer({ city });
let passenger: Passenger;
beforeAll(async () => void (passenger = await server.addPassenger()));

const get = (path: string, token?: string) =>
  fetch(server.url + path, { headers: token ? { Authorization: `Bearer ${token}` } : {} });

describe('places', () => {
  it('are found by what was typed', async () => {
    const { places } = await passenger.call(placesApi.search, { query: { q: '  AV. MILLÁN,  2831 ' } });
    expect(places[0]?.label).toMatch(/^Avenida Millán 2831, /);
  });

  it('are found near the passenger', async () => {
    const { lat, lng } = TERMINAL;
    const { places } = await passenger.call(placesApi.search, { query: { q: 'pharmacy', lat, lng } });
    expect(distanceKm(places[0]!, TERMINAL)).toBeLessThan(0.5);
  });

  it('are found near the centre for a passenger in another country', async () => {
    expect(await passenger.call(placesApi.search, { query: { q: 'pharmacy', lat: 51.5, lng: 0 } })).toEqual(
      await passenger.call(placesApi.search, { query: { q: 'pharmacy' } }),
    );
  });

  it('name a pin, with the kerb to walk to', async () => {
    const { kerb, ...pin } = await passenger.call(placesApi.reverse, { query: { lat: PLAZA.lat, lng: PLAZA.lng } });
    expect(pin).toEqual(PLAZA);
    expect(distanceKm(kerb, PLAZA)).toBeGreaterThan(0.02);
    expect(distanceKm(kerb, PLAZA)).toBeLessThan(0.1);
  });

  it('refuse a pin in the sea', async () => {
    const refusal = await refusalOf(passenger.call(placesApi.reverse, { query: { lat: -34.93, lng: -56.2 } }));
    expect(refusal).toMatchObject({ status: 422, code: 'outside_area' });
  });

  it.each(['search', 'search?q=%20', `search?q=${'a'.repeat(201)}`, 'reverse?lat=&lng=', 'reverse?lat=91&lng=0'])(
    'refuse malformed request %#',
    async (path) => expect((await get(`/places/${path}`, passenger.token)).status).toBe(400),
  );

  it.each(['search?q=plaza', 'reverse?lat=-34.9&lng=-56.19'])('need a token for %s', async (path) => {
    expect((await get(`/places/${path}`)).status).toBe(401);
  });
});

describe('tiles', () => {
  it('are served to anyone, compressed once and cacheable', async () => {
    const address = tileAddressOf(PLAZA, 14);
    const response = await get(`/tiles/${address.join('/')}`);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/vnd.mapbox-vector-tile',
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('public'),
    });
    expect(Buffer.from(await response.arrayBuffer()).equals(gunzipSync(city.tile(...address)!))).toBe(true);
  });

  it.each([
    ['14/0/0', 204],
    ['0/0/0', 204],
    ['99/0/0', 400],
    ['14/-1/0', 400],
    ['14/1.5/x', 400],
  ])('answer %s with %d', async (address, status) => {
    expect((await get(`/tiles/${address}`)).status).toBe(status);
  });
});
