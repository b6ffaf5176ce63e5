import type { ExpressionSpecification } from 'maplibre-gl';

import type { AreaKind, LabelKind, RoadKind, TILE_LAYERS } from '@shared/mapTiles';

import { CITY_SOURCE } from './mapContext';

export const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' } as const;

interface Selection {
  source: string;
  'source-layer': string;
  filter?: ExpressionSpecification;
}

/** The features of one tile layer, or only those of some kinds. */
export function from(layer: keyof typeof TILE_LAYERS, ...kinds: (AreaKind | RoadKind | LabelKind)[]): Selection {
  const filter: ExpressionSpecification = ['in', ['get', 'kind'], ['literal', kinds]];
  return { source: CITY_SOURCE, 'source-layer': layer, ...(kinds.length > 0 && { filter }) };
}

/** A value that eases between those given for whole zooms. */
export function byZoom(stops: Record<number, number | string>, base = 1): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', base], ['zoom'], ...pairs] as ExpressionSpecification;
}
