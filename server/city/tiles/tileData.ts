import { gzipSync } from 'node:zlib';

import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';

import { TILE_LAYERS } from '@shared/mapTiles';

import { groupBy } from '../lists';
import { type Drawing, type DrawingTags, MAX_ZOOM, MIN_ZOOM } from './drawings';

/** Every tile is cut once, when the city is prepared, so that serving one costs nothing. */
export interface TileData {
  /** Gzipped, by `tileKey`. */
  tiles: Map<string, Uint8Array>;
  /** Tiles that are all water, and so stand for every tile inside them too. */
  openWater: Set<string>;
}

const EXTENT = 4096;
const NAMES_FROM_ZOOM = 12;
const ONEWAYS_FROM_ZOOM = 14;

function tileKey(zoom: number, x: number, y: number): string {
  return `${zoom}/${x}/${y}`;
}

export function findTile({ tiles, openWater }: TileData, zoom: number, x: number, y: number): Uint8Array | null {
  if (![zoom, x, y].every(Number.isInteger) || zoom < MIN_ZOOM || zoom > MAX_ZOOM) return null;
  for (let up = 0; up <= zoom - MIN_ZOOM; up++) {
    const key = tileKey(zoom - up, Math.floor(x / 2 ** up), Math.floor(y / 2 ** up));
    if (up === 0 ? tiles.has(key) : openWater.has(key)) return tiles.get(key)!;
  }
  return null;
}

export function buildTileData(features: Drawing[]): TileData {
  const cutter = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    // The cutter keeps every point at its own last zoom, so that is set past ours.
    { maxZoom: MAX_ZOOM + 1, indexMaxZoom: 0, extent: EXTENT, tolerance: 2 },
  );
  const data: TileData = { tiles: new Map(), openWater: new Set() };

  function cut(zoom: number, x: number, y: number): void {
    const inTile = cutter.getTile(zoom, x, y)?.features;
    if (!inTile) return;
    if (zoom >= MIN_ZOOM) {
      const visible = inTile.filter((feature) => tagsOf(feature).minZoom <= zoom);
      if (visible.length > 0) data.tiles.set(tileKey(zoom, x, y), encodeTile(visible, zoom));
      if (isOpenWater(inTile)) return void data.openWater.add(tileKey(zoom, x, y));
    }
    if (zoom < MAX_ZOOM) for (const part of [0, 1, 2, 3]) cut(zoom + 1, x * 2 + (part & 1), y * 2 + (part >> 1));
  }

  cut(0, 0, 0);
  return data;
}

function tagsOf(feature: LegacyFeature): DrawingTags {
  return feature.tags as unknown as DrawingTags;
}

function isOpenWater([feature, ...others]: LegacyFeature[]): boolean {
  if (feature?.type !== 3 || others.length > 0 || tagsOf(feature).layer !== TILE_LAYERS.water) return false;
  const [ring, ...holes] = feature.geometry;
  const isOutside = (value: number): boolean => value < 0 || value > EXTENT;
  const hasCorner = (right: boolean, low: boolean): boolean =>
    ring!.some(([x, y]) => isOutside(x) && isOutside(y) && x > 0 === right && y > 0 === low);
  const coversCorners = [true, false].every((right) => hasCorner(right, true) && hasCorner(right, false));
  return holes.length === 0 && coversCorners && ring!.every(([x, y]) => isOutside(x) || isOutside(y));
}

function encodeTile(features: LegacyFeature[], zoom: number): Uint8Array {
  const byLayer = groupBy(features, (feature) => tagsOf(feature).layer);
  const layers = [...byLayer].map(([layer, inLayer]) => [layer, { features: mergeAlike(inLayer, zoom) }]);
  return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }));
}

/** Features that look the same at this zoom share one record, which makes a tile much smaller. */
function mergeAlike(features: LegacyFeature[], zoom: number): LegacyFeature[] {
  const shown = features.map((feature) => {
    const { layer, kind, name, oneway } = tagsOf(feature);
    const isNamed = layer === TILE_LAYERS.label || zoom >= (kind === 'street' ? NAMES_FROM_ZOOM + 1 : NAMES_FROM_ZOOM);
    const tags = { kind, name: isNamed ? name : undefined, oneway: zoom >= ONEWAYS_FROM_ZOOM ? oneway : undefined };
    return { ...feature, tags };
  });
  return [...groupBy(shown, ({ tags }) => JSON.stringify(tags)).values()].map(
    (alike) => ({ ...alike[0]!, geometry: alike.flatMap<unknown>(({ geometry }) => geometry) }) as LegacyFeature,
  );
}
