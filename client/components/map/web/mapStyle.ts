import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapPalette } from '@/constants/mapPalette';
import { API_URL } from '@/lib/apiUrl';
import type { Config } from '@shared/contract/service';
import type { Bounds } from '@shared/geo';

import { groundLayers } from './groundLayers';
import { labelLayers, oneWayArrows } from './labelLayers';
import { CITY_SOURCE } from './mapContext';
import { byZoom, ROUNDED } from './styleParts';

const EMPTY: SourceSpecification = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };

function journeyLayers(colors: MapPalette): LayerSpecification[] {
  const routes = ['route', 'ahead'].flatMap((source): LayerSpecification[] => [
    {
      id: `${source}-edge`,
      type: 'line',
      source,
      layout: ROUNDED,
      paint: { 'line-color': colors.routeEdge, 'line-width': byZoom({ 11: 6.5, 17: 11 }) },
    },
    {
      id: source,
      type: 'line',
      source,
      layout: ROUNDED,
      paint: { 'line-color': colors.route, 'line-width': byZoom({ 11: 3.5, 17: 7 }) },
    },
  ]);
  return [
    ...routes,
    {
      id: 'walk',
      type: 'line',
      source: 'walk',
      layout: ROUNDED,
      paint: { 'line-color': colors.walk, 'line-width': 4, 'line-dasharray': [0, 2] },
    },
  ];
}

function citySource({ tiles }: Config['city']): SourceSpecification | null {
  return (
    tiles && {
      type: 'vector',
      tiles: [`${API_URL}/tiles/{z}/{x}/{y}?v=${encodeURIComponent(tiles.version)}`],
      minzoom: tiles.minZoom,
      maxzoom: tiles.maxZoom,
    }
  );
}

const WORLD: Bounds = { south: -85, west: -180, north: 85, east: 180 };

function ringOf({ south, west, north, east }: Bounds): number[][] {
  // prettier-ignore
  return [[west, south], [east, south], [east, north], [west, north], [west, south]];
}

/** The land outside the service area, which is shaded so that the streets do not seem to end for no reason. */
function unservedSource(served: Bounds): SourceSpecification {
  return { type: 'geojson', data: { type: 'Polygon', coordinates: [ringOf(WORLD), ringOf(served)] } };
}

/** Without the city's tiles it is plain land, on which routes are still drawn. */
export function mapStyle(colors: MapPalette, city: Config['city'] | undefined): StyleSpecification {
  const streets = city && citySource(city);
  return {
    version: 8,
    sources: {
      route: EMPTY,
      ahead: EMPTY,
      walk: EMPTY,
      unserved: city?.bounds ? unservedSource(city.bounds) : EMPTY,
      ...(streets && { [CITY_SOURCE]: streets }),
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      { id: 'unserved', type: 'fill', source: 'unserved', paint: { 'fill-color': colors.unserved } },
      ...(streets ? [...groundLayers(colors), oneWayArrows(colors), ...labelLayers(colors)] : []),
      ...journeyLayers(colors),
    ],
  };
}
