import { Map, type MapOptions, setWorkerUrl } from 'maplibre-gl';

import { ZOOM } from '@/constants/mapZoom';

export { mapStyle } from './mapStyle';

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

/** Sharper than this costs battery and shows no more. */
const MAX_PIXEL_RATIO = 2;

/** A flat map with north up. This module is loaded on demand, being most of the app's weight. */
export function createMap(options: MapOptions): Map {
  const map = new Map({
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    pixelRatio: Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO),
    validateStyle: false,
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // The only parts of MapLibre's large stylesheet that a map without its controls needs.
  if (options.interactive) Object.assign(map.getCanvasContainer().style, { touchAction: 'none', cursor: 'grab' });
  map.getCanvas().style.position = 'absolute';
  return map;
}
