import { describe, expect, it } from 'vitest';

import type { Route } from '../city';
import type { Tags } from '../osm/readExtract';
import { type Sketch, sketchCity, STREET } from '../testing/sketch';

/** A short way along the top, and a long way round. */
const shortcut = (way: Tags, middle: Tags = {}) =>
  sketchCity({
    map: ['sa m bt', '', ' c   d'],
    ways: { sa: STREET, bt: STREET, acdb: STREET, amb: { ...STREET, ...way } },
    nodes: { m: middle },
  });

describe('one-way streets', () => {
  it.each([
    ['no', 'sambt', 'tbmas'],
    ['yes', 'sambt', 'tbdcas'],
    ['-1', 'sacdbt', 'tbmas'],
  ])('oneway=%s', async (oneway, out, back) => {
    const city = await shortcut({ oneway });
    expect([city.drive('s', 't'), city.drive('t', 's')]).toEqual([out, back]);
  });

  it('goes round the block to a spot behind the taxi', async () => {
    const city = await sketchCity({ map: ['a12b', 'd  c'], ways: { ab: { ...STREET, oneway: 'yes' }, bcda: STREET } });
    expect([city.drive('1', '2'), city.drive('2', '1')]).toEqual(['12', '2bcda1']);
  });

  it('goes the long way round a roundabout', async () => {
    const city = await sketchCity({
      map: ['  t', '  d', 'sa c', '  b'],
      ways: { abcda: { ...STREET, junction: 'roundabout' }, sa: STREET, dt: STREET },
    });
    expect([city.drive('s', 't'), city.drive('t', 's')]).toEqual(['sabcdt', 'tdas']);
  });
});

describe('access', () => {
  it.each<[Tags, Tags]>([
    [{ access: 'private' }, {}],
    [{ access: 'yes', motor_vehicle: 'no' }, {}],
    [{ access: 'destination' }, {}],
    [{ highway: 'pedestrian' }, {}],
    [{ highway: 'construction' }, {}],
    [{}, { barrier: 'bollard' }],
    [{}, { barrier: 'gate', access: 'private' }],
  ])('avoids a road tagged %j with a node tagged %j', async (way, node) => {
    expect((await shortcut(way, node)).drive('s', 't')).toBe('sacdbt');
  });

  it.each<[Tags, Tags]>([
    [{ access: 'no', taxi: 'yes' }, {}],
    [{}, { barrier: 'toll_booth' }],
    [{}, { barrier: 'bollard', motorcar: 'yes' }],
  ])('takes a road tagged %j with a node tagged %j', async (way, node) => {
    expect((await shortcut(way, node)).drive('s', 't')).toBe('sambt');
  });

  it('enters a destination-only road to reach a spot on it', async () => {
    expect((await shortcut({ access: 'destination' })).drive('s', 'm')).toBe('sam');
  });
});

describe('turn restrictions', () => {
  const crossroads = (relations: Sketch['relations']) =>
    sketchCity({
      map: ['q  n', 'w  x e', '   v z', '   s'],
      ways: { sv: STREET, vx: STREET, zv: STREET, xw: STREET, xe: STREET, xn: STREET, nqw: STREET },
      relations,
    });

  it.each<[string, Tags, string]>([
    ['from:vx via:x to:xw', { restriction: 'no_left_turn' }, 'svxnqw'],
    ['from:vx via:x to:xn', { restriction: 'only_straight_on' }, 'svxnqw'],
    ['from:vx via:x to:xw', { restriction: 'no_left_turn', except: 'taxi' }, 'svxw'],
    ['from:vx via:x to:xw', { 'restriction:hgv': 'no_left_turn' }, 'svxw'],
    ['from:vx via:x to:outside', { restriction: 'only_straight_on' }, 'svxw'],
  ])('%s %j', async (members, tags, expected) => {
    const city = await crossroads({ [members]: { type: 'restriction', ...tags } });
    expect([city.drive('s', 'w'), city.drive('e', 'w')]).toEqual([expected, 'exw']);
  });

  it('binds only those who came from its first way when it runs along another', async () => {
    const city = await crossroads({ 'from:sv via:vx to:xw': { type: 'restriction', restriction: 'no_left_turn' } });
    expect([city.drive('s', 'w'), city.drive('z', 'w')]).toEqual(['svxnqw', 'zvxw']);
  });
});

describe('where a ride starts', () => {
  it.each<[string, Sketch['ways']]>([
    ['a road that joins no other', { cd: STREET }],
    ['a one-way dead end', { acd: { ...STREET, oneway: 'yes' } }],
    ['a road that cannot be entered', { dca: { ...STREET, oneway: 'yes' } }],
    ['a motorway', { acdb: { highway: 'motorway' } }],
    ['a tunnel', { acdb: { ...STREET, tunnel: 'yes' } }],
  ])('is not on %s', async (_, ways) => {
    const map = ['a 2                         b', 'c 1 d'];
    expect((await sketchCity({ map, ways: { ab: STREET, ...ways } })).drive('1', 'b')).toBe('2b');
  });

  it('is within a kilometre of a road', async () => {
    const city = await sketchCity({ map: ['a b        1 2'], ways: { ab: STREET } });
    expect(city.drive('1', 'a')).toBe('ba');
    expect([city.drive('2', 'a'), city.drive('a', '2')]).toEqual(['outside_area', 'outside_area']);
    expect(city.reverse(city.at('2'))).toBeNull();
  });

  it('may be on either island, but the ride cannot cross', async () => {
    const city = await sketchCity({ map: ['a   b   c  d'], ways: { ab: STREET, cd: STREET, bc: { route: 'ferry' } } });
    expect([city.drive('a', 'b'), city.drive('c', 'd'), city.drive('a', 'd')]).toEqual(['ab', 'cd', 'no_route']);
    expect(city.minutesTo(city.at('a'), [city.at('d'), city.at('b')])).toEqual([null, expect.any(Number)]);
  });
});

it.each([0, -35, 70])('measures a kilometre at 60 km/h as a minute at latitude %d', async (lat) => {
  const ways = { ab: { ...STREET, maxspeed: '60' } };
  const city = await sketchCity({ map: ['a1         2b'], ways, corner: { lat, lng: -0.005 } });
  const { distanceKm, durationMin } = city.route(city.at('1'), city.at('2')) as Route;
  expect([distanceKm, durationMin]).toEqual([expect.closeTo(1), expect.closeTo(1)]);
});
