import { indexBoxes, packPositions, type Position } from '../geometry';
import { emptyLists, type PackedLists, packLists } from '../lists';
import type { Shape } from '../osm/shapes';
import { buildCornerData, type CornerData } from './corners';
import { destinationsOf } from './destinations';
import { createDistrictFinder, type DistrictData, districtsAmong } from './districts';
import { entriesOf, type Entry, type Surroundings } from './entries';
import { type Street, streetsOf } from './streets';
import { wordsOf } from './words';

/** An entry is a street, a place or a district. It has one or more names, and a street has houses. */
export interface PlaceData {
  districts: DistrictData;
  corners: CornerData;
  /** Every word, sorted. Elsewhere a word is its index here. */
  words: string[];
  /** The names that hold each word. */
  wordNames: PackedLists;
  nameWords: PackedLists;
  nameEntry: Uint32Array;
  nameKind: Uint8Array;
  /** A bit for each word of the name that only says what kind of place it is. */
  nameKindWords: Uint32Array;

  /** Streets come first among the entries. */
  streetCount: number;
  entryName: string[];
  entryLabel: string[];
  entryPositions: Float64Array;
  entryProminence: Float32Array;
  /** Words that may be typed beside a name: its street, district, city and kind. */
  entryContext: PackedLists;
  /** The well-known places that a pin is named after, and how near it must be. */
  landmarks: { entry: number; metres: number }[];

  /** Houses are in order of street, then of number. */
  streetFirstHouse: Uint32Array;
  houseNumber: Uint32Array;
  /** Only where the number is not the whole of it, as in "12A". */
  houseText: Map<number, string>;
  housePositions: Float64Array;
  houseIndex: ArrayBuffer | null;
}

export const NAME_KINDS = { main: 0, other: 1, category: 2 } as const;

type CityAround = Omit<Surroundings, 'districtAt'> & { isServed(point: Position): boolean };

export function buildPlaceData(shapes: readonly Shape[], around: CityAround): PlaceData {
  const streets = streetsOf(shapes).filter(({ middle }) => around.isServed(middle));
  const destinations = destinationsOf(shapes).filter(({ position }) => around.isServed(position));
  const parts = districtsAmong(destinations, around.cityName);
  const districts = { names: parts.map(({ name }) => name), positions: packPositions(parts.map((d) => d.position)) };

  const entries = entriesOf(streets, destinations, { ...around, districtAt: createDistrictFinder(districts) });
  const otherNames = new Map(parts.map(({ name, names }) => [name, names]));
  for (const entry of entries) {
    entry.context = [around.cityName, ...entry.context.flatMap((name) => otherNames.get(name) ?? name)];
  }

  return {
    districts,
    corners: buildCornerData(streets),
    ...indexWords(entries),
    ...packHouses(streets),
    streetCount: streets.length,
    entryName: entries.map(({ name }) => name),
    entryLabel: entries.map(({ label }) => label),
    entryPositions: packPositions(entries.map(({ position }) => position)),
    entryProminence: Float32Array.from(entries, ({ prominence }) => prominence),
    landmarks: entries.flatMap(({ landmarkMetres: metres }, entry) => (metres ? { entry, metres } : [])),
  };
}

type WordIndex = Pick<
  PlaceData,
  'words' | 'wordNames' | 'nameWords' | 'nameEntry' | 'nameKind' | 'nameKindWords' | 'entryContext'
>;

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
    nameKindWords: Uint32Array.from(names, ({ entry, words: own }) => {
      const kindWords = entries[entry]!.categoryWords.flatMap((phrase) => phrase.split(' '));
      return own.reduce((bits, word, at) => (kindWords.includes(word) ? bits | (1 << at) : bits), 0);
    }),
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
