import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { distanceKm, type LatLng } from '@shared/geo';

import { buildCity } from '../buildCity';
import type { City } from '../city';
import { lngScale, METRES_PER_DEGREE } from '../geometry';
import { createMappedCity } from '../mappedCity';
import type { Member, OsmElement, Tags } from '../osm/readExtract';
import { encodeOsmFile } from './osmFile';

/** A tiny extract, drawn as text. */
export interface Sketch {
  /** Each letter or digit is a node. Rows and columns are 100 m apart, with north at the top. */
  map: string[];
  /** By the nodes that each runs through. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** Members are written "from:ab via:b to:bc". */
  relations?: Record<string, Tags>;
  corner?: LatLng;
}

export const STREET = { highway: 'residential' };

const CELL_DEGREES = 100 / METRES_PER_DEGREE;

function nodesOf({ map, corner = { lat: 40, lng: 10 } }: Sketch): Map<string, LatLng> {
  const nodes = map.flatMap((line, row) =>
    [...line.matchAll(/\w/g)].map(({ 0: name, index: column }): [string, LatLng] => [
      name,
      { lat: corner.lat - row * CELL_DEGREES, lng: corner.lng + (column * CELL_DEGREES) / lngScale(corner.lat) },
    ]),
  );
  return new Map(nodes);
}

export function sketchBytes(sketch: Sketch): Buffer {
  const nodeId = (name: string) => name.charCodeAt(0);
  const wayId = (name: string) => Object.keys(sketch.ways).indexOf(name) + 1;
  const memberOf = (member: string): Member => {
    const [role, name] = member.split(':') as [string, string];
    return name.length === 1 ? { role, type: 'node', ref: nodeId(name) } : { role, type: 'way', ref: wayId(name) };
  };
  const elements: OsmElement[] = [];
  for (const [name, { lat, lng }] of nodesOf(sketch)) {
    elements.push({ type: 'node', id: nodeId(name), lat, lon: lng, tags: sketch.nodes?.[name] });
  }
  for (const [name, tags] of Object.entries(sketch.ways)) {
    elements.push({ type: 'way', id: wayId(name), refs: [...name].map(nodeId), tags });
  }
  for (const [members, tags] of Object.entries(sketch.relations ?? {})) {
    elements.push({ type: 'relation', id: elements.length, members: members.split(' ').map(memberOf), tags });
  }
  return encodeOsmFile(elements);
}

/** Saves an extract, beside a cache folder of its own, until the end of the test. */
export async function temporaryExtract(content: Buffer | string): Promise<{ file: string; cacheDir: string }> {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'city-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'sketch-latest.osm.pbf');
  await writeFile(file, content);
  return { file, cacheDir: path.join(folder, 'cache') };
}

export interface SketchedCity extends City {
  at(node: string): LatLng;
  /** The nodes that the route between two nodes passes, or why there is none. */
  drive(from: string, to: string): string;
}

export async function sketchCity(sketch: Sketch): Promise<SketchedCity> {
  const { file } = await temporaryExtract(sketchBytes(sketch));
  const city = createMappedCity(await buildCity(file), 'sketch', 1);
  const nodes = nodesOf(sketch);
  const at = (node: string) => nodes.get(node)!;
  const nodeAt = (point: LatLng) => [...nodes.keys()].find((node) => distanceKm(at(node), point) < 0.001) ?? '·';
  return {
    ...city,
    at,
    drive(from, to) {
      const route = city.route(at(from), at(to));
      return typeof route === 'string' ? route : route.points.map(nodeAt).join('');
    },
  };
}
