import { headingBetween, shortestTurn } from '@shared/geo';

import { signedArea, toLatLng } from '../geometry';
import { groupBy } from '../lists';
import type { Extract } from '../osm/readExtract';
import { barrierOf, isRoundabout } from './carRules';
import type { Link } from './links';
import { driveCost, driveSeconds, turnEffort } from './turnEffort';

/** A link in one direction. Routing steps from lane to lane, so that each turn can be priced or forbidden. */
export interface Lane {
  link: Link;
  isReversed: boolean;
  startNode: number;
  endNode: number;
  startHeading: number;
  endHeading: number;
  turns: Turn[];
}

/** Driving the whole of a lane and turning into the next. */
export interface Turn {
  /** An index into the lanes. */
  to: number;
  seconds: number;
  /** Seconds, plus how much a driver would rather not. Routes minimise this. */
  cost: number;
}

export function lanesOf(links: Link[], extract: Extract): Lane[] {
  const lanes = links.flatMap((link) => [
    ...(link.forward ? [laneOf(link, false)] : []),
    ...(link.backward ? [laneOf(link, true)] : []),
  ]);
  const leaving = groupBy(lanes.keys(), (index) => lanes[index]!.startNode);
  const arriving = groupBy(lanes, (lane) => lane.endNode);
  const side = drivesOnLeft(extract) ? -1 : 1;

  for (const lane of lanes) {
    const barrier = barrierOf(extract.nodeTags.get(lane.endNode));
    const exits = leaving.get(lane.endNode) ?? [];
    const isBack = (index: number): boolean =>
      lanes[index]!.link === lane.link && lanes[index]!.isReversed !== lane.isReversed;
    const angleTo = (next: Lane): number => side * shortestTurn(lane.endHeading, next.startHeading);

    lane.turns = (barrier === 'closed' ? exits.filter(isBack) : exits).map((to) => {
      const next = lanes[to]!;
      const others = arriving.get(lane.endNode)!.filter(({ link }) => link !== lane.link && link !== next.link);
      const { seconds, reluctance } = turnEffort({
        from: lane.link,
        to: next.link,
        angle: angleTo(next),
        crossing: others.map(({ link }) => link),
        isAboutTurn: isBack(to),
        isDeadEnd: exits.length === 1 || barrier !== null,
        hasGate: barrier === 'gate',
      });
      return { to, seconds: driveSeconds(lane.link) + seconds, cost: driveCost(lane.link) + seconds + reluctance };
    });
  }
  return lanes;
}

function laneOf(link: Link, isReversed: boolean): Lane {
  const line = isReversed ? link.line.toReversed() : link.line;
  return {
    link,
    isReversed,
    startNode: isReversed ? link.endNode : link.startNode,
    endNode: isReversed ? link.startNode : link.endNode,
    startHeading: headingBetween(toLatLng(line[0]!), toLatLng(line[1]!)),
    endHeading: headingBetween(toLatLng(line.at(-2)!), toLatLng(line.at(-1)!)),
    turns: [],
  };
}

/** An extract does not say which side its traffic keeps to, but its roundabouts do. */
function drivesOnLeft({ ways, positions }: Extract): boolean {
  const anticlockwise = ways
    .filter(({ tags }) => isRoundabout(tags))
    .reduce((sum, { nodes }) => sum + Math.sign(signedArea(nodes.map((node) => positions[node]!))), 0);
  return anticlockwise < 0;
}
