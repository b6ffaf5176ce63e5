import Flatbush from 'flatbush';

import { indexBoxes, lineMetres, lngScale, METRES_PER_DEGREE, type Position } from '../geometry';
import type { Extract, Way } from '../osm/readExtract';
import { barrierOf, type CarRoad, carRoadOf, isOpenToCars } from './carRules';

/** A stretch of road from one junction to the next. */
export interface Link extends CarRoad {
  wayId: number;
  startNode: number;
  endNode: number;
  line: Position[];
  metres: number;
  /** How built-up the surroundings are, from 0 (open country) to 1 (a dense centre). */
  density: number;
}

const DENSITY_RADIUS_METRES = 2000;
const DENSITY_CELL_DEGREES = 0.004;
const DENSE_ROAD_KM_PER_KM2 = 21;
const TOWN_DENSITY = 0.57;

export function linksOf({ ways, positions, nodeTags }: Extract): Link[] {
  const roads = ways.filter((way) => isOpenToCars(way.tags));
  const visits = new Uint32Array(positions.length);
  for (const { nodes } of roads) for (const node of nodes) visits[node]!++;

  const stretches: { way: Way; nodes: number[]; line: Position[] }[] = [];
  for (const way of roads) {
    let start = 0;
    way.nodes.forEach((node, index) => {
      const isJunction = visits[node]! > 1 || index === way.nodes.length - 1 || barrierOf(nodeTags.get(node));
      if (index === 0 || !isJunction) return;
      const nodes = way.nodes.slice(start, index + 1);
      stretches.push({ way, nodes, line: nodes.map((each) => positions[each]!) });
      start = index;
    });
  }

  const lengths = stretches.map(({ line }) => lineMetres(line));
  const densityAt = measureDensity(
    stretches.map(({ line }) => line[0]!),
    stretches.map(({ way }, index) => (/service|track/.test(way.tags.highway!) ? 0 : lengths[index]!)),
  );
  return stretches.map(({ way, nodes, line }, index) => {
    const density = densityAt(line[0]!);
    const road = carRoadOf(way.tags, density > TOWN_DENSITY);
    const ends = { startNode: nodes[0]!, endNode: nodes.at(-1)! };
    return Object.assign(road, ends, { wayId: way.id, line, metres: lengths[index]!, density });
  });
}

/** Few roads carry a speed limit, so how much street lies around a point stands in for how slow it is. */
function measureDensity(points: Position[], metres: number[]): (point: Position) => number {
  const boxes = indexBoxes(points.length, (index) => [points[index]!, points[index]!]);
  const index = boxes && Flatbush.from(boxes);
  const known = new Map<string, number>();
  const halfSide = (DENSITY_RADIUS_METRES * Math.sqrt(Math.PI)) / 2 / METRES_PER_DEGREE;
  const squareKm = Math.PI * (DENSITY_RADIUS_METRES / 1000) ** 2;

  return (point) => {
    const [lng, lat] = point.map((part) => Math.round(part / DENSITY_CELL_DEGREES) * DENSITY_CELL_DEGREES) as Position;
    const cell = `${lng},${lat}`;
    if (!known.has(cell)) {
      const halfWidth = halfSide / lngScale(lat);
      const around = index!.search(lng - halfWidth, lat - halfSide, lng + halfWidth, lat + halfSide);
      const roadKm = around.reduce((sum, each) => sum + metres[each]!, 0) / 1000;
      known.set(cell, Math.min(1, roadKm / squareKm / DENSE_ROAD_KM_PER_KM2));
    }
    return known.get(cell)!;
  };
}
