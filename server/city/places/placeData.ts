import { indexBoxes, packPositions, type Position } from '../geometry';
import { emptyLists, groupBy, type PackedLists, packLists } from '../lists';
import type { Shape } from '../osm/shapes';
import { type Destination, destinationsOf } from './destinations';
import { createDistrictFinder, type DistrictData, joinLabel } from './districts';
import { type Street, streetsOf } from './streets';
import { wordsOf } from './words';

/** An entry is a street, a place or a district. It has one or more names, and a street has houses. */
export interface PlaceData {
  districts: DistrictData;
  /** Every word, sorted. Elsewhere a word is its index here. */
  words: string[];
  /** The names that hold each word. */
  wordNames: PackedLists;
  nameWords: PackedLists;
  nameEntry: Uint32Array;
  nameKind: Uint8Array;

  /** Streets come first among the entries. */
  streetCount: number;
  entryName: string[];
  entryLabel: string[];
  entryPositions: Float64Array;
  entryProminence: Float32Array;
  /** Words that may be typed beside a name: its street, district, city and kind. */
  entryContext: PackedLists;
  entryIndex: ArrayBuffer | null;

  /** Houses are in order of street, then of number. */
  streetFirstHouse: Uint32Array;
  houseNumber: Uint32Array;
  /** Only where the number is not the whole of it, as in "12A". */
  houseText: Map<number, string>;
  housePositions: Float64Array;
  houseIndex: ArrayBuffer | null;
}

export const NAME_KINDS = { main: 0, other: 1, category: 2 } as const;

export interface Surroundings {
  cityName: string;
  isServed(point: Position): boolean;
  /** The nearest named street that `except` does not mention, or ''. */
  streetNear(point: Position, except?: string): string;
}

interface Entry {
  name: string;
  names: string[];
  categoryWords: string[];
  label: string;
  position: Position;
  prominence: number;
  context: string[];
}

type DistrictFinder = (point: Position) => string;

export function buildPlaceData(shapes: readonly Shape[], around: Surroundings): PlaceData {
  const streets = streetsOf(shapes).filter(({ middle }) => around.isServed(middle));
  const destinations = destinationsOf(shapes).filter(({ position }) => around.isServed(position));
  const settlements = destinations.filter(({ isDistrict }) => isDistrict);
  // The point that stands for the whole city is not a district of it.
  const parts = settlements.filter(({ name }) => name !== around.cityName || settlements.length === 1);
  const districts = { names: parts.map(({ name }) => name), positions: packPositions(parts.map((d) => d.position)) };
  const districtAt = createDistrictFinder(districts);

  const entries = tellTwinsApart(
    [
      ...streets.map((street) => streetEntry(street, districtAt)),
      ...destinations.map((destination) => destinationEntry(destination, districtAt, around)),
    ],
    around,
  );
  const otherNames = new Map(parts.map(({ name, names }) => [name, names]));
  for (const entry of entries) {
    entry.context = [around.cityName, ...entry.context.flatMap((name) => otherNames.get(name) ?? name)];
  }

  return {
    districts,
    ...indexWords(entries),
    ...packHouses(streets),
    streetCount: streets.length,
    entryName: entries.map(({ name }) => name),
    entryLabel: entries.map(({ label }) => label),
    entryPositions: packPositions(entries.map(({ position }) => position)),
    entryProminence: Float32Array.from(entries, ({ prominence }) => prominence),
    entryIndex: indexBoxes(entries.length, (entry) => [entries[entry]!.position, entries[entry]!.position]),
  };
}

function streetEntry({ name, names, middle, samples, prominence }: Street, districtAt: DistrictFinder): Entry {
  const label = joinLabel(name, districtAt(middle));
  return { name, names, categoryWords: [], label, position: middle, prominence, context: samples.map(districtAt) };
}

function destinationEntry(destination: Destination, districtAt: DistrictFinder, around: Surroundings): Entry {
  const { name, position, isDistrict, categoryWords, houseNumber } = destination;
  if (isDistrict) return { ...destination, label: joinLabel(name, around.cityName), context: [] };
  const street = destination.street ?? around.streetNear(position);
  const address = destination.street && houseNumber ? `${street} ${houseNumber}` : street;
  const district = districtAt(position);
  const label = joinLabel(name, address, district);
  return { ...destination, label, context: [address, district, ...categoryWords] };
}

/** Where street and district are not enough, the nearest cross street is added. */
function tellTwinsApart(entries: Entry[], around: Surroundings): Entry[] {
  for (const twins of groupBy(entries, ({ label }) => label).values()) {
    if (twins.length === 1) continue;
    for (const twin of twins) twin.label = joinLabel(twin.label, around.streetNear(twin.position, twin.label));
  }
  return entries;
}

type WordIndex = Pick<PlaceData, 'words' | 'wordNames' | 'nameWords' | 'nameEntry' | 'nameKind' | 'entryContext'>;

function indexWords(entries: Entry[]): WordIndex {
  const names = entries.flatMap(({ names: own, categoryWords }, entry) => [
    ...own.map((name, index) => ({ entry, words: wordsOf(name), kind: index ? NAME_KINDS.other : NAME_KINDS.main })),
    ...categoryWords.map((name) => ({ entry, words: wordsOf(name), kind: NAME_KINDS.category })),
  ]);
  const contexts = entries.map(({ context }) => [...new Set([...new Set(context)].flatMap(wordsOf))]);
  const words = [...new Set([...names.flatMap((name) => name.words), ...contexts.flat()])].sort();
  const ids = new Map(words.map((word, id) => [word, id]));
  const toIds = (list: string[]): number[] => list.map((word) => ids.get(word)!);

  const nameWords = names.map((name) => toIds(name.words));
  const wordNames = emptyLists(words.length);
  nameWords.forEach((list, name) => new Set(list).forEach((word) => wordNames[word]!.push(name)));
  return {
    words,
    wordNames: packLists(wordNames),
    nameWords: packLists(nameWords),
    nameEntry: Uint32Array.from(names, ({ entry }) => entry),
    nameKind: Uint8Array.from(names, ({ kind }) => kind),
    entryContext: packLists(contexts.map(toIds)),
  };
}

type Houses = Pick<PlaceData, 'streetFirstHouse' | 'houseNumber' | 'houseText' | 'housePositions' | 'houseIndex'>;

function packHouses(streets: Street[]): Houses {
  const houses = streets.flatMap((street) => street.houses);
  const { starts, items } = packLists(streets.map((street) => street.houses.map(({ number }) => number)));
  const houseText = new Map<number, string>();
  houses.forEach(({ text, number }, house) => text !== String(number) && houseText.set(house, text));
  return {
    streetFirstHouse: starts,
    houseNumber: items,
    houseText,
    housePositions: packPositions(houses.map(({ position }) => position)),
    houseIndex: indexBoxes(houses.length, (house) => [houses[house]!.position, houses[house]!.position]),
  };
}
