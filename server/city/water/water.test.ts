import { expect, it } from 'vitest';

import { TILE_LAYERS } from '@shared/mapTiles';

import { type Polygon, polygonContains } from '../geometry';
import { featuresAt } from '../testing/readTiles';
import { type Sketch, sketchCity, type SketchedCity, STREET } from '../testing/sketch';

const COAST = { natural: 'coastline' };

function isDrawnAsWater(city: SketchedCity, node: string, zoom: number) {
  const { lat, lng } = city.at(node);
  return featuresAt(city, { lat, lng }, zoom, TILE_LAYERS.water)
    .flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates];
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    })
    .some((polygon) => polygonContains(polygon as Polygon, [lng, lat]));
}

// In each, W is wet and D is dry.
it.each<[string, Sketch]>([
  [
    'a coast that the extract cuts short',
    { map: ['  a   b', '', '    D', 'p   q   r', '', '    W'], ways: { ab: STREET, qr: COAST, pq: COAST } },
  ],
  [
    'an island',
    { map: ['p      s', '  a  b', '', '   D     W', 'q      r'], ways: { ab: STREET, pqr: COAST, rsp: COAST } },
  ],
  [
    'a lake with an islet',
    {
      map: ['a       b', 'p       s', '   t  w', ' W  D', '   u  v', 'q       r'],
      ways: { ab: STREET, pqr: {}, psr: {}, tuvwt: {} },
      relations: { 'outer:pqr outer:psr inner:tuvwt': { type: 'multipolygon', natural: 'water' } },
    },
  ],
])('draws the water of %s, and sends no taxi there', async (_, sketch) => {
  const city = await sketchCity(sketch);
  for (const zoom of [11, 15]) {
    expect([isDrawnAsWater(city, 'W', zoom), isDrawnAsWater(city, 'D', zoom)]).toEqual([true, false]);
  }
  expect([city.drive('W', 'a'), city.drive('D', 'a')]).toEqual(['outside_area', '·a']);
});

it('draws open sea far from the shore', async () => {
  const map = ['p    s', ` a  b${' '.repeat(400)}W`, 'q    r'];
  expect(isDrawnAsWater(await sketchCity({ map, ways: { ab: STREET, pqrsp: COAST } }), 'W', 15)).toBe(true);
});

it('does not flood the city when a coastline runs the wrong way', async () => {
  const city = await sketchCity({ map: ['  a   b', '', 'p   q   r'], ways: { ab: STREET, rqp: COAST } });
  expect(isDrawnAsWater(city, 'a', 15)).toBe(false);
});
