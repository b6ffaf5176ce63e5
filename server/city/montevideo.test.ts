import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { distanceKm } from '@shared/geo';
import { TILE_LAYERS } from '@shared/mapTiles';

import { MONTEVIDEO } from '../../demo/montevideo';
import { PLAZA, TERMINAL } from '../../demo/testing/actors';
import type { Route } from './city';
import { loadCity } from './loadCity';
import { percentile, referenceRoutes, routeErrors } from './testing/accuracy';
import { featuresAt, tileAddressOf } from './testing/readTiles';

const city = await loadCity(MONTEVIDEO);

it('takes its name and centre from the extract', () => {
  expect(city.info.name).toBe('Montevideo');
  expect(distanceKm(city.info.centre, PLAZA)).toBeLessThan(1);
});

describe('routes', () => {
  it("are as long as Valhalla's, and none fails", () => {
    const errors = routeErrors(city, referenceRoutes());
    expect(errors.filter(Number.isFinite)).toHaveLength(200);
    expect(percentile(errors, 50)).toBeLessThanOrEqual(2.5);
    expect(percentile(errors, 90)).toBeLessThanOrEqual(15);
  });

  it('join any two points that are served, from kerb to kerb, in the time that the ETA gives', () => {
    const { south, west, north, east } = city.info.bounds;
    const between = (min: number, max: number) => fc.noBias(fc.nat(1e6)).map((n) => min + ((max - min) * n) / 1e6);
    const point = fc.record({ lat: between(south, north), lng: between(west, east) });
    const joins = fc.property(point, point, (from, to) => {
      const [start, end] = [city.reverse(from)?.kerb, city.reverse(to)?.kerb];
      const route = city.route(from, to) as Route;
      if (!start || !end) return void expect(route).toBe('outside_area');
      expect([route.points[0], route.points.at(-1)]).toEqual([start, end]);
      expect(route.distanceKm).toBeGreaterThanOrEqual(distanceKm(start, end) * 0.999);
      expect(city.minutesTo(to, [from])).toEqual([route.durationMin]);
    });
    fc.assert(joins, { seed: 1, numRuns: 300 });
  });

  it.each([
    ['the bay', -34.89, -56.22],
    ['the sea off the promenade', -34.917, -56.19],
    ['another continent', 51.5, -0.12],
    ['the pole', 90, 180],
  ])('do not go to %s', (_, lat, lng) => {
    expect(city.route(PLAZA, { lat, lng })).toBe('outside_area');
    expect(city.minutesTo({ lat, lng }, [PLAZA])).toEqual([null]);
  });

  it('take longer by the traffic factor, along the same streets', async () => {
    const routeAt = async (trafficFactor: number) =>
      (await loadCity({ ...MONTEVIDEO, trafficFactor })).route(PLAZA, TERMINAL) as Route;
    const empty = await routeAt(1);
    expect(await routeAt(2)).toEqual({ ...empty, durationMin: empty.durationMin * 2 });
  });
});

describe('tiles', () => {
  const valuesIn = (zoom: number, layer: string, property: string) =>
    featuresAt(city, PLAZA, zoom, layer).map(({ properties }) => properties![property]);

  it('hold road classes, parks, water and names', () => {
    expect(valuesIn(14, TILE_LAYERS.road, 'kind')).toEqual(expect.arrayContaining(['primary', 'secondary', 'street']));
    expect(valuesIn(14, TILE_LAYERS.road, 'name')).toContain('Avenida 18 de Julio');
    expect(valuesIn(14, TILE_LAYERS.area, 'kind')).toContain('park');
    expect(valuesIn(14, TILE_LAYERS.label, 'name')).toContain('Centro');
    expect(featuresAt(city, PLAZA, 14, TILE_LAYERS.water)).not.toEqual([]);
  });

  it('leave out side streets when zoomed out', () => {
    expect(valuesIn(10, TILE_LAYERS.road, 'kind')).toContain('primary');
    expect(valuesIn(10, TILE_LAYERS.road, 'kind')).not.toContain('street');
  });

  it.each([8, 10, 12, 13, 14, 15])('stay small in the centre at zoom %d', (zoom) => {
    expect(city.tile(...tileAddressOf(TERMINAL, zoom))!.length).toBeLessThan(80_000);
  });
});
