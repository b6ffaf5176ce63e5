import { expect, it } from 'vitest';

import { refusal } from '@shared/contract/fields';
import { RULES } from '@shared/rules';

import { sharedServer } from '../../demo/testing/sharedServer';
import { MAX_BODY_BYTES } from '../middleware/route';
import { ENDPOINTS, nameOf, ROUTE_TABLE } from './testing/routeTable';
import { queryOf, type RawRequest, setScene } from './testing/scene';

const server = sharedServer();

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const BAD_VALUES = [
  undefined,
  null,
  '',
  'NaN',
  'a\0b',
  'a\ud800b',
  'x'.repeat(5000),
  "'; --",
  -1,
  1e308,
  1e-320,
  [],
  {},
];
const BAD_IDS = ['NaN', '-1', '%00', '%ED%A0%80', '%', "'", '__proto__', '9'.repeat(5000), UNKNOWN_ID];
const BAD_CURSORS = ['1_x', ...['NaN', '-1', '9'.repeat(13), '9'.repeat(30)].map((time) => `${time}_${UNKNOWN_ID}`)];
const BAD_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '{"a":NaN}', '{"lat":1e999}', '\0', '{"__proto__":{"name":1}}'],
  '['.repeat(8000) + ']'.repeat(8000),
  '{"a":'.repeat(2500) + '1' + '}'.repeat(2500),
  Uint8Array.of(0xff, 0xd8, 0xff, 0x00),
];
const BAD_HEADERS: Record<string, string>[] = [
  { 'Content-Encoding': 'gzip' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Accept-Language': ';q=,,*;q=x', 'Idempotency-Key': 'ÿ'.repeat(3000), 'If-None-Match': '"' },
  { Authorization: `Bearer ${'ÿ'.repeat(3000)}` },
  { 'webhook-id': '1', 'webhook-timestamp': 'NaN', 'webhook-signature': 'v1' },
];

/** Copies of `sound`, each with one field at any depth replaced by one bad value. */
function spoiled(sound: unknown): object[] {
  if (typeof sound !== 'object' || sound === null) return [];
  return Object.entries(sound).flatMap(([field, value]) =>
    [...BAD_VALUES, ...spoiled(value)].map((bad) => Object.assign(structuredClone(sound), { [field]: bad })),
  );
}

it.each(ENDPOINTS)('$method $path takes malformed input without failing', async (endpoint) => {
  const route = nameOf(endpoint);
  const row = ROUTE_TABLE[route]!;
  const query = queryOf(row.query);
  const requests: RawRequest[] = [
    ...BAD_HEADERS.map((headers) => ({ headers })),
    ...(route.includes(':') ? BAD_IDS : []).map((id) => ({ id })),
    ...(endpoint.query ? ['', '%', `${query}&${query}`, query.replaceAll('=', '[a]=')] : []).map((query) => ({
      query,
    })),
    ...(row.query && 'cursor' in row.query ? BAD_CURSORS : []).map((cursor) => ({ query: queryOf({ cursor }) })),
    ...spoiled(row.query).map((values) => ({ query: queryOf(values) })),
    ...(endpoint.body || endpoint.upload ? BAD_BODIES : []).map((body) => ({ body })),
    ...spoiled(row.body).map((body) => ({ body: JSON.stringify(body) })),
  ];

  let scene = await setScene(server, route, row);
  for (const request of requests) {
    const { status, text } = await scene.send(request);
    expect(status, JSON.stringify(request).slice(0, 300)).toBeLessThan(500);
    if (status >= 400 && !endpoint.download) refusal.parse(JSON.parse(text));
    // It was accepted and the trip has moved on, so the next would be refused whatever it held.
    if (status < 300 && row.when && row.body) scene = await setScene(server, route, row);
  }
});

it.each(ENDPOINTS.filter(({ body, upload }) => body || upload))(
  '$method $path refuses a huge body',
  async (endpoint) => {
    const { send } = await setScene(server, nameOf(endpoint), ROUTE_TABLE[nameOf(endpoint)]!);
    const limit = endpoint.upload === 'image/*' ? RULES.maxPhotoBytes : MAX_BODY_BYTES;
    expect(await send({ body: ' '.repeat(limit + 1) })).toEqual({
      status: 413,
      text: expect.stringContaining(`${limit}`),
    });
  },
);
