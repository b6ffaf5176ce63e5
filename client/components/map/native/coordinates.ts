import type { LatLng as Coordinate } from 'react-native-maps';

import type { LatLng } from '@shared/geo';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}
