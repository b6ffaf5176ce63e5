import type { LayerSpecification } from 'maplibre-gl';

import type { MapPalette } from '@/constants/mapPalette';
import type { AreaKind, RoadKind } from '@shared/mapTiles';

import { byZoom, from, ROUNDED } from './styleParts';

const AREAS: AreaKind[] = ['airport', 'institution', 'sand', 'park'];

/** Roads widen nearly as fast as the ground does. */
const WIDENING = 1.6;

interface Road {
  kind: RoadKind;
  ink: 'street' | 'avenue' | 'highway';
  widths: Record<number, number>;
  /** Farther out than this, an edge only muddies the road. */
  edgedFrom: number;
}

const ROADS: Road[] = [
  { kind: 'service', ink: 'street', widths: { 14: 0.6, 16: 3.5, 19: 20 }, edgedFrom: 15 },
  { kind: 'street', ink: 'street', widths: { 12: 0.6, 14: 3, 16: 10, 19: 52 }, edgedFrom: 13 },
  { kind: 'secondary', ink: 'avenue', widths: { 10: 0.6, 12: 1.8, 14: 5, 16: 13, 19: 62 }, edgedFrom: 11 },
  { kind: 'primary', ink: 'highway', widths: { 8: 0.7, 12: 2.4, 14: 6, 16: 15, 19: 68 }, edgedFrom: 9 },
  { kind: 'motorway', ink: 'highway', widths: { 8: 1.2, 12: 3.2, 14: 7, 16: 17, 19: 74 }, edgedFrom: 8 },
];

function roads(colors: MapPalette): LayerSpecification[] {
  const edges = ROADS.map(({ kind, ink, widths, edgedFrom }): LayerSpecification => {
    const wider = Object.entries(widths).map(([zoom, width]) => [zoom, width + Math.min(2, 0.6 + width / 6)]);
    return {
      id: `${kind}-edge`,
      type: 'line',
      ...from('road', kind),
      minzoom: edgedFrom,
      layout: ROUNDED,
      paint: { 'line-color': colors[`${ink}Edge`], 'line-width': byZoom(Object.fromEntries(wider), WIDENING) },
    };
  });
  const surfaces = ROADS.map(({ kind, ink, widths }): LayerSpecification => ({
    id: kind,
    type: 'line',
    ...from('road', kind),
    layout: ROUNDED,
    paint: { 'line-color': colors[ink], 'line-width': byZoom(widths, WIDENING) },
  }));
  // Every edge lies under every surface, so that junctions merge.
  return [...edges, ...surfaces];
}

/** Land uses, water, buildings and roads, from the bottom up. */
export function groundLayers(colors: MapPalette): LayerSpecification[] {
  return [
    ...AREAS.map((kind): LayerSpecification => ({
      id: kind,
      type: 'fill',
      ...from('area', kind),
      paint: { 'fill-color': colors[kind] },
    })),
    { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': colors.water } },
    {
      id: 'waterway',
      type: 'line',
      ...from('waterway'),
      layout: ROUNDED,
      paint: { 'line-color': colors.water, 'line-width': byZoom({ 10: 0.8, 14: 2, 18: 10 }, WIDENING) },
    },
    {
      id: 'building',
      type: 'fill',
      ...from('building'),
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': colors.buildingEdge,
        'fill-opacity': byZoom({ 15: 0.3, 16: 1 }),
      },
    },
    {
      id: 'runway',
      type: 'line',
      ...from('road', 'runway'),
      paint: { 'line-color': colors.runway, 'line-width': byZoom({ 10: 1.5, 17: 90 }, 2) },
    },
    {
      id: 'path',
      type: 'line',
      ...from('road', 'path'),
      paint: { 'line-color': colors.path, 'line-width': byZoom({ 14: 0.6, 18: 2 }), 'line-dasharray': [2, 1.5] },
    },
    {
      id: 'rail',
      type: 'line',
      ...from('road', 'rail'),
      paint: { 'line-color': colors.rail, 'line-width': byZoom({ 11: 0.6, 17: 2 }), 'line-dasharray': [5, 2] },
    },
    ...roads(colors),
  ];
}
