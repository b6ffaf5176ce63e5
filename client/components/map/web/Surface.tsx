import type { MapLibreEvent } from 'maplibre-gl';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraMove } from '@/lib/camera';

import { StreetsNotice } from '../StreetsNotice';
import type { SurfaceProps } from '../surfaceProps';
import { Credit } from './Credit';
import { MapContext } from './mapContext';
import { useMapLibre } from './useMapLibre';

const MAKE_ROOM_MS = 250;

// Clipped, not hidden: a browser would scroll hidden overflow to reach a focused taxi.
const FILL: CSSProperties = { position: 'absolute', inset: 0, overflow: 'clip', isolation: 'isolate' };

export function Surface({ move, moveMs, covered, still, onPan, onSettle, children }: SurfaceProps): ReactElement {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const { map, isFailing } = useMapLibre({ container, start: move, still });
  const { top, bottom } = covered;
  const applied = useRef<{ map: unknown; move: CameraMove }>(null);

  const aim = useEffectEvent(() => {
    if (!map) return;
    const padding = { top, bottom, left: 0, right: 0 };
    const view = { center: move.centre, zoom: move.zoom ?? map.getZoom(), padding };
    const last = applied.current;
    applied.current = { map, move };
    if (last?.map !== map) map.jumpTo(view);
    else if (last.move === move) map.easeTo({ padding, duration: Math.min(moveMs, MAKE_ROOM_MS) });
    else map.easeTo({ ...view, duration: moveMs, ...(move.pace === 'follow' && { easing: (share) => share }) });
  });

  const noteStart = useEffectEvent((event: MapLibreEvent<unknown>) => event.originalEvent && onPan());
  const noteEnd = useEffectEvent(({ target }: MapLibreEvent<unknown>) => {
    const { lat, lng } = target.getCenter().wrap();
    onSettle({ lat, lng });
  });
  useEffect(() => {
    const listeners = [map?.on('movestart', noteStart), map?.on('moveend', noteEnd)];
    return () => listeners.forEach((listener) => listener?.unsubscribe());
  }, [map]);
  useEffect(() => aim(), [map, move, top, bottom]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', t('home.map.label')), [map, t]);

  return (
    <>
      <div ref={container} style={FILL} />
      {map && <MapContext value={map}>{children}</MapContext>}
      {isFailing && <StreetsNotice bottom={bottom} />}
      <Credit bottom={bottom} />
    </>
  );
}
