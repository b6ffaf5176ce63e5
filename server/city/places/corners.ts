import { packPositions, type Position, positionAt } from '../geometry';
import { addTo, emptyLists, listAt, type PackedLists, packLists } from '../lists';
import type { Street } from './streets';

export interface CornerData {
  /** The streets that each street meets. `positions` runs alongside its items. */
  streetsMet: PackedLists;
  positions: Float64Array;
}

export function buildCornerData(streets: readonly Street[]): CornerData {
  const streetsAt = new Map<Position, number[]>();
  streets.forEach(({ wayPoints }, street) => new Set(wayPoints).forEach((point) => addTo(streetsAt, point, street)));
  const met = emptyLists(streets.length);
  const positions = emptyLists<Position>(streets.length);
  for (const [point, meeting] of streetsAt) {
    for (const street of meeting) {
      for (const other of meeting) {
        if (other === street || met[street]!.includes(other)) continue;
        met[street]!.push(other);
        positions[street]!.push(point);
      }
    }
  }
  return { streetsMet: packLists(met), positions: packPositions(positions.flat()) };
}

export function cornersOf(
  { streetsMet, positions }: CornerData,
  street: number,
): { other: number; position: Position }[] {
  const first = streetsMet.starts[street]!;
  return Array.from(listAt(streetsMet, street), (other, at) => ({
    other,
    position: positionAt(positions, first + at),
  }));
}
