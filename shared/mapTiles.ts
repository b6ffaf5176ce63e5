/** What the server writes into the vector tiles and the browser map's style reads from them. */
export const TILE_LAYERS = {
  /** Polygons of sea, lakes and wide rivers. */
  water: 'water',
  /** Lines of rivers, streams and canals. */
  waterway: 'waterway',
  /** Polygons, with a `kind` of `AreaKind`. */
  area: 'area',
  building: 'building',
  /** Lines, with a `kind` of `RoadKind`, and `name` and `oneway` (true, in the line's direction) where known. */
  road: 'road',
  /** Points, with a `kind` of `LabelKind` and a `name`. */
  label: 'label',
} as const;

export type AreaKind = 'park' | 'sand' | 'airport' | 'institution';
export type RoadKind = 'motorway' | 'primary' | 'secondary' | 'street' | 'service' | 'path' | 'rail' | 'runway';
export type LabelKind = 'city' | 'town' | 'district' | 'park' | 'landmark';
