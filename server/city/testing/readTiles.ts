import { gunzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';

import type { LatLng } from '@shared/geo';

import type { City } from '../city';

export function tileAddressOf({ lat, lng }: LatLng, zoom: number): [zoom: number, x: number, y: number] {
  const down = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return [zoom, Math.floor(((lng + 180) / 360) * 2 ** zoom), Math.floor(down * 2 ** zoom)];
}

/** One layer of the tile that holds a point. */
export function featuresAt(city: City, point: LatLng, zoom: number, layerName: string): Feature[] {
  const [, x, y] = tileAddressOf(point, zoom);
  const bytes = city.tile(zoom, x, y);
  const layer = bytes && new VectorTile(new PbfReader(gunzipSync(bytes))).layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, zoom)) : [];
}
