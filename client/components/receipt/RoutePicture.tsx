import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { canDrawMap } from '@/lib/canDrawMap';
import type { Trip } from '@shared/contract/trips';
import { encodeRoute, type LatLng } from '@shared/geo';

import { TaxiMap } from '../map/TaxiMap';

export function RoutePicture({ trip: { pickup, drop }, path }: { trip: Trip; path: LatLng[] }): ReactElement | null {
  if (!canDrawMap() || path.length === 0) return null;
  return (
    <View style={styles.frame}>
      <TaxiMap still camera={{ fit: [pickup, drop, ...path] }} route={encodeRoute(path)} pickup={pickup} drop={drop} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 170, borderRadius: RADIUS.input, overflow: 'hidden' } });
