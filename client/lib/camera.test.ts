import { ZOOM } from '@/constants/mapZoom';

import { follow, viewpointOf } from './camera';
import { reachFor, stillServes } from './nearbyView';

const FRAME = { width: 352, height: 600 };
const eastTo = (lng: number) => ({
  fit: [
    { lat: 0, lng: 0 },
    { lat: 0, lng },
  ],
});

test('a fit fills the frame up to its margins', () => {
  // At zoom 10 the world is 524,288 points wide, so this span is the 256 between the margins.
  const view = viewpointOf(eastTo(360 / 2048), FRAME)!;
  expect(view.zoom).toBeCloseTo(10);
  expect(view.centre.lng).toBeCloseTo(360 / 4096, 6);
});

test('a fit of one spot stops at street level, and a fit of nothing is no view', () => {
  expect(viewpointOf(eastTo(0), FRAME)?.zoom).toBe(ZOOM.closestFit);
  expect(viewpointOf({ fit: [] }, FRAME)).toBeNull();
});

test('a fit across the date line is as close as anywhere else', () => {
  const view = viewpointOf(
    {
      fit: [
        { lat: 0, lng: 179.99 },
        { lat: 0, lng: -179.97 },
      ],
    },
    FRAME,
  )!;
  expect(view.zoom).toBeCloseTo(viewpointOf(eastTo(0.04), FRAME)!.zoom!);
  expect(view.centre.lng).toBeCloseTo(-179.99, 6);
});

test('a following camera moves only when its subject leaves the frame or shrinks a lot', () => {
  const shown = { ...viewpointOf(eastTo(0.02), FRAME)!, pace: 'quick' as const };
  expect(follow(shown, eastTo(0.018), FRAME)).toBe(shown);
  expect(follow(shown, eastTo(0.025), FRAME).zoom).toBeLessThan(shown.zoom!);
  expect(follow(shown, eastTo(0.01), FRAME)).toMatchObject({ pace: 'follow', zoom: expect.closeTo(shown.zoom! + 1) });
});

test('Home reaches the nearest taxi however far, and others only if they are close', () => {
  expect(reachFor([4.9, 5])).toBe(4.9);
  expect(reachFor([0.1, 0.6, 3])).toBe(0.6);
  expect(reachFor([0.01])).toBe(reachFor([]));
});

test('Home zooms again only for a nearest taxi that is out of sight or much nearer', () => {
  expect([[], [2.2], [1.2], [3], [0.3]].map((distances) => stillServes(2, distances))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});
