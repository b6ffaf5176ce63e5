import type { Map } from 'maplibre-gl';
import { createContext, use } from 'react';

export const CITY_SOURCE = 'city';

export const MapContext = createContext<Map | null>(null);

export function useMap(): Map {
  const map = use(MapContext);
  if (!map) throw new Error('Markers and lines belong inside a Surface');
  return map;
}
