import { expect, it } from 'vitest';

import { productionSettings } from '../../demo/testing/launch';
import { readProductionSettings } from './production';

const SOUND = productionSettings('postgres://taxi:secret@db.example/taxi', 'https://sms.example');

it('is closed by default', () => {
  expect(readProductionSettings(SOUND)).toMatchObject({
    HOST: '127.0.0.1',
    CORS_ORIGINS: [],
    TRUST_PROXY: 0,
    RATE_LIMIT_PER_CALLER: 1200,
    RATE_LIMIT_PER_ADDRESS: 12_000,
  });
});

it.each([
  ['PORT', ' 9000 ', 9000],
  ['PORT', '', 8080],
  ['WEB', 'OFF', 'off'],
  ['PUBLIC_URL', 'HTTPS://Taxi.Example/', 'https://taxi.example'],
  ['PUBLIC_URL', 'http://localhost:8080', 'http://localhost:8080'],
  ['CORS_ORIGINS', 'https://a.example/, https://b.example', ['https://a.example', 'https://b.example']],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('reads %s=%j', (name, typed, value) => {
  expect(readProductionSettings({ ...SOUND, [name]: typed })).toHaveProperty(name, value);
});

it.each([
  ['ADMIN_TOKEN', 'short-secret'],
  ['ADMIN_TOKEN', 'ab'.repeat(20)],
  ['DATABASE_URL', 'mysql://taxi:secret@db.example/taxi'],
  ['PUBLIC_URL', 'http://cabs.example'],
  ['PUBLIC_URL', 'http://localhost.cabs.example'],
  ['PUBLIC_URL', 'https://cabs.example/app'],
  ['PUBLIC_URL', 'cabs.example'],
  ['SMS_GATEWAY_URL', 'https://sms.example/send?password=secret'],
  ['ROUTING', 'Straight-Line'],
  ['PORT', '80.5'],
  ['CORS_ORIGINS', '*'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRAFFIC_FACTOR', '1,6'],
  ['CHECKOUT_WEBHOOK_SECRET', 'whsec_short'],
])('refuses %s=%s by its name, without repeating it', (name, typed) => {
  const read = () => readProductionSettings({ ...SOUND, [name]: typed });
  expect(read).toThrow(`\n  ${name} `);
  expect(read).not.toThrow(typed);
});

it('refuses half a card provider, along with whatever else is missing', () => {
  expect(() => readProductionSettings({ CHECKOUT_URL: 'https://cards.example' })).toThrow(
    /DATABASE_URL is missing.*CHECKOUT_API_KEY is missing.*CHECKOUT_WEBHOOK_SECRET is missing/s,
  );
});
