import type { Bounds } from '@shared/geo';

import { boundsOf, lowest, type Polygon, polygonContains, type Position, signedArea } from '../geometry';
import { isClosed, joinLines } from '../osm/joinLines';
import { type Shape, withHoles } from '../osm/shapes';

/** The sea is drawn this far past the data, so that a zoomed-out map does not show it ending. */
const FRAME_MARGIN_DEGREES = 1;

/** A stretch of coast carried out to the frame. Places on the frame count clockwise from its north-west corner, 0 to 4. */
interface Coast {
  line: Position[];
  enters: number;
  leaves: number;
}

/**
 * OpenStreetMap has no sea, only coastlines with the land on their left, and an extract cuts them short.
 * This closes them around a frame. `land` is a point known to be dry.
 */
export function seaOf(shapes: readonly Shape[], land: Position): Polygon[] {
  const pieces = shapes.flatMap(({ tags, line }) => (tags.natural === 'coastline' && line ? [line] : []));
  if (pieces.length === 0) return [];
  const chains = joinLines(pieces, { mayReverse: false });
  const frame = boundsOf([land, ...chains.flat()], FRAME_MARGIN_DEGREES);
  const rings = chains.filter(isClosed);
  const coasts = chains.filter((chain) => !isClosed(chain)).map((chain) => carryToFrame(chain, frame, land));

  const open = coasts.length > 0 ? closeAlongFrame(coasts, frame) : [[0, 1, 2, 3, 4].map((at) => cornerOf(frame, at))];
  const enclosed = rings.filter((ring) => signedArea(ring) < 0);
  const islands = rings.filter((ring) => signedArea(ring) > 0);
  // A broken coastline would flood the city. No sea is the lesser fault.
  return withHoles([...open, ...enclosed], islands).filter((polygon) => !polygonContains(polygon, land));
}

function cornerOf({ south, west, north, east }: Bounds, corner: number): Position {
  return [corner % 4 === 1 || corner % 4 === 2 ? east : west, corner % 4 < 2 ? north : south];
}

/** Each loose end is carried straight on, away from the land's middle, so that no two of them cross. */
function carryToFrame(chain: Position[], frame: Bounds, land: Position): Coast {
  const first = meetFrame(land, chain[0]!, frame);
  const last = meetFrame(land, chain.at(-1)!, frame);
  return { line: [first.point, ...chain, last.point], enters: first.at, leaves: last.at };
}

function meetFrame(from: Position, through: Position, frame: Bounds): { point: Position; at: number } {
  const [dx, dy] = [through[0] - from[0], through[1] - from[1]];
  const toSide = Math.abs(((dx > 0 ? frame.east : frame.west) - from[0]) / dx);
  const toTopOrBottom = Math.abs(((dy > 0 ? frame.north : frame.south) - from[1]) / dy);
  const reach = Math.min(toSide, toTopOrBottom);
  const point: Position = [from[0] + dx * reach, from[1] + dy * reach];
  const across = (point[0] - frame.west) / (frame.east - frame.west);
  const down = (frame.north - point[1]) / (frame.north - frame.south);
  if (toSide < toTopOrBottom) return { point, at: dx > 0 ? 1 + down : 4 - down };
  return { point, at: dy > 0 ? across : 3 - across };
}

/** With the water on the right, the way from where one coast leaves to where the next enters is clockwise. */
function closeAlongFrame(coasts: Coast[], frame: Bounds): Position[][] {
  const unused = new Set(coasts);
  const rings: Position[][] = [];
  for (const first of unused) {
    const parts: Position[][] = [];
    let coast = first;
    do {
      unused.delete(coast);
      const { line, leaves } = coast;
      const gapTo = ({ enters }: Coast): number => (enters - leaves + 4) % 4;
      coast = lowest([first, ...unused], gapTo)!;
      parts.push(line);
      for (let corner = Math.ceil(leaves); corner < leaves + gapTo(coast); corner++) {
        parts.push([cornerOf(frame, corner)]);
      }
    } while (coast !== first);
    rings.push([...parts.flat(), first.line[0]!]);
  }
  return rings;
}
