import { lineMetres, metresBetween, type Position, positionAt } from '../geometry';
import { type Kerb, linkMetres } from './kerbs';
import type { RoadData } from './roadData';
import type { Drive } from './router';

const SAME_POINT_METRES = 0.05;

/** The line of a drive along `lanes`, from one kerb to the other. */
export function traceDrive(
  roads: RoadData,
  { start, end }: Drive,
  lanes: number[],
  [from, to]: [Kerb, Kerb],
): { line: Position[]; metres: number } {
  const line: Position[] = [[from.lng, from.lat]];
  lanes.forEach((lane, index) => {
    const firstShare = index === 0 ? start.share : 0;
    const lastShare = index === lanes.length - 1 ? end.share : 1;
    for (const point of pointsAlong(roads, lane, firstShare, lastShare)) {
      if (metresBetween(line.at(-1)!, point) > SAME_POINT_METRES) line.push(point);
    }
  });
  const last: Position = [to.lng, to.lat];
  if (line.length > 1 && metresBetween(line.at(-1)!, last) <= SAME_POINT_METRES) line.pop();
  line.push(last);
  return { line, metres: lineMetres(line) };
}

/** The lane's points after `firstShare` of its length, up to `lastShare`. */
function pointsAlong(roads: RoadData, lane: number, firstShare: number, lastShare: number): Position[] {
  const link = roads.laneLink[lane]!;
  const isReversed = roads.laneIsReversed[lane];
  const metres = linkMetres(roads, link);
  const points: Position[] = [];
  for (let point = roads.linkFirstPoint[link]!; point < roads.linkFirstPoint[link + 1]!; point++) {
    const along = isReversed ? metres - roads.pointMetres[point]! : roads.pointMetres[point]!;
    if (along > firstShare * metres && along <= lastShare * metres) points.push(positionAt(roads.points, point));
  }
  return isReversed ? points.reverse() : points;
}
