import { metresBetween, type Position } from '../geometry';
import { groupBy } from '../lists';
import type { Destination } from './destinations';
import { joinLabel } from './labels';
import type { Street } from './streets';

/** One thing that a search can find: a street, a place or a district. */
export interface Entry {
  name: string;
  names: string[];
  categoryWords: string[];
  label: string;
  position: Position;
  prominence: number;
  landmarkMetres?: number;
  /** The names of what lies around it. */
  context: string[];
}

export interface Surroundings {
  cityName: string;
  /** These give '' where there is none. */
  districtAt(point: Position): string;
  streetNear(point: Position, except?: string): string;
}

/** Entries with one label that are closer than this are the same spot, such as a square and the road around it. */
const TWIN_METRES = 250;

export function entriesOf(streets: Street[], destinations: Destination[], around: Surroundings): Entry[] {
  const entries = [
    ...streets.map((street) => streetEntry(street, around)),
    ...destinations.map((destination) => destinationEntry(destination, around)),
  ];
  for (const twins of groupBy(entries, ({ label }) => label).values()) {
    if (twins.every(({ position }) => metresBetween(position, twins[0]!.position) < TWIN_METRES)) continue;
    for (const twin of twins) twin.label = joinLabel(twin.label, around.streetNear(twin.position, twin.label));
  }
  return entries;
}

function streetEntry({ name, names, middle, samples, prominence }: Street, { districtAt }: Surroundings): Entry {
  const label = joinLabel(name, districtAt(middle));
  return { name, names, categoryWords: [], label, position: middle, prominence, context: samples.map(districtAt) };
}

function destinationEntry(destination: Destination, around: Surroundings): Entry {
  const { name, position, isDistrict, categoryWords, houseNumber } = destination;
  if (isDistrict) return { ...destination, label: joinLabel(name, around.cityName), context: [] };
  const street = destination.street ?? around.streetNear(position);
  const address = destination.street && houseNumber ? `${street} ${houseNumber}` : street;
  const district = around.districtAt(position);
  // A shop called after its district must not read as the district itself.
  const label = joinLabel(name, address, district === name ? around.cityName : district);
  return { ...destination, label, context: [address, district, ...categoryWords] };
}
