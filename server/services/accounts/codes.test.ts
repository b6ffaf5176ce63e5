import { describe, expect, it } from 'vitest';

import { accountsApi } from '@shared/contract/accounts';

import { callerAt, refusalOf } from '../../../demo/testing/actors';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { HAS_POSTGRES, startTestServer, type TestServer } from '../../../demo/testing/testServer';
import { sessions, signInCodes, smsCounts } from '../../db/schema/accounts';
import { listen } from '../../listen';
import { createLogger } from '../../logger';
import { createSmsGateway } from '../../providers/sms';

const server = sharedServer();
const logger = createLogger('silent');

let numbersUsed = 0;
const newPhone = () => `+${59_899_100_000 + numbersUsed++}`;
const ask = (phone: string, at: TestServer = server) => at.nobody.call(accountsApi.requestCode, { body: { phone } });
const verify = (phone: string, code = '123456', at: TestServer = server) =>
  at.nobody.call(accountsApi.verifyCode, { body: { phone, code } });
const succeeded = async (calls: Promise<unknown>[]) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;

describe('a code', () => {
  it('opens one account however the number is spelt', async () => {
    const spellings = ['+61412345678', '+61 0412 345 678', ' (+61) 412-345-678', '\u202a+61 412 345 678\u202c'];
    const ids = new Set<string>();
    for (const phone of spellings) {
      await ask(phone);
      const { token, isNewUser } = await verify(spellings[0]!, '123 456');
      expect(isNewUser).toBe(ids.size === 0);
      ids.add((await callerAt(server.url, token).call(accountsApi.getProfile, {})).id);
    }
    expect(ids.size).toBe(1);
  });

  it.each(['', '0412345678', '+61', '+6141234567890123456', 'call +61412345678', '+61412345678 ext. 9'])(
    'is not sent to %j',
    async (phone) => expect(await refusalOf(ask(phone))).toMatchObject({ status: 400, field: 'phone' }),
  );

  it('works only once asked for, only once, and for 5 minutes', async () => {
    const phone = newPhone();
    expect(await refusalOf(verify(phone))).toMatchObject({ status: 400, code: 'code_expired' });
    await ask(phone);
    await server.advance(299);
    await verify(phone);
    expect(await refusalOf(verify(phone))).toMatchObject({ code: 'code_expired' });
    await ask(phone);
    await server.advance(300);
    expect(await refusalOf(verify(phone))).toMatchObject({ code: 'code_expired' });
  });

  it('is resent only after 60 s', async () => {
    const phone = newPhone();
    await ask(phone);
    await server.advance(59);
    expect(await refusalOf(ask(phone))).toMatchObject({ status: 429, retryAfterSec: 1 });
    await server.advance(1);
    expect(await ask(phone)).toEqual({ resendAfterSec: 60 });
  });
});

describe('the lock', () => {
  it('falls on the fifth wrong code, resent or not, and lifts after 10 minutes', async () => {
    const phone = newPhone();
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await ask(phone);
      expect(await refusalOf(verify(phone, '000000'))).toMatchObject({ status: 400, attemptsLeft });
      await server.advance(60);
    }
    const respelt = phone.replace('+598', '+598 0');
    expect(await refusalOf(verify(respelt, '000000'))).toMatchObject({ status: 429, retryAfterSec: 600 });

    await server.advance(599);
    expect(await refusalOf(verify(phone))).toMatchObject({ code: 'locked', retryAfterSec: 1 });
    expect(await refusalOf(ask(phone))).toMatchObject({ code: 'locked', retryAfterSec: 1 });
    await server.advance(1);
    await ask(phone);
    expect(await verify(phone)).toMatchObject({ isNewUser: true });
  });

  it.runIf(HAS_POSTGRES)('allows five of 40 parallel guesses at two servers, and outlasts them', async () => {
    const phone = newPhone();
    const twin = { databaseUrl: server.databaseUrl, clock: server.clock };
    await using other = await startTestServer(twin);
    await ask(phone);
    const guesses = Array.from({ length: 40 }, (_, n) => verify(phone, `${900_000 + n}`, n % 2 ? server : other));
    const codes = (await Promise.all(guesses.map(refusalOf))).map(({ code }) => code);
    expect(codes.filter((code) => code !== 'locked')).toEqual(Array(4).fill('wrong_code'));

    await using restarted = await startTestServer(twin);
    expect(await refusalOf(verify(phone, '123456', restarted))).toMatchObject({ code: 'locked', retryAfterSec: 600 });
  });

  it('lets one of many parallel requests send, and one of many right answers in', async () => {
    const phone = newPhone();
    expect(await succeeded(Array.from({ length: 10 }, () => ask(phone)))).toBe(1);
    expect(await succeeded(Array.from({ length: 4 }, () => verify(phone)))).toBe(1);
  });
});

describe('the caps on messages', () => {
  it('stop at 10 unused codes an hour for one number', async () => {
    const phone = newPhone();
    for (let sent = 0; sent < 10; sent++) {
      await ask(phone);
      await server.advance(60);
    }
    expect(await refusalOf(ask(phone))).toMatchObject({ status: 429, code: 'too_many_codes', retryAfterSec: 3000 });
    await verify(phone);
    await ask(phone);
  });

  it.runIf(HAS_POSTGRES).each(['address', 'total'])('hold by %s across servers, for an hour', async (cap) => {
    const options = { logger, smsCaps: { number: 0, address: 0, total: 0, [cap]: 5 } };
    await using first = await startTestServer(options);
    await using second = await startTestServer({ ...options, databaseUrl: first.databaseUrl, clock: first.clock });
    const rush = () => succeeded(Array.from({ length: 20 }, (_, n) => ask(newPhone(), n % 2 ? first : second)));

    expect(await rush()).toBe(5);
    await first.advance(3599);
    expect(await rush()).toBe(0);
    await first.advance(1);
    expect(await rush()).toBe(5);
  });
});

it('outside the demo, sends random codes through the gateway, stores none, and rides out its failures', async () => {
  const inbox: URLSearchParams[] = [];
  let status = 503;
  const gateway = await listen('127.0.0.1', 0);
  gateway.serve((request, response) => {
    inbox.push(new URL(request.url!, gateway.url).searchParams);
    response.writeHead(status).end();
  });
  const sms = createSmsGateway(`${gateway.url}/send?to={to}&text={text}`);
  await using real = await startTestServer({ sms, logger, demoCode: null });
  const phone = newPhone();

  for (let tries = 0; tries < 12; tries++) {
    expect(await refusalOf(ask(phone, real))).toMatchObject({ status: 503, code: 'sms_failed' });
  }
  status = 202;
  await ask(phone, real);
  await gateway.close();

  const codes = inbox.map((message) => /^\d{6}\b/.exec(message.get('text')!)![0]);
  expect(new Set(codes).size).toBeGreaterThan(10);
  expect(inbox.at(-1)!.get('to')).toBe(phone);
  const stored = JSON.stringify([await real.db.select().from(signInCodes), await real.db.select().from(smsCounts)]);
  expect(stored).not.toMatch(new RegExp(`${codes.at(-1)}|${phone.slice(1)}`));

  const { token } = await verify(phone, codes.at(-1), real);
  expect(JSON.stringify(await real.db.select().from(sessions))).not.toContain(token);
});
