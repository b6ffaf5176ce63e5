import { expect, it } from 'vitest';

import { encodeRoute, shortestTurn } from './geo';
import { RouteLine } from './routeLine';

const northThenEast = new RouteLine(
  encodeRoute([
    { lat: 0, lng: 0 },
    { lat: 0.01, lng: 0 },
    { lat: 0.01, lng: 0.01 },
  ]),
);

it('turns the short way', () => {
  expect(shortestTurn(350, 10)).toBe(20);
  expect(shortestTurn(10, 350)).toBe(-20);
});

it('locates a point beside the route', () => {
  const { alongKm, offKm } = northThenEast.locate({ lat: 0.011, lng: 0.005 });
  expect(alongKm).toBeCloseTo(1.66, 1);
  expect(offKm).toBeCloseTo(0.11, 2);
});

it('faces the way the road goes, up to both ends', () => {
  expect([0, 0.5, 2, 99].map((km) => Math.round(northThenEast.poseAt(km).heading))).toEqual([0, 0, 90, 90]);
});

it('drops the part already driven', () => {
  const remaining = northThenEast.remainingFrom(1.5);
  expect(remaining).toHaveLength(2);
  expect(remaining[1]).toEqual({ lat: 0.01, lng: 0.01 });
});
