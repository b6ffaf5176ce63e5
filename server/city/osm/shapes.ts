import { lowest, middleOf, type Polygon, type Position, ringContains, signedArea } from '../geometry';
import { groupBy } from '../lists';
import { isClosed, joinLines } from './joinLines';
import type { Extract, Tags } from './readExtract';

/** A tagged thing on the ground. A closed way has both a line and polygons: its tags say which is meant. */
export interface Shape {
  tags: Tags;
  middle: Position;
  line?: Position[];
  polygons?: Polygon[];
  squareMetres: number;
}

export function shapesOf({ positions, nodeTags, ways, relations }: Extract): Shape[] {
  const lineOf = (nodes: number[]): Position[] => nodes.map((node) => positions[node]!);
  const shapes: Shape[] = [];
  for (const [node, tags] of nodeTags) shapes.push({ tags, middle: positions[node]!, squareMetres: 0 });

  for (const { tags, nodes } of ways) {
    if (Object.keys(tags).length === 0) continue;
    const line = lineOf(nodes);
    const middle = line[line.length >> 1]!;
    shapes.push(isClosed(line) ? { ...areaShape(tags, [[line]]), line } : { tags, line, middle, squareMetres: 0 });
  }

  const waysById = groupBy(ways, (way) => way.id);
  for (const { tags, members } of relations) {
    if (tags.type !== 'multipolygon') continue;
    const rings = (isInner: boolean): Position[][] => {
      const lines = members
        .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
        .flatMap(({ ref }) => waysById.get(ref) ?? [])
        .map((way) => lineOf(way.nodes));
      return joinLines(lines, { mayReverse: true }).filter(isClosed);
    };
    const polygons = withHoles(rings(false), rings(true));
    if (polygons.length > 0) shapes.push(areaShape(tags, polygons));
  }
  return shapes;
}

/** Gives each hole to the smallest outer ring around it. */
export function withHoles(outers: Position[][], holes: Position[][]): Polygon[] {
  const polygons = outers.map((outer) => [outer]);
  for (const hole of holes) {
    const around = polygons.filter(([outer]) => ringContains(outer!, hole[0]!));
    lowest(around, outerArea)?.push(hole);
  }
  return polygons;
}

function outerArea([outer]: Polygon): number {
  return Math.abs(signedArea(outer!));
}

function areaShape(tags: Tags, polygons: Polygon[]): Shape {
  const largest = lowest(polygons, (polygon) => -outerArea(polygon))!;
  const squareMetres = polygons.reduce((sum, polygon) => sum + outerArea(polygon), 0);
  return { tags, polygons, middle: middleOf(largest[0]!), squareMetres };
}
