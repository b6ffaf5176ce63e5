import { isInside } from '@shared/geo';

import { boundsOf, lowest, metresBetween, type Position, toLatLng } from '../geometry';
import { groupBy } from '../lists';
import type { Shape } from '../osm/shapes';
import { categoryOf, settlementKindOf } from './categories';
import { namesOf } from './streets';
import { wordsOf } from './words';

/** A named place or district. */
export interface Destination {
  name: string;
  names: string[];
  categoryWords: string[];
  position: Position;
  prominence: number;
  /** Roughly how far it spreads from `position`. */
  reachMetres: number;
  /** A pin this near is named after it. 0 unless it is well known. */
  landmarkMetres: number;
  isDistrict: boolean;
  street: string | undefined;
  houseNumber: string | undefined;
}

const SETTLEMENT_PROMINENCE = { city: 2.6, town: 2.4, district: 2 };
/** Things of one name this close together are one thing mapped twice, or its two entrances. */
const SAME_PLACE_METRES = 150;
const LANDMARK = { prominence: 1.5, leastMetres: 30, mostMetres: 100, terminalMetres: 300 };

export function destinationsOf(shapes: readonly Shape[]): Destination[] {
  const terminals = shapes.filter(({ tags }) => tags.aeroway === 'terminal');
  const all = shapes.flatMap((shape) => (shape.tags.name ? (destinationOf(shape, terminals) ?? []) : []));
  const byName = groupBy(
    all.sort((a, b) => b.prominence - a.prominence),
    ({ name }) => wordsOf(name).join(' '),
  );
  return [...byName.values()].flatMap((twins) => {
    const kept: Destination[] = [];
    for (const twin of twins) {
      if (kept.every(({ position, reachMetres }) => metresBetween(position, twin.position) > reachMetres))
        kept.push(twin);
    }
    return kept;
  });
}

function destinationOf(shape: Shape, terminals: Shape[]): Destination | undefined {
  const { tags, squareMetres } = shape;
  const settlement = settlementKindOf(tags);
  const category = categoryOf(tags);
  if (!category) return undefined;
  const isAirport = tags.aeroway === 'aerodrome';
  const fame = (tags.wikidata || tags.wikipedia ? 0.4 : 0) + (isAirport && tags.iata ? 2.3 : 0);
  const size = Math.min(0.5, Math.sqrt(squareMetres) / 400);
  const prominence = category.prominence + fame + size;
  const terminal = isAirport ? terminalOf(shape, terminals) : undefined;
  const radius = Math.min(LANDMARK.mostMetres, Math.max(LANDMARK.leastMetres, Math.sqrt(squareMetres) / 2));
  const isLandmark = !settlement && category.label && prominence >= LANDMARK.prominence;
  return {
    name: tags.name!,
    names: namesOf(tags),
    categoryWords: category.words,
    position: terminal ?? shape.middle,
    prominence: settlement ? SETTLEMENT_PROMINENCE[settlement] : prominence,
    landmarkMetres: isLandmark ? (terminal ? LANDMARK.terminalMetres : radius) : 0,
    reachMetres: SAME_PLACE_METRES + Math.sqrt(squareMetres),
    isDistrict: settlement !== undefined,
    street: tags['addr:street'],
    houseNumber: tags['addr:housenumber'],
  };
}

/** A taxi goes to an airport's passenger terminal, not to the middle of its runways. */
function terminalOf(airport: Shape, terminals: Shape[]): Position | undefined {
  const grounds = airport.polygons ? boundsOf(airport.polygons.flat(2), 0.002) : boundsOf([airport.middle], 0.025);
  const own = terminals.filter(({ middle }) => isInside(grounds, toLatLng(middle)));
  return lowest(own, ({ tags, squareMetres }) => {
    const name = tags.name ?? '';
    const rank = /carg|freight/i.test(name) ? -1 : Number(name !== '') + Number(/depart|salida|partida/i.test(name));
    return -rank * 1e7 - squareMetres;
  })?.middle;
}
