import { distanceKm, encodeRoute, type Pose, shortestTurn } from '@shared/geo';
import { RouteLine } from '@shared/routeLine';

import { type Glide, glideBetween, roadAhead } from './glide';

const METRES_PER_DEGREE = 111_195;

function at(east: number, north: number, heading = 0): Pose {
  return { lat: north / METRES_PER_DEGREE, lng: east / METRES_PER_DEGREE, heading };
}

const framesOf = (glide: Glide) => Array.from({ length: 201 }, (_, frame) => glide(frame / 200));
const roadThrough = (...points: Pose[]) => new RouteLine(encodeRoute(points));

function stepsOf(glide: Glide) {
  const frames = framesOf(glide);
  return frames.slice(1).map((next, index) => ({
    metres: distanceKm(frames[index]!, next) * 1000,
    degrees: Math.abs(shortestTurn(frames[index]!.heading, next.heading)),
  }));
}

test.each([
  [350, 10, 20],
  [10, 350, 20],
  [0, 360, 0],
  [90, 271, 179],
])('a turn from %d° to %d° is %d°', (from, to, degrees) => {
  const steps = stepsOf(glideBetween(at(0, 0, from), at(0, 0, to), null));
  expect(steps.reduce((sum, step) => sum + step.degrees, 0)).toBeCloseTo(degrees);
});

test('whatever the two headings, a glide runs from one report to the next without a jump', () => {
  const headings = [0, 35, 90, 130, 180, 225, 290, 359];
  for (const from of headings.map((heading) => at(0, 0, heading))) {
    for (const to of headings.map((heading) => at(30, 90, heading))) {
      const glide = glideBetween(from, to, null);
      expect(distanceKm(glide(0), from) + distanceKm(glide(1), to)).toBeCloseTo(0, 6);
      expect(shortestTurn(glide(0).heading, from.heading)).toBeCloseTo(0);
      expect(shortestTurn(glide(1).heading, to.heading)).toBeCloseTo(0);
      expect(stepsOf(glide).filter(({ metres, degrees }) => metres > 2 || degrees > 8)).toEqual([]);
    }
  }
});

test('a taxi that has turned goes by the corner, not across the block', () => {
  const glide = glideBetween(at(0, 0, 0), at(40, 60, 90), null);
  const streets = roadThrough(at(0, 0), at(0, 60), at(40, 60));
  expect(Math.max(...framesOf(glide).map((spot) => streets.locate(spot).offKm))).toBeLessThan(0.002);
});

test('a parked taxi does not spin as its GPS wanders', () => {
  const headings = framesOf(glideBetween(at(0, 0, 90), at(-2, -3, 90), null)).map((spot) => spot.heading);
  expect(new Set(headings)).toEqual(new Set([90]));
});

test('after a gap in its reports a taxi is simply there', () => {
  expect(glideBetween(at(0, 0), at(900, 900, 90), null)(0)).toEqual(at(900, 900, 90));
});

test('a glide crosses the date line the short way', () => {
  const from = { lat: -16.8, lng: 179.9995, heading: 90 };
  const halfway = glideBetween(from, { ...from, lng: -179.9995 }, null)(0.5);
  expect(distanceKm(from, halfway)).toBeCloseTo(0.053, 2);
});

describe('a tracked taxi', () => {
  const route = roadThrough(at(0, 0), at(0, 100), at(100, 100), at(100, 300));

  test('keeps to its route, and only the road ahead of it is left', () => {
    const glide = glideBetween(at(0, 20), at(100, 180), route);
    expect(Math.max(...framesOf(glide).map((spot) => route.locate(spot).offKm))).toBeLessThan(0.001);
    const ahead = new RouteLine(encodeRoute(roadAhead(glide(0.5), glide(1), route)));
    expect(ahead.lengthKm).toBeCloseTo(0.25, 2);
  });

  test('does not reverse for a report that lags', () => {
    const reached = glideBetween(at(0, 0), at(0, 60), route)(1);
    expect(distanceKm(glideBetween(reached, at(0, 50), route)(1), reached)).toBeCloseTo(0, 4);
  });

  test('leaves the route when its driver does', () => {
    expect(distanceKm(glideBetween(at(0, 50), at(-90, 50, 270), route)(1), at(-90, 50))).toBeCloseTo(0, 6);
  });
});
