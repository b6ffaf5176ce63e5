import type * as MapLibre from './mapLibre';

let loaded: typeof MapLibre | undefined;

async function fetchWorker(): Promise<Blob> {
  const response = await fetch('/maplibre/maplibre-gl-worker.mjs');
  if (!response.ok) throw new Error(`The map's worker was answered with ${response.status}.`);
  return response.blob();
}

/** The library comes with its worker or not at all: MapLibre never tries again for a worker that it failed to fetch. */
export async function loadMapLibre(): Promise<typeof MapLibre> {
  if (!loaded) {
    const [library, worker] = await Promise.all([import('./mapLibre'), fetchWorker()]);
    library.setWorkerUrl(URL.createObjectURL(worker));
    loaded = library;
  }
  return loaded;
}
