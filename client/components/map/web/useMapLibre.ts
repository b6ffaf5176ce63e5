import type { ErrorEvent, Map, Tile } from 'maplibre-gl';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAP_PALETTES } from '@/constants/mapPalette';
import { ZOOM } from '@/constants/mapZoom';
import { useConfig } from '@/hooks/useCatalogue';
import { useIsShown } from '@/hooks/useIsShown';
import { useScheme } from '@/hooks/usePalette';
import { useIsOnline } from '@/hooks/useStore';
import type { Viewpoint } from '@/lib/camera';

import { loadMapLibre } from './loadMapLibre';
import { CITY_SOURCE } from './mapContext';
import type * as MapLibre from './mapLibre';
import { mapStyle } from './mapStyle';

const RETRY_MS = 8000;

type TileAddress = Tile['tileID']['canonical'];

interface Setup {
  container: RefObject<HTMLDivElement | null>;
  start: Viewpoint;
  still: boolean;
}

/** Loads MapLibre and keeps a map of the city in `container`. Whatever fails to load is tried again. */
export function useMapLibre({ container, start, still }: Setup): { map: Map | null; isFailing: boolean } {
  const [library, setLibrary] = useState<typeof MapLibre | null>(null);
  const [map, setMap] = useState<Map | null>(null);
  const [isFailing, setFailing] = useState(false);
  const failedTiles = useRef<TileAddress[]>([]);
  const isOnline = useIsOnline();
  const isShown = useIsShown();
  const scheme = useScheme();
  const city = useConfig()?.city;
  const tilesVersion = city?.tiles?.version;

  // Whatever failed for want of a connection is tried again at once, so it is no fault to report.
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline);
    setFailing(false);
  }

  const load = useEffectEvent(() => {
    if (!library) loadMapLibre().then(setLibrary, () => setFailing(true));
    const failed = failedTiles.current.splice(0);
    // MapLibre fetches a failed tile again only when it is named.
    if (failed.length > 0) map?.refreshTiles(CITY_SOURCE, failed);
    map?.triggerRepaint();
  });
  useEffect(() => load(), [isOnline]);
  useEffect(() => {
    if (!isFailing || !isShown) return undefined;
    const timer = setInterval(load, RETRY_MS);
    return () => clearInterval(timer);
  }, [isFailing, isShown]);

  const create = useEffectEvent(({ createMap }: typeof MapLibre, element: HTMLElement) =>
    createMap({
      container: element,
      style: mapStyle(MAP_PALETTES[scheme], city),
      center: start.centre,
      zoom: start.zoom ?? ZOOM.street,
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      interactive: !still,
    }),
  );
  useEffect(() => {
    if (!library || !container.current) return undefined;
    const created = create(library, container.current);
    created.once('style.load', () => setMap(created));
    created.on('error', ({ tile }: ErrorEvent & { tile?: Tile }) => {
      if (tile) failedTiles.current.push(tile.tileID.canonical);
      setFailing(true);
    });
    created.on('idle', () => setFailing(failedTiles.current.length > 0));
    return () => {
      setMap(null);
      created.remove();
    };
  }, [library, container, tilesVersion]);

  const repaint = useEffectEvent(() => {
    if (!map) return;
    // The sources are kept, so that the route stays drawn and no tile is fetched again.
    map.setStyle({ ...mapStyle(MAP_PALETTES[scheme], city), sources: map.getStyle().sources });
  });
  useEffect(() => repaint(), [scheme, map]);

  return { map, isFailing };
}
