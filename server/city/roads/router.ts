import FlatQueue from 'flatqueue';

import { type Kerb, linkMetres } from './kerbs';
import { BOUNDS_PER_LANE } from './landmarks';
import type { RoadData } from './roadData';

/** A way to be at a kerb: on this lane, this share of the way along it. */
export interface LaneSpot {
  lane: number;
  share: number;
}

export interface Drive {
  /** On empty roads. */
  seconds: number;
  start: LaneSpot;
  end: LaneSpot;
  /** Whether `end` is simply further along the lane of `start`. */
  isDirect: boolean;
}

/** This close to a junction, a taxi may come and go by any of its roads. */
const AT_JUNCTION_METRES = 2;

/** A* over lanes. Its working arrays are kept between searches and told apart by a search number, never cleared. */
export class Router {
  private readonly queue = new FlatQueue<number>();
  private readonly goalBounds = new Float64Array(BOUNDS_PER_LANE);
  private searchNumber = 0;
  private readonly reachedIn: Float64Array;
  /** These are to the start of each lane. */
  private readonly cost: Float64Array;
  private readonly seconds: Float32Array;
  private readonly costLeft: Float32Array;
  /** The lane before, or for a first step, the complement of its index among the starts. */
  private readonly cameFrom: Int32Array;

  constructor(private readonly roads: RoadData) {
    const lanes = roads.laneLink.length;
    this.reachedIn = new Float64Array(lanes);
    this.cost = new Float64Array(lanes);
    this.seconds = new Float32Array(lanes);
    this.costLeft = new Float32Array(lanes);
    this.cameFrom = new Int32Array(lanes);
  }

  /** The best drive between two kerbs, or null if no road joins them. */
  drive(from: Kerb, to: Kerb): Drive | null {
    const { linkNetwork, laneLink, linkCost, linkSeconds } = this.roads;
    if (linkNetwork[from.link] !== linkNetwork[to.link]) return null;
    const starts = this.spotsAt(from);
    const ends = this.spotsAt(to);
    const direct = this.directDrive(starts, ends);
    if (direct) return direct;

    this.searchNumber++;
    this.queue.clear();
    this.aimAt(ends);
    starts.forEach(({ lane, share }, index) => {
      const link = laneLink[lane]!;
      this.stepFrom(lane, ~index, -share * linkCost[link]!, -share * linkSeconds[link]!);
    });
    const end = this.searchFor(ends);
    if (!end) return null;

    let before = end.lane;
    while (before >= 0) before = this.cameFrom[before]!;
    const seconds = this.seconds[end.lane]! + end.share * linkSeconds[laneLink[end.lane]!]!;
    return { seconds: Math.max(0, seconds), start: starts[~before]!, end, isDirect: false };
  }

  /** The lanes of the drive that was found last, in order. */
  lanesOf({ start, end, isDirect }: Drive): number[] {
    const lanes: number[] = [];
    if (!isDirect) for (let lane = end.lane; lane >= 0; lane = this.cameFrom[lane]!) lanes.push(lane);
    return [start.lane, ...lanes.reverse()];
  }

  private spotsAt({ link, alongMetres }: Kerb): LaneSpot[] {
    const { linkLanes, linkJunctions, junctionLanes, laneIsReversed } = this.roads;
    const metres = linkMetres(this.roads, link);
    const spots: LaneSpot[] = [];
    if (Math.min(alongMetres, metres - alongMetres) <= AT_JUNCTION_METRES) {
      const junction = linkJunctions[link * 2 + Number(alongMetres > metres / 2)]!;
      for (let at = junctionLanes.starts[junction]!; at < junctionLanes.starts[junction + 1]!; at++) {
        spots.push({ lane: junctionLanes.items[at]! >> 1, share: junctionLanes.items[at]! & 1 });
      }
      return spots;
    }
    for (let at = linkLanes.starts[link]!; at < linkLanes.starts[link + 1]!; at++) {
      const lane = linkLanes.items[at]!;
      spots.push({ lane, share: laneIsReversed[lane] ? 1 - alongMetres / metres : alongMetres / metres });
    }
    return spots;
  }

  private directDrive(starts: LaneSpot[], ends: LaneSpot[]): Drive | null {
    let best: Drive | null = null;
    for (const start of starts) {
      for (const end of ends) {
        if (start.lane !== end.lane) continue;
        const link = this.roads.laneLink[end.lane]!;
        const ahead = end.share - start.share;
        // Junction to junction, another road may be the better one. Just past the spot counts as there.
        if (ahead === 1 || -ahead * linkMetres(this.roads, link) > AT_JUNCTION_METRES) continue;
        const seconds = Math.abs(ahead) * this.roads.linkSeconds[link]!;
        if (!best || seconds < best.seconds) best = { seconds, start, end, isDirect: true };
      }
    }
    return best;
  }

  private costAlong({ lane, share }: LaneSpot): number {
    return share * this.roads.linkCost[this.roads.laneLink[lane]!]!;
  }

  private aimAt(ends: LaneSpot[]): void {
    const { goalBounds } = this;
    goalBounds.fill(Infinity);
    for (const end of ends) {
      const along = this.costAlong(end);
      for (let bound = 0; bound < BOUNDS_PER_LANE; bound++) {
        const value = this.roads.laneBounds[end.lane * BOUNDS_PER_LANE + bound]! + along;
        if (value < goalBounds[bound]!) goalBounds[bound] = value;
      }
    }
  }

  private searchFor(ends: LaneSpot[]): LaneSpot | null {
    const { queue, cost, costLeft, seconds } = this;
    let best: LaneSpot | null = null;
    let bestCost = Infinity;
    while (queue.length > 0 && queue.peekValue()! < bestCost) {
      const estimate = queue.peekValue()!;
      const lane = queue.pop()!;
      if (estimate > cost[lane]! + costLeft[lane]!) continue;
      for (const end of ends) {
        if (end.lane !== lane || cost[lane]! + this.costAlong(end) >= bestCost) continue;
        best = end;
        bestCost = cost[lane]! + this.costAlong(end);
      }
      this.stepFrom(lane, lane, cost[lane]!, seconds[lane]!);
    }
    return best;
  }

  private stepFrom(lane: number, cameFrom: number, costSoFar: number, secondsSoFar: number): void {
    const { turns, turnCost, turnSeconds } = this.roads;
    for (let turn = turns.starts[lane]!; turn < turns.starts[lane + 1]!; turn++) {
      const next = turns.items[turn]!;
      const cost = costSoFar + turnCost[turn]!;
      if (this.reachedIn[next] !== this.searchNumber) {
        this.reachedIn[next] = this.searchNumber;
        this.costLeft[next] = this.leastCostFrom(next);
      } else if (cost >= this.cost[next]!) continue;
      this.cost[next] = cost;
      this.seconds[next] = secondsSoFar + turnSeconds[turn]!;
      this.cameFrom[next] = cameFrom;
      this.queue.push(next, cost + this.costLeft[next]!);
    }
  }

  private leastCostFrom(lane: number): number {
    const { laneBounds } = this.roads;
    let least = 0;
    for (let bound = 0; bound < BOUNDS_PER_LANE; bound++) {
      const gap = this.goalBounds[bound]! - laneBounds[lane * BOUNDS_PER_LANE + bound]!;
      if (gap > least) least = gap;
    }
    return least;
  }
}
