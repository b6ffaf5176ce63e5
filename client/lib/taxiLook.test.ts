import { lookOf } from './taxiLook';

function looksOf(seatsById: Record<string, number>) {
  const types = Object.entries(seatsById).map(([id, seats]) => ({ id, seats }));
  return types.map(({ id }) => lookOf(id, types));
}

test('six types get six drawings, whatever the firm calls them', () => {
  expect(new Set(looksOf({ ab: 4, ba: 4, eco: 4, xl: 6, xxl: 8, pets: 4 })).size).toBe(6);
});

test('a type keeps the drawing that it names, and a large one gets the van', () => {
  expect(looksOf({ basic: 4, minibus: 8, standard: 4 })).toEqual(['comfort', 'van', 'standard']);
});

test('a type that is no longer offered is still drawn', () => {
  expect([lookOf('van', []), lookOf('retired', [])]).toEqual(['van', 'standard']);
});
