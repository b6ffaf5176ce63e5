import { Map, type MapOptions, setWorkerUrl } from 'maplibre-gl';

export { setWorkerUrl };

/** Sharper than this costs battery and shows no more. */
const MAX_PIXEL_RATIO = 2;

/** MapLibre's own tracking takes a hidden screen for a small one, and redraws on every hiding and showing. */
function followSize(map: Map): void {
  const [container, canvas] = [map.getContainer(), map.getCanvas()];
  const observer = new ResizeObserver(() => {
    if (container.clientWidth !== canvas.clientWidth || container.clientHeight !== canvas.clientHeight) {
      map.resize().redraw();
    }
  });
  observer.observe(container);
  map.once('remove', () => observer.disconnect());
}

/** A flat map with north up. This module is loaded on demand, being most of the app's weight. */
export function createMap(options: MapOptions): Map {
  const map = new Map({
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    pixelRatio: Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO),
    trackResize: false,
    validateStyle: false,
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // The only parts of MapLibre's large stylesheet that a map without its controls needs.
  if (options.interactive) Object.assign(map.getCanvasContainer().style, { touchAction: 'none', cursor: 'grab' });
  map.getCanvas().style.position = 'absolute';
  followSize(map);
  return map;
}
