import Flatbush from 'flatbush';

import { indexBoxes, lowest, metresBetween, type Position, positionAt } from '../geometry';
import type { Destination } from './destinations';

export interface DistrictData {
  names: string[];
  positions: Float64Array;
}

const FARTHEST_METRES = 6000;
const TOWN_CENTRE_METRES = 1500;

/** The point that stands for the whole city is left out, unless the city's centre has no other name. */
export function districtsAmong(destinations: readonly Destination[], cityName: string): Destination[] {
  const all = destinations.filter(({ isDistrict }) => isDistrict);
  const hasOtherName = (centre: Position): boolean =>
    all.some(({ name, position }) => name !== cityName && metresBetween(position, centre) < TOWN_CENTRE_METRES);
  return all.filter(({ name, position }) => name !== cityName || !hasOtherName(position));
}

/** Most districts are mapped as points, so a spot belongs to the nearest one. Gives '' where none is near. */
export function createDistrictFinder({ names, positions }: DistrictData): (point: Position) => string {
  const boxes = indexBoxes(names.length, (district) => [
    positionAt(positions, district),
    positionAt(positions, district),
  ]);
  const index = boxes && Flatbush.from(boxes);
  return (point) => {
    const metresTo = (district: number): number => metresBetween(point, positionAt(positions, district));
    const nearest = lowest(index?.neighbors(point[0], point[1], 4) ?? [], metresTo);
    return nearest !== undefined && metresTo(nearest) <= FARTHEST_METRES ? names[nearest]! : '';
  };
}
