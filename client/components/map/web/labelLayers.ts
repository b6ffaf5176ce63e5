import Feather from '@expo/vector-icons/Feather';
import type { SymbolLayerSpecification } from 'maplibre-gl';

import type { MapPalette } from '@/constants/mapPalette';
import { FONT } from '@/constants/theme';

import { byZoom, from } from './styleParts';

type Label = Omit<SymbolLayerSpecification, 'type' | 'paint'> & { ink: keyof MapPalette };

const ALONG_ROAD = { 'symbol-placement': 'line', 'text-max-angle': 30, 'text-padding': 6 } as const;

/** Where two would collide, the later one is shown. */
const LABELS: Label[] = [
  {
    id: 'street-name',
    ...from('road', 'street'),
    minzoom: 13.8,
    ink: 'streetName',
    layout: { ...ALONG_ROAD, 'symbol-spacing': 220, 'text-size': byZoom({ 14: 9.5, 18: 14 }) },
  },
  {
    id: 'landmark-name',
    ...from('label', 'landmark'),
    ink: 'landmarkName',
    layout: { 'text-size': byZoom({ 13: 10, 18: 13 }), 'text-max-width': 8, 'text-padding': 12 },
  },
  {
    id: 'avenue-name',
    ...from('road', 'secondary', 'primary', 'motorway'),
    minzoom: 12,
    ink: 'streetName',
    layout: { ...ALONG_ROAD, 'symbol-spacing': 240, 'text-size': byZoom({ 12: 10, 18: 15 }) },
  },
  {
    id: 'park-name',
    ...from('label', 'park'),
    ink: 'parkName',
    layout: { 'text-size': byZoom({ 13: 10, 18: 14 }), 'text-max-width': 7, 'text-padding': 10 },
  },
  {
    id: 'district-name',
    ...from('label', 'district'),
    maxzoom: 15.5,
    ink: 'districtName',
    layout: {
      'text-font': [FONT.heavy],
      'text-size': byZoom({ 11: 8.5, 15: 13 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-max-width': 7,
      'text-padding': 12,
    },
  },
  {
    id: 'town-name',
    ...from('label', 'town'),
    maxzoom: 15,
    ink: 'placeName',
    layout: { 'text-size': byZoom({ 10: 11, 14: 15 }), 'text-max-width': 8, 'text-padding': 12 },
  },
  {
    id: 'city-name',
    ...from('label', 'city'),
    maxzoom: 11.3,
    ink: 'placeName',
    layout: { 'text-font': [FONT.heavy], 'text-size': byZoom({ 8: 13, 12: 20 }) },
  },
];

/** The style names no glyph server, so MapLibre writes these in the app's own fonts. */
export function labelLayers(colors: MapPalette): SymbolLayerSpecification[] {
  return LABELS.map(({ ink, layout, ...layer }) => ({
    ...layer,
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-font': [FONT.bold], ...layout },
    paint: { 'text-color': colors[ink], 'text-halo-color': colors.halo, 'text-halo-width': 1.3 },
  }));
}

export function oneWayArrows(colors: MapPalette): SymbolLayerSpecification {
  return {
    id: 'one-way',
    type: 'symbol',
    ...from('road'),
    filter: ['has', 'oneway'],
    minzoom: 15.5,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 100,
      'text-field': String.fromCodePoint(Number(Feather.glyphMap['arrow-right'])),
      'text-font': Object.keys(Feather.font),
      'text-size': byZoom({ 15: 9, 18: 17 }),
      'text-keep-upright': false,
    },
    paint: { 'text-color': colors.arrow },
  };
}
