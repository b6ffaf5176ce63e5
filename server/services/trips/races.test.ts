import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ApiRefusal } from '@shared/apiClient';
import { drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import { tripsApi } from '@shared/contract/trips';

import { type Caller, callerAt, northOf } from '../../../demo/testing/actors';
import { book, offeredTripId, remoteJourney, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { HAS_POSTGRES, startTestServer, type TestServer } from '../../../demo/testing/testServer';

const times = <Value>(count: number, make: (index: number) => Promise<Value>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    (error: unknown) => (error instanceof ApiRefusal ? error.status : Promise.reject(error)),
  );

describe.skipIf(!HAS_POSTGRES)('two servers on one database', () => {
  const server = sharedServer();
  let twin: TestServer;
  beforeAll(async () => void (twin = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock })));
  afterAll(() => twin.close());

  /** The same caller, at one server or the other. */
  const at = (index: number, { token }: Caller) => callerAt(index % 2 ? twin.url : server.url, token);

  it('make one trip of 50 simultaneous requests', async () => {
    const passenger = await server.addPassenger();
    const statuses = await times(50, (index) => statusOf(book(at(index, passenger), {}, `key-${index}`)));
    expect(statuses.sort()).toEqual([200, ...Array(49).fill(409)]);
    expect((await passenger.call(tripsApi.list, { query: {} })).trips).toHaveLength(1);
  });

  it('return the same trip to every tap with one key', async () => {
    const passenger = await server.addPassenger();
    const answers = await times(20, (index) => book(at(index, passenger), {}, 'tap'));
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  });

  it('carry 20 passengers with 5 drivers, each free driver always offered a trip of their own', async () => {
    const journey = remoteJourney();
    const drivers = await times(5, (index) => server.addDriver(northOf(journey.pickup, index / 2)));
    const passengers = await times(20, () => server.addPassenger());
    const booked = await Promise.all(passengers.map((passenger, index) => book(at(index, passenger), journey)));
    const carriedBy = new Map<string, string>();

    for (let wave = 0; wave < 4; wave += 1) {
      const offered = (await Promise.all(drivers.map(offeredTripId))).filter((id) => id !== null);
      expect(new Set(offered).size).toBe(5);

      // Everybody grabs at every offer.
      const statuses = await Promise.all(
        drivers.map((driver) =>
          Promise.all(
            offered.map((id, index) => statusOf(at(index, driver).call(drivingApi.accept, { params: { id } }))),
          ),
        ),
      );
      expect(statuses).toEqual(drivers.map((_, own) => offered.map((_id, index) => (index === own ? 200 : 404))));

      await times(5, async (index) => {
        const driver = at(index + wave, drivers[index]!);
        const params = { id: offered[index]! };
        carriedBy.set(params.id, drivers[index]!.id);
        await driver.call(drivingApi.arrive, { params });
        await driver.call(drivingApi.start, { params });
        await driver.call(drivingApi.complete, { params, body: {} });
      });
    }
    const ended = await times(20, (index) =>
      passengers[index]!.call(tripsApi.get, { params: { id: booked[index]!.id } }),
    );
    expect(ended).toMatchObject(booked.map(({ id }) => ({ status: 'completed', driverId: carriedBy.get(id) })));
  });

  it('let exactly one of cancel and start win', async () => {
    await times(12, async (index) => {
      const { passenger, driver, params, read } = await rideTo(server, 'arriving', { booking: remoteJourney() });
      const statuses = await Promise.all([
        statusOf(at(index, passenger).call(tripsApi.cancel, { params, body: { reason: 'Race' } })),
        statusOf(at(index + 1, driver).call(drivingApi.start, { params })),
      ]);
      expect(statuses).toEqual((await read()).status === 'cancelled' ? [200, 409] : [409, 200]);
    });
  });

  it('leave the driver free after accept against cancel', async () => {
    await times(12, async (index) => {
      const { passenger, driver, params } = await rideTo(server, 'requested', { booking: remoteJourney() });
      const [cancelled, accepted] = await Promise.all([
        at(index, passenger).call(tripsApi.cancel, { params, body: { reason: 'Race' } }),
        statusOf(at(index + 1, driver).call(drivingApi.accept, { params })),
      ]);
      expect(accepted).toBe(cancelled.driverId ? 200 : 409);
      expect(await driver.call(drivingApi.job, {})).toMatchObject({ offer: null, trip: null });
    });
  });

  it('never retire a driver who has just accepted', async () => {
    await times(12, async (index) => {
      const { driver, params, read } = await rideTo(server, 'requested', { booking: remoteJourney() });
      const [retired] = await Promise.all([
        statusOf(at(index, server.admin).call(fleetApi.retireDriver, { params: { id: driver.id } })),
        statusOf(at(index + 1, driver).call(drivingApi.accept, { params })),
      ]);
      expect((await read()).status).toBe(retired === 200 ? 'requested' : 'accepted');
    });
  });

  it('charge once for ten simultaneous cancellations', async () => {
    const { passenger, params, trip } = await rideTo(server, 'accepted', { booking: remoteJourney() });
    await server.advance(121);
    const answers = await times(10, (index) =>
      at(index, passenger).call(tripsApi.cancel, { params, body: { reason: 'Late' } }),
    );
    expect(answers).toMatchObject(Array(10).fill({ amountDue: '3.00', version: trip.version + 1 }));
  });
});
