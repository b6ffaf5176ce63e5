import Flatbush from 'flatbush';

import { lngScale, lowest, METRES_PER_DEGREE, metresBetween, type Position, positionAt } from '../geometry';
import { sortedIndex } from '../lists';
import { createDistrictFinder, joinLabel } from './districts';
import type { PlaceData } from './placeData';

const HOUSE_METRES = 60;
/** A point this near a well-known place is named after it. */
const LANDMARK = { metres: 30, prominence: 1.5 };
/** The house across the road is a worse stand-in than one a few doors along. */
const OTHER_SIDE_NUMBERS = 10;

/** Finds houses by number or by position, and words their labels. */
export class Addresses {
  private readonly houses: Flatbush | null;
  private readonly entries: Flatbush | null;
  private readonly districtAt: (point: Position) => string;

  constructor(private readonly places: PlaceData) {
    this.houses = places.houseIndex && Flatbush.from(places.houseIndex);
    this.entries = places.entryIndex && Flatbush.from(places.entryIndex);
    this.districtAt = createDistrictFinder(places.districts);
  }

  /** The street's house of that number, or its nearest neighbour. Undefined if the street has no numbers. */
  houseOn(street: number, number: number): number | undefined {
    const { streetFirstHouse, houseNumber, houseText } = this.places;
    const first = streetFirstHouse[street]!;
    const numbers = houseNumber.subarray(first, streetFirstHouse[street + 1]);
    const at = sortedIndex(numbers, number);
    const around = Array.from({ length: 12 }, (_, step) => at + step - 6).filter((index) => index in numbers);
    const best = lowest(around, (index) => {
      const gap = Math.abs(numbers[index]! - number);
      return gap + (gap % 2) * OTHER_SIDE_NUMBERS + (houseText.has(first + index) ? 0.5 : 0);
    });
    return best === undefined ? undefined : first + best;
  }

  labelOf(house: number): string {
    const { streetFirstHouse, entryName, houseText, houseNumber, housePositions } = this.places;
    const street = sortedIndex(streetFirstHouse, house + 1) - 1;
    const address = `${entryName[street]} ${houseText.get(house) ?? houseNumber[house]}`;
    return joinLabel(address, this.districtAt(positionAt(housePositions, house)));
  }

  /** The landmark or house at a point, or failing those the given street and the district. */
  labelAt(point: Position, street: () => string): string {
    const { entryPositions, entryProminence, entryLabel, streetCount, housePositions, districts } = this.places;
    const isLandmark = (entry: number): boolean =>
      entry >= streetCount &&
      entryProminence[entry]! >= LANDMARK.prominence &&
      !districts.names.includes(this.places.entryName[entry]!);
    const landmark = nearestWithin(this.entries, entryPositions, point, LANDMARK.metres, isLandmark);
    if (landmark !== undefined) return entryLabel[landmark]!;
    const house = nearestWithin(this.houses, housePositions, point, HOUSE_METRES);
    return house === undefined ? joinLabel(street(), this.districtAt(point)) : this.labelOf(house);
  }
}

function nearestWithin(
  index: Flatbush | null,
  positions: Float64Array,
  point: Position,
  metres: number,
  accepts?: (item: number) => boolean,
): number | undefined {
  const [lng, lat] = point;
  const height = metres / METRES_PER_DEGREE;
  const width = height / lngScale(lat);
  const found = index?.search(lng - width, lat - height, lng + width, lat + height, accepts) ?? [];
  return lowest(found, (item) => metresBetween(point, positionAt(positions, item)));
}
