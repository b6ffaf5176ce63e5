import fc from 'fast-check';

import type { LatLng } from '@shared/geo';

import { toLatLng } from '../geometry';
import { groupBy } from '../lists';
import { readExtract } from '../osm/readExtract';
import { type Shape, shapesOf } from '../osm/shapes';

export interface TypedQuery {
  kind: string;
  query: string;
  /** Any one of these is right. */
  spots: LatLng[];
  withinMetres: number;
}

const SHORT_TITLES: Record<string, string> = {
  Avenida: 'Av.',
  Bulevar: 'Bv.',
  Camino: 'Cno.',
  Doctor: 'Dr.',
  General: 'Gral.',
  Ingeniero: 'Ing.',
  Coronel: 'Cnel.',
  Rambla: 'Rbla.',
};
const TITLE = new RegExp(`^(${Object.keys(SHORT_TITLES).join('|')}) `);
const PLACE_KIND = /^(hotel|museum|hospital|clinic|university|theatre|stadium|mall|marketplace|school|cinema|library)$/;

const plain = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

function withTypo(name: string, dice: number): string | null {
  const word = name.split(' ').reduce((longest, each) => (each.length > longest.length ? each : longest));
  if (word.length < 5) return null;
  const at = 1 + (dice % (word.length - 2));
  const [before, letter, next, after] = [word.slice(0, at), word[at], word[at + 1], word.slice(at + 2)];
  const slips = [`${next}`, `${next}${letter}`, `${letter}${letter}${next}`, `x${next}`];
  return name.replace(word, before + slips[(dice >> 8) % slips.length] + after);
}

type Form = (name: string, number: string, dice: number) => string | null;

const ADDRESS_FORMS: Record<string, Form> = {
  exact: (street, number) => `${street} ${number}`,
  'no-accents': (street, number) => plain(`${street} ${number}`),
  'number-first': (street, number) => `${number} ${street}`,
  'caps-and-spaces': (street, number) => `  ${street.toUpperCase()},  ${number} `,
  abbreviated: (street, number) =>
    TITLE.test(street) ? `${street.replace(/\S+/g, (word) => SHORT_TITLES[word] ?? word)} ${number}` : null,
  'title-dropped': (street, number) => (TITLE.test(street) ? `${street.replace(TITLE, '')} ${number}` : null),
  'half-typed': (street, number) => (/\p{L}{6}$/u.test(street) ? `${number} ${street.slice(0, -2)}` : null),
  typo: (street, number, dice) => withTypo(street, dice)?.concat(' ', number) ?? null,
};

const PLACE_FORMS: Record<string, Form> = {
  place: (name) => name,
  'place-half-typed': (name) => (/\p{L}{6}$/u.test(name) ? plain(name).slice(0, -2) : null),
  'place-typo': (name, _number, dice) => withTypo(name, dice),
};

/** Random addresses and places of an extract, in the forms that people type them. Made from its raw tags. */
export async function typedQueries(file: string, { perKind, seed }: { perKind: number; seed: number }) {
  const shapes = shapesOf(await readExtract(file));
  const houses = shapes.filter(({ tags }) => tags['addr:street'] && /^\d+$/.test(tags['addr:housenumber'] ?? ''));
  const places = shapes.filter(
    ({ tags }) =>
      tags.name && [tags.amenity, tags.tourism, tags.leisure, tags.shop].some((kind) => PLACE_KIND.test(kind ?? '')),
  );
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: perKind * 200 });

  function sample(pool: Shape[], nameKey: string, forms: Record<string, Form>, withinMetres: number): TypedQuery[] {
    const numberOf = ({ tags }: Shape) => (pool === houses ? tags['addr:housenumber']! : '');
    const namesakes = [...groupBy(pool, (shape) => `${plain(shape.tags[nameKey]!)} ${numberOf(shape)}`).values()];
    return Object.entries(forms).flatMap(([kind, form], index) => {
      const queries: TypedQuery[] = [];
      for (const roll of dice.slice(index * perKind * 10)) {
        const same = namesakes[roll % namesakes.length]!;
        const query = form(same[0]!.tags[nameKey]!, numberOf(same[0]!), roll >> 4);
        if (query) queries.push({ kind, query, spots: same.map(({ middle }) => toLatLng(middle)), withinMetres });
        if (queries.length === perKind) break;
      }
      return queries;
    });
  }

  const mapped = new Set(houses.map(({ tags }) => `${tags['addr:street']} ${tags['addr:housenumber']}`));
  const unmappedNextDoor: Form = (street, number) => {
    const nextDoor = `${street} ${Number(number) + 2}`;
    return mapped.has(nextDoor) ? null : nextDoor;
  };
  return [
    ...sample(houses, 'addr:street', { ...ADDRESS_FORMS, 'missing-number': unmappedNextDoor }, 100),
    ...sample(places, 'name', PLACE_FORMS, 250),
  ];
}
