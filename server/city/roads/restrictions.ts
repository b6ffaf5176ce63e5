import { addTo, groupBy } from '../lists';
import type { Extract, Member, Tags } from '../osm/readExtract';
import type { Lane } from './lanes';

interface Restriction {
  /** True for "only this turn", false for "not this turn". */
  isOnly: boolean;
  from: number;
  viaNode: number | undefined;
  viaWays: number[];
  to: number[];
}

const MAX_VIA_LANES = 20;

/**
 * Removes the forbidden turns. A restriction that runs along other ways binds only drivers who came from its first
 * way, so they are steered onto copies of those lanes, appended to `lanes`, and the turn is removed from the copy.
 */
export function applyRestrictions(lanes: Lane[], extract: Extract): void {
  const lanesOfWay = groupBy(lanes, (lane) => lane.link.wayId);
  const wayOf = (index: number): number => lanes[index]!.link.wayId;
  const isSameLink = (lane: Lane, index: number): boolean => lanes[index]!.link === lane.link;

  /** The lanes that lead from `lane` along all the via ways to one that meets a `to` way. */
  function viaPath(lane: Lane, restriction: Restriction, path: number[]): number[] | null {
    const hasPassedAll = restriction.viaWays.every((way) => path.some((index) => wayOf(index) === way));
    if (hasPassedAll && lane.turns.some(({ to }) => restriction.to.includes(wayOf(to)))) return path;
    if (path.length === MAX_VIA_LANES) return null;
    for (const { to } of lane.turns) {
      if (!restriction.viaWays.includes(wayOf(to)) || isSameLink(lane, to) || path.includes(to)) continue;
      const found = viaPath(lanes[to]!, restriction, [...path, to]);
      if (found) return found;
    }
    return null;
  }

  function apply(start: Lane, restriction: Restriction): void {
    const { isOnly, viaNode, from } = restriction;
    if (viaNode !== undefined && start.endNode !== viaNode) return;
    const path = viaPath(start, restriction, []);
    if (!path) return;

    let lane = start;
    for (const via of path) {
      const copy = { ...lanes[via]! };
      const copyIndex = lanes.push(copy) - 1;
      addTo(lanesOfWay, copy.link.wayId, copy);
      const allowed = lane.turns.filter(({ to }) => !isOnly || to === via);
      lane.turns = allowed.map((turn) => (turn.to === via ? { ...turn, to: copyIndex } : turn));
      lane = copy;
    }
    // From a way to itself means turning round, not carrying on along it.
    const isNamed = (to: number): boolean =>
      restriction.to.includes(wayOf(to)) && (isOnly || wayOf(to) !== from || isSameLink(lane, to));
    lane.turns = lane.turns.filter(({ to }) => isNamed(to) === isOnly);
  }

  const restrictions = extract.relations.flatMap(({ tags, members }) => restrictionsOf(tags, members, extract));
  // Simple ones first, so that copies inherit them.
  for (const restriction of restrictions.sort((a, b) => a.viaWays.length - b.viaWays.length)) {
    for (const lane of [...(lanesOfWay.get(restriction.from) ?? [])]) apply(lane, restriction);
  }
}

function restrictionsOf(tags: Tags, members: Member[], { nodeIndex }: Extract): Restriction[] {
  const rule = tags['restriction:motorcar'] ?? tags.restriction ?? '';
  if (!/^(no|only)_/.test(rule) || rule.endsWith('_on_red') || /motorcar|taxi/.test(tags.except ?? '')) return [];
  const refs = (role: string, type: Member['type']): number[] =>
    members.filter((member) => member.role === role && member.type === type).map(({ ref }) => ref);
  const [viaNode] = refs('via', 'node').map(nodeIndex);
  const viaWays = refs('via', 'way');
  if (viaNode === undefined && viaWays.length === 0) return [];
  const shared = { isOnly: rule.startsWith('only'), viaNode, viaWays, to: refs('to', 'way') };
  return refs('from', 'way').map((from) => ({ ...shared, from }));
}
