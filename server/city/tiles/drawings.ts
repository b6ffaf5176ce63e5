import type { Feature, Geometry } from 'geojson';

import { type AreaKind, type LabelKind, type RoadKind, TILE_LAYERS } from '@shared/mapTiles';

import type { Polygon, Position } from '../geometry';
import { groupBy } from '../lists';
import { joinLines } from '../osm/joinLines';
import type { Tags } from '../osm/readExtract';
import type { Shape } from '../osm/shapes';
import { categoryOf, settlementKindOf } from '../places/categories';
import { onewayOf } from '../roads/carRules';

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 15;

export interface DrawingTags {
  layer: (typeof TILE_LAYERS)[keyof typeof TILE_LAYERS];
  minZoom: number;
  kind?: AreaKind | RoadKind | LabelKind;
  name?: string;
  oneway?: true;
}

export type Drawing = Feature<Geometry, DrawingTags>;

const HIGHWAYS: [RegExp, RoadKind, minZoom: number][] = [
  [/^(motorway|trunk)$/, 'motorway', 8],
  [/^primary$/, 'primary', 8],
  [/^(motorway|trunk|primary)_link$/, 'primary', 12],
  [/^secondary$/, 'secondary', 10],
  [/^(tertiary|secondary_link|tertiary_link)$/, 'secondary', 11],
  [/^(residential|unclassified|living_street|road)$/, 'street', 12],
  [/^service$/, 'service', 14],
  [/^(pedestrian|track)$/, 'path', 14],
  [/^(footway|path|cycleway|steps)$/, 'path', 15],
];

const AREAS: [AreaKind, key: string, RegExp][] = [
  ['airport', 'aeroway', /^aerodrome$/],
  ['sand', 'natural', /^(beach|sand)$/],
  ['institution', 'amenity', /^(hospital|university|college|school)$/],
  ['park', 'leisure', /^(park|garden|golf_course|pitch|playground|stadium|nature_reserve)$/],
  ['park', 'landuse', /^(grass|forest|recreation_ground|village_green|cemetery|meadow)$/],
  ['park', 'natural', /^(wood|grassland|wetland)$/],
];

const SETTLEMENT_ZOOMS = { city: 8, town: 10, district: 11 };

/** Everything on the map, each with the zoom that it appears at. */
export function drawingsOf(shapes: readonly Shape[], waters: readonly Polygon[]): Drawing[] {
  return [
    ...waters.map((polygon) => area([polygon], { layer: TILE_LAYERS.water, minZoom: MIN_ZOOM })),
    ...shapes.flatMap((shape) => groundOf(shape) ?? []),
    ...linesOf(shapes),
    ...shapes.flatMap((shape) => labelOf(shape) ?? []).sort((a, b) => a.properties.minZoom - b.properties.minZoom),
  ];
}

function area(coordinates: Polygon[], properties: DrawingTags): Drawing {
  return { type: 'Feature', geometry: { type: 'MultiPolygon', coordinates }, properties };
}

/** The zoom at which an area of this size is some `pixels` across. */
function zoomToShow(squareMetres: number, pixels: number): number {
  const zoom = Math.ceil(Math.log2((64_000 * pixels) / Math.sqrt(squareMetres)));
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

function areaKindOf(tags: Tags): AreaKind | undefined {
  return AREAS.find(([, key, values]) => values.test(tags[key] ?? ''))?.[0];
}

function groundOf({ tags, polygons, squareMetres }: Shape): Drawing | undefined {
  if (!polygons) return undefined;
  if (tags.building && tags.building !== 'no')
    return area(polygons, { layer: TILE_LAYERS.building, minZoom: MAX_ZOOM });
  const kind = areaKindOf(tags);
  return kind && area(polygons, { layer: TILE_LAYERS.area, kind, minZoom: zoomToShow(squareMetres, 3) });
}

function lineTagsOf(tags: Tags): DrawingTags | undefined {
  const layer = TILE_LAYERS.road;
  if (tags.area === 'yes' || tags.footway === 'sidewalk' || tags.footway === 'crossing') return undefined;
  const highway = tags.highway && HIGHWAYS.find(([values]) => values.test(tags.highway!));
  if (highway) {
    return { layer, kind: highway[1], minZoom: highway[2], name: tags.name, oneway: onewayOf(tags) ? true : undefined };
  }
  if (tags.aeroway === 'runway') return { layer, kind: 'runway', minZoom: 10 };
  if (tags.tunnel && tags.tunnel !== 'no') return undefined;
  if (/^(rail|light_rail)$/.test(tags.railway ?? '')) return { layer, kind: 'rail', minZoom: tags.service ? 14 : 11 };
  if (!/^(river|canal|stream)$/.test(tags.waterway ?? '')) return undefined;
  return { layer: TILE_LAYERS.waterway, minZoom: tags.waterway === 'stream' ? 12 : 10 };
}

/** Ways of one street are joined, since a name needs a long line to be written along. */
function linesOf(shapes: readonly Shape[]): Drawing[] {
  const pieces = shapes.flatMap(({ tags, line }) => {
    const properties = line && lineTagsOf(tags);
    return properties ? [{ properties, line: onewayOf(tags) < 0 ? line.toReversed() : line }] : [];
  });
  return [...groupBy(pieces, (piece) => JSON.stringify(piece.properties)).values()].flatMap((group) => {
    const { properties } = group[0]!;
    const lines: Position[][] = group.map((piece) => piece.line);
    return joinLines(lines, { mayReverse: !properties.oneway }).map((coordinates): Drawing => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates },
      properties,
    }));
  });
}

function labelOf(shape: Shape): Drawing | undefined {
  const style = shape.tags.name && labelStyleOf(shape);
  if (!style) return undefined;
  const properties = { layer: TILE_LAYERS.label, name: shape.tags.name, ...style };
  return { type: 'Feature', geometry: { type: 'Point', coordinates: shape.middle }, properties };
}

function labelStyleOf({ tags, squareMetres }: Shape): { kind: LabelKind; minZoom: number } | undefined {
  const settlement = settlementKindOf(tags);
  if (settlement) return { kind: settlement, minZoom: SETTLEMENT_ZOOMS[settlement] };
  const category = categoryOf(tags);
  if (category?.label === 'park') return { kind: 'park', minZoom: Math.max(13, zoomToShow(squareMetres, 40)) };
  if (category?.label !== 'landmark') return undefined;
  return { kind: 'landmark', minZoom: tags.iata ? 11 : Math.max(13, zoomToShow(squareMetres, 25)) };
}
