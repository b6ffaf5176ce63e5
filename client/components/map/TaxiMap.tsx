import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { MAP_PALETTES } from '@/constants/mapPalette';
import { REFRESH_MS } from '@/constants/mapTiming';
import { canDrawMap } from '@/lib/canDrawMap';
import { useIsShown } from '@/hooks/useIsShown';
import { useScheme } from '@/hooks/usePalette';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Frame } from '@/lib/camera';
import { decodeRoute } from '@shared/geo';

import type { TaxiMapProps } from './mapProps';
import { NearbyTaxis } from './NearbyTaxis';
import { Line, PinMarker, Surface } from './surface';
import { TaxiOnRoute } from './TaxiOnRoute';
import { useCameraMove } from './useCameraMove';

const UNCOVERED = { top: 0, bottom: 0 };
const PINS = ['me', 'pickup', 'drop'] as const;
const MOVE_MS = { quick: 600, follow: REFRESH_MS.trackedTaxi };

/** The map, filling its parent. Where none can be drawn, it is plain land. */
export function TaxiMap(props: TaxiMapProps): ReactElement {
  const { camera, covered = UNCOVERED, route, walk, taxis = [], tracked, still = false } = props;
  const { t } = useTranslation();
  const hasMap = canDrawMap();
  const isReduced = useReducedMotion();
  const isLively = useIsShown() && !isReduced && !still;
  const [size, setSize] = useState<Frame | null>(null);
  const frame = size && { width: size.width, height: Math.max(1, size.height - covered.top - covered.bottom) };
  const { move, release } = useCameraMove(camera, frame, Boolean(tracked));
  const routePoints = useMemo(() => (route ? decodeRoute(route) : null), [route]);

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser gives a hidden screen no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };
  const handOver = (): void => {
    release();
    props.onPan?.();
  };

  return (
    <View testID="map" onLayout={measure} style={[styles.map, { backgroundColor: MAP_PALETTES[useScheme()].land }]}>
      {hasMap && move && (
        <Surface
          move={move}
          moveMs={isLively ? MOVE_MS[move.pace] : 0}
          covered={covered}
          still={still}
          onPan={handOver}
          onSettle={(centre) => props.onSettle?.(centre)}
        >
          {routePoints && <Line kind="route" points={routePoints} />}
          {walk && <Line kind="walk" points={walk} />}
          <NearbyTaxis taxis={taxis} glideMs={isLively ? REFRESH_MS.nearbyTaxis : 0} onPress={props.onTaxiPress} />
          {PINS.map((pin) => {
            const at = props[pin];
            return at && <PinMarker key={pin} pin={pin} at={at} label={t(`home.map.${pin}`)} />;
          })}
          {tracked && <TaxiOnRoute taxi={tracked} glideMs={isLively ? REFRESH_MS.trackedTaxi : 0} />}
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
