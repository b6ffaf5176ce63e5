import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ratingsApi } from '@shared/contract/ratings';
import { supportApi } from '@shared/contract/support';

import { refusalOf } from '../../demo/testing/actors';
import { rideTo } from '../../demo/testing/rides';
import { startTestServer, type TestServer } from '../../demo/testing/testServer';

const WEEK_SEC = 7 * 24 * 3600;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe('rating', () => {
  it('counts once however many are sent at the same moment, and sets the average', async () => {
    const { passenger, params, read, trip } = await rideTo(server, 'completed');
    const body = { stars: 4, tags: ['clean', 'clean'], comment: '  Gracias 🚕 ' };
    const outcomes = await Promise.allSettled(
      Array.from({ length: 8 }, () => passenger.call(ratingsApi.rate, { params, body })),
    );

    expect(outcomes.map((outcome) => (outcome.status === 'rejected' ? outcome.reason.status : 200)).sort()).toEqual([
      200,
      ...Array(7).fill(409),
    ]);
    expect(await read()).toMatchObject({
      version: trip.version + 1,
      rating: { stars: 4, tags: ['clean'], comment: 'Gracias 🚕' },
      driver: { ratingAvg: 4 },
    });
  });

  it('is open for 7 days and not a second more', async () => {
    const onTime = await rideTo(server, 'completed');
    const late = await rideTo(server, 'completed');
    await server.advance(WEEK_SEC);
    expect(await onTime.passenger.call(ratingsApi.rate, { params: onTime.params, body: { stars: 5 } })).toMatchObject({
      stars: 5,
      comment: null,
    });
    await server.advance(1);
    expect(
      await refusalOf(late.passenger.call(ratingsApi.rate, { params: late.params, body: { stars: 5 } })),
    ).toMatchObject({ status: 422, code: 'rating_closed' });
  });

  it.each(['in_progress', 'cancelled'] as const)('is refused for a trip that is %s', async (status) => {
    const { passenger, params } = await rideTo(server, status);
    expect(await refusalOf(passenger.call(ratingsApi.rate, { params, body: { stars: 1 } }))).toMatchObject({
      status: 409,
    });
  });

  it('counts a comment in characters', async () => {
    const { passenger, params } = await rideTo(server, 'completed');
    const rate = (length: number) =>
      passenger.call(ratingsApi.rate, { params, body: { stars: 3, comment: '🚕'.repeat(length) } });
    expect(await refusalOf(rate(301))).toMatchObject({ status: 400, field: 'comment' });
    expect((await rate(300)).comment).toHaveLength(600);
  });
});

describe('tickets', () => {
  const body = { subject: 'lost_item', message: 'I left a <b>scarf</b>.' } as const;

  it('goes from open to answered and back with each reply, until closed', async () => {
    const passenger = await server.addPassenger();
    const params = { id: (await passenger.call(supportApi.open, { body })).id };
    expect((await server.admin.call(supportApi.answer, { params, body: { text: 'Which colour?' } })).status).toBe(
      'answered',
    );
    expect((await passenger.call(supportApi.reply, { params, body: { text: 'Red' } })).status).toBe('open');
    await server.admin.call(supportApi.close, { params });

    expect(await refusalOf(passenger.call(supportApi.reply, { params, body: { text: 'Hello?' } }))).toMatchObject({
      status: 409,
    });
    expect((await passenger.call(supportApi.list, { query: {} })).tickets).toMatchObject([
      {
        ...body,
        status: 'closed',
        replies: [
          { from: 'admin', text: 'Which colour?' },
          { from: 'passenger', text: 'Red' },
        ],
      },
    ]);
  });

  it('adds nothing when a send is repeated', async () => {
    const passenger = await server.addPassenger();
    const [{ id }] = await Promise.all([
      passenger.call(supportApi.open, { body }),
      passenger.call(supportApi.open, { body }),
    ]);
    await Promise.all(
      [1, 2].map(() => passenger.call(supportApi.reply, { params: { id }, body: { text: 'It is red' } })),
    );
    expect((await passenger.call(supportApi.list, { query: {} })).tickets).toMatchObject([
      { id, replies: [{ text: 'It is red' }] },
    ]);
  });

  it("links only the passenger's own trip", async () => {
    const { passenger, trip } = await rideTo(server, 'completed');
    const stranger = await server.addPassenger();
    const linked = { body: { ...body, tripId: trip.id } };
    expect(await refusalOf(stranger.call(supportApi.open, linked))).toMatchObject({ status: 404 });
    expect((await passenger.call(supportApi.open, linked)).tripId).toBe(trip.id);
    expect((await stranger.call(supportApi.list, { query: {} })).tickets).toEqual([]);
  });

  it('refuses a message that is only long enough with its padding, and a 21st unanswered one', async () => {
    const passenger = await server.addPassenger();
    const send = (message: string) => passenger.call(supportApi.open, { body: { ...body, message } });
    expect(await refusalOf(send('   too short   '))).toMatchObject({ status: 400, field: 'message' });
    for (let count = 0; count < 20; count += 1) await send(`Message number ${count}`);
    expect(await refusalOf(send('One message more'))).toMatchObject({ status: 422, code: 'too_many_tickets' });
  });
});
