import Flatbush from 'flatbush';

import { indexBoxes, lowest, metresBetween, type Position, positionAt } from '../geometry';

export interface DistrictData {
  names: string[];
  positions: Float64Array;
}

const FARTHEST_METRES = 6000;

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
