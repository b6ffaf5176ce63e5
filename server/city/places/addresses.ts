import Flatbush from 'flatbush';

import { lngScale, lowest, METRES_PER_DEGREE, metresBetween, type Position, positionAt } from '../geometry';
import { sortedIndex } from '../lists';
import { createDistrictFinder } from './districts';
import { joinLabel } from './labels';
import type { PlaceData } from './placeData';

const HOUSE_METRES = 60;
/** At a house's door, that house is meant, even in the shadow of a landmark. */
const DOOR_METRES = 12;
/** The house across the road is a worse stand-in than one a few doors along. */
const OTHER_SIDE_NUMBERS = 10;

/** Finds houses by number or by position, and words their labels. */
export class Addresses {
  private readonly houses: Flatbush | null;
  readonly districtAt: (point: Position) => string;

  constructor(private readonly places: PlaceData) {
    this.houses = places.houseIndex && Flatbush.from(places.houseIndex);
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
    const landmark = this.landmarkAt(point);
    const house = this.houseAt(point, landmark ? DOOR_METRES : HOUSE_METRES);
    if (house !== undefined) return this.labelOf(house);
    return landmark ?? joinLabel(street(), this.districtAt(point));
  }

  private landmarkAt(point: Position): string | undefined {
    const { landmarks, entryPositions, entryProminence, entryLabel } = this.places;
    const around = landmarks.filter(
      ({ entry, metres }) => metresBetween(point, positionAt(entryPositions, entry)) <= metres,
    );
    const best = lowest(around, ({ entry }) => -entryProminence[entry]!);
    return best && entryLabel[best.entry];
  }

  private houseAt(point: Position, metres: number): number | undefined {
    const [lng, lat] = point;
    const height = metres / METRES_PER_DEGREE;
    const width = height / lngScale(lat);
    const found = this.houses?.search(lng - width, lat - height, lng + width, lat + height) ?? [];
    return lowest(found, (house) => metresBetween(point, positionAt(this.places.housePositions, house)));
  }
}
