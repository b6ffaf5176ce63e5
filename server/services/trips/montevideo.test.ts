import { describe, expect, it } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { tripsApi } from '@shared/contract/trips';
import { decodeRoute, distanceKm } from '@shared/geo';
import { RouteLine } from '@shared/routeLine';

import { MONTEVIDEO } from '../../../demo/montevideo';
import { northOf, PLAZA, refusalOf, TERMINAL } from '../../../demo/testing/actors';
import { book } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { loadCity } from '../../city/loadCity';

const server = sharedServer({ city: await loadCity(MONTEVIDEO) });

const SEA = { label: 'Río de la Plata', lat: -34.935, lng: -56.2 };
const MADRID = { label: 'Madrid', lat: 40.4168, lng: -3.7038 };
const AGUADA = { lat: -34.8865, lng: -56.189 };

describe("on Montevideo's streets", () => {
  it.each([
    ['a drop in the sea', { pickup: PLAZA, drop: SEA }, 'outside_area'],
    ['a pickup abroad', { pickup: MADRID, drop: PLAZA }, 'outside_area'],
    ['a drop 90 m away', { pickup: PLAZA, drop: northOf(PLAZA, 0.09) }, 'too_close'],
  ])('%s gets no price and no trip', async (_what, journey, code) => {
    const passenger = await server.addPassenger();
    expect(await refusalOf(passenger.call(tripsApi.quote, { body: journey }))).toMatchObject({ status: 422, code });
    expect(await refusalOf(book(passenger, journey))).toMatchObject({ status: 422, code });
  });

  it('a round trip is priced by road, with its own way back', async () => {
    const passenger = await server.addPassenger();
    const quote = await passenger.call(tripsApi.quote, { body: { pickup: PLAZA, drop: TERMINAL, roundTrip: true } });
    const drawnKm = new RouteLine(quote.route).lengthKm + new RouteLine(quote.returnRoute!).lengthKm;
    expect(quote.distanceKm).toBeGreaterThan(2 * distanceKm(PLAZA, TERMINAL));
    expect(quote.distanceKm).toBeCloseTo(drawnKm, 1);
    expect(decodeRoute(quote.returnRoute!)).not.toEqual(decodeRoute(quote.route).reverse());
    expect(Number(quote.options[0]?.estFare)).toBeCloseTo(3 + 1.5 * quote.distanceKm, 1);
  });

  it('a taxi keeps the quoted ETA, is routed again after a detour, and counts down along the road', async () => {
    const passenger = await server.addPassenger();
    const driver = await server.addDriver(TERMINAL);
    const [standard] = (await passenger.call(tripsApi.quote, { body: { pickup: PLAZA, drop: TERMINAL } })).options;
    const params = { id: (await book(passenger, { expectedFare: standard?.estFare })).id };
    await driver.call(drivingApi.accept, { params });
    const read = () => passenger.call(tripsApi.get, { params });
    expect(standard?.etaMin).toBeGreaterThan(4);
    expect(await read()).toMatchObject({ version: 2, etaMin: standard?.etaMin });

    await driver.moveTo(AGUADA);
    const approach = new RouteLine((await read()).approachRoute!);
    expect(distanceKm(approach.poseAt(0), AGUADA)).toBeLessThan(0.15);
    expect(distanceKm(approach.poseAt(Infinity), PLAZA)).toBeLessThan(0.15);

    const etas: number[] = [];
    for (let tenth = 0; tenth <= 10; tenth += 1) {
      await driver.moveTo(approach.poseAt((approach.lengthKm * tenth) / 10));
      const { version, etaMin } = await read();
      expect(version).toBe(3);
      etas.push(etaMin!);
    }
    expect(etas).toEqual(etas.toSorted((left, right) => right - left));
    expect(etas[0]).toBeGreaterThan(3);
    expect(etas.at(-1)).toBe(1);
  });
});
