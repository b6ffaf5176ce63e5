import type { Map } from 'maplibre-gl';
import { type CSSProperties, type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { Image, StyleSheet } from 'react-native';

import { PIN_PICTURES } from '@/components/art/pinPictures';
import { TAXI_PICTURES } from '@/components/art/taxiPictures';
import { ZOOM } from '@/constants/mapZoom';
import { RADIUS, SIZE } from '@/constants/theme';
import { type LatLng, type Pose, shortestTurn } from '@shared/geo';

import { PIN_ANCHORS, type PinMarkerProps, type TaxiMarkerProps } from '../surfaceProps';
import { useMap } from './mapContext';

const BOX: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: SIZE.target,
  height: SIZE.target,
  borderRadius: RADIUS.round,
  willChange: 'transform',
  WebkitTapHighlightColor: 'transparent',
};

/** Markers lie over the map's canvas, so moving one redraws no streets. */
function position(element: HTMLElement | null, map: Map, { lat, lng }: LatLng, anchorY: number): void {
  const middle = map.getCenter().lng;
  const { x, y } = map.project([middle + shortestTurn(middle, lng), lat]);
  element?.style.setProperty('transform', `translate(${x - SIZE.target / 2}px, ${y - SIZE.target * anchorY}px)`);
}

/** Draws now, and again whenever the map moves. */
function keepDrawn(map: Map, draw: () => void): () => void {
  draw();
  return map.on('move', draw).unsubscribe;
}

export function PinMarker({ pin, at: { lat, lng }, label }: PinMarkerProps): ReactElement {
  const map = useMap();
  const box = useRef<HTMLDivElement>(null);
  useLayoutEffect(
    () => keepDrawn(map, () => position(box.current, map, { lat, lng }, PIN_ANCHORS[pin])),
    [map, pin, lat, lng],
  );
  return createPortal(
    <div
      ref={box}
      role="img"
      aria-label={label}
      style={{ ...BOX, zIndex: pin === 'me' ? 0 : 2, pointerEvents: 'none' }}
    >
      <Image source={PIN_PICTURES[pin]} alt="" style={styles.picture} />
    </div>,
    map.getCanvasContainer(),
  );
}

/** Taxis shrink with the streets, down to a size that still shows their type. */
function taxiScale(zoom: number): number {
  return Math.min(1, Math.max(0.5, 1 - (ZOOM.closestFit - zoom) * 0.1));
}

function drawTaxi(element: HTMLElement | null, map: Map, pose: Pose): void {
  position(element, map, pose, 0.5);
  const car = element?.firstElementChild as HTMLElement | undefined;
  car?.style.setProperty('transform', `rotate(${pose.heading}deg) scale(${taxiScale(map.getZoom())})`);
}

export function TaxiMarker({ ref, look, start, label, onPress }: TaxiMarkerProps): ReactElement {
  const map = useMap();
  const box = useRef<HTMLDivElement>(null);
  const pose = useRef(start);
  useLayoutEffect(() => keepDrawn(map, () => drawTaxi(box.current, map, pose.current)), [map]);
  useImperativeHandle(ref, () => ({
    place(next) {
      pose.current = next;
      drawTaxi(box.current, map, next);
    },
    fade: (opacity) => box.current?.style.setProperty('opacity', String(opacity)),
  }));
  const showToKeyboard = (): void => {
    // Marked as the passenger's own move, which it is.
    if (box.current?.matches(':focus-visible')) map.panTo(pose.current, {}, { originalEvent: new FocusEvent('focus') });
  };

  return createPortal(
    <div
      ref={box}
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      tabIndex={onPress && 0}
      onClick={onPress}
      onKeyDown={({ key }) => (key === 'Enter' || key === ' ') && onPress?.()}
      onFocus={showToKeyboard}
      style={{ ...BOX, zIndex: 1, opacity: 0, cursor: onPress && 'pointer' }}
    >
      <div style={{ willChange: 'transform' }}>
        <Image source={TAXI_PICTURES[look]} alt="" style={styles.picture} />
      </div>
    </div>,
    map.getCanvasContainer(),
  );
}

const styles = StyleSheet.create({ picture: { width: SIZE.target, height: SIZE.target, pointerEvents: 'none' } });
