import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { accountsApi } from '@shared/contract/accounts';
import { ratingsApi } from '@shared/contract/ratings';
import { supportApi } from '@shared/contract/support';
import { tripsApi } from '@shared/contract/trips';

import { facebookToken } from '../../../demo/facebook/grants';
import { callerAt, refusalOf } from '../../../demo/testing/actors';
import { book, remoteJourney, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { HAS_POSTGRES } from '../../../demo/testing/testServer';

const server = sharedServer();

async function everythingStored(): Promise<string> {
  const tables = await server.db
    .select({ rows: sql<string>`query_to_xml(format('table %I', tablename), false, false, '')::text` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`);
  return tables.map(({ rows }) => rows).join();
}

it('leaves nothing personal in any table, keeps the trip, and frees the number', async () => {
  const passenger = await server.addPassenger('Private Name');
  const { call, phone } = passenger;
  const { params } = await rideTo(server, 'completed', { passenger });
  const png = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { photoUrl } = await call(accountsApi.setPhoto, { upload: new Blob([new Uint8Array(png)]) });
  await call(accountsApi.updateProfile, { body: { email: 'private@example.com', pushToken: 'private-device' } });
  await call(ratingsApi.rate, { params, body: { stars: 4, tags: [], comment: 'A private comment' } });
  const { id } = await call(supportApi.open, { body: { subject: 'other', message: 'A private message' } });
  await call(supportApi.reply, { params: { id }, body: { text: 'A private reply' } });
  const link = await call(tripsApi.share, { params });
  expect((await everythingStored()).match(/private/gi)).toHaveLength(6);

  await call(accountsApi.deleteAccount, {});

  const stored = await everythingStored();
  expect(stored).not.toMatch(/private/i);
  expect(stored).not.toContain(phone);
  expect(stored).toContain(`<id>${params.id}</id>`);
  expect((await fetch(server.url + photoUrl)).status).toBe(404);
  expect((await fetch(`${server.url}/shared-trips/${link.token}`)).status).toBe(404);
  expect(await refusalOf(call(tripsApi.get, { params }))).toMatchObject({ status: 401 });

  await server.nobody.call(accountsApi.requestCode, { body: { phone } });
  const afresh = await server.nobody.call(accountsApi.verifyCode, { body: { phone, code: '123456' } });
  expect(afresh.isNewUser).toBe(true);
  expect(await refusalOf(callerAt(server.url, afresh.token).call(tripsApi.get, { params }))).toMatchObject({
    status: 404,
  });
});

it('frees a Facebook account too', async () => {
  const body = { accessToken: facebookToken({ name: 'Name From Facebook' }) };
  const { token } = await server.nobody.call(accountsApi.signInWithFacebook, { body });
  await callerAt(server.url, token).call(accountsApi.deleteAccount, {});
  expect(await everythingStored()).not.toContain('Name From Facebook');
  expect(await server.nobody.call(accountsApi.signInWithFacebook, { body })).toMatchObject({ isNewUser: true });
});

it.each([
  ['in_progress', 'active_trip'],
  ['completed', 'unpaid_trip'],
] as const)('waits for a card trip that is %s', async (status, code) => {
  const { passenger, trip } = await rideTo(server, status, { booking: { paymentMethod: 'card' } });
  expect(await refusalOf(passenger.call(accountsApi.deleteAccount, {}))).toMatchObject({
    status: 409,
    code,
    tripId: trip.id,
    message: expect.stringContaining('before deleting'),
  });
  expect(await passenger.call(accountsApi.getProfile, {})).toMatchObject({ phone: passenger.phone });
});

it.runIf(HAS_POSTGRES)('lets only one of a deletion and a booking sent together succeed', async () => {
  for (let round = 0; round < 10; round++) {
    const passenger = await server.addPassenger();
    const outcomes = await Promise.allSettled([
      book(passenger, remoteJourney()),
      passenger.call(accountsApi.deleteAccount, {}),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  }
});
