import Flatbush from 'flatbush';

import type { LatLng } from '@shared/geo';

import {
  indexBoxes,
  packPositions,
  type Polygon,
  type Position,
  positionAt,
  signedArea,
  windingOfSide,
} from '../geometry';
import type { Tags } from '../osm/readExtract';

export interface WaterData {
  /** Two points for each side of each shore, all turning the same way around the water. */
  sides: Float64Array;
  index: ArrayBuffer | null;
}

export function isWater(tags: Tags): boolean {
  return tags.natural === 'water' || /^(riverbank|dock)$/.test(tags.waterway ?? '') || tags.landuse === 'reservoir';
}

export function buildWaterData(polygons: readonly Polygon[]): WaterData {
  const sides = polygons.flatMap((polygon) =>
    polygon.flatMap((ring, index) => {
      const turned = signedArea(ring) > 0 === (index === 0) ? ring : ring.toReversed();
      return turned.slice(1).map((end, at): [Position, Position] => [turned[at]!, end]);
    }),
  );
  return { sides: packPositions(sides.flat()), index: indexBoxes(sides.length, (side) => sides[side]!) };
}

export function createWaterTest({ sides, index }: WaterData): (point: LatLng) => boolean {
  const shores = index && Flatbush.from(index);
  return ({ lat, lng }) => {
    const windingOf = (side: number): number =>
      windingOfSide([lng, lat], positionAt(sides, side * 2), positionAt(sides, side * 2 + 1));
    return (shores?.search(lng, lat, Infinity, lat) ?? []).reduce((sum, side) => sum + windingOf(side), 0) > 0;
  };
}
