import FlatQueue from 'flatqueue';

import { headingBetween, shortestTurn } from '@shared/geo';

import { lowest, metresBetween, middleOf, toLatLng } from '../geometry';
import type { Lane, Turn } from './lanes';
import { reversedTurns } from './networks';

const LANDMARKS = 8;
/** Each lane has the cost from each landmark, and the negated cost to it. */
export const BOUNDS_PER_LANE = LANDMARKS * 2;

/**
 * Exact costs between every lane and a few lanes around the rim of its network. By the triangle inequality, each
 * `bounds[b][k] - bounds[a][k]` is at most the cost from a to b, which steers a search almost straight to its goal.
 */
export function landmarkBounds(lanes: readonly Lane[], networks: readonly number[][]): Float32Array {
  const forward = lanes.map((lane) => lane.turns);
  const backward = reversedTurns(forward);
  const rims = networks.map((network) => rimOf(lanes, network));
  const bounds = new Float32Array(lanes.length * BOUNDS_PER_LANE);
  for (let landmark = 0; landmark < LANDMARKS; landmark++) {
    const sources = rims.map((rim) => rim[landmark]!);
    costsFrom(sources, forward).forEach((cost, lane) => (bounds[lane * BOUNDS_PER_LANE + landmark * 2] = cost));
    costsFrom(sources, backward).forEach((cost, lane) => (bounds[lane * BOUNDS_PER_LANE + landmark * 2 + 1] = -cost));
  }
  return bounds;
}

/** The lane farthest out in each compass direction. */
function rimOf(lanes: readonly Lane[], network: number[]): number[] {
  const middle = middleOf(network.map((lane) => lanes[lane]!.link.line[0]!));
  const placed = network.map((lane) => {
    const point = lanes[lane]!.link.line[0]!;
    return { lane, metres: metresBetween(middle, point), heading: headingBetween(toLatLng(middle), toLatLng(point)) };
  });
  return Array.from({ length: LANDMARKS }, (_, landmark) => {
    const offCourse = (heading: number): number => Math.abs(shortestTurn(heading, (landmark * 360) / LANDMARKS));
    return lowest(placed, ({ metres, heading }) => metres * (offCourse(heading) / 45 - 1))!.lane;
  });
}

function costsFrom(sources: number[], turns: readonly Turn[][]): Float64Array {
  const costs = new Float64Array(turns.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  for (const source of sources) queue.push(source, (costs[source] = 0));
  while (queue.length > 0) {
    const cost = queue.peekValue()!;
    const lane = queue.pop()!;
    if (cost > costs[lane]!) continue;
    for (const turn of turns[lane]!) {
      if (cost + turn.cost < costs[turn.to]!) queue.push(turn.to, (costs[turn.to] = cost + turn.cost));
    }
  }
  return costs;
}
