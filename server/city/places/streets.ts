import { lineMetres, lowest, metresBetween, middleOf, type Position } from '../geometry';
import { addTo, groupBy } from '../lists';
import type { Tags } from '../osm/readExtract';
import type { Shape } from '../osm/shapes';
import { wordsOf } from './words';

export interface House {
  /** As written: "12", "12A" or "12-14". */
  text: string;
  number: number;
  /** One of several numbers on one point, and so less exactly placed. */
  isListed: boolean;
  position: Position;
}

/** All the ways and houses that share a name and lie together. */
export interface Street {
  name: string;
  names: string[];
  middle: Position;
  /** Points spread along it. */
  samples: Position[];
  wayPoints: Position[];
  houses: House[];
  prominence: number;
}

interface Piece {
  name: string;
  shape: Shape;
  house?: House;
}

/** Pieces in touching cells of this size are one street. */
const CELL_DEGREES = 0.005;
const STREET_HIGHWAY =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|road|service|pedestrian|track|footway|steps)/;
const NAME_KEY = /^((alt|short|official|old|loc|int|nat)_)?name(:(en|es|left|right)|_1)?$|^iata$/;

/** Every name that a thing goes by, its main one first. */
export function namesOf(tags: Tags): string[] {
  const others = Object.keys(tags).flatMap((key) => (NAME_KEY.test(key) ? tags[key]!.split(';') : []));
  return [...new Set([tags.name ?? '', ...others])].filter((name) => name.trim() !== '');
}

export function streetsOf(shapes: readonly Shape[]): Street[] {
  const pieces: Piece[] = [];
  for (const shape of shapes) {
    const { tags, line, middle } = shape;
    const [name] = line && STREET_HIGHWAY.test(tags.highway ?? '') ? namesOf(tags) : [];
    if (name) pieces.push({ name, shape });
    const street = tags['addr:street'] ?? tags['addr:place'];
    if (!street) continue;
    const texts = tags['addr:housenumber']?.split(/[;,]/) ?? [];
    for (const text of texts) {
      const number = Number(/\d+/.exec(text)?.[0]);
      const house = { text: text.trim(), number, isListed: texts.length > 1, position: middle };
      if (number < 1e6) pieces.push({ name: street, shape, house });
    }
  }
  const bySpelling = groupBy(pieces, (piece) => piece.name);
  const byWords = groupBy(bySpelling, ([name]) => wordsOf(name).join(' '));
  return [...byWords.values()].flatMap((spellings) => cluster(spellings.flatMap(([, same]) => same)).map(streetOf));
}

function pointsOf({ shape, house }: Piece): Position[] {
  return house ? [house.position] : shape.line!;
}

function cellOf([lng, lat]: Position): number {
  return Math.floor(lng / CELL_DEGREES) * 1e5 + Math.floor(lat / CELL_DEGREES);
}

const TOUCHING_CELLS = [-1e5, 0, 1e5].flatMap((column) => [column - 1, column, column + 1]);

function cluster(pieces: Piece[]): Piece[][] {
  const unvisited = new Map<number, Piece[]>();
  for (const piece of pieces) for (const cell of new Set(pointsOf(piece).map(cellOf))) addTo(unvisited, cell, piece);

  const left = new Set(pieces);
  const clusters: Piece[][] = [];
  for (const seed of left) {
    const found = new Set([seed]);
    for (const piece of found) {
      left.delete(piece);
      for (const cell of pointsOf(piece).map(cellOf)) {
        for (const step of TOUCHING_CELLS) {
          unvisited.get(cell + step)?.forEach((neighbour) => found.add(neighbour));
          unvisited.delete(cell + step);
        }
      }
    }
    clusters.push([...found]);
  }
  return clusters;
}

function streetOf(pieces: Piece[]): Street {
  const ways = pieces.filter((piece) => !piece.house);
  const outline = ways.length > 0 ? ways : pieces;
  const [name] = lowest(
    groupBy(outline, (piece) => piece.name),
    ([, same]) => -same.length,
  )!;
  const points = outline.flatMap(pointsOf);
  const centre = middleOf(points);
  const km = ways.reduce((sum, { shape }) => sum + lineMetres(shape.line!), 0) / 1000;
  const isMain = ways.some(({ shape }) => /^(trunk|primary|secondary|pedestrian)$/.test(shape.tags.highway!));
  return {
    name,
    names: [...new Set([name, ...ways.flatMap(({ shape }) => namesOf(shape.tags))])],
    middle: lowest(points, (point) => metresBetween(point, centre))!,
    samples: [...new Map(pieces.flatMap(pointsOf).map((point) => [cellOf(point), point])).values()],
    wayPoints: ways.flatMap(pointsOf),
    houses: pieces
      .flatMap(({ house }) => house ?? [])
      .sort((a, b) => a.number - b.number || Number(a.isListed) - Number(b.isListed)),
    prominence: 0.4 + Math.min(0.7, 0.3 * Math.log2(1 + km)) + (isMain ? 0.5 : 0),
  };
}
