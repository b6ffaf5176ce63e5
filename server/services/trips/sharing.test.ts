import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { tripsApi } from '@shared/contract/trips';
import type { TripStatus } from '@shared/tripStatus';

import { callerAt, refusalOf } from '../../../demo/testing/actors';
import { remoteJourney, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { shareLinks } from '../../db/schema/trips';

const server = sharedServer();

const follow = (token: string) => server.nobody.call(tripsApi.follow, { params: { token } });
const storedLinks = (tripId: string) => server.db.select().from(shareLinks).where(eq(shareLinks.tripId, tripId));

async function sharedRide(status: TripStatus) {
  const ride = await rideTo(server, status, { booking: remoteJourney() });
  return { ...ride, ...(await ride.passenger.call(tripsApi.share, { params: ride.params })) };
}

describe('a share link', () => {
  it('shows anyone the taxi, and nothing that names the passenger', async () => {
    const { passenger, trip, url, token } = await sharedRide('in_progress');
    expect(url).toBe(`${server.url}/follow/${token}`);
    const shown = await follow(token);
    expect(shown).toMatchObject({ status: 'in_progress', plate: 'STX 1234', vehicleModel: 'Toyota Corolla' });
    expect(shown).toMatchObject({ etaMin: trip.etaMin, route: trip.route, position: trip.driver?.position });
    for (const secret of ['Test Passenger', passenger.id, passenger.phone, trip.id, trip.pickup.label]) {
      expect(JSON.stringify(shown)).not.toContain(secret);
    }
  });

  it('has 256 random bits, is not stored, and opens nothing else', async () => {
    const { passenger, params, token } = await sharedRide('accepted');
    const second = await passenger.call(tripsApi.share, { params });
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(second.token).not.toBe(token);
    expect(await follow(token)).toEqual(await follow(second.token));

    for (const guess of [params.id, token.slice(1), ...(await storedLinks(params.id)).map((link) => link.tokenHash)]) {
      expect(await refusalOf(follow(guess))).toMatchObject({ status: 404 });
    }
    expect(await refusalOf(callerAt(server.url, token).call(tripsApi.get, { params }))).toMatchObject({ status: 401 });
  });

  it.each(['completed', 'cancelled', 'no_driver'] as const)('shows only the status once that is %s', async (status) => {
    expect(await follow((await sharedRide(status)).token)).toEqual({ status });
  });

  it('lasts as long as the ride, and dies 30 min after it', async () => {
    const { passenger, driver, params, token } = await sharedRide('in_progress');
    await server.advance(7200);
    await driver.call(drivingApi.complete, { params, body: {} });
    await server.advance(1799);
    expect(await follow(token)).toEqual({ status: 'completed' });
    await server.advance(1);
    expect(await refusalOf(follow(token))).toMatchObject({ status: 404 });
    expect(await refusalOf(passenger.call(tripsApi.share, { params }))).toMatchObject({ status: 409 });
    expect(await storedLinks(params.id)).toEqual([]);
  });
});
