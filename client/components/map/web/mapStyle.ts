import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapPalette } from '@/constants/mapPalette';
import { API_URL } from '@/lib/apiUrl';
import type { Config } from '@shared/contract/service';

import { groundLayers } from './groundLayers';
import { labelLayers, oneWayArrows } from './labelLayers';
import { CITY_SOURCE } from './mapContext';
import { byZoom, ROUNDED } from './styleParts';

const NO_LINE: SourceSpecification = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };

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

/** Without the city's tiles it is plain land, on which routes are still drawn. */
export function mapStyle(colors: MapPalette, city: Config['city'] | undefined): StyleSpecification {
  const streets = city && citySource(city);
  return {
    version: 8,
    sources: { route: NO_LINE, ahead: NO_LINE, walk: NO_LINE, ...(streets && { [CITY_SOURCE]: streets }) },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...(streets ? [...groundLayers(colors), oneWayArrows(colors), ...labelLayers(colors)] : []),
      ...journeyLayers(colors),
    ],
  };
}
