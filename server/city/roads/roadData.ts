import { indexBoxes, metresBetween, packPositions, type Position } from '../geometry';
import { addTo, emptyLists, type PackedLists, packLists } from '../lists';
import type { Extract } from '../osm/readExtract';
import { landmarkBounds } from './landmarks';
import { type Lane, lanesOf } from './lanes';
import { type Link, linksOf } from './links';
import { networksOf } from './networks';
import { applyRestrictions } from './restrictions';
import { driveCost, driveSeconds } from './turnEffort';

/** The roads that a taxi can reach and leave, as flat arrays. */
export interface RoadData {
  /** Every link's line, one after another. A segment is known by the index of its first point. */
  points: Float64Array;
  pointLink: Uint32Array;
  /** Metres from the start of the point's link. */
  pointMetres: Float32Array;
  /** The segments where a passenger can board, and a spatial index of them. */
  kerbSegments: Uint32Array;
  kerbIndex: ArrayBuffer;

  linkFirstPoint: Uint32Array;
  linkName: string[];
  /** 0 is the largest network. There is no way from one network to another. */
  linkNetwork: Uint16Array;
  linkSeconds: Float32Array;
  linkCost: Float32Array;
  /** Two for each link: at its start and at its end. */
  linkJunctions: Uint32Array;
  linkLanes: PackedLists;
  /** Each item is a lane times two, plus one if the lane ends at the junction rather than starts there. */
  junctionLanes: PackedLists;

  laneLink: Uint32Array;
  laneIsReversed: Uint8Array;
  laneBounds: Float32Array;
  /** The lanes that each lane leads to. `turnCost` and `turnSeconds` run alongside its items. */
  turns: PackedLists;
  turnCost: Float32Array;
  turnSeconds: Float32Array;
}

/** Null if there is no road to board a taxi on. */
export function buildRoadData(extract: Extract): RoadData | null {
  const allLanes = lanesOf(linksOf(extract), extract);
  applyRestrictions(allLanes, extract);
  const { lanes, networks } = keepOnly(allLanes, networksOf(allLanes));

  const linkIndexes = new Map<Link, number>();
  for (const { link } of lanes) if (!linkIndexes.has(link)) linkIndexes.set(link, linkIndexes.size);
  const links = [...linkIndexes.keys()];
  const geometry = packGeometry(links);
  if (!geometry) return null;

  const laneLink = Uint32Array.from(lanes, ({ link }) => linkIndexes.get(link)!);
  const linkLanes = emptyLists(links.length);
  laneLink.forEach((link, lane) => linkLanes[link]!.push(lane));
  const linkNetwork = new Uint16Array(links.length);
  networks.forEach((network, index) => network.forEach((lane) => (linkNetwork[laneLink[lane]!] = index)));
  const turns = lanes.flatMap((lane) => lane.turns);

  return {
    ...geometry,
    ...packJunctions(links, lanes),
    linkName: links.map((link) => link.name),
    linkNetwork,
    linkSeconds: Float32Array.from(links, driveSeconds),
    linkCost: Float32Array.from(links, driveCost),
    linkLanes: packLists(linkLanes),
    laneLink,
    laneIsReversed: Uint8Array.from(lanes, (lane) => Number(lane.isReversed)),
    laneBounds: landmarkBounds(lanes, networks),
    turns: packLists(lanes.map((lane) => lane.turns.map(({ to }) => to))),
    turnCost: Float32Array.from(turns, (turn) => turn.cost),
    turnSeconds: Float32Array.from(turns, (turn) => turn.seconds),
  };
}

/** Drops every lane outside the networks and every turn out of one, and renumbers what is left. */
function keepOnly(allLanes: Lane[], oldNetworks: number[][]): { lanes: Lane[]; networks: number[][] } {
  const lanes: Lane[] = [];
  const networks = oldNetworks.map((network) => {
    const kept = network.toSorted((a, b) => a - b);
    const renumbered = new Map(kept.map((lane, index) => [lane, lanes.length + index]));
    for (const lane of kept) {
      const turns = allLanes[lane]!.turns.filter(({ to }) => renumbered.has(to));
      lanes.push({ ...allLanes[lane]!, turns: turns.map((turn) => ({ ...turn, to: renumbered.get(turn.to)! })) });
    }
    return [...renumbered.values()];
  });
  return { lanes, networks };
}

type Geometry = Pick<
  RoadData,
  'points' | 'pointLink' | 'pointMetres' | 'kerbSegments' | 'kerbIndex' | 'linkFirstPoint'
>;

function packGeometry(links: Link[]): Geometry | null {
  const points: Position[] = [];
  const pointLink: number[] = [];
  const pointMetres: number[] = [];
  const kerbs: number[] = [];
  const linkFirstPoint = new Uint32Array(links.length + 1);
  links.forEach(({ line, canStop }, link) => {
    line.forEach((point, index) => {
      if (index > 0 && canStop) kerbs.push(points.length - 1);
      pointMetres.push(index > 0 ? pointMetres.at(-1)! + metresBetween(line[index - 1]!, point) : 0);
      pointLink.push(link);
      points.push(point);
    });
    linkFirstPoint[link + 1] = points.length;
  });
  const kerbIndex = indexBoxes(kerbs.length, (index) => [points[kerbs[index]!]!, points[kerbs[index]! + 1]!]);
  return (
    kerbIndex && {
      points: packPositions(points),
      pointLink: Uint32Array.from(pointLink),
      pointMetres: Float32Array.from(pointMetres),
      kerbSegments: Uint32Array.from(kerbs),
      kerbIndex,
      linkFirstPoint,
    }
  );
}

function packJunctions(links: Link[], lanes: Lane[]): Pick<RoadData, 'linkJunctions' | 'junctionLanes'> {
  const lanesAtNode = new Map<number, number[]>();
  lanes.forEach(({ startNode, endNode }, lane) => {
    addTo(lanesAtNode, startNode, lane * 2);
    addTo(lanesAtNode, endNode, lane * 2 + 1);
  });
  const junctionOf = new Map([...lanesAtNode.keys()].map((node, junction) => [node, junction]));
  const nodes = links.flatMap(({ startNode, endNode }) => [startNode, endNode]);
  return {
    linkJunctions: Uint32Array.from(nodes, (node) => junctionOf.get(node)!),
    junctionLanes: packLists([...lanesAtNode.values()]),
  };
}
