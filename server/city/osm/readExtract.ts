import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

import { CityFileError } from '../cityFileError';
import type { Position } from '../geometry';
import { sortedIndex } from '../lists';

export type Tags = Readonly<Record<string, string | undefined>>;

export interface Member {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export interface Way {
  id: number;
  tags: Tags;
  /** Indexes into `Extract.positions`. */
  nodes: number[];
}

export interface Extract {
  positions: Position[];
  /** The tags of the nodes that have any, by index. */
  nodeTags: Map<number, Tags>;
  /** A way that leaves the extract and comes back appears once for each part. */
  ways: Way[];
  relations: { tags: Tags; members: Member[] }[];
  /** The index of the node with this OSM id, or -1. */
  nodeIndex(id: number): number;
}

export type OsmElement = { id: number; tags?: Tags } & (
  { type: 'node'; lat: number; lon: number } | { type: 'way'; refs: number[] } | { type: 'relation'; members: Member[] }
);

const NO_TAGS: Tags = {};

export async function readExtract(file: string): Promise<Extract> {
  const ids: number[] = [];
  const positions: Position[] = [];
  const nodeTags = new Map<number, Tags>();
  const ways: Way[] = [];
  const relations: Extract['relations'] = [];

  await forEachElement(file, (element) => {
    const tags = element.tags ?? NO_TAGS;
    if (element.type === 'way') ways.push({ id: element.id, tags, nodes: element.refs });
    else if (element.type === 'relation') relations.push({ tags, members: element.members });
    else if (element.type === 'node') {
      if (element.tags) nodeTags.set(ids.length, tags);
      ids.push(element.id);
      positions.push([element.lon, element.lat]);
    }
  });

  const nodeIndex = indexIds(ids);
  return { positions, nodeTags, relations, nodeIndex, ways: ways.flatMap((way) => partsInExtract(way, nodeIndex)) };
}

async function forEachElement(file: string, visit: (element: OsmElement) => void): Promise<void> {
  try {
    await pipeline(
      // The parser throws from inside `write`. Fed by a generator rather than a stream, that rejects the pipeline.
      async function* () {
        yield* createReadStream(file);
      },
      new OSMTransform({ withTags: true }, { highWaterMark: 1 }),
      async (blocks: AsyncIterable<OsmElement[]>) => {
        for await (const block of blocks) block.forEach(visit);
      },
    );
  } catch (cause) {
    const isOtherCompression = String(cause).includes('not implemented');
    throw new CityFileError(isOtherCompression ? 'wrong_kind' : 'truncated', file, { cause });
  }
}

/** A Map would be simpler, but holds too few keys for a large city. */
function indexIds(ids: readonly number[]): Extract['nodeIndex'] {
  const sorted = Float64Array.from(ids).sort();
  const indexes = new Uint32Array(ids.length);
  ids.forEach((id, index) => (indexes[sortedIndex(sorted, id)] = index));
  return (id) => {
    const rank = sortedIndex(sorted, id);
    return sorted[rank] === id ? indexes[rank]! : -1;
  };
}

function partsInExtract(way: Way, nodeIndex: Extract['nodeIndex']): Way[] {
  const parts: number[][] = [[]];
  for (const node of way.nodes.map(nodeIndex)) {
    const part = parts.at(-1)!;
    if (node < 0) parts.push([]);
    else if (node !== part.at(-1)) part.push(node);
  }
  return parts.filter((nodes) => nodes.length > 1).map((nodes) => ({ ...way, nodes }));
}
