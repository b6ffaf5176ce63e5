import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';

import { MAP_PALETTES } from '@/constants/mapPalette';
import { ZOOM } from '@/constants/mapZoom';
import { useScheme } from '@/hooks/usePalette';
import type { Viewpoint } from '@/lib/camera';

import { StreetsNotice } from '../StreetsNotice';
import type { SurfaceProps } from '../surfaceProps';
import { toCoordinate } from './coordinates';
import { googleStyle } from './googleStyle';

/** Google reports no failed tile, so streets that take this long are taken to have failed. */
const STREETS_OVERDUE_MS = 20_000;

function toCamera({ centre, zoom }: Viewpoint): Pick<Camera, 'center' | 'zoom'> {
  return { center: toCoordinate(centre), ...(zoom !== undefined && { zoom: zoom + 1 }) };
}

export function Surface({ move, moveMs, covered, still, onPan, onSettle, children }: SurfaceProps): ReactElement {
  const map = useRef<MapView>(null);
  const isPanning = useRef(false);
  const colors = MAP_PALETTES[useScheme()];
  const mapStyle = useMemo(() => googleStyle(colors), [colors]);
  const [start] = useState(() => ({ ...toCamera({ ...move, zoom: move.zoom ?? ZOOM.street }), heading: 0, pitch: 0 }));
  const [isReady, setReady] = useState(false);
  const [streets, setStreets] = useState<'loading' | 'overdue' | 'drawn'>('loading');

  const aim = useEffectEvent(() => {
    if (moveMs > 0) map.current?.animateCamera(toCamera(move), { duration: moveMs });
    else map.current?.setCamera(toCamera(move));
  });
  useEffect(() => {
    if (isReady) aim();
  }, [isReady, move]);
  useEffect(() => {
    if (streets !== 'loading') return undefined;
    const timer = setTimeout(() => setStreets('overdue'), STREETS_OVERDUE_MS);
    return () => clearTimeout(timer);
  }, [streets]);

  const notePan = (): void => {
    if (!isPanning.current) onPan();
    isPanning.current = true;
  };
  const noteRest = (): void => {
    isPanning.current = false;
    // The camera's target is the middle of the uncovered part. The call fails only once the map is gone.
    map.current?.getCamera().then(
      ({ center }) => onSettle({ lat: center.latitude, lng: center.longitude }),
      () => undefined,
    );
  };

  return (
    <>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        pointerEvents={still ? 'none' : 'auto'}
        customMapStyle={mapStyle}
        initialCamera={start}
        // Android throws if it is given padding before its map exists.
        mapPadding={isReady ? { ...covered, left: 0, right: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        onMapReady={() => setReady(true)}
        onMapLoaded={() => setStreets('drawn')}
        onPanDrag={notePan}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && notePan()}
        onRegionChangeComplete={noteRest}
      >
        {children}
      </MapView>
      {streets === 'overdue' && <StreetsNotice bottom={covered.bottom} />}
    </>
  );
}
