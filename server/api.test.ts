import { describe, expect, it } from 'vitest';

import { accountsApi } from '@shared/contract/accounts';

import { callerAt, refusalOf } from '../demo/testing/actors';
import { sharedServer } from '../demo/testing/sharedServer';
import { HAS_POSTGRES, startTestServer, type TestServer } from '../demo/testing/testServer';
import { requestCounts } from './db/schema/operations';

const OFFICE = 'https://office.example';
const requestsPerMinute = { caller: 50, address: 10 };

const plain = sharedServer({ requestsPerMinute });
const proxied = sharedServer({ requestsPerMinute, trustProxy: 1, corsOrigins: [OFFICE] });

const get = (server: TestServer, headers: Record<string, string>, path = '/config') =>
  fetch(server.url + path, { headers });

async function countServed(times: number, request: (index: number) => Promise<Response>) {
  let served = 0;
  for (let index = 0; index < times; index++) served += Number((await request(index)).status !== 429);
  return served;
}

describe('rate limits', () => {
  it('stop one passenger until the next minute, and no other', async () => {
    const [greedy, other] = [await plain.addPassenger(), await plain.addPassenger()];
    await plain.advance(60);
    expect(await countServed(55, () => get(plain, { Authorization: `Bearer ${greedy.token}` }, '/me'))).toBe(50);
    await other.call(accountsApi.getProfile, {});

    const { retryAfterSec = 0 } = await refusalOf(greedy.call(accountsApi.getProfile, {}));
    await plain.advance(retryAfterSec);
    expect(await greedy.call(accountsApi.getProfile, {})).toMatchObject({ id: greedy.id });
  });

  it('store nothing for a caller far below them, and forget past minutes', async () => {
    await plain.advance(120);
    const { token } = await plain.addPassenger();
    await plain.advance(120);
    for (let polls = 0; polls < 4; polls++) await callerAt(plain.url, token).call(accountsApi.getProfile, {});
    expect(await plain.db.select().from(requestCounts)).toEqual([]);
  });

  it.runIf(HAS_POSTGRES)('are shared between servers', async () => {
    await using first = await startTestServer({ requestsPerMinute });
    await using second = await startTestServer({
      requestsPerMinute,
      databaseUrl: first.databaseUrl,
      clock: first.clock,
    });
    const headers = { Authorization: `Bearer ${(await first.addPassenger()).token}` };
    const served = await countServed(100, (index) => get(index % 2 ? first : second, headers, '/me'));
    expect(served).toBeGreaterThanOrEqual(49);
    expect(served).toBeLessThanOrEqual(55);
  });

  it('stop token guessing from an address, but neither its passengers nor the health check', async () => {
    await plain.advance(60);
    const passenger = await plain.addPassenger();
    await plain.advance(60);
    expect(await countServed(15, (index) => get(plain, { Authorization: `Bearer guess${index}` }, '/me'))).toBe(10);
    await passenger.call(accountsApi.getProfile, {});
    expect((await get(plain, {}, '/health')).status).toBe(200);
  });

  it.each([
    ['an untrusted X-Forwarded-For as one address', plain, (n: number) => `192.0.2.${n}`, 10],
    ["a trusted proxy's callers apart", proxied, (n: number) => `192.0.2.${n}`, 15],
    ['only what the proxy added', proxied, (n: number) => `192.0.2.${n}, 198.51.100.1`, 10],
    ['an IPv6 /64 as one address', proxied, (n: number) => `2001:db8::${n}`, 10],
    ['IPv4 callers of an IPv6 socket apart', proxied, (n: number) => `::ffff:192.0.2.${n}`, 15],
  ])('count %s', async (_name, server, addressOf, served) => {
    await server.advance(60);
    expect(await countServed(15, (index) => get(server, { 'X-Forwarded-For': addressOf(index) }))).toBe(served);
  });
});

it('opens CORS only to the origins that are configured', async () => {
  const allowed = async (server: TestServer, Origin: string) =>
    (await get(server, { Origin }, '/health')).headers.get('access-control-allow-origin');
  expect(await allowed(plain, OFFICE)).toBeNull();
  expect(await allowed(proxied, 'https://other.example')).toBeNull();
  expect(await allowed(proxied, OFFICE)).toBe(OFFICE);
});

it.each(['/health', '/me', '/nowhere'])('sends security headers with %s', async (path) => {
  expect(Object.fromEntries((await get(plain, {}, path)).headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});
