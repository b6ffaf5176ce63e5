import Flatbush from 'flatbush';

import type { Bounds, LatLng } from '@shared/geo';

export type Position = [lng: number, lat: number];
/** An outer ring, then its holes. */
export type Polygon = Position[][];

export const METRES_PER_DEGREE = 111_195;

/** How much shorter a degree of longitude is than one of latitude. */
export function lngScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

/** Treats the Earth as flat, which is exact enough across a city and far cheaper than a great circle. */
export function metresBetween(a: Position, b: Position): number {
  const east = (b[0] - a[0]) * lngScale((a[1] + b[1]) / 2);
  const north = b[1] - a[1];
  return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}

export function lineMetres(line: readonly Position[]): number {
  return line.reduce((sum, point, index) => (index ? sum + metresBetween(line[index - 1]!, point) : 0), 0);
}

/** Square metres: positive for an anticlockwise ring, negative for a clockwise one. */
export function signedArea(ring: readonly Position[]): number {
  const [lng, lat] = ring[0]!;
  let twice = 0;
  for (let index = 2; index < ring.length; index++) {
    const a = ring[index - 1]!;
    const b = ring[index]!;
    twice += (a[0] - lng) * (b[1] - lat) - (b[0] - lng) * (a[1] - lat);
  }
  return (twice / 2) * lngScale(lat) * METRES_PER_DEGREE ** 2;
}

/** 1 where the side a→b passes east of the point going north, -1 going south, and 0 otherwise. */
export function windingOfSide([lng, lat]: Position, a: Position, b: Position): number {
  if (a[1] > lat === b[1] > lat) return 0;
  const crossingLng = a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]);
  return crossingLng > lng ? Math.sign(b[1] - a[1]) : 0;
}

export function ringContains(ring: readonly Position[], point: Position): boolean {
  return ring.reduce((sum, end, index) => (index ? sum + windingOfSide(point, ring[index - 1]!, end) : 0), 0) !== 0;
}

export function polygonContains([outer, ...holes]: Polygon, point: Position): boolean {
  return ringContains(outer!, point) && !holes.some((hole) => ringContains(hole, point));
}

export function boundsOf(points: Iterable<Position>, marginDegrees = 0): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lng, lat] of points) {
    bounds.south = Math.min(bounds.south, lat - marginDegrees);
    bounds.west = Math.min(bounds.west, lng - marginDegrees);
    bounds.north = Math.max(bounds.north, lat + marginDegrees);
    bounds.east = Math.max(bounds.east, lng + marginDegrees);
  }
  return bounds;
}

export function middleOf(points: Iterable<Position>): Position {
  const { south, west, north, east } = boundsOf(points);
  return [(west + east) / 2, (south + north) / 2];
}

/** The item with the lowest score. */
export function lowest<T>(items: Iterable<T>, score: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestScore = Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (itemScore < bestScore) [best, bestScore] = [item, itemScore];
  }
  return best;
}

/** A spatial index of segments or points, as bytes for `Flatbush.from`. Null if there are none. */
export function indexBoxes(count: number, endsOf: (index: number) => [Position, Position]): ArrayBuffer | null {
  if (count === 0) return null;
  const boxes = new Flatbush(count, 8);
  for (let index = 0; index < count; index++) {
    const [a, b] = endsOf(index);
    boxes.add(Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[0], b[0]), Math.max(a[1], b[1]));
  }
  boxes.finish();
  return boxes.data as ArrayBuffer;
}

/** Positions stored flat, as longitude, latitude, longitude… */
export function packPositions(positions: readonly Position[]): Float64Array {
  const packed = new Float64Array(positions.length * 2);
  positions.forEach((position, index) => packed.set(position, index * 2));
  return packed;
}

export function positionAt(packed: Float64Array, index: number): Position {
  return [packed[index * 2]!, packed[index * 2 + 1]!];
}
