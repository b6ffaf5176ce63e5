import { emptyLists } from '../lists';
import type { Lane, Turn } from './lanes';

/** Less road than this, cut off from the rest, is a gated estate or a scrap at the extract's edge, not an island. */
const MIN_NETWORK_METRES = 40_000;

/** For each lane, the turns that lead into it, with `to` pointing back at where they come from. */
export function reversedTurns(turns: readonly Turn[][]): Turn[][] {
  const reversed = emptyLists<Turn>(turns.length);
  turns.forEach((list, from) => list.forEach((turn) => reversed[turn.to]!.push({ ...turn, to: from })));
  return reversed;
}

/**
 * The groups of lanes within which a car can get from anywhere to anywhere, largest first (Kosaraju's algorithm).
 * A lane in none of them cannot be both reached and left.
 */
export function networksOf(lanes: readonly Lane[]): number[][] {
  const turns = lanes.map((lane) => lane.turns);
  const finishOrder = depthFirstGroups(turns, lanes.keys()).flat();
  const groups = depthFirstGroups(reversedTurns(turns), finishOrder.reverse())
    .filter((group) => group.length > 1)
    .map((group) => ({ group, metres: group.reduce((sum, lane) => sum + lanes[lane]!.link.metres, 0) }))
    .sort((a, b) => b.metres - a.metres);
  const enough = Math.min(MIN_NETWORK_METRES, (groups[0]?.metres ?? 0) / 4);
  return groups.filter(({ metres }) => metres >= enough).map(({ group }) => group);
}

/** What each root reaches that no earlier root did, in the order that the search finishes with it. */
function depthFirstGroups(turns: readonly Turn[][], roots: Iterable<number>): number[][] {
  const isSeen = new Uint8Array(turns.length);
  const turnsTried = new Uint32Array(turns.length);
  const groups: number[][] = [];
  for (const root of roots) {
    if (isSeen[root]) continue;
    isSeen[root] = 1;
    const group: number[] = [];
    const stack = [root];
    while (stack.length > 0) {
      const lane = stack.at(-1)!;
      const turn = turns[lane]![turnsTried[lane]!++];
      if (!turn) group.push(stack.pop()!);
      else if (!isSeen[turn.to]) {
        isSeen[turn.to] = 1;
        stack.push(turn.to);
      }
    }
    groups.push(group);
  }
  return groups;
}
